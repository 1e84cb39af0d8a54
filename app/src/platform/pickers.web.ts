import type { FileKind, PhotoSource, Picked, PickedFile } from './picker-types';

/** A phone's browser offers its camera and library from the file input. */
export const photoSources: readonly [PhotoSource, ...PhotoSource[]] = ['file'];

// Naming the image types makes Safari convert HEIC.
const accepted: Record<FileKind, string> = {
  photos: 'image/jpeg,image/png',
  attachments: 'image/jpeg,image/png,application/pdf',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

function pickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return { name: file.name, uri, content: file, release: () => URL.revokeObjectURL(uri) };
}

export function pickFiles(_source: PhotoSource, most: number, kind: FileKind): Promise<Picked> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accepted[kind];
  input.multiple = most > 1;
  input.hidden = true;
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], pickedFile));
      input.remove();
    };
    input.click();
  });
}
