import { later } from '@resident/domain/core/calendar';
import { found, Refusal } from '@resident/domain/core/refusal';
import { type Invite, portfolioApi } from '@resident/domain/features/portfolio/contract';
import {
  inviteAdmits,
  inviteCodeLength,
  inviteLifetime,
  inviteLimits,
} from '@resident/domain/features/portfolio/rules';
import { refuseReviewer } from '@resident/domain/features/stores/rules';
import { randomCode, refundAttempt, spendAttempt } from '../../core/access/attempts';
import { type ActorWork, checked, type Handler, write } from '../../core/http/handler';
import type { Work } from '../../core/work';
import { announceUnits } from './access-changes';
import { emailInvites, renewInvites } from './invitations';
import { holdTenancy } from './places';
import { asInvite } from './queries';

async function lockInvite({ db, actor, now }: ActorWork, inviteId: string): Promise<Invite> {
  const row = await db
    .selectFrom('memberships')
    .selectAll()
    .where('id', '=', inviteId)
    .where('buildingId', '=', actor.buildingId)
    .where('status', '=', 'invited')
    .forNoKeyUpdate()
    .executeTakeFirst();
  return asInvite(found(row, 'inviteId'), now);
}

async function refuseRepeatInvite({ db }: Work, tenancyId: string, email: string): Promise<void> {
  const known = await db
    .selectFrom('memberships as m')
    .leftJoin('users', 'users.id', 'm.userId')
    .select('m.status')
    .where('m.tenancyId', '=', tenancyId)
    .where('m.status', 'in', ['active', 'invited'])
    .where((eb) => eb(eb.fn.coalesce('users.email', 'm.inviteEmail'), '=', email))
    .executeTakeFirst();
  if (!known) return;
  const key = known.status === 'active' ? 'already_member' : 'already_invited';
  throw new Refusal(409, `portfolio.errors.${key}`, { field: 'email' });
}

async function redeem(work: Work, userId: string, inviteCode: string): Promise<string> {
  const { db, now } = work;
  // Locked, so that one person cannot join a household twice with two codes at once.
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  refuseReviewer(user.email, 'inviteCode');
  const row = await db
    .selectFrom('memberships')
    .selectAll()
    .where('inviteCode', '=', inviteCode)
    .forUpdate()
    .executeTakeFirst();
  if (!row || !inviteAdmits(asInvite(row, now), user.email)) {
    throw new Refusal(404, 'portfolio.errors.invite_not_valid', { field: 'inviteCode' });
  }
  const joined = await db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ tenancyId: row.tenancyId, userId, status: 'active' }))
    .executeTakeFirst();
  if (joined) throw new Refusal(409, 'portfolio.errors.already_joined', { field: 'inviteCode' });

  await db
    .updateTable('memberships')
    .set({ userId, status: 'active', inviteCode: null })
    .where('id', '=', row.id)
    .execute();
  await work.audit({
    by: { userId },
    buildingId: row.buildingId,
    action: 'invite.redeemed',
    subjectId: row.id,
  });
  work.announce({ userId }, 'me');
  announceUnits(work, row.buildingId);
  return row.id;
}

export const inviteHandlers: Handler[] = [
  write(portfolioApi.invite, async (work, { params: { tenancyId }, body }) => {
    const { db, actor, now } = work;
    const { buildingId } = actor;
    await holdTenancy(db, actor, tenancyId);
    if (body.email !== null) await refuseRepeatInvite(work, tenancyId, body.email);

    const { id } = await db
      .insertInto('memberships')
      .values({
        buildingId,
        tenancyId,
        role: 'resident',
        status: 'invited',
        inviteCode: randomCode(inviteCodeLength),
        inviteName: body.name,
        inviteEmail: body.email,
        inviteExpiresAt: later(now, inviteLifetime),
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (body.sendEmail) await emailInvites(work, buildingId, [id]);
    await work.audit({ by: actor, buildingId, action: 'invite.created', subjectId: id });
    announceUnits(work, buildingId);
    return lockInvite(work, id);
  }),

  write(portfolioApi.resendInvite, async (work, { params }) => {
    const { actor } = work;
    const { id } = await lockInvite(work, params.inviteId);
    await renewInvites(work, [id]);
    await emailInvites(work, actor.buildingId, [id]);
    await work.audit({ by: actor, buildingId: actor.buildingId, action: 'invite.resent', subjectId: id });
    announceUnits(work, actor.buildingId);
    return lockInvite(work, id);
  }),

  write(portfolioApi.revokeInvite, async (work, { params }) => {
    const { db, actor } = work;
    const { id } = await lockInvite(work, params.inviteId);
    await db
      .updateTable('memberships')
      .set({ status: 'ended', inviteCode: null })
      .where('id', '=', id)
      .execute();
    await work.audit({ by: actor, buildingId: actor.buildingId, action: 'invite.revoked', subjectId: id });
    announceUnits(work, actor.buildingId);
    return { ok: true };
  }),

  checked(portfolioApi.redeemInvite, async ({ db, actor, body, request, now, write }) => {
    await spendAttempt(db, inviteLimits.guessesPerPerson, actor.userId, now);
    await spendAttempt(db, inviteLimits.guessesPerAddress, request.ip, now);
    return write(async (work) => {
      const membershipId = await redeem(work, actor.userId, body.inviteCode);
      await refundAttempt(work.db, inviteLimits.guessesPerPerson, actor.userId);
      return { membershipId };
    });
  }),
];
