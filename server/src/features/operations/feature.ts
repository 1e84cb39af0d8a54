import { operationsApi } from '@resident/domain/features/operations/contract';
import type { Feature } from '../../core/feature';
import { checked, write } from '../../core/http/handler';
import { retryNow, troubledJobs } from '../../core/jobs/backlog';

export const operations: Feature = {
  handlers: [
    checked(operationsApi.listFailures, async ({ db }) => ({ items: await troubledJobs(db) })),
    write(operationsApi.retry, async ({ db }, { body }) => ({ retried: await retryNow(db, body.name) })),
  ],
};
