import type { Services } from '../services';

/** Work done outside a request. It may run more than once, so running it again must do no harm. */
export interface Job<Data> {
  name: string;
  run: (services: Services, data: Data) => Promise<void>;
  /** Also runs on this schedule (UTC), with no data. */
  cron?: string;
  /** How many run at once in one process. */
  concurrency?: number;
}

/** Trying again will not help, so a job that throws this is given up at once. */
export class FinalFailure extends Error {}
