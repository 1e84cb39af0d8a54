import { sql } from 'kysely';
import type { Db } from '../../core/database/database';
import { prepared, type Slots } from '../../core/database/prepared';
import type { Services } from '../../core/services';

let everything: ((db: Db, given: { userId: string }) => Promise<object[]>) | undefined;

/** Every feature's data about one person. It is one statement, so the parts agree with each other. */
export async function personalDataOf(
  { db, features }: Services,
  userId: string,
): Promise<object | undefined> {
  everything ??= prepared((builder, slots: Slots<{ userId: string }>) =>
    builder.selectNoFrom(
      features
        .flatMap(({ personalData }) => Object.entries(personalData?.(builder, slots.userId) ?? {}))
        .map(([heading, part]) => sql`${part}`.as(heading)),
    ),
  );
  return (await everything(db, { userId }))[0];
}
