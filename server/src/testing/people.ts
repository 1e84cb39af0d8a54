import { randomBytes } from 'node:crypto';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import type { StaffRole } from '@resident/domain/core/roles';
import type { Insertable } from 'kysely';
import { inTransaction } from '../core/work';
import { startSession } from '../features/accounts/sessions';
import { addAdmin, seatAdmins } from '../features/portfolio/admins';
import type { Tables } from '../schema/tables';
import { Client } from './client';
import type { World } from './world';

export type Person = Client & {
  userId: string;
  sessionId: string;
  email: string;
  name: string;
  refreshToken: string;
};
export type Member = Person & { membershipId: string };
export type Resident = Member & { unitId: string; tenancyId: string };

function unique(): string {
  return randomBytes(4).toString('hex');
}

/** Someone signed in, with no membership. Their access token outlasts any journey of the clock. */
export async function addPerson(world: World, name = `Person ${unique()}`): Promise<Person> {
  const email = `${unique()}@example.com`;
  const { id: userId } = await world.db
    .insertInto('users')
    .values({ email, name, createdAt: world.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { accessToken, refreshToken } = await inTransaction(world.services, (work) =>
    startSession(work, userId),
  );
  const { tokens } = world.services;
  const caller = tokens.verify(accessToken, world.now());
  const client = new Client(world.url, tokens.sign(caller, world.now(), new Date('2199-01-01')));
  return Object.assign(client, { ...caller, email, name, refreshToken });
}

export async function addAdminPerson(world: World): Promise<Person> {
  const person = await addPerson(world);
  await inTransaction(world.services, (work) => addAdmin(work, person.email));
  return person;
}

/** A building of a test's own, so that tests sharing a server never meet. */
export class TestBuilding {
  constructor(
    readonly world: World,
    readonly id: string,
    readonly name: string,
    readonly timezone: string,
  ) {}

  /** Finds or adds a unit. Its floor is the number that its label starts with. */
  async unit(label: string): Promise<string> {
    const { db } = this.world;
    const unit = { buildingId: this.id, label };
    await db
      .insertInto('units')
      .values({ ...unit, floor: parseInt(label) || 1 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { id } = await db
      .selectFrom('units')
      .select('id')
      .where((eb) => eb.and(unit))
      .executeTakeFirstOrThrow();
    return id;
  }

  async staff(role: StaffRole, name?: string): Promise<Member> {
    return this.#join(await addPerson(this.world, name), role, null);
  }

  /** A new household in the unit. By default it started a year ago. */
  async resident(
    label: string,
    { name, startsOn }: { name?: string; startsOn?: string } = {},
  ): Promise<Resident> {
    const unitId = await this.unit(label);
    const { id: tenancyId } = await this.world.db
      .insertInto('tenancies')
      .values({
        buildingId: this.id,
        unitId,
        startsOn: startsOn ?? addDays(dateIn(this.timezone, this.world.now()), -365),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return this.roommate({ unitId, tenancyId }, name);
  }

  async roommate(
    { unitId, tenancyId }: { unitId: string; tenancyId: string },
    name?: string,
  ): Promise<Resident> {
    return Object.assign(await this.#join(await addPerson(this.world, name), 'resident', tenancyId), {
      unitId,
      tenancyId,
    });
  }

  async #join(person: Person, role: StaffRole | 'resident', tenancyId: string | null): Promise<Member> {
    const { id } = await this.world.db
      .insertInto('memberships')
      .values({
        buildingId: this.id,
        userId: person.userId,
        tenancyId,
        role,
        status: 'active',
        createdAt: this.world.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return Object.assign(person, { membershipId: id });
  }
}

export async function addBuilding(
  world: World,
  fields: Partial<Insertable<Tables['buildings']>> = {},
): Promise<TestBuilding> {
  const { id, name, timezone } = await world.db
    .insertInto('buildings')
    .values({
      name: `House ${unique()}`,
      timezone: 'America/New_York',
      currency: 'USD',
      locale: 'en-US',
      emergencyPhone: '212 555 0199',
      hasAmenities: true,
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await inTransaction(world.services, seatAdmins);
  return new TestBuilding(world, id, name, timezone);
}
