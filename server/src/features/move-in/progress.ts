import type { Endpoint, OutputOf } from '@resident/domain/core/endpoint';
import type { ChecklistStep } from '@resident/domain/features/move-in/contract';
import { progressOf } from '@resident/domain/features/move-in/rules';
import { type Insertable, sql } from 'kysely';
import { lockName } from '../../core/database/sql';
import { discardFiles } from '../../core/files/discard';
import { type ActorWork, type Call, type Handler, write } from '../../core/http/handler';
import type { Work } from '../../core/work';
import type { Tables } from '../../schema/tables';
import { hasFinished, ofMember, standings } from './checklists';
import { tellFinished } from './notices';

/**
 * A write that waits for the building's other move-in writes. They are rare, and one lock decides the last
 * place in a slot, two approvals at once, and an answer that crosses an edit of its step.
 */
export function writeInTurn<E extends Endpoint & { access: 'moveIn.own' | 'moveIn.manage' }>(
  endpoint: E,
  run: (work: ActorWork, call: Call<E>) => Promise<OutputOf<E>>,
): Handler {
  return write(endpoint, (async (work: ActorWork, call: Call<E>) => {
    await lockName(work.db, `move-in ${work.actor.buildingId}`);
    return run(work, call);
  }) as Parameters<typeof write<E>>[1]);
}

/** Records for good who has done all that counts, and gives those who have only now. */
export async function recordFinishes(
  work: Work,
  among: { buildingId: string; id?: string; tenancyId?: string },
): Promise<string[]> {
  const unfinished = await work.db
    .selectFrom('memberships as m')
    .select(['m.id', standings(ofMember).as('steps')])
    .where((eb) => eb.and({ ...among, role: 'resident', status: 'active' }))
    .where((eb) => eb.not(hasFinished(ofMember)))
    .execute();
  const memberIds = unfinished.filter(({ steps }) => progressOf(steps).finished).map(({ id }) => id);
  if (memberIds.length === 0) return [];
  await sql`insert into finished_move_ins select unnest(${memberIds}::uuid[]), ${work.now}`.execute(work.db);
  await tellFinished(work, among.buildingId, memberIds);
  return memberIds;
}

type Answer = Pick<Insertable<Tables['move_in_submissions']>, 'status' | 'value' | 'fileKey' | 'submittedAt'>;

/** A new row each time, so that a review meant for the earlier answer cannot land on this one. */
export async function replaceSubmission(
  work: ActorWork,
  memberId: string,
  step: ChecklistStep,
  answer: Answer,
): Promise<void> {
  const { db, actor } = work;
  if (step.submissionId !== null) {
    await db.deleteFrom('move_in_submissions').where('id', '=', step.submissionId).execute();
  }
  if (step.file) await discardFiles(work, [step.file.key]);
  await db
    .insertInto('move_in_submissions')
    .values({
      ...answer,
      buildingId: actor.buildingId,
      memberId,
      stepId: step.id,
      title: step.title,
      body: step.body,
    })
    .execute();
}

export function announceToManagers({ announce }: Work, buildingId: string): void {
  announce({ staffOf: buildingId, permission: 'moveIn.manage' }, 'moveIn');
}

export function announceToBuilding({ announce, actor }: ActorWork): void {
  announce({ buildingId: actor.buildingId, permission: 'moveIn.read' }, 'moveIn');
}
