import * as z from 'zod';
import { endpoint, M } from './endpoint';
import { id } from './fields';

const fileTypes = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type FileType = (typeof fileTypes)[number];

export const storedFile = z.object({
  key: id,
  name: z.string(),
  contentType: z.enum(fileTypes),
  size: z.int(),
});
export type StoredFile = z.infer<typeof storedFile>;

export const filesApi = {
  upload: endpoint({
    summary: 'Upload a JPEG, PNG or PDF. Only its uploader sees it until its key is attached to something.',
    method: 'POST',
    path: `${M}/files`,
    access: 'files.use',
    upload: true,
    output: storedFile,
  }),
  download: endpoint({
    summary: 'Download a file that is attached to something the caller may see',
    method: 'GET',
    path: `${M}/files/{fileKey}`,
    access: 'files.use',
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    output: 'file',
  }),
};
