import type { PhotoSource, Picked, PickedFile } from './picker-types';

/** A phone's browser offers its camera and library from the file input. */
export const photoSources: readonly [PhotoSource, ...PhotoSource[]] = ['file'];

function pickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return { name: file.name, uri, content: file, release: () => URL.revokeObjectURL(uri) };
}

export function pickPhotos(_source: PhotoSource, most: number): Promise<Picked> {
  const input = document.createElement('input');
  input.type = 'file';
  // Naming the types makes Safari convert HEIC.
  input.accept = 'image/jpeg,image/png';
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
