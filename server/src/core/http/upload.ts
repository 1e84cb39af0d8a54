import { Refusal } from '@resident/domain/core/refusal';
import type { FastifyRequest } from 'fastify';

const field = 'file';

/** The file of an `upload` endpoint. Its name is only a label, and its claimed type is ignored. */
export async function readUpload(request: FastifyRequest): Promise<{ name: string; bytes: Buffer }> {
  try {
    const part = await request.file();
    const bytes = await part?.toBuffer();
    if (part && bytes?.length)
      return { name: part.filename.replace(/\p{C}/gu, '').slice(-120).toWellFormed(), bytes };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(413, 'errors.file_too_large', { field });
    }
  }
  throw new Refusal(400, 'errors.file_missing', { field });
}
