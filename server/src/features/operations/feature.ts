import { operationsApi } from '@resident/domain/features/operations/contract';
import type { Feature } from '../../core/feature';
import { checked, write } from '../../core/http/handler';
import { retryNow, troubledJobs } from '../../core/jobs/backlog';

export const operations: Feature = {
  handlers: [
    checked(operationsApi.listFailures, async ({ services }) => ({ items: await troubledJobs(services) })),
    write(operationsApi.retry, async (work, { body }) => ({ retried: await retryNow(work, body.name) })),
  ],
};
