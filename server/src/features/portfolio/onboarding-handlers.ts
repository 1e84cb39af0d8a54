import { later } from '@resident/domain/core/calendar';
import { portfolioApi as api } from '@resident/domain/features/portfolio/contract';
import { reminderGap } from '@resident/domain/features/portfolio/rules';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { readCursor, toPage, unitCursor } from '../../core/database/paging';
import { inBatches } from '../../core/database/sql';
import { type ActorWork, checked, type Handler, write } from '../../core/http/handler';
import { announceUnits } from './access-changes';
import { emailInvites, openInvites, renewInvites } from './invitations';
import { inviteLetters } from './letters';
import { asInvite } from './queries';

function emailable(now: Date): RawBuilder<SqlBool> {
  return sql`(m."inviteEmail" is not null and coalesce(m."inviteSentAt" <= ${later(now, -reminderGap)}, true))`;
}

function expired(now: Date): RawBuilder<SqlBool> {
  return sql`m."inviteExpiresAt" <= ${now}`;
}

async function renewAll(
  work: ActorWork,
  which: RawBuilder<SqlBool>,
  then: 'email' | 'keep',
): Promise<{ count: number }> {
  const { db, actor } = work;
  const { buildingId } = actor;
  const invites = await db
    .selectFrom('memberships as m')
    .select('m.id')
    .where('m.buildingId', '=', buildingId)
    .where('m.status', '=', sql.lit('invited'))
    .where(which)
    .orderBy('m.id')
    .forNoKeyUpdate()
    .execute();
  for (const ids of inBatches(
    invites.map((invite) => invite.id),
    2000,
  )) {
    await renewInvites(work, ids);
    if (then === 'email') await emailInvites(work, buildingId, ids);
  }
  const outcome = { count: invites.length };
  const action = then === 'email' ? 'invites.emailed' : 'invites.renewed';
  await work.audit({ by: actor, buildingId, action, subjectId: buildingId, details: outcome });
  announceUnits(work, buildingId);
  return outcome;
}

export const onboardingHandlers: Handler[] = [
  checked(api.listInvites, async ({ db, actor, now, query: { cursor, limit } }) => {
    let query = openInvites(db, actor.buildingId).select(
      sql`json_build_array(u.floor, u."sortLabel", m.id)`.as('cursor'),
    );
    const after = readCursor(cursor, unitCursor);
    if (after)
      query = query.where(
        sql<boolean>`(u.floor, u."sortLabel", m.id) > (${after[0]}, lpad(${after[1]}, 24), ${after[2]})`,
      );
    const rows = await query.limit(limit + 1).execute();
    return toPage(
      rows.map((row) => ({
        ...asInvite(row, now),
        unitId: row.unitId,
        unitLabel: row.unitLabel,
        cursor: row.cursor,
      })),
      limit,
    );
  }),

  checked(api.countInvites, ({ db, actor, now }) => {
    const count = (which: RawBuilder<SqlBool>): RawBuilder<number> => sql`count(*) filter (where ${which})`;
    return db
      .selectFrom('memberships as m')
      .select([
        count(sql`true`).as('open'),
        count(emailable(now)).as('emailable'),
        count(expired(now)).as('expired'),
        count(sql`m."inviteEmail" is null and not ${expired(now)}`).as('noEmail'),
      ])
      .where('m.buildingId', '=', actor.buildingId)
      .where('m.status', '=', sql.lit('invited'))
      .executeTakeFirstOrThrow();
  }),

  write(api.emailInvites, (work) => renewAll(work, emailable(work.now), 'email')),
  write(api.renewInvites, (work) => renewAll(work, expired(work.now), 'keep')),

  checked(api.inviteLetters, async ({ db, actor, now, services: { publicUrl }, query }) => ({
    name: 'invite-letters.html',
    contentType: 'text/html; charset=utf-8',
    bytes: await inviteLetters({ db, now, publicUrl }, actor.buildingId, query),
  })),
];
