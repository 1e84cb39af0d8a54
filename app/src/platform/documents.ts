import { mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { viewDocument, errorCodes as viewerCodes } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { lentFolder, removeAllCopies, removeCopies } from './copies';
import { asDataUri } from './data-uri';

/** Removes every copy of a file or photo that was opened or picked. */
export const forgetDocuments = removeAllCopies;

/** The system reads the copy after we return, so it stays until the next one, or until sign-out. */
async function copyOf(content: Blob, name: string): Promise<{ uri: string; mimeType: string }> {
  const safeName = name.replace(/[^\p{L}\p{N}. _-]/gu, '_');
  const dataUri = await asDataUri(content);
  await removeCopies([lentFolder]);
  await mkdir(lentFolder);
  await writeFile(`${lentFolder}/${safeName}`, dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
  return { uri: encodeURI(`file://${lentFolder}/${safeName}`), mimeType: content.type.replace(/;.*/, '') };
}

/** Shows a file in the system's viewer, which can also share it or add it to a calendar. */
export async function openFile(content: Blob, name: string): Promise<void> {
  try {
    await viewDocument({ ...(await copyOf(content, name)), headerTitle: name });
  } catch (error) {
    // An Android phone may have no app for this kind of file.
    if (!isErrorWithCode(error) || error.code !== viewerCodes.UNABLE_TO_OPEN_FILE_TYPE) throw error;
    await saveFile(content, name);
  }
}

/** Asks where to keep a file. Backing out is no failure. */
export async function saveFile(content: Blob, name: string): Promise<void> {
  const { uri, mimeType } = await copyOf(content, name);
  try {
    const [{ error }] = await saveDocuments({ sourceUris: [uri], mimeType, fileName: name, copy: true });
    if (error) throw new Error(error);
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED) throw error;
  }
}

export const canShareFiles = true as boolean;

/** Offers a file to other apps. Backing out is no failure. */
export async function shareFile(content: Blob, name: string): Promise<void> {
  const { uri, mimeType } = await copyOf(content, name);
  await Share.open({
    url: uri,
    type: mimeType,
    failOnCancel: false,
    // iOS ends an app that writes to the photo library without having declared it.
    excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
  });
}
