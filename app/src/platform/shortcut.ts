/** What to press to search. Phones have no shortcut. */
export const searchKeys: string | undefined = undefined;

/** Calls `open` whenever the keys for searching are pressed, until the returned function is called. */
export function onSearchKeys(_open: () => void): () => void {
  return () => undefined;
}
