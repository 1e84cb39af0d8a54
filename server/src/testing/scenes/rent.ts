import { exportKinds } from '@resident/domain/features/rent/books-contract';
import { rentApi as api } from '@resident/domain/features/rent/contract';
import { chargeFilters } from '@resident/domain/features/rent/shapes';
import { type FeatureScenes, scene } from '../scene';
import { managers, residents, type Stage, unique } from '../stage';

type Owner = 'resident' | 'previousTenant';
type Target = { params: { chargeId: string } };

const involved = ['resident', ...managers] as const;
const households = [...residents, 'previousTenant'] as const;
const anyManager = [...managers, 'otherManager'] as const;
const managing = { allowed: managers, hints: involved };
const reason = 'Entered by mistake';
const bill = { amountCents: 150_000, dueDate: '2020-03-01' };
const cheque = { amountCents: 50_000, method: 'cheque', paidOn: '2020-03-02' } as const;

async function charged(stage: Stage, owner: Owner = 'resident'): Promise<Target> {
  const knownTo = [owner, ...managers];
  const description = stage.marker(`charge of the ${owner}`, knownTo);
  const body = { ...bill, description, tenancyId: stage.cast[owner].tenancyId };
  return {
    params: { chargeId: stage.hide((await stage.cast.manager.call(api.create, { body })).id, knownTo) },
  };
}

async function paid(stage: Stage, owner: Owner = 'resident'): Promise<{ params: { entryId: string } }> {
  const body = { ...cheque, payerName: stage.marker(`payer of the ${owner}`, [owner, ...managers]) };
  const { entries } = await stage.cast.manager.call(api.record, { ...(await charged(stage, owner)), body });
  return { params: { entryId: entries[0]?.id ?? '' } };
}

function ledger({ cast }: Stage): { params: { tenancyId: string } } {
  return { params: { tenancyId: cast.resident.tenancyId } };
}

function monthly(): { description: string; amountCents: number; firstDueDate: string } {
  return { description: `Parking ${unique()}`, amountCents: 7500, firstDueDate: '2190-01-01' };
}

async function scheduled(stage: Stage): Promise<{ params: { scheduleId: string } }> {
  const { id } = await stage.cast.manager.call(api.startSchedule, { ...ledger(stage), body: monthly() });
  return { params: { scheduleId: stage.hide(id, involved) } };
}

async function payable(stage: Stage, owner: Owner): Promise<Target> {
  await stage.cast.manager.call(api.release, { params: { tenancyId: stage.cast[owner].tenancyId } });
  return charged(stage, owner);
}

function withBody<const Body, Made extends object>(
  body: Body,
  make: (stage: Stage) => Made | Promise<Made>,
): (stage: Stage) => Promise<Made & { body: Body }> {
  return async (stage) => ({ ...(await make(stage)), body });
}

export const rent: FeatureScenes = {
  async furnish(stage) {
    await paid(stage);
    await paid(stage, 'previousTenant');
    await scheduled(stage);
    await stage.cast.manager.call(api.hold, {
      ...ledger(stage),
      body: { reason: stage.marker('hold', managers) },
    });
  },
  scenes: [
    ...chargeFilters.map((show) =>
      scene(api.list, {
        about: show,
        allowed: [...households, ...anyManager],
        prepare: () => ({ query: { show, limit: 100 } }),
      }),
    ),
    scene(api.account, { allowed: households }),
    scene(api.history, { allowed: households }),
    ...(['resident', 'previousTenant'] as const).flatMap((owner) => {
      const [about, both] = [`of the ${owner}`, [owner, ...managers] as const];
      return [
        scene(api.get, { about, allowed: both, prepare: (stage) => charged(stage, owner) }),
        scene(api.receipt, { about, allowed: both, prepare: (stage) => paid(stage, owner) }),
        scene(api.pay, { about, allowed: [owner], hints: both, prepare: (stage) => payable(stage, owner) }),
        scene(api.cancelPayment, {
          about,
          allowed: [owner],
          hints: both,
          async prepare(stage) {
            const target = await payable(stage, owner);
            await stage.cast[owner].call(api.pay, target);
            return target;
          },
        }),
      ];
    }),

    scene(api.create, {
      ...managing,
      prepare: (stage) => ({
        body: { ...bill, ...ledger(stage).params, description: 'Key', period: '2020-02' },
      }),
    }),
    scene(api.record, {
      ...managing,
      prepare: withBody({ ...cheque, payerName: 'Maya', note: '204' }, charged),
    }),
    scene(api.credit, { ...managing, prepare: withBody({ amountCents: 100, reason }, charged) }),
    scene(api.void, { ...managing, prepare: withBody({ reason }, charged) }),
    scene(api.reverse, { ...managing, prepare: withBody({ reason }, paid) }),
    scene(api.hold, { ...managing, prepare: withBody({ reason }, ledger) }),
    scene(api.release, { ...managing, prepare: ledger }),
    scene(api.startSchedule, { ...managing, prepare: (stage) => ({ ...ledger(stage), body: monthly() }) }),
    scene(api.changeRent, {
      ...managing,
      prepare: withBody({ amountCents: 8000, startsOn: '2191-01-01' }, scheduled),
    }),
    scene(api.stopSchedule, { ...managing, prepare: scheduled }),

    scene(api.ledgers, { allowed: anyManager, prepare: () => ({ query: { search: '4b' } }) }),
    scene(api.ledger, {
      allowed: managers,
      async prepare(stage) {
        await stage.cast.manager.call(api.hold, {
          ...ledger(stage),
          body: { reason: stage.marker('hold', managers) },
        });
        return ledger(stage);
      },
    }),
    scene(api.lines, { allowed: managers, prepare: ledger }),
    scene(api.exportLedger, { allowed: managers, prepare: ledger }),
    scene(api.arrears, { allowed: anyManager }),
    scene(api.collection, { allowed: anyManager, prepare: () => ({ query: { period: '2020-03' } }) }),
    ...exportKinds.map((kind) =>
      scene(api.exportBooks, {
        about: kind,
        allowed: anyManager,
        prepare: () => ({ query: { kind, period: '2020-03' } }),
      }),
    ),
  ],
};
