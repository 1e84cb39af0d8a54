import assert from 'node:assert/strict';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import { rentApi } from '@resident/domain/features/rent/contract';
import type { ChargeDetail } from '@resident/domain/features/rent/shapes';
import type { Insertable } from 'kysely';
import { stripeProvider } from '../features/rent/stripe';
import type { Tables } from '../schema/tables';
import { addBuilding, type Member, type Resident, type TestBuilding } from './people';
import type { StripeEvent } from './stripe-account';
import { type LocalStripe, startStripe } from './stripe-server';
import { startWorld, type World } from './world';

export interface StripeWorld extends World {
  stripe: LocalStripe;
  /** Sends these webhooks in this order, and runs the jobs after each. */
  deliver: (...events: StripeEvent[]) => Promise<void>;
}

/** A world that takes payments through the real Stripe adapter and a local Stripe. */
export async function startStripeWorld(): Promise<StripeWorld> {
  const stripe = await startStripe(() => world.now());
  const world: World = await startWorld({ payments: stripeProvider(stripe.settings) });
  return {
    ...world,
    stripe,
    async deliver(...events) {
      for (const event of events) {
        assert.equal((await stripe.deliver(world.url, event)).status, 200);
        await world.runJobs();
      }
    },
    async close() {
      await world.close();
      stripe.close();
    },
  };
}

export interface Bill {
  building: TestBuilding;
  manager: Member;
  resident: Resident;
  params: { chargeId: string };
  household: { tenancyId: string };
  today: string;
  show: () => Promise<ChargeDetail>;
  /** Taps Pay, and gives the page's address. */
  pay: (as?: Resident) => Promise<string>;
  /** The titles in a person's inbox, oldest first. */
  told: (person: Member) => Promise<string[]>;
}

/** A building whose 4B owes 1,500.00, by default in ten days. */
export async function addBill(
  world: World,
  {
    dueDate,
    amountCents = 150_000,
    ...fields
  }: Partial<Insertable<Tables['buildings']>> & { dueDate?: string; amountCents?: number } = {},
): Promise<Bill> {
  const building = await addBuilding(world, fields);
  const [manager, resident] = [
    await building.staff('manager'),
    await building.resident('4B', { name: 'Maya Chen' }),
  ];
  const today = dateIn(building.timezone, world.now());
  const { id } = await manager.call(rentApi.create, {
    body: {
      tenancyId: resident.tenancyId,
      description: 'Rent',
      amountCents,
      dueDate: dueDate ?? addDays(today, 10),
    },
  });
  const params = { chargeId: id };
  return {
    building,
    manager,
    resident,
    params,
    household: { tenancyId: resident.tenancyId },
    today,
    show: () => manager.call(rentApi.get, { params }),
    pay: async (as = resident) => (await as.call(rentApi.pay, { params })).url,
    async told({ membershipId }) {
      await world.runJobs();
      const rows = await world.db
        .selectFrom('inbox_entries as e')
        .innerJoin('notifications as n', 'n.id', 'e.notificationId')
        .select('n.texts')
        .where('e.membershipId', '=', membershipId)
        .orderBy('n.id')
        .execute();
      return rows.map(({ texts }) => texts.en?.title ?? '');
    },
  };
}
