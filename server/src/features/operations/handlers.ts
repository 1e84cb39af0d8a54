import { operationsApi } from '@resident/domain/features/operations/contract';
import { checked, type Handler, write } from '../../core/http/handler';
import { retryNow, troubledJobs } from '../../core/jobs/backlog';

export const handlers: Handler[] = [
  checked(operationsApi.listFailures, async ({ services }) => ({ items: await troubledJobs(services) })),
  write(operationsApi.retry, async (work, { body }) => ({ retried: await retryNow(work, body.name) })),
];
