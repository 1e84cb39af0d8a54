import * as z from 'zod';
import { API, endpoint } from '../../core/endpoint';
import { done, paragraph } from '../../core/fields';
import { longestPage, pageNames } from './rules';

const pageText = paragraph(0, longestPage);
const pages = z.object({ privacy: z.string(), terms: z.string(), contact: z.string() });
export type Pages = z.output<typeof pages>;

const phoneBuilds = z.object({
  /** An older build must be updated. */
  minimum: z.int(),
  /** Where each platform gets the app. */
  storeUrls: z.object({ ios: z.string().nullable(), android: z.string().nullable() }),
});

export const storesApi = {
  phoneBuilds: endpoint({
    summary: 'The oldest build of the phone app that this server still serves',
    method: 'GET',
    path: `${API}/phone-builds`,
    access: 'public',
    output: phoneBuilds,
  }),
  published: endpoint({
    summary: 'Which of the public pages the operator has written',
    method: 'GET',
    path: `${API}/pages`,
    access: 'public',
    output: z.object({ names: z.array(z.enum(pageNames)) }),
    topics: ['pages'],
  }),
  pages: endpoint({
    summary: 'The text of the public pages',
    method: 'GET',
    path: `${API}/admin/pages`,
    access: 'admin',
    output: pages,
    topics: ['pages'],
  }),
  savePages: endpoint({
    summary: 'Publish the public pages. One that is left blank is taken down.',
    method: 'PUT',
    path: `${API}/admin/pages`,
    access: 'admin',
    body: z.object({ privacy: pageText, terms: pageText, contact: pageText }),
    output: done,
    topics: ['pages'],
  }),
};
