import { addDays, dateIn, HOUR, later, momentAt } from '@resident/domain/core/calendar';
import { translator } from '@resident/domain/core/text';
import type { Step } from '@resident/domain/features/move-in/contract';
import { sql } from 'kysely';
import { attachFiles, storeFile } from '../../core/files/attachments';
import type { Work } from '../../core/work';
import type { Cast, SampleMember } from '../../demo/cast';
import { daytimeAgo } from '../../demo/daytime';
import { drawDocument } from '../../demo/documents';
import { documents } from './files';
import { appendSteps, starterList } from './steps';

type Verdict = 'approved' | 'submitted' | { rejectReason: string };

/** Where each newcomer stands with the starter steps, from the first. */
const newcomers: Record<string, Verdict[]> = {
  '19a': ['approved', 'approved', 'submitted'],
  '18d': ['approved', 'approved', 'approved', 'submitted'],
  '17g': ['approved', 'submitted', 'submitted'],
  '16c': [
    'approved',
    'approved',
    { rejectReason: 'The photo cuts off the expiry date. Please send the whole card.' },
  ],
  '14j': [],
};

async function sampleAnswer(
  work: Work,
  member: SampleMember,
  step: Step,
  kind: 'id' | 'policy',
): Promise<object> {
  if (step.type === 'info') return { value: 'Robin Hale (sister), +1 718 555 0177' };
  if (step.type !== 'upload') return {};
  const { key } = await storeFile(
    work,
    member.membershipId,
    `${kind}.jpg`,
    await drawDocument(kind, member.name),
  );
  await attachFiles({ ...work, actor: member }, documents, member.membershipId, {
    keys: [key],
    field: 'fileKey',
  });
  return { fileKey: key };
}

/** Two times a day for three weeks. `holder` has booked the third. */
async function sampleSlots(
  { db, now }: Work,
  stepId: string,
  { timezone, tenancyId }: SampleMember,
): Promise<void> {
  const days = Array.from({ length: 21 }, (_, day) => addDays(dateIn(timezone, now), day + 1));
  const starts = days.flatMap((date) => ['09:00', '13:00'].map((time) => momentAt(timezone, date, time)));
  const slots = await db
    .insertInto('move_in_slots')
    .values(starts.map((startsAt) => ({ stepId, startsAt, endsAt: later(startsAt, 3 * HOUR), capacity: 1 })))
    .returning('id')
    .execute();
  if (tenancyId)
    await db.insertInto('move_in_bookings').values({ tenancyId, stepId, slotId: slots[2]?.id }).execute();
}

export async function sampleMoveIn(work: Work, cast: Cast): Promise<void> {
  const { db, now } = work;
  const { buildingId } = cast('manager');
  const steps = starterList(translator('en'));
  await appendSteps(work, buildingId, steps);
  for (const { id, type } of steps) if (type === 'slot') await sampleSlots(work, id, cast('18d'));

  const movingIn = Object.keys(newcomers).map((account) => cast(account).membershipId);
  await sql`
    insert into finished_move_ins
    select id, "createdAt" from memberships where role = 'resident' and id <> all(${movingIn})`.execute(db);

  for (const [account, verdicts] of Object.entries(newcomers)) {
    const member = cast(account);
    for (const [index, step] of steps.entries()) {
      const verdict = verdicts[index];
      if (!verdict) break;
      await db
        .insertInto('move_in_submissions')
        .values({
          ...(await sampleAnswer(work, member, step, index === 2 ? 'id' : 'policy')),
          ...(typeof verdict === 'string' ? { status: verdict } : { ...verdict, status: 'rejected' }),
          buildingId,
          stepId: step.id,
          memberId: member.membershipId,
          title: step.title,
          body: step.body,
          submittedAt: daytimeAgo(cast('manager').timezone, now, 50 - index * 9),
        })
        .execute();
    }
  }
}
