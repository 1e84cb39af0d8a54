import { randomBytes, randomUUID } from 'node:crypto';
import { inTransaction } from '../core/work';
import type { Outbox } from '../demo/outbox';
import { type Notification, notify } from '../features/notifications/surface';
import type { Person, TestBuilding } from './people';
import type { World } from './world';

/** Gives a person's sign-in a phone, so that they are told by push and not by email. Returns its token. */
export async function addDevice(
  world: World,
  { sessionId }: Pick<Person, 'sessionId'>,
  platform: 'ios' | 'android' = 'ios',
): Promise<string> {
  const token = randomBytes(32).toString('hex');
  await world.db
    .insertInto('devices')
    .values({ sessionId, platform, token, registeredAt: world.now() })
    .execute();
  return token;
}

/** Runs the jobs, then gives everything that a person has been sent so far. */
export async function sentTo(world: World, { email }: Pick<Person, 'email'>): Promise<Outbox> {
  await world.runJobs();
  const { mail, push } = world.outbox;
  return { mail: mail.filter(({ to }) => to === email), push: push.filter(({ to }) => to === email) };
}

/** Notifies the building's residents of a made-up item, unless `given` says otherwise. */
export function tell(
  { world, id: buildingId }: TestBuilding,
  given: Partial<Notification> = {},
): Promise<void> {
  return inTransaction(world.services, (work) =>
    notify(work, {
      buildingId,
      to: 'residents',
      category: 'updates',
      type: 'post',
      id: randomUUID(),
      path: 'home',
      say: () => ({ title: 'Water off', body: 'On Tuesday morning.' }),
      ...given,
    }),
  );
}
