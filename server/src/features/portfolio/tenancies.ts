import { found, Refusal } from '@resident/domain/core/refusal';
import { checkNewTenancy } from '@resident/domain/features/portfolio/rules';
import type { Selectable } from 'kysely';
import type { ActorWork } from '../../core/http/handler';
import type { Work } from '../../core/work';
import type { Tables } from '../../schema/tables';
import { announceUnits } from './access-changes';

export type TenancyRow = Selectable<Tables['tenancies']>;
export type Terms = Pick<TenancyRow, 'unitId' | 'startsOn' | 'leaseEndsOn'>;

/** A household on its way from one tenancy to another, with each person's membership in both. */
export interface Handover {
  buildingId: string;
  fromTenancyId: string;
  tenancyId: string;
  people: { userId: string; fromId: string; id: string }[];
}

interface HeldUnit {
  label: string;
  isRetired: boolean;
  tenancies: TenancyRow[];
}

/** Keeps the building from being archived until the transaction is over. */
export async function holdBuildingInUse({ db }: Work, buildingId: string): Promise<void> {
  const { isArchived } = await db
    .selectFrom('buildings')
    .select('isArchived')
    .where('id', '=', buildingId)
    .forKeyShare()
    .executeTakeFirstOrThrow();
  if (isArchived) throw new Refusal(409, 'portfolio.errors.building_archived');
}

/** Until the transaction is over, no other can start or reopen a tenancy in the unit. */
export async function lockUnit({ db, actor: { buildingId } }: ActorWork, id: string): Promise<HeldUnit> {
  const unit = await db
    .selectFrom('units')
    .select(['label', 'isRetired'])
    .where((eb) => eb.and({ id, buildingId }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return {
    ...found(unit, 'unitId'),
    tenancies: await db.selectFrom('tenancies').selectAll().where('unitId', '=', id).execute(),
  };
}

export function refuseRetired({ isRetired }: { isRetired: boolean }): void {
  if (isRetired) throw new Refusal(409, 'portfolio.errors.unit_retired', { field: 'unitId' });
}

export interface HeldTenancy {
  tenancy: TenancyRow;
  /** The unit's other tenancies. */
  others: TenancyRow[];
  isRetired: boolean;
}

/** Takes the building, then the unit, then the tenancy, as every change here does. */
export async function lockTenancy(work: ActorWork, id: string): Promise<HeldTenancy> {
  const { db, actor } = work;
  const own = db
    .selectFrom('tenancies')
    .selectAll()
    .where((eb) => eb.and({ id, buildingId: actor.buildingId }));
  const { unitId } = found(await own.executeTakeFirst(), 'tenancyId');
  await holdBuildingInUse(work, actor.buildingId);
  const { tenancies, isRetired } = await lockUnit(work, unitId);
  const tenancy = await own.forNoKeyUpdate().executeTakeFirstOrThrow();
  return { tenancy, isRetired, others: tenancies.filter((each) => each.id !== id) };
}

export function refuseEnded({ movedOutOn }: Pick<TenancyRow, 'movedOutOn'>): void {
  if (movedOutOn !== null) throw new Refusal(409, 'portfolio.errors.tenancy_ended', { field: 'tenancyId' });
}

export async function startTenancy(work: ActorWork, terms: Terms): Promise<string> {
  const { db, actor } = work;
  const { buildingId } = actor;
  await holdBuildingInUse(work, buildingId);
  const unit = await lockUnit(work, terms.unitId);
  refuseRetired(unit);
  checkNewTenancy(terms, unit.tenancies);
  const { id } = await db
    .insertInto('tenancies')
    .values({ ...terms, buildingId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await work.audit({ by: actor, buildingId, action: 'tenancy.started', subjectId: id, details: terms });
  announceUnits(work, buildingId);
  return id;
}
