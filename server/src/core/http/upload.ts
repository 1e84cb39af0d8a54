// For what it adds to a request's type.
import type {} from '@fastify/multipart';
import { hash } from 'node:crypto';
import { limits } from '@resident/domain/core/limits';
import { Refusal } from '@resident/domain/core/refusal';
import type { FastifyRequest } from 'fastify';

const field = 'file';
// Room for the boundaries and part headers around the file.
const envelopeBytes = 64 * 1024;
const uploads = new WeakMap<FastifyRequest, Buffer>();

/** The file of an `upload` endpoint. Its name is only a label, and its claimed type is ignored. */
export async function readUpload(request: FastifyRequest): Promise<{ name: string; bytes: Buffer }> {
  const tooLarge = new Refusal(413, 'errors.file_too_large', { field });
  if (Number(request.headers['content-length']) > limits.uploadBytes + envelopeBytes) throw tooLarge;
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  try {
    const part = await request.file();
    const bytes = await part?.toBuffer();
    // `toBuffer` does not notice a limit that falls exactly between two chunks.
    if (part?.file.truncated) throw new RequestFileTooLargeError();
    if (part && bytes?.length) {
      uploads.set(request, bytes);
      const { filename = '' } = part as { filename?: string };
      return { name: Array.from(filename.replace(/\p{C}/gu, '').trim()).slice(-120).join(''), bytes };
    }
  } catch (error) {
    if (error instanceof RequestFileTooLargeError) throw tooLarge;
  }
  throw new Refusal(400, 'errors.file_missing', { field });
}

/** Tells one upload from another, once `readUpload` has read it. */
export function uploadDigest(request: FastifyRequest): string | undefined {
  const bytes = uploads.get(request);
  return bytes && hash('sha256', bytes, 'base64url');
}
