import { dateIn } from '@resident/domain/core/calendar';
import { found } from '@resident/domain/core/refusal';
import { type DeskParcel, packagesApi } from '@resident/domain/features/packages/contract';
import { staleSince } from '@resident/domain/features/packages/rules';
import { phaseOf } from '@resident/domain/features/portfolio/rules';
import { type ActorWork, checked, type Handler, quickRead, write } from '../../core/http/handler';
import { correctHousehold, logParcel } from './arrivals';
import { limitingGuesses, wrongCode } from './codes';
import { collect, markReturned, release } from './departures';
import { parcelPage } from './desk-list';
import { deskDirectory, deskParcel, parcelCounts, parcelsForCode, visibleParcel } from './queries';

async function show({ ask, now }: ActorWork, packageId: string): Promise<DeskParcel> {
  return found(await ask(deskParcel, { packageId, staleSince: staleSince(now) }), 'packageId');
}

export const handlers: Handler[] = [
  quickRead(packagesApi.list, ({ ask, now, query }) => parcelPage(ask, now, query)),

  quickRead(packagesApi.get, async ({ ask, now, params: { packageId } }) =>
    found(await ask(visibleParcel, { packageId, staleSince: staleSince(now) }), 'packageId'),
  ),

  quickRead(packagesApi.counts, ({ ask, now }) => ask(parcelCounts, { staleSince: staleSince(now) })),

  quickRead(packagesApi.recipients, async ({ ask, now }) => {
    const { timezone, lastLocation, stays } = await ask(deskDirectory, {});
    const today = dateIn(timezone, now);
    const households = stays.map((stay, index) => {
      const { startsOn, movedOutOn, ...household } = stay;
      // Stays come in order, so the one that this may be waiting for is just before it.
      const before = stays[index - 1];
      return { ...household, phase: phaseOf(stay, before?.unitId === stay.unitId ? [before] : [], today) };
    });
    return { households, lastLocation };
  }),

  write(packagesApi.log, async (work, { body }) => show(work, await logParcel(work, body))),

  checked(packagesApi.lookUp, (call) =>
    limitingGuesses(call, () =>
      call.write(async ({ ask, now }) => {
        const items = await ask(parcelsForCode, { ...call.body, staleSince: staleSince(now) });
        if (items.length === 0) throw wrongCode();
        return { items };
      }),
    ),
  ),

  checked(packagesApi.collect, (call) =>
    limitingGuesses(call, () =>
      call.write(async (work) => {
        await collect(work, call.params.packageId, call.body);
        return show(work, call.params.packageId);
      }),
    ),
  ),

  write(packagesApi.release, async (work, { params: { packageId }, body }) => {
    await release(work, packageId, body);
    return show(work, packageId);
  }),

  write(packagesApi.correct, async (work, { params: { packageId }, body }) => {
    await correctHousehold(work, packageId, body);
    return show(work, packageId);
  }),

  write(packagesApi.markReturned, async (work, { params: { packageId }, body }) => {
    await markReturned(work, packageId, body.reason);
    return show(work, packageId);
  }),
];
