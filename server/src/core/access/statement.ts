import type { Access } from '@resident/domain/core/endpoint';
import { Refusal } from '@resident/domain/core/refusal';
import { holdersOf, type Permission, type Standing } from '@resident/domain/core/roles';
import { type Expression, type ExpressionBuilder, expressionBuilder, type RawBuilder, sql } from 'kysely';
import type { Tables } from '../../schema/tables';
import { compile, type Compiled, fillSlots, slot } from '../database/prepared';
import { type Caller, signedOut } from './tokens';

/** The `actor` row that a statement reads. Outside a membership only `userId` is set. */
interface ActorRow {
  userId: string;
  membershipId: string;
  buildingId: string;
  /** Null for staff. */
  tenancyId: string | null;
  standing: Standing;
}

export type Scoped = Tables & { actor: ActorRow };
export type Scope = ExpressionBuilder<Scoped, 'actor'>;

interface SqlTypes {
  uuid: string;
  text: string;
  date: string;
  int8: number;
  boolean: boolean;
  timestamptz: Date;
}
type Declared = Record<string, keyof SqlTypes>;
export type Values<Names extends Declared> = { [Name in keyof Names]: SqlTypes[Names[Name]] | null };
type Slots<Names extends Declared> = { [Name in keyof Names]: RawBuilder<SqlTypes[Names[Name]]> };

export interface Statement<Given, Result> {
  compile: () => Compiled;
  /** Carries the types only. */
  signature?: (given: Given) => Result;
}

function guard(result: Expression<unknown>): RawBuilder<unknown> {
  const allowed = slot('$allowed', 'text[]');
  return sql`
    select actor.standing, case when ${allowed} is null or actor.standing = any(${allowed}) then ${result} end as result
    from (
      select s."userId", m.id as "membershipId", m."buildingId", m."tenancyId",
        case m.status when 'former' then 'former' else m.role end as standing
      from sessions s
      left join memberships m
        on m.id = ${slot('$membership', 'uuid')} and m."userId" = s."userId" and m.status in ('active', 'former')
      where s.id = ${slot('$session', 'uuid')}
    ) actor`;
}

/**
 * A read that carries the sign-in, membership and role check in its own SQL, so that it costs one round
 * trip. It is compiled once. `build` gives one value, usually JSON, and must scope it by the `actor` row.
 */
export function statement<const Names extends Declared, Result>(
  names: Names,
  build: (eb: Scope, slots: Slots<Names>) => Expression<Result>,
): Statement<Values<Names>, Result> {
  let compiled: Compiled | undefined;
  const query = (): RawBuilder<unknown> => {
    const entries = Object.entries(names).map(([name, type]) => [name, slot(name, type)]);
    return guard(build(expressionBuilder<Scoped, 'actor'>(), Object.fromEntries(entries) as Slots<Names>));
  };
  return { compile: () => (compiled ??= compile(query())) };
}

/** In a statement: whether the actor's role holds a permission. */
export function actorCan(permission: Permission): RawBuilder<boolean> {
  return sql`actor.standing in (${sql.join(holdersOf(permission).map((standing) => sql.lit(standing)))})`;
}

/** In a statement: a value for the roles that hold a permission, and null for the rest. */
export function onlyFor<Value>(permission: Permission, value: Expression<Value>): RawBuilder<Value | null> {
  return sql`case when ${actorCan(permission)} then ${value} end`;
}

/** One statement for each value of a filter, so that each gets a plan that suits it. */
export function variants<Variant extends string, Made>(
  make: (variant: Variant) => Made,
): (variant: Variant) => Made {
  const made: Partial<Record<Variant, Made>> = {};
  return (variant) => (made[variant] ??= make(variant));
}

export type Ask = <Given, Result>(statement: Statement<Given, Result>, given: Given) => Promise<Result>;
export type RunSql = (text: string, values: unknown[]) => Promise<{ rows: unknown[] }>;

export interface Claim {
  caller: Caller;
  membershipId: string | undefined;
  access: Exclude<Access, 'public'>;
}

/** Runs statements as the caller, refusing unless the claim holds at that moment. */
export function asking(run: RunSql, { caller, membershipId, access }: Claim): Ask {
  const allowed = access === 'user' || access === 'admin' ? null : holdersOf(access);
  const own: Record<string, unknown> = {
    $session: caller.sessionId,
    $membership: membershipId,
    $allowed: allowed,
  };

  return async <Given, Result>(statement: Statement<Given, Result>, given: Given): Promise<Result> => {
    const compiled = statement.compile();
    const values = fillSlots(
      compiled.parameters,
      (name) => own[name] ?? (given as Record<string, unknown>)[name],
    );
    const { rows } = await run(compiled.sql, values);
    const row = rows[0] as { standing: Standing | null; result: Result } | undefined;

    if (!row) throw signedOut();
    if (!allowed) return row.result;
    if (row.standing === null) throw new Refusal(404, 'errors.no_access', { field: 'membershipId' });
    if (!allowed.includes(row.standing)) throw new Refusal(403, 'errors.forbidden');
    return row.result;
  };
}
