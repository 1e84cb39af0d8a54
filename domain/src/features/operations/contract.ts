import * as z from 'zod';
import { API, endpoint } from '../../core/endpoint';
import { instant, line } from '../../core/fields';

const troubledJob = z.object({
  name: z.string(),
  /** How many will be tried again by themselves. */
  retrying: z.int(),
  /** How many have used up their tries. */
  givenUp: z.int(),
  since: instant,
  lastError: z.string(),
});
export type TroubledJob = z.output<typeof troubledJob>;

export const operationsApi = {
  listFailures: endpoint({
    summary: 'Deliveries and other jobs whose last try failed, by kind',
    method: 'GET',
    path: `${API}/admin/failures`,
    access: 'admin',
    output: z.object({ items: z.array(troubledJob) }),
    topics: ['failures'],
  }),
  retry: endpoint({
    summary: 'Try every failed job of one kind again now',
    method: 'POST',
    path: `${API}/admin/failures/retry`,
    access: 'admin',
    body: z.object({ name: line(1, 100) }),
    output: z.object({ retried: z.int() }),
    topics: ['failures'],
  }),
};
