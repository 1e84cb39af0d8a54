import type { Topic } from '@resident/domain/core/live';
import { type RawBuilder, sql } from 'kysely';
import { type AuditEntry, insertAuditEntries } from './audit';
import type { Db } from './database/database';
import { Deferrals, type Deferred } from './database/deferred';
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

function broadcast(events: LiveEvent[]): RawBuilder<unknown> {
  return sql`select pg_notify(${liveChannel}, payload) from unnest(${events.flatMap(toPayloads)}::text[]) payload`;
}

export async function inTransaction<Result>(
  services: Services,
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  const now = services.clock();
  const events: LiveEvent[] = [];
  const queues = new Set<string>();

  const result = await services.db.transaction().execute(async (db) => {
    const deferrals = new Deferrals(db, now);
    const outcome = await run({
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
      audit: (entry) => deferrals.add(insertAuditEntries, [entry]),
      defer: (change, rows) => deferrals.add(change, rows),
      flush: () => deferrals.flush(),
    });
    await deferrals.flush(events.length > 0 ? broadcast(events) : undefined);
    return outcome;
  });

  for (const name of queues) services.queue.wake(name);
  return result;
}
