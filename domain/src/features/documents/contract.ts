import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { done, id, instant, line, optional } from '../../core/fields';
import { storedFile } from '../../core/files';

/** Small enough to send whole. */
export const mostOnShelf = 100;

const shelved = z.object({ id, title: z.string(), file: storedFile, createdAt: instant });
export type ShelvedDocument = z.infer<typeof shelved>;

const documents = { path: `${M}/documents`, topics: ['documents'] } as const;

export const documentsApi = {
  list: endpoint({
    ...documents,
    summary: "The building's documents and, for a resident, their household's. Newest first.",
    method: 'GET',
    access: 'documents.read',
    output: z.object({ building: z.array(shelved), household: z.array(shelved) }),
  }),
  ofTenancy: endpoint({
    ...documents,
    summary: "One household's documents, newest first",
    method: 'GET',
    path: `${M}/tenancies/{tenancyId}/documents`,
    access: 'documents.manage',
    output: z.object({ items: z.array(shelved) }),
  }),
  add: endpoint({
    ...documents,
    summary: "Put an upload on the building's shelf or, with a tenancy, on that household's",
    method: 'POST',
    access: 'documents.manage',
    body: z.object({ title: line(1, 120), fileKey: id, tenancyId: optional(id) }),
    output: z.object({ id }),
  }),
  remove: endpoint({
    ...documents,
    summary: 'Delete a document and its file',
    method: 'DELETE',
    path: `${M}/documents/{documentId}`,
    access: 'documents.manage',
    output: done,
  }),
};
