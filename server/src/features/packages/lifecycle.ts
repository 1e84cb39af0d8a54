import type { Reactions } from '../../core/lifecycle';
import { notify } from '../notifications/surface';
import { freshCode } from './codes';
import { newCodeNotice, type Waiting, waitingColumns } from './notices';

// The flag is read from the tenancy, so the desk only has to look again.
const refreshFlags: Reactions['movedBackIn'] = ({ announce }, { buildingId }) => {
  announce({ staffOf: buildingId, permission: 'packages.work' }, 'packages');
  return Promise.resolve();
};

export const reactions: Reactions = {
  movedOut: refreshFlags,
  movedBackIn: refreshFlags,

  async memberRemoved(work, { buildingId, tenancyId }) {
    const { db } = work;
    // A package being logged at this moment holds the tenancy. Waiting for it means that its code changes too.
    await db.selectFrom('tenancies').select('id').where('id', '=', tenancyId).forNoKeyUpdate().execute();
    const parcels = await db
      .selectFrom('packages')
      .select('id')
      .where((eb) => eb.and({ tenancyId, status: 'waiting' }))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();

    let renewed: Waiting | undefined;
    for (const { id } of parcels) {
      renewed = await db
        .updateTable('packages')
        .set({ pickupCode: freshCode(buildingId) })
        .where('id', '=', id)
        .returning(waitingColumns)
        .$narrowType<{ pickupCode: string }>()
        .executeTakeFirstOrThrow();
    }
    if (!renewed) return;
    await notify(work, newCodeNotice(renewed));
    work.announce({ tenancyId }, 'packages');
  },

  // The packages stay the household's, without this person's name.
  async accountDeleted({ db }, { userId }) {
    await db
      .updateTable('packages')
      .set({ addressee: null })
      .where('tenancyId', 'in', db.selectFrom('memberships').select('tenancyId').where('userId', '=', userId))
      .where('addressee', '=', db.selectFrom('users').select('name').where('id', '=', userId))
      .execute();
  },
};
