import type { FileType } from '@resident/domain/core/files';
import { limits } from '@resident/domain/core/limits';
import { Refusal } from '@resident/domain/core/refusal';
import { fileTypeFromBuffer } from 'file-type';

export interface CleanFile {
  contentType: FileType;
  bytes: Buffer;
  thumbnail?: Buffer;
}

const field = 'file';
// Enough to read a photographed document.
const longestSide = 3000;
const thumbnailSide = 400;

async function cleanImage(original: Buffer, contentType: 'image/jpeg' | 'image/png'): Promise<CleanFile> {
  // Loaded on first use: it would add a fifth of a second to every start.
  const { default: sharp } = await import('sharp');
  const within = (side: number) =>
    ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;
  try {
    const { width, height } = await sharp(original, { limitInputPixels: false }).metadata();
    if (width * height > limits.imagePixels) throw new Refusal(413, 'errors.file_too_many_pixels', { field });

    // Encoding again drops all metadata, the orientation too, so the pixels are turned upright first.
    const upright = sharp(original, { failOn: 'error' }).autoOrient().resize(within(longestSide));
    const bytes = await (
      contentType === 'image/png' ? upright.png() : upright.jpeg({ quality: 85 })
    ).toBuffer();
    const thumbnail = await sharp(bytes)
      .resize(within(thumbnailSide))
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    return { contentType, bytes, thumbnail };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(422, 'errors.file_damaged', { field });
  }
}

/** Types a file by its bytes, and strips a photo of where and with what it was taken. */
export async function cleanFile(bytes: Buffer): Promise<CleanFile> {
  const { mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  if (mime === 'application/pdf') return { contentType: mime, bytes };
  if (mime === 'image/apng') return cleanImage(bytes, 'image/png');
  if (mime === 'image/jpeg' || mime === 'image/png') return cleanImage(bytes, mime);
  throw new Refusal(415, /^image\/hei[cf]/.test(mime) ? 'errors.file_heic' : 'errors.file_type', { field });
}
