// Where a phone keeps copies of people's photos and files. All of these folders are the app's own.
import {
  CachesDirectoryPath,
  exists,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** Holds the file that was last handed to the system. */
export const lentFolder = `${CachesDirectoryPath}/documents`;

const pickerFolder = `${TemporaryDirectoryPath}/react-native-image-crop-picker`;
// Android never clears this one. The camera's originals lie in it beside the photos that are sent.
const androidPhotos = `${ExternalDirectoryPath}/Pictures`;
const androidImports = `${ExternalCachesDirectoryPath}/temp`;

export async function removeCopies(paths: string[]): Promise<void> {
  for (const path of paths) if (await exists(path)) await unlink(path);
}

/** Android's picker gives a smaller copy, and keeps one at full size, with where it was taken. */
export async function removeFullSizePhotos(names: string[]): Promise<void> {
  if (Platform.OS !== 'android') return;
  await removeCopies([pickerFolder, androidImports, ...names.map((name) => `${androidPhotos}/${name}`)]);
}

export function removeAllCopies(): Promise<void> {
  const onAndroid = Platform.OS === 'android' ? [androidPhotos, androidImports] : [];
  return removeCopies([lentFolder, pickerFolder, ...onAndroid]);
}
