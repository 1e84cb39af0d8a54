import { randomUUID } from 'node:crypto';
import type { Translate } from '@resident/domain/core/text';
import type { Step } from '@resident/domain/features/move-in/contract';
import { starterSteps } from '@resident/domain/features/move-in/rules';
import type { Work } from '../../core/work';

export function starterList(t: Translate): Step[] {
  return starterSteps.map(({ name, ...step }) => ({
    ...step,
    id: randomUUID(),
    title: t(`moveIn.starter.${name}.title`),
    body: t(`moveIn.starter.${name}.body`),
  }));
}

export async function appendSteps({ db }: Work, buildingId: string, steps: Step[]): Promise<void> {
  const { last } = await db
    .selectFrom('move_in_steps')
    .select((eb) => eb.fn.max<number | null>('position').as('last'))
    .where('buildingId', '=', buildingId)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('move_in_steps')
    .values(steps.map((step, index) => ({ ...step, buildingId, position: (last ?? 0) + index + 1 })))
    .execute();
}
