import { line } from '@resident/domain/core/fields';
import { found, Refusal } from '@resident/domain/core/refusal';
import { moveInApi } from '@resident/domain/features/move-in/contract';
import { awaitsResident, progressOf } from '@resident/domain/features/move-in/rules';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../core/database/paging';
import { type ActorWork, type Handler, quickRead } from '../../core/http/handler';
import { tellResident } from './notices';
import {
  announceToBuilding,
  announceToManagers,
  recordFinishes,
  replaceSubmission,
  writeInTurn,
} from './progress';
import { moveInDetail, moveInList, reviewCount } from './queries';

/** Audits a decision on one resident's move-in, and refreshes the screens that show it. */
async function recordDecision(
  work: ActorWork,
  memberId: string,
  action: 'approved' | 'rejected' | 'waived' | 'marked',
  step?: string,
): Promise<void> {
  const { db, actor } = work;
  const { buildingId } = actor;
  await work.audit({
    by: actor,
    buildingId,
    action: `move_in.${action}`,
    subjectId: memberId,
    details: { step },
  });
  const member = await db
    .selectFrom('memberships')
    .select('userId')
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (member?.userId) work.announce({ userId: member.userId }, 'moveIn');
  announceToManagers(work, buildingId);
}

async function review(
  work: ActorWork,
  submissionId: string,
  verdict: { status: 'approved' | 'rejected'; rejectReason?: string },
): Promise<{ memberId: string; stepId: string; title: string }> {
  const { db, actor } = work;
  const row = await db
    .selectFrom('move_in_submissions as sub')
    .innerJoin('move_in_steps as s', 's.id', 'sub.stepId')
    .select(['sub.memberId', 'sub.stepId', 'sub.title', 'sub.status', 's.removed'])
    .where((eb) => eb.and({ 'sub.id': submissionId, 'sub.buildingId': actor.buildingId }))
    .executeTakeFirst();
  const submission = found(row, 'submissionId');
  if (submission.status !== 'submitted') throw new Refusal(409, 'moveIn.errors.already_reviewed');
  if (submission.removed && verdict.status === 'rejected')
    throw new Refusal(409, 'moveIn.errors.step_removed');
  await db.updateTable('move_in_submissions').set(verdict).where('id', '=', submissionId).execute();
  await recordDecision(work, submission.memberId, verdict.status, submission.title);
  return submission;
}

/** The news of a step that is done, unless there is the better news that all are. */
async function tellDone(
  work: ActorWork,
  step: { memberId: string; stepId: string; title: string },
  how: 'approved' | 'waived',
): Promise<void> {
  const finished = await recordFinishes(work, { buildingId: work.actor.buildingId, id: step.memberId });
  if (finished.length > 0) return;
  await tellResident(work, step, (t) => ({ title: t(`moveIn.notice.${how}`), body: step.title }));
}

// Sort keys are padded with spaces, which a parsed `line` would lose.
const sortKey = z.string().refine((key) => line(0, 200).safeParse(key).success);

export const reviewHandlers: Handler[] = [
  quickRead(moveInApi.list, async ({ ask, query: { status, cursor, limit } }) => {
    const rows = await ask(moveInList(status), { after: readCursor(cursor, sortKey) ?? '', rows: limit + 1 });
    const people = rows.map(({ steps, ...person }) => {
      const { done, total } = progressOf(steps);
      return { ...person, done, total };
    });
    return toPage(people, limit);
  }),

  quickRead(moveInApi.counts, async ({ ask }) => ({ review: await ask(reviewCount, {}) })),

  quickRead(moveInApi.get, async ({ ask, params }) => found(await ask(moveInDetail, params), 'memberId')),

  writeInTurn(moveInApi.approve, async (work, { params }) => {
    await tellDone(work, await review(work, params.submissionId, { status: 'approved' }), 'approved');
    return { ok: true };
  }),

  writeInTurn(moveInApi.reject, async (work, { params, body: { reason } }) => {
    const step = await review(work, params.submissionId, { status: 'rejected', rejectReason: reason });
    await tellResident(work, step, (t) => ({
      title: t('moveIn.notice.rejected'),
      body: t('moveIn.notice.rejectedBody', { title: step.title, reason }),
    }));
    return { ok: true };
  }),

  writeInTurn(moveInApi.waive, async (work, { params: { memberId, stepId } }) => {
    const { steps } = found(await work.ask(moveInDetail, { memberId }), 'memberId');
    const step = found(
      steps.find(({ id }) => id === stepId),
      'stepId',
    );
    if (!awaitsResident(step.status)) throw new Refusal(409, 'moveIn.errors.cannot_waive');
    await replaceSubmission(work, memberId, step, { status: 'waived' });
    await recordDecision(work, memberId, 'waived', step.title);
    await tellDone(work, { memberId, stepId, title: step.title }, 'waived');
    return { ok: true };
  }),

  writeInTurn(moveInApi.markMovedIn, async (work, { params: { memberId } }) => {
    if (found(await work.ask(moveInDetail, { memberId }), 'memberId').moveInComplete) return { ok: true };
    await work.db.insertInto('finished_move_ins').values({ memberId, at: work.now }).execute();
    await recordDecision(work, memberId, 'marked');
    return { ok: true };
  }),

  writeInTurn(moveInApi.markAllMovedIn, async (work, { body: { startedBy } }) => {
    const { db, actor, now } = work;
    const { buildingId } = actor;
    const { rows } = await sql`
      insert into finished_move_ins
      select m.id, ${now} from tenancies t join memberships m on m."tenancyId" = t.id
      where t."buildingId" = ${buildingId} and t."movedOutOn" is null and t."startsOn" <= ${startedBy}
        and m.status in ('active', 'invited')
      on conflict do nothing returning 1`.execute(db);
    const details = { startedBy, count: rows.length };
    await work.audit({ by: actor, buildingId, action: 'move_in.all_marked', subjectId: buildingId, details });
    announceToBuilding(work);
    return { count: rows.length };
  }),
];
