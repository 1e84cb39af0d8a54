import { randomUUID } from 'node:crypto';
import { addDays, dateIn, DAY, later } from '@resident/domain/core/calendar';
import type { Role } from '@resident/domain/core/roles';
import { inviteCodeLength, inviteLifetime, unitsOfPlan } from '@resident/domain/features/portfolio/rules';
import type { Insertable } from 'kysely';
import { randomCode } from '../../core/access/attempts';
import type { Work } from '../../core/work';
import { alderHouse, birchCourt, type SampleBuilding } from '../../demo/buildings';
import { type Cast, sampleEmail, type SampleMember } from '../../demo/cast';
import { sampleName } from '../../demo/names';
import type { Tables } from '../../schema/tables';
import { addAdmin } from './admins';

type Rows = {
  [Table in 'buildings' | 'units' | 'tenancies' | 'users' | 'memberships']: Insertable<Tables[Table]>[];
};
type Place = Pick<SampleMember, 'unitId' | 'tenancyId'> & { since: Date };

function planBuilding(sample: SampleBuilding, now: Date, rows: Rows, cast: Map<string, SampleMember>): void {
  const buildingId = randomUUID();
  const { timezone } = sample.details;
  const today = dateIn(timezone, now);
  const daysAgo = (days: number): Date => later(now, -days * DAY);

  const addMember = (account: string, name: string, role: Role, place: Place, former = false): void => {
    const [userId, membershipId] = [randomUUID(), randomUUID()];
    const { unitId, tenancyId, since: createdAt } = place;
    const count = rows.users.length;
    // 555-0100 to 555-0199 are reserved for fiction.
    const phone = count % 3 === 0 ? null : `+1 ${sample.areaCode} 555 01${10 + (count % 90)}`;
    const status = former ? 'former' : 'active';
    rows.users.push({ id: userId, email: sampleEmail(account), name, phone, createdAt });
    rows.memberships.push({ id: membershipId, buildingId, tenancyId, userId, role, status, createdAt });
    cast.set(account, { membershipId, name, buildingId, timezone, unitId, tenancyId });
  };
  const addTenancy = (
    unitId: string,
    daysIn: number,
    end: { lastDay?: string; movedOutOn?: string } = {},
  ): Place => {
    const tenancyId = randomUUID();
    rows.tenancies.push({ id: tenancyId, buildingId, unitId, startsOn: addDays(today, -daysIn), ...end });
    return { unitId, tenancyId, since: daysAgo(daysIn) };
  };
  const addInvite = (
    { tenancyId }: Place,
    invited: { name: string; daysAgo: number; email?: string },
  ): void => {
    const createdAt = daysAgo(invited.daysAgo);
    rows.memberships.push({
      buildingId,
      tenancyId,
      role: 'resident',
      status: 'invited',
      inviteCode: randomCode(inviteCodeLength),
      inviteName: invited.name,
      inviteEmail: invited.email,
      inviteSentAt: invited.email ? createdAt : null,
      inviteExpiresAt: later(createdAt, inviteLifetime),
      createdAt,
    });
  };

  rows.buildings.push({ ...sample.details, id: buildingId, isSample: true });
  for (const { account, name, role } of sample.staff) {
    addMember(account, name, role, { unitId: null, tenancyId: null, since: daysAgo(1500) });
  }

  for (const [index, unit] of unitsOfPlan(sample.plan).entries()) {
    const unitId = randomUUID();
    rows.units.push({ ...unit, id: unitId, buildingId });
    if (unit.floor === sample.vacantFloor) continue;

    const account = sample.accountPrefix + unit.label.toLowerCase();
    const { name, roommate, former, invited, leaving, daysIn } = {
      name: sampleName(rows.users.length),
      daysIn: 100 + ((index * 137) % 1100),
      ...sample.homes[unit.label],
    };
    const home = addTenancy(unitId, daysIn, { lastDay: leaving && addDays(today, leaving.inDays) });
    addMember(account, name, 'resident', home);
    if (roommate) addMember(`${account}-roommate`, roommate, 'resident', home);
    if (former) {
      const lastDay = addDays(today, -daysIn - 10);
      const earlier = addTenancy(unitId, daysIn + 740, { lastDay, movedOutOn: lastDay });
      addMember(`${account}-former`, former, 'resident', earlier, true);
    }
    if (invited) addInvite(home, invited);
    if (leaving) addInvite(addTenancy(unitId, -leaving.inDays - 3), { name: leaving.next, daysAgo: 1 });
  }
}

export async function samplePortfolio(work: Work): Promise<Cast> {
  const { db, now } = work;
  const rows: Rows = { buildings: [], units: [], tenancies: [], users: [], memberships: [] };
  const cast = new Map<string, SampleMember>();
  for (const sample of [alderHouse, birchCourt]) planBuilding(sample, now, rows, cast);
  rows.users.push(
    { email: sampleEmail('admin'), name: 'Alex Morgan', createdAt: now },
    { email: sampleEmail('new'), name: 'Noor Rahman', createdAt: now },
  );

  await db.insertInto('buildings').values(rows.buildings).execute();
  await db.insertInto('units').values(rows.units).execute();
  await db.insertInto('tenancies').values(rows.tenancies).execute();
  await db.insertInto('users').values(rows.users).execute();
  await db.insertInto('memberships').values(rows.memberships).execute();
  await addAdmin(work, sampleEmail('admin'));

  return (account) => {
    const member = cast.get(account);
    if (!member) throw new Error(`The sample portfolio has no member called ${account}`);
    return member;
  };
}
