import { DAY, later } from '@resident/domain/core/calendar';
import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';

/** 4B's phone. Its sign-in exists only to own the device: nobody holds a token for it. */
export async function sampleNotifications({ db, now }: Work, cast: Cast): Promise<void> {
  const { id: sessionId } = await db
    .insertInto('sessions')
    .values((eb) => ({
      userId: eb
        .selectFrom('memberships')
        .select('userId')
        .where('id', '=', cast('4b').membershipId)
        .$castTo<string>(),
      salt: 'sample',
      generation: 1,
      rotatedAt: now,
      expiresAt: later(now, 3650 * DAY),
    }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('devices')
    .values({ sessionId, platform: 'ios', token: 'sample', registeredAt: now })
    .execute();
}
