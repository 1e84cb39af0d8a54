import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { filesApi } from '@resident/domain/core/files';
import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import { communityApi } from '@resident/domain/features/community/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { addAmenity, dayAhead, timeAhead } from '@resident/server/testing/amenities';
import { Client, formWith } from '@resident/server/testing/client';
import { jpeg } from '@resident/server/testing/images';
import { addNeighbour, inside, startThread } from '@resident/server/testing/community';
import { addDevice } from '@resident/server/testing/notifications';
import { addBuilding } from '@resident/server/testing/people';
import { leak } from '@resident/server/testing/maintenance';
import { picker } from './chance';

export const capacity = 2;

export async function gatherPeople({ backstage }) {
  const building = await addBuilding(backstage);
  const manager = await building.staff('manager');
  const residents = [];
  for (let floor = 1; floor <= 8; floor++) residents.push(await addNeighbour(building, `${floor}A`));
  // The rest are told by email.
  for (const person of [manager, ...residents.slice(0, 4)])
    person.token = await addDevice(backstage, person, 'android');
  const amenity = await addAmenity(manager, { capacity, maxActivePerUnit: 3 });
  return { building, manager, residents, amenity, thread: await startThread(residents[0]) };
}

/** Keeps everyone busy until `stop`, which gives what the servers acknowledged. */
export async function startLoad(site, { building, manager, residents, amenity, thread }) {
  const acknowledged = {
    requests: [],
    packages: [],
    messages: [],
    charges: [],
    cheques: [],
    pages: [],
    bookings: [],
    photos: [],
  };
  const trouble = { unreachable: 0, busy: 0, broken: [] };
  const photo = await jpeg();
  let stopping = false;

  async function live(resident, index) {
    const pick = picker(index + 1);

    /** As the app does: the same call under the same key, to either server, until one says yes or no. */
    async function insist(send) {
      for (;;) {
        const outcome = await send(pick(site.servers).url)
          .then(async (response) => ({
            status: response.status,
            answer: await response.json(),
            url: response.url,
          }))
          .catch(() => void trouble.unreachable++);
        if (outcome?.status === 200) return outcome.answer;
        if (outcome?.status < 500) throw Object.assign(new Error(JSON.stringify(outcome)), outcome);
        if (outcome?.status === 503) trouble.busy++;
        else if (outcome) trouble.broken.push(outcome);
        await sleep(200);
      }
    }
    function call({ accessToken, membershipId }, endpoint, given) {
      const headers = { 'idempotency-key': randomUUID() };
      return insist((url) =>
        new Client(url, accessToken, membershipId).send(endpoint, { ...given, headers }),
      );
    }
    const unless = (status) => (error) => (error.status === status ? undefined : Promise.reject(error));
    const { unitId, tenancyId } = resident;

    const errands = [
      async (mark) => {
        const { key, size } = await call(resident, filesApi.upload, { body: formWith(photo) });
        await call(resident, maintenanceApi.create, {
          body: { ...leak, description: mark, photoKeys: [key] },
        });
        acknowledged.requests.push(mark);
        acknowledged.photos.push({ resident, key, size });
      },
      async (mark) => {
        const body = { unitId, tenancyId, carrier: 'UPS', location: mark };
        await call(manager, packagesApi.log, { body });
        acknowledged.packages.push(mark);
      },
      async (mark) => {
        const sending = call(resident, communityApi.send, { ...inside(thread), body: { body: mark } });
        if (await sending.catch(unless(429))) acknowledged.messages.push(mark);
      },
      async () => {
        const body = { amenityId: amenity.id, startsAt: timeAhead(building, 3, pick(['09:00', '10:00'])) };
        const booking = await call(resident, amenitiesApi.book, { body }).catch(unless(409));
        if (!booking) return;
        const keeps = stopping;
        acknowledged.bookings.push({ id: booking.id, status: keeps ? 'confirmed' : 'cancelled' });
        await sleep(500);
        if (!keeps)
          await call(resident, amenitiesApi.cancel, { params: { bookingId: booking.id }, body: {} });
      },
      async (mark) => {
        const body = { tenancyId, description: mark, amountCents: 150_000, dueDate: dayAhead(building, 10) };
        const params = { chargeId: (await call(manager, rentApi.create, { body })).id };
        acknowledged.charges.push(mark);
        const cheque = {
          method: 'cheque',
          payerName: resident.name,
          amountCents: 50_000,
          paidOn: dayAhead(building, 0),
          note: mark,
        };
        await call(manager, rentApi.record, { params, body: cheque });
        acknowledged.cheques.push(mark);
        const { url } = await call(resident, rentApi.pay, { params });
        const event = site.stripe.account.pay(url);
        acknowledged.pages.push(site.stripe.account.session(url).id);
        await insist((server) => site.stripe.deliver(server, event));
      },
      () => call(resident, maintenanceApi.list),
    ];
    while (!stopping) {
      await pick(errands)(`mark ${randomUUID()}`);
      await sleep(300);
    }
    // Everyone ends by racing for the last places.
    await errands[3]();
  }

  const lives = Promise.all(residents.map(live));
  // A failure is reported by `stop`.
  lives.catch(() => undefined);
  return {
    refusals: () => trouble.busy,
    async stop() {
      stopping = true;
      await lives;
      return { acknowledged, trouble };
    },
  };
}
