import { found, Refusal } from '@resident/domain/core/refusal';
import { translator } from '@resident/domain/core/text';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { sql } from 'kysely';
import { checked, type Handler, write } from '../../core/http/handler';
import { sendMail } from '../../core/mail/mailer';
import { ensureUser, knownLanguages } from '../accounts/surface';
import { addAdmin, announceBuildings, isLastAdmin } from './admins';
import { getBuilding } from './buildings';
import { dismissStaff } from './staff';

const isAdmin = sql<boolean>`"isAdmin"`;

export const staffHandlers: Handler[] = [
  write(adminApi.addStaff, async (work, { params: { buildingId }, body: { email, role } }) => {
    const building = await getBuilding(work.db, buildingId);
    if (building.isArchived) throw new Refusal(409, 'portfolio.errors.building_archived');
    const userId = await ensureUser(work, email);
    const added = await work.db
      .insertInto('memberships')
      .values({ buildingId, userId, role, status: 'active', createdAt: work.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw new Refusal(409, 'portfolio.errors.already_staff', { field: 'email' });

    const t = translator((await knownLanguages(work, [email])).get(email) ?? building.locale);
    const values = { building: building.name, role: t(`roles.${role}`), link: work.services.publicUrl };
    await work.enqueue(sendMail, {
      to: email,
      subject: t('portfolio.mail.staffSubject', values),
      text: t('portfolio.mail.staffText', values),
    });
    await work.audit({
      by: work.actor,
      buildingId,
      action: 'staff.added',
      subjectId: added.id,
      details: { role },
    });
    work.announce({ userId }, 'me');
    await announceBuildings(work);
    return added;
  }),

  write(adminApi.removeStaff, async (work, { params: { buildingId, staffId } }) => {
    await getBuilding(work.db, buildingId);
    const [removed] = await dismissStaff(
      work,
      work.actor,
      sql`m.id = ${staffId} and m."buildingId" = ${buildingId}`,
    );
    const staff = found(removed, 'staffId');
    if (staff.isAdmin && staff.role === 'manager')
      throw new Refusal(409, 'portfolio.errors.admin_stays', { field: 'staffId' });
    await announceBuildings(work);
    return { ok: true };
  }),

  checked(adminApi.listAdmins, async ({ db }) => ({
    items: await db
      .selectFrom('users')
      .select(['id', 'name', 'email'])
      .where(isAdmin)
      .orderBy('email')
      .execute(),
  })),

  write(adminApi.addAdmin, async (work, { body: { email }, t: callers }) => {
    const known = work.db.selectFrom('users').select('id').where('email', '=', email).where(isAdmin);
    if (await known.executeTakeFirst())
      throw new Refusal(409, 'portfolio.errors.already_admin', { field: 'email' });
    await addAdmin(work, email, work.actor);
    const t = translator((await knownLanguages(work, [email])).get(email) ?? callers.language);
    await work.enqueue(sendMail, {
      to: email,
      subject: t('portfolio.mail.adminSubject'),
      text: t('portfolio.mail.adminText', { link: work.services.publicUrl }),
    });
    await announceBuildings(work);
    return { ok: true };
  }),

  write(adminApi.removeAdmin, async (work, { params: { userId } }) => {
    const { db, actor } = work;
    if (await isLastAdmin(work, userId)) throw new Refusal(409, 'portfolio.errors.last_admin');
    // Of two admins who remove each other at once, the second is no longer one.
    const stillAdmin = db.selectFrom('users').select('id').where('id', '=', actor.userId).where(isAdmin);
    if (!(await stillAdmin.executeTakeFirst())) throw new Refusal(403, 'errors.forbidden');
    const demoted = db.updateTable('users').set({ isAdmin: false }).where('id', '=', userId).where(isAdmin);
    found(await demoted.returning('id').executeTakeFirst(), 'userId');

    await dismissStaff(work, actor, sql`u.id = ${userId} and m.role = 'manager'`);
    await work.audit({ by: actor, buildingId: null, action: 'admin.removed', subjectId: userId });
    work.announce({ userId }, 'me');
    await announceBuildings(work);
    return { ok: true };
  }),
];
