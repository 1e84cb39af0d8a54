import type { PackageFilter, Parcel } from '@resident/domain/features/packages/contract';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { statement, variants } from '../../core/access/statement';
import { deskParcels, flagOf, householdParcels, type Parcels, waiting, worksAtDesk } from './rows';

const paging = { before: 'int8', rows: 'int8', staleSince: 'timestamptz' } as const;

interface Paging {
  before: Expression<number>;
  rows: Expression<number>;
  staleSince: Expression<Date>;
}

export function filtered(filter: PackageFilter, staleSince: Expression<Date>): RawBuilder<SqlBool> {
  const filters: Record<PackageFilter, RawBuilder<SqlBool>> = {
    all: sql`true`,
    waiting,
    flagged: sql`${waiting} and ${flagOf(staleSince)} is not null`,
    closed: sql`not ${waiting}`,
    collected: sql`not ${waiting} and p.status = 'collected'`,
    returned: sql`p.status = 'returned'`,
  };
  return filters[filter];
}

function pageOf(
  parcels: Parcels<Parcel>,
  filter: PackageFilter,
  { before, rows, staleSince }: Paging,
): RawBuilder<(Parcel & { cursor: number })[]> {
  return jsonArrayFrom(
    parcels
      .select('p.position as cursor')
      .where(filtered(filter, staleSince))
      .where('p.position', '<', before)
      .orderBy('p.position', 'desc')
      .limit(rows),
  );
}

export const parcelList = variants((filter: PackageFilter) =>
  statement(paging, (eb, slots) =>
    eb
      .case()
      .when(worksAtDesk)
      .then(pageOf(deskParcels(eb, slots.staleSince), filter, slots))
      .else(pageOf(householdParcels(eb), filter, slots))
      .end(),
  ),
);
