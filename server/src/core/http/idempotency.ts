import { hash } from 'node:crypto';
import { line } from '@resident/domain/core/fields';
import { Refusal } from '@resident/domain/core/refusal';
import { validate } from '@resident/domain/core/validation';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Caller } from '../access/tokens';
import type { Work } from '../work';
import { uploadDigest } from './upload';

const header = z.object({ 'Idempotency-Key': line(1, 200) });

export function idempotencyKeyOf(request: FastifyRequest): string | undefined {
  const given = request.headers['idempotency-key'];
  return given === undefined ? undefined : validate(header, { 'Idempotency-Key': given })['Idempotency-Key'];
}

/** Runs a write once for each `Idempotency-Key`; a repeat gets the first answer. */
export async function once<Answer>(
  { db, now }: Work,
  { userId }: Caller,
  { request, body }: { request: FastifyRequest; body: unknown },
  run: () => Promise<Answer>,
): Promise<Answer> {
  const key = idempotencyKeyOf(request);
  if (key === undefined) return run();
  const content = [request.method, request.url, body ?? uploadDigest(request)];
  const fingerprint = hash('sha256', JSON.stringify(content), 'base64url');

  // A twin that is still running holds this row, so we wait here for its outcome.
  const claimed = await db
    .insertInto('idempotency_keys')
    .values({ userId, key, fingerprint, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!claimed) {
    const first = await db
      .selectFrom('idempotency_keys')
      .select(['fingerprint', 'answer'])
      .where((eb) => eb.and({ userId, key }))
      .executeTakeFirstOrThrow();
    if (first.fingerprint !== fingerprint)
      throw new Refusal(422, 'errors.key_reused', { field: 'Idempotency-Key' });
    if (first.answer === null) throw new Refusal(409, 'errors.already_done');
    return first.answer as Answer;
  }

  const answer = await run();
  await db
    .updateTable('idempotency_keys')
    .set({ answer: JSON.stringify(answer) })
    .where((eb) => eb.and({ userId, key }))
    .execute();
  return answer;
}
