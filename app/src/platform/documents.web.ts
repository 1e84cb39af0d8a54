let lent: string | undefined;

/** Lets go of the file that was last handed to the browser. */
export function forgetDocuments(): Promise<void> {
  if (lent !== undefined) URL.revokeObjectURL(lent);
  lent = undefined;
  return Promise.resolve();
}

export async function saveFile(content: Blob, name: string): Promise<void> {
  await forgetDocuments();
  lent = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href: lent, download: name }).click();
}

/** A download too: shown in a tab, someone's upload would run with the app's own origin. */
export async function openFile(content: Blob, name: string): Promise<void> {
  await saveFile(content, name);
}

/** A browser shares a file from its downloads. */
export const canShareFiles = false;
export const shareFile: typeof saveFile = (...file) => saveFile(...file);
