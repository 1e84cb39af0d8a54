import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { removeFullSizePhotos } from './copies';
import type { FileKind, PhotoSource, Picked, PickedFile } from './picker-types';

export const photoSources: readonly [PhotoSource, ...PhotoSource[]] = ['camera', 'library', 'file'];

// The server cannot read HEIC. Compressing also means that the path is always a copy, and safe to remove.
const asJpeg = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageQuality: 0.8,
  compressImageMaxWidth: 2560,
  compressImageMaxHeight: 2560,
} as const;

// A file is sent as it is, so the picker offers only the kinds of picture that the server reads.
const pictures = Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png'];

const documentTypes: Record<FileKind, string[]> = {
  photos: pictures,
  attachments: [...pictures, types.pdf],
  // Android often calls a CSV file plain text, or an old Excel one.
  spreadsheet: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
};

const backedOut: string[] = ['E_PICKER_CANCELLED', errorCodes.OPERATION_CANCELED];
const denied: string[] = ['E_NO_CAMERA_PERMISSION', 'E_NO_LIBRARY_PERMISSION'];

function pickedFile(uri: string, name: string, type: string): PickedFile {
  function release(): void {
    // Android lends a document as content://, with no copy. The system clears what cannot be removed now.
    if (!uri.startsWith('file://')) return;
    ImagePicker.cleanSingle(decodeURIComponent(uri.slice('file://'.length))).catch(() => undefined);
  }
  return { name, uri, content: { uri, name, type }, release };
}

async function fromImages(images: Image[]): Promise<PickedFile[]> {
  // What cannot be removed now goes at sign-out.
  await removeFullSizePhotos(images.flatMap(({ filename }) => filename ?? [])).catch(() => undefined);
  return images.map(({ path, mime }) =>
    pickedFile(path.startsWith('/') ? `file://${path}` : path, path.slice(path.lastIndexOf('/') + 1), mime),
  );
}

async function open(source: PhotoSource, most: number, kind: FileKind): Promise<PickedFile[]> {
  if (source === 'camera') return fromImages([await ImagePicker.openCamera(asJpeg)]);
  if (source === 'library') {
    return fromImages(await ImagePicker.openPicker({ ...asJpeg, multiple: true, maxFiles: most }));
  }
  const documents = await pick({ type: documentTypes[kind], allowMultiSelection: most > 1 });
  return documents.map(({ uri, name, type }) =>
    pickedFile(uri, name ?? 'file', type ?? 'application/octet-stream'),
  );
}

/** Not every picker enforces `most`, so the caller checks too. */
export async function pickFiles(source: PhotoSource, most: number, kind: FileKind): Promise<Picked> {
  try {
    return await open(source, most, kind);
  } catch (error) {
    if (isErrorWithCode(error) && backedOut.includes(error.code)) return [];
    if (isErrorWithCode(error) && denied.includes(error.code)) return 'denied';
    throw error;
  }
}
