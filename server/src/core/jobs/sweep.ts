import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../database/database';
import type { Services } from '../services';

export interface Backlog {
  due: number;
  retrying: number;
  givenUp: number;
  /** Of those two: when the oldest began, and why the newest failed. */
  since: string | null;
  lastError: string | null;
}

/** How a sweep's waiting work shows among failed jobs and in the metrics. */
export interface SweepBacklog {
  read: (db: Db, now: Date) => Promise<Backlog>;
  retryNow: (db: Db, now: Date) => Promise<number>;
}

/**
 * A job whose queue is a table of its own, for work that is too plentiful for a queued job apiece.
 * Every process runs it, so it must claim its rows.
 */
export interface Sweep {
  name: string;
  /** Does one batch and says whether there was any. `early` also takes rows that are waiting for a retry. */
  run: (services: Services, early: boolean) => Promise<boolean>;
  backlog?: SweepBacklog;
}

export function sweepsOf({ features }: Services): Sweep[] {
  return features.flatMap(({ sweeps = [] }) => sweeps);
}

export interface Sweeper {
  wake: () => void;
  stop: () => Promise<void>;
}

const pollMs = 3000;
// Lets a burst of wake-ups gather into one batch.
const gatherMs = 100;

export function startSweeper(services: Services, { name, run }: Sweep): Sweeper {
  const stopping = new AbortController();
  let alarm = new AbortController();
  const pause = (ms: number, { signal }: AbortController): Promise<void> =>
    sleep(ms, undefined, { signal }).catch(() => undefined);

  async function keepSweeping(): Promise<void> {
    while (!stopping.signal.aborted) {
      alarm = new AbortController();
      const found = await run(services, false).catch((error: unknown) => {
        services.log.warn({ err: error, job: name }, 'A job failed');
        return false;
      });
      if (!found) await pause(pollMs, alarm);
      await pause(found ? 0 : gatherMs, stopping);
    }
  }
  const running = keepSweeping();

  return {
    wake() {
      alarm.abort();
    },
    stop() {
      stopping.abort();
      alarm.abort();
      return running;
    },
  };
}
