import type { Page, PageQuery } from '@resident/domain/core/page';
import { found } from '@resident/domain/core/refusal';
import { can } from '@resident/domain/core/roles';
import type {
  Invite,
  Tenancy,
  UnitDetail,
  UnitOptions,
  UnitSummary,
} from '@resident/domain/features/portfolio/contract';
import { phaseOf } from '@resident/domain/features/portfolio/rules';
import { type Selectable, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Actor } from '../../core/access/actor';
import type { Db } from '../../core/database/database';
import { inOrder } from '../../core/database/listing';
import { toPage } from '../../core/database/paging';
import { anyOf } from '../../core/database/sql';
import type { Tables } from '../../schema/tables';
import { unitFilters, unitHasWords, unitOrders } from './directory';

export async function listUnits(
  db: Db,
  actor: Actor,
  { show, sort, search, ...paging }: PageQuery & UnitOptions,
  today: string,
): Promise<Page<UnitSummary>> {
  const query = db
    .selectFrom('units as u')
    .select(['u.id', 'u.label', 'u.floor', 'u.isRetired'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('tenancies as t')
          .select(['t.id', 't.startsOn', 't.lastDay', 't.movedOutOn'])
          .select((tenancy) =>
            jsonArrayFrom(
              tenancy
                .selectFrom('memberships as m')
                .leftJoin('users', 'users.id', 'm.userId')
                .select((member) => ['m.status', member.fn.coalesce('users.name', 'm.inviteName').as('name')])
                .whereRef('m.tenancyId', '=', 't.id')
                .where('m.status', 'in', ['active', 'invited'])
                .orderBy('m.createdAt'),
            ).as('people'),
          )
          .whereRef('t.unitId', '=', 'u.id')
          .where('t.movedOutOn', 'is', null)
          .orderBy('t.startsOn'),
      ).as('tenancies'),
    )
    .where('u.buildingId', '=', actor.buildingId)
    .where(unitFilters(actor.buildingId)[show])
    .where(search ? unitHasWords(search, actor.standing) : sql<boolean>`not u."isRetired"`);

  const rows = await inOrder(query, unitOrders[sort], paging).execute();
  const units = rows.map(({ tenancies, ...unit }) => ({
    ...unit,
    households: tenancies.map((tenancy) => ({
      tenancyId: tenancy.id,
      phase: phaseOf(tenancy, tenancies, today),
      lastDay: tenancy.lastDay,
      names: tenancy.people.flatMap(({ name }) => (name ? [name] : [])),
      joined: tenancy.people.filter(({ status }) => status === 'active').length,
      invited: tenancy.people.filter(({ status }) => status === 'invited').length,
    })),
  }));
  return toPage(units, paging.limit);
}

export function asInvite(row: Selectable<Tables['memberships']>, now: Date): Invite {
  const expiresAt = row.inviteExpiresAt ?? now;
  return {
    id: row.id,
    inviteCode: row.inviteCode ?? '',
    name: row.inviteName,
    email: row.inviteEmail,
    expiresAt: expiresAt.toISOString(),
    expired: expiresAt <= now,
    emailedAt: row.inviteSentAt?.toISOString() ?? null,
  };
}

/** Where a transferred household lives now or is about to, however often it has been transferred since. */
const newHome = sql<Tenancy['transfersTo']>`(
  with recursive onward as (
    select t.* from tenancies t where t.id = tenancies."transferredToId"
    union all
    select t.* from tenancies t join onward on t.id = onward."transferredToId" where onward."movedOutOn" is not null)
  select json_build_object('unitId', u.id, 'label', u.label)
  from onward join units u on u.id = onward."unitId" where onward."movedOutOn" is null)`;

export async function getUnit(
  db: Db,
  actor: Actor,
  unitId: string,
  now: Date,
  today: string,
): Promise<UnitDetail> {
  const unit = found(
    await db
      .selectFrom('units')
      .select(['id', 'label', 'floor', 'isRetired'])
      .where('id', '=', unitId)
      .where('buildingId', '=', actor.buildingId)
      .executeTakeFirst(),
    'unitId',
  );
  const manages = can(actor.standing, 'tenancies.manage');
  const tenancies = await db
    .selectFrom('tenancies')
    .select(['id', 'startsOn', 'leaseEndsOn', 'lastDay', 'movedOutOn', newHome.as('transfersTo')])
    .where('unitId', '=', unit.id)
    .$if(!manages, (query) => query.where('movedOutOn', 'is', null))
    .orderBy('movedOutOn', (order) => order.desc().nullsFirst())
    .orderBy('startsOn')
    .execute();
  const people = await db
    .selectFrom('memberships as m')
    .leftJoin('users', 'users.id', 'm.userId')
    .selectAll('m')
    .select(['users.name', 'users.email', 'users.phone'])
    .where('m.tenancyId', '=', anyOf(tenancies.map(({ id }) => id)))
    .where('m.status', '!=', 'ended')
    .orderBy('m.createdAt')
    .execute();

  return {
    ...unit,
    tenancies: tenancies.map((tenancy) => {
      const household = people.filter(({ tenancyId }) => tenancyId === tenancy.id);
      return {
        ...tenancy,
        phase: phaseOf(tenancy, tenancies, today),
        members: household.flatMap(({ id, name, email, phone }) =>
          email ? [{ id, name: name ?? '', email, phone }] : [],
        ),
        invites: household
          .filter(({ status }) => manages && status === 'invited')
          .map((row) => asInvite(row, now)),
      };
    }),
  };
}
