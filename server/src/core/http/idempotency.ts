import { hash } from 'node:crypto';
import { line } from '@resident/domain/core/fields';
import { Refusal } from '@resident/domain/core/refusal';
import { validate } from '@resident/domain/core/validation';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Spent } from '../access/writes';
import { deferred } from '../database/deferred';
import type { Work } from '../work';
import { uploadDigest } from './upload';

const header = z.object({ 'Idempotency-Key': line(1, 200) });

export function idempotencyKeyOf(request: FastifyRequest): string | undefined {
  const given = request.headers['idempotency-key'];
  return given === undefined ? undefined : validate(header, { 'Idempotency-Key': given })['Idempotency-Key'];
}

const spendKey = deferred<{ userId: string; key: string; fingerprint: string; answer: string }>(
  (records, now) => sql`
    insert into idempotency_keys ("userId", key, fingerprint, answer, "createdAt")
    select "userId", key, fingerprint, answer::json, ${now}
    from ${records} as given ("userId" uuid, key text, fingerprint text, answer text)`,
);

function firstAnswer(spent: Spent, fingerprint: string): unknown {
  if (spent.fingerprint !== fingerprint)
    throw new Refusal(422, 'errors.key_reused', { field: 'Idempotency-Key' });
  if (spent.answer === null) throw new Refusal(409, 'errors.already_done');
  return spent.answer;
}

/** Runs a write once for each `Idempotency-Key`; a repeat gets the first answer. */
export async function oncePerKey<Answer>(
  { defer }: Work,
  { userId, key, spent }: { userId: string; key: string; spent: Spent | null },
  { request, body }: { request: FastifyRequest; body: unknown },
  run: () => Promise<Answer>,
): Promise<Answer> {
  const content = [request.method, request.url, body ?? uploadDigest(request)];
  const fingerprint = hash('sha256', JSON.stringify(content), 'base64url');
  if (spent) return firstAnswer(spent, fingerprint) as Answer;
  const answer = await run();
  await defer(spendKey, [{ userId, key, fingerprint, answer: JSON.stringify(answer) }]);
  return answer;
}
