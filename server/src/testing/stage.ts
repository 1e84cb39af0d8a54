import { randomBytes } from 'node:crypto';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { inTransaction } from '../core/work';
import { startSession } from '../features/accounts/sessions';
import { Client } from './client';
import {
  addAdminPerson,
  addBuilding,
  addPerson,
  type Member,
  type Person,
  type Resident,
  type TestBuilding,
} from './people';
import type { World } from './world';

/** Everyone who calls each endpoint. The data at stake is `resident`'s, in 4B, and their building's. */
export interface Cast {
  signedOut: Client;
  /** The resident's own token, from a sign-in that has ended. */
  endedSignIn: Client;
  noMembership: Person;
  resident: Resident;
  neighbour: Resident;
  previousTenant: Resident;
  nextTenant: Resident;
  removedMember: Resident;
  manager: Member;
  desk: Member;
  maintenance: Member;
  removedManager: Member;
  otherManager: Member;
  admin: Member;
}
export type Part = keyof Cast;

// Who is meant to get in is spelled out here and in the scenes, never read from the permission table.
export const managers = ['manager', 'admin'] as const;
export const repairers = [...managers, 'maintenance'] as const;
export const staff = [...repairers, 'desk'] as const;
export const residents = ['resident', 'neighbour', 'nextTenant'] as const;
export const inBuilding = [...residents, ...staff, 'previousTenant'] as const;
export const signedIn = [
  ...inBuilding,
  'noMembership',
  'removedMember',
  'removedManager',
  'otherManager',
] as const;
export const everyone = [...signedIn, 'signedOut', 'endedSignIn'] as const;

export function unique(): string {
  return randomBytes(6).toString('hex');
}

/** A building with its cast, and the values that only some of them may ever be shown. */
export class Stage {
  readonly #knownTo = new Map<string, readonly Part[]>();
  /** The marker of each kind of private text, by what it stands for. */
  readonly markers = new Map<string, string>();

  constructor(
    readonly world: World,
    readonly building: TestBuilding,
    readonly cast: Cast,
  ) {}

  /** Declares a value, such as a row's id, private. */
  hide(value: string, knownTo: readonly Part[]): string {
    this.#knownTo.set(value, knownTo);
    return value;
  }

  /** Private text to put in a row. Some read must show it to someone, or it would prove nothing. */
  marker(what: string, knownTo: readonly Part[], text = `${what} ${unique()}`): string {
    const marker = this.markers.get(what) ?? text;
    this.markers.set(what, marker);
    return this.hide(marker, knownTo);
  }

  /** The private values in `text` that `part` must not see. */
  leaks(part: Part, text: string): string[] {
    return [...this.#knownTo]
      .filter(([value, knownTo]) => !knownTo.includes(part) && text.includes(value))
      .map(([value]) => value);
  }

  /** The same person on a second device, so that a call which signs them out spares the cast. */
  async onAnotherDevice(part: Part): Promise<Client> {
    const client = this.cast[part];
    return 'userId' in client ? signInAgain(this.world, client) : client;
  }
}

async function signInAgain(world: World, { userId, membershipId }: Person): Promise<Client> {
  const { accessToken } = await inTransaction(world.services, (work) => startSession(work, userId));
  return new Client(world.url, accessToken, membershipId);
}

/** Everyone still has their membership, so that those about to leave can leave data behind. */
export async function gatherCast(world: World): Promise<Stage> {
  const building = await addBuilding(world);
  const inDays = (days: number): string => addDays(dateIn(building.timezone, world.now()), days);
  const resident = await building.resident('4B');
  const endedSignIn = await signInAgain(world, resident);
  await endedSignIn.call(accountsApi.signOut, { body: {} });
  const admin = await addAdminPerson(world);
  const { memberships } = await admin.call(accountsApi.me);
  const seat = memberships.find((membership) => membership.building.id === building.id);

  return new Stage(world, building, {
    signedOut: world.anonymous,
    endedSignIn,
    noMembership: await addPerson(world),
    resident,
    neighbour: await building.resident('5A'),
    previousTenant: await building.resident('4B', { startsOn: inDays(-900) }),
    nextTenant: await building.resident('4B', { startsOn: inDays(30) }),
    removedMember: await building.roommate(resident),
    manager: await building.staff('manager'),
    desk: await building.staff('desk'),
    maintenance: await building.staff('maintenance'),
    removedManager: await building.staff('manager'),
    otherManager: await (await addBuilding(world)).staff('manager'),
    admin: Object.assign(admin, { membershipId: seat?.id ?? '' }),
  });
}

export async function seeOffLeavers({ building, cast }: Stage): Promise<void> {
  const { manager, admin, previousTenant, removedMember, removedManager } = cast;
  await manager.call(portfolioApi.endTenancy, { params: { tenancyId: previousTenant.tenancyId } });
  await manager.call(portfolioApi.removeMember, { params: { memberId: removedMember.membershipId } });
  await admin.call(adminApi.removeStaff, {
    params: { buildingId: building.id, staffId: removedManager.membershipId },
  });
}
