import type { Topic } from '@resident/domain/core/live';
import { CompiledQuery } from 'kysely';
import { type AuditEntry, auditRow, insertAuditEntries } from './audit';
import type { Db } from './database/database';
import { Deferrals, type Deferred } from './database/deferred';
import { transact, type Transaction } from './database/transaction';
import type { Job } from './jobs/job';
import type { Sweep } from './jobs/sweep';
import { type Audience, type LiveEvent, liveChannel, type Revocation, roomsOf } from './live/events';
import { toPayloads } from './live/payloads';
import type { Services } from './services';

/** One transaction. Everything done through it happens together or not at all. */
export interface Work {
  db: Db;
  now: Date;
  services: Services;
  /** Tells the audience's open screens to refetch `topic`. */
  announce: (audience: Audience, topic: Topic, id?: string) => void;
  /** Sends a message to the sockets that have joined a room. */
  publish: (room: string, message: object) => void;
  /** Cuts open sockets off from what they may no longer hear. */
  revoke: (revocation: Revocation) => void;
  enqueue: <Data extends object>(job: Job<Data>, data: Data | Data[], startAfter?: Date) => Promise<void>;
  /** After the commit, spares a sweep the wait for its next poll. */
  wake: (sweep: Sweep) => void;
  audit: (entry: AuditEntry) => Promise<void>;
  /** Leaves a change to the transaction's last statement. Until then no query sees it. */
  defer: <Row>(change: Deferred<Row>, rows: Row[]) => Promise<void>;
  /** Makes the deferred changes now, for a query that must see them. */
  flush: () => Promise<void>;
}

/** Keeps a statement well inside the time limit, however much one transaction defers. */
const mostWaiting = 1000;

/** `query` is for `asking`, whose statements are compiled already. */
export async function inTransaction<Result>(
  services: Services,
  run: (work: Work, query: Transaction['query']) => Promise<Result>,
): Promise<Result> {
  const now = services.clock();
  const events: LiveEvent[] = [];
  const queues = new Set<string>();
  const deferrals = new Deferrals(now);

  function workIn({ db }: Transaction): Work {
    const flush: Work['flush'] = async () => {
      const changes = deferrals.take();
      if (changes) await db.executeQuery(CompiledQuery.raw(changes.sql, [...changes.parameters]));
    };
    const defer: Work['defer'] = async (change, rows) => {
      if (deferrals.add(change, rows) >= mostWaiting) await flush();
    };
    return {
      db,
      now,
      services,
      announce: (audience, topic, id) =>
        events.push({ rooms: roomsOf(audience), frame: { type: 'hint', topic, id } }),
      publish: (room, message) => events.push({ rooms: [room], frame: { type: 'message', room, message } }),
      revoke: (revoke) => events.push({ revoke }),
      async enqueue(job, data, startAfter) {
        await services.queue.insert(db, job, Array.isArray(data) ? data : [data], startAfter);
        queues.add(job.name);
      },
      wake: ({ name }) => queues.add(name),
      audit: (entry) => defer(insertAuditEntries, [auditRow(entry)]),
      defer,
      flush,
    };
  }

  const result = await transact(
    services.database.pool,
    (transaction) => run(workIn(transaction), transaction.query),
    () => deferrals.take(liveChannel, events.flatMap(toPayloads)),
  );
  for (const name of queues) services.queue.wake(name);
  return result;
}
