import type { BodyOf, Endpoint, OutputOf, ParamsOf, QueryOf } from '@resident/domain/core/endpoint';
import type { Translate } from '@resident/domain/core/text';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { CompiledQuery } from 'kysely';
import { type Actor, resolveActor } from '../access/actor';
import { type Ask, asking, type Claim } from '../access/statement';
import type { Caller } from '../access/tokens';
import { type Db, queryOnce } from '../database/database';
import type { Services } from '../services';
import { inTransaction, type Work } from '../work';
import { admitOnce, idempotencyKeyOf } from './idempotency';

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

function writing<E extends Guarded>(
  call: Call<E>,
  claim: Claim,
  run: (work: Work & Acting<ActorOf<E>>) => Answer<E>,
): Answer<E> {
  return inTransaction(call.services, (work) => {
    const ask = asking((text, values) => work.db.executeQuery(CompiledQuery.raw(text, values)), claim);
    const asker = { ...work, ask };
    return admitOnce(asker, claim, call, (actor) => run({ ...asker, actor: actor as ActorOf<E> }));
  });
}

/** A change: the access check, the handler and its idempotency record share one transaction. */
export function write<E extends Guarded>(
  endpoint: E,
  run: (work: Work & Acting<ActorOf<E>>, call: Call<E>) => Answer<E>,
): Handler {
  return guarded(endpoint, (call, claim) => writing(call, claim, (work) => run(work, call)));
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
        ...call,
        ask,
        actor: actor as ActorOf<E>,
        db: call.services.db,
        write: (finish) => writing(call, claim, finish),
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
