import { randomUUID } from 'node:crypto';
import { found, Refusal } from '@resident/domain/core/refusal';
import type { Tally } from '@resident/domain/features/imports/contract';
import { addsAnything } from '@resident/domain/features/imports/describe';
import { buildingTranslator } from '../../core/building-text';
import type { ActorWork } from '../../core/http/handler';
import type { Work } from '../../core/work';
import { addHomes } from '../portfolio/surface';
import { addCharges, startSchedules, voidImported } from '../rent/surface';
import { type ImportRequest, type Plan, tallyOf } from './plan';

function announceImports(work: Work, buildingId: string): void {
  work.announce({ staffOf: buildingId, permission: 'rent.manage' }, 'imports');
}

/** Carries out a plan that this transaction made and locked. One that adds nothing leaves no record. */
export async function applyPlan(
  work: Work,
  by: { userId: string } | null,
  { buildingId, fileName, options: { kind }, t }: ImportRequest,
  plan: Plan,
): Promise<{ id: string | null; added: Tally }> {
  const { findings, charges, roster, habits } = plan;
  const obstacle = findings.problems[0] ?? findings.unanswered[0];
  if (obstacle) {
    const values = { line: obstacle.line, text: t(obstacle.key, obstacle.values) };
    throw new Refusal(422, 'imports.errors.not_ready', { values });
  }
  const added = tallyOf(plan);
  if (!addsAnything(added)) return { id: null, added };

  const importId = randomUUID();
  const keeper = { buildingId, by };
  await work.db
    .insertInto('imports')
    .values({
      id: importId,
      buildingId,
      kind,
      fileName,
      added: JSON.stringify(added),
      habits: JSON.stringify(habits),
      userId: by?.userId,
      createdAt: work.now,
    })
    .execute();
  if (kind === 'roster') await addHomes(work, buildingId, roster);
  if (added.schedules > 0) await startSchedules(work, keeper, roster.schedules);
  if (added.charges > 0)
    await addCharges(
      work,
      keeper,
      charges.map((each) => ({ ...each, importId })),
    );
  await work.audit({
    ...keeper,
    action: `import.${kind}`,
    subjectId: importId,
    details: { fileName, ...added },
  });
  announceImports(work, buildingId);
  return { id: importId, added };
}

export async function undoImport(work: ActorWork, id: string): Promise<{ voided: number }> {
  const { db, actor, now } = work;
  const { buildingId } = actor;
  const row = db
    .selectFrom('imports')
    .select(['kind', 'undoneAt'])
    .where((eb) => eb.and({ id, buildingId }));
  const { kind, undoneAt } = found(await row.forNoKeyUpdate().executeTakeFirst(), 'importId');
  if (kind === 'roster') throw new Refusal(409, 'imports.errors.roster_stays');
  if (undoneAt !== null) throw new Refusal(409, 'imports.errors.already_undone');

  const t = await buildingTranslator(db, buildingId);
  const { voided, kept } = await voidImported(work, { buildingId, by: actor }, id, t('imports.undoReason'));
  if (kept > 0) throw new Refusal(409, 'imports.errors.has_payments', { values: { count: kept } });
  await db.updateTable('imports').set({ undoneAt: now }).where('id', '=', id).execute();
  await work.audit({ by: actor, buildingId, action: 'import.undone', subjectId: id, details: { voided } });
  announceImports(work, buildingId);
  return { voided };
}
