import { addDays, dateIn, later, MINUTE, momentAt } from '@resident/domain/core/calendar';
import { commonCarriers } from '@resident/domain/features/packages/tracking';
import { reminderDue } from '@resident/domain/features/packages/rules';
import type { InsertObject } from 'kysely';
import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';
import { daytimeAgo } from '../../demo/daytime';
import type { Tables } from '../../schema/tables';
import { freshCode } from './codes';

type Ending = 'waiting' | 'collected' | 'released' | 'returned';
type Delivery = [account: string, daysAgo: number, ending: Ending];

const locations = ['Mailroom, shelf A', 'Mailroom, shelf B', 'Mailroom, shelf C', 'Package room, floor'];

/** Homes on floors 6 to 19, in an order that looks like chance. */
function someHome(index: number): string {
  return `${6 + ((index * 5) % 14)}${'abcdefghij'.charAt((index * 7 + Math.floor(index / 14)) % 10)}`;
}

const deliveries: Delivery[] = [
  ...Array.from({ length: 90 }, (_, index): Delivery => [someHome(index), 2 + (index % 30), 'collected']),
  ...Array.from({ length: 18 }, (_, index): Delivery => [someHome(index + 90), index % 6, 'waiting']),
  ['2f', 16, 'waiting'],
  ['7d', 19, 'waiting'],
  ['11b', 15, 'waiting'],
  ['3c', 27, 'returned'],
  ['9a', 4, 'released'],
  ['4b', 24, 'collected'],
  ['4b-roommate', 12, 'released'],
  ['4b', 6, 'collected'],
  ['4b-roommate', 1, 'waiting'],
  ['4b', 0, 'waiting'],
];

function trackingFor(carrier: string, index: number): string | null {
  const digits = String(304_817_265_930 + index * 7_654_321);
  return { Amazon: `TBA${digits}`, UPS: `1Z84E2${digits}`, USPS: `9400111899${digits}` }[carrier] ?? null;
}

export async function samplePackages({ db, now }: Work, cast: Cast): Promise<void> {
  const { buildingId, timezone, membershipId: desk } = cast('desk');
  const oldestFirst = deliveries.toSorted(([, one], [, other]) => other - one);

  const rows = oldestFirst.map(([account, daysAgo, ending], index): InsertObject<Tables, 'packages'> => {
    const { tenancyId, name } = cast(account);
    if (tenancyId === null) throw new Error(`${account} has no home`);
    const carrier = commonCarriers[(index * 3) % commonCarriers.length] ?? commonCarriers[0];
    const round = later(
      momentAt(timezone, addDays(dateIn(timezone, now), -daysAgo), '10:30'),
      index * MINUTE,
    );
    const arrivedAt = round < now ? round : daytimeAgo(timezone, now, (deliveries.length - index) / 30);
    const leftAt = later(arrivedAt, (360 + ((index * 37) % 120)) * MINUTE);
    const collected = { status: 'collected', collectedAt: leftAt } as const;
    const endings = {
      waiting: {
        status: 'waiting',
        pickupCode: freshCode(buildingId),
        remindAt: reminderDue(arrivedAt) > now ? reminderDue(arrivedAt) : null,
      },
      collected,
      released: { ...collected, releasedTo: name, reason: 'Phone was dead, showed ID' },
      returned: {
        status: 'returned',
        returnedAt: leftAt,
        reason: 'Refused: box was crushed',
      },
    } as const;
    return {
      buildingId,
      tenancyId,
      carrier,
      trackingRef: trackingFor(carrier, index),
      location: locations[index % locations.length] ?? '',
      addressee: name,
      arrivedAt,
      loggedBy: desk,
      ...endings[ending],
    };
  });
  await db.insertInto('packages').values(rows).execute();
}
