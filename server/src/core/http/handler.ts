import type { BodyOf, Endpoint, OutputOf, ParamsOf, QueryOf } from '@resident/domain/core/endpoint';
import type { Translate } from '@resident/domain/core/text';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type Expression, sql } from 'kysely';
import { type Actor, actorOf, identity, type Identity, resolveActor } from '../access/actor';
import { type Ask, asking, type Claim, type Scope, statement, type Statement } from '../access/statement';
import { type Caller, signedOut } from '../access/tokens';
import { takeTurn, type Turn } from '../access/writes';
import { type Db, queryOnce } from '../database/database';
import type { Services } from '../services';
import { inTransaction, type Work } from '../work';
import { idempotencyKeyOf, oncePerKey } from './idempotency';

/** A request whose token and input have been checked, but not yet its access. */
export interface Call<E extends Endpoint = Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  now: Date;
  t: Translate;
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Handler {
  endpoint: Endpoint;
  /** `claim` is absent for a public endpoint. */
  run: (call: never, claim: Claim | undefined) => Promise<unknown>;
}

export interface FileAnswer {
  bytes: Buffer | string;
  contentType: string;
  name: string;
}

type Answer<E extends Endpoint> = Promise<E['output'] extends 'file' ? FileAnswer : OutputOf<E>>;
type Guarded = Endpoint & { access: Claim['access'] };
type ActorOf<E extends Endpoint> = E['access'] extends 'user' | 'admin' ? Caller : Actor;

export interface Acting<Who = Actor> {
  actor: Who;
  ask: Ask;
}
export type ActorWork = Work & Acting;

function guarded<E extends Guarded>(endpoint: E, run: (call: Call<E>, claim: Claim) => Answer<E>): Handler {
  return {
    endpoint,
    run(call: Call<E>, claim: Claim | undefined) {
      if (!claim) throw new Error(`${endpoint.path} was called with no caller`);
      return run(call, claim);
    },
  };
}

function askingPool({ database }: Services, claim: Claim): Ask {
  return asking((text, values) => queryOnce(database.pool, text, values), claim);
}

/** A read in one round trip: its only way to the database is `ask`, which carries the access check. */
export function quickRead<E extends Guarded & { access: Exclude<Claim['access'], 'admin'> }>(
  endpoint: E,
  run: (
    context: Pick<Call<E>, 'params' | 'query' | 'now' | 't'> & { ask: Ask; takesPayments: boolean },
  ) => Answer<E>,
): Handler {
  return guarded(endpoint, ({ params, query, now, t, services }, claim) =>
    run({
      params,
      query,
      now,
      t,
      ask: askingPool(services, claim),
      takesPayments: Boolean(services.payments),
    }),
  );
}

type Admission<Read> = Statement<{ key: string | null }, { who: Identity; turn: Turn; read: Read }>;

/** A write's first statement. */
function admissionWith<Read>(first: (eb: Scope) => Expression<Read>): Admission<Read> {
  return statement(
    { key: 'text' },
    (eb, { key }) =>
      sql`json_build_object('who', ${identity(eb)}, 'turn', ${takeTurn(key)}, 'read', ${first(eb)})`,
  );
}

const plainAdmission = admissionWith(() => sql<null>`null`);

function writing<E extends Guarded, Read>(
  call: Call<E>,
  claim: Claim,
  admission: Admission<Read>,
  run: (work: Work & Acting<ActorOf<E>>, read: Read) => Answer<E>,
): Answer<E> {
  const key = idempotencyKeyOf(call.request) ?? null;
  return inTransaction(call.services, async (work, query) => {
    const ask = asking(query, claim);
    const { who, turn, read } = await ask(admission, { key });
    if (!turn) throw signedOut();
    const { spent } = turn;
    const actor = actorOf(who, claim) as ActorOf<E>;
    const change = (): Answer<E> => run({ ask, actor, ...work }, read);
    return key === null ? change() : oncePerKey(work, { userId: actor.userId, key, spent }, call, change);
  });
}

/** A change: the access check, the handler and its idempotency record share one transaction. */
export function write<E extends Guarded>(
  endpoint: E,
  run: (work: Work & Acting<ActorOf<E>>, call: Call<E>) => Answer<E>,
): Handler {
  return guarded(endpoint, (call, claim) => writing(call, claim, plainAdmission, (work) => run(work, call)));
}

/** A `write` whose first read rides in its access check. That may lock, but not change: a repeat runs it too. */
export function readAndWrite<E extends Guarded, Read>(
  endpoint: E,
  first: (eb: Scope) => Expression<Read>,
  run: (work: Work & Acting<ActorOf<E>>, call: Call<E>, read: Read) => Answer<E>,
): Handler {
  const admission = admissionWith(first);
  return guarded(endpoint, (call, claim) =>
    writing(call, claim, admission, (work, read) => run(work, call, read)),
  );
}

interface Checked<E extends Endpoint> extends Call<E>, Acting<ActorOf<E>> {
  db: Db;
  /** Finishes the call as a `write`. */
  write: (run: (work: Work & Acting<ActorOf<E>>) => Answer<E>) => Answer<E>;
}

/**
 * Access is checked first, in a round trip of its own, and no transaction is open. For reads built from
 * many options, and for writes that must first count an attempt, read an upload or call another service.
 */
export function checked<E extends Guarded>(endpoint: E, run: (context: Checked<E>) => Answer<E>): Handler {
  return guarded(endpoint, (call, claim) => {
    // A bad key is refused before anything is counted or sent.
    idempotencyKeyOf(call.request);
    const ask = askingPool(call.services, claim);
    return resolveActor(ask, claim).then((actor) =>
      run({
        ask,
        actor: actor as ActorOf<E>,
        db: call.services.db,
        write: (finish) => writing(call, claim, plainAdmission, finish),
        ...call,
      }),
    ) as Answer<E>;
  });
}

export function open<E extends Endpoint & { access: 'public' }>(
  endpoint: E,
  run: (call: Call<E>) => Answer<E>,
): Handler {
  return { endpoint, run };
}
