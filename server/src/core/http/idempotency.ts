import { hash } from 'node:crypto';
import { line } from '@resident/domain/core/fields';
import { Refusal } from '@resident/domain/core/refusal';
import { validate } from '@resident/domain/core/validation';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import * as z from 'zod';
import { type Actor, actorOf, identity, resolveActor } from '../access/actor';
import { type Ask, type Claim, statement } from '../access/statement';
import type { Caller } from '../access/tokens';
import type { Db } from '../database/database';
import type { Deferred } from '../database/deferred';
import type { Work } from '../work';
import { uploadDigest } from './upload';

const header = z.object({ 'Idempotency-Key': line(1, 200) });

export function idempotencyKeyOf(request: FastifyRequest): string | undefined {
  const given = request.headers['idempotency-key'];
  return given === undefined ? undefined : validate(header, { 'Idempotency-Key': given })['Idempotency-Key'];
}

/** A twin that is still running holds the key's row, so this waits for its outcome. */
const admission = statement(
  { sessionId: 'uuid', key: 'text', fingerprint: 'text', now: 'timestamptz' },
  (eb) => jsonBuildObject({ who: identity(eb), isFirst: sql<boolean>`exists (table claimed)` }),
  ({ sessionId, key, fingerprint, now }) => sql`
    with claimed as (
      insert into idempotency_keys ("userId", key, fingerprint, "createdAt")
      select "userId", ${key}, ${fingerprint}, ${now} from sessions where id = ${sessionId}
      on conflict do nothing returning true)`,
);

interface Keyed {
  userId: string;
  key: string;
}

/** A transaction has one answer. */
const storeAnswer: Deferred<Keyed & { answer: unknown }> = ([stored]) => sql`
  update idempotency_keys set answer = ${JSON.stringify(stored?.answer)}
  where "userId" = ${stored?.userId} and key = ${stored?.key}`;

async function firstAnswer(db: Db, keyed: Keyed, fingerprint: string): Promise<unknown> {
  const first = await db
    .selectFrom('idempotency_keys')
    .select(['fingerprint', 'answer'])
    .where((eb) => eb.and(keyed))
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== fingerprint)
    throw new Refusal(422, 'errors.key_reused', { field: 'Idempotency-Key' });
  if (first.answer === null) throw new Refusal(409, 'errors.already_done');
  return first.answer;
}

/**
 * Checks access and runs a write, once for each `Idempotency-Key`; a repeat gets the first answer. The key is
 * claimed in the statement that checks access.
 */
export async function admitOnce<Answer>(
  { db, now, defer, ask }: Work & { ask: Ask },
  claim: Claim,
  { request, body }: { request: FastifyRequest; body: unknown },
  run: (actor: Actor | Caller) => Promise<Answer>,
): Promise<Answer> {
  const key = idempotencyKeyOf(request);
  if (key === undefined) return run(await resolveActor(ask, claim));
  const content = [request.method, request.url, body ?? uploadDigest(request)];
  const fingerprint = hash('sha256', JSON.stringify(content), 'base64url');
  const { userId, sessionId } = claim.caller;

  const { who, isFirst } = await ask(admission, { sessionId, key, fingerprint, now });
  const actor = actorOf(who, claim);
  if (!isFirst) return (await firstAnswer(db, { userId, key }, fingerprint)) as Answer;
  const answer = await run(actor);
  await defer(storeAnswer, [{ userId, key, answer }]);
  return answer;
}
