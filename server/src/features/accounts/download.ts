import { sql } from 'kysely';
import type { Db } from '../../core/database/database';
import { prepared, type Slots } from '../../core/database/prepared';
import type { Services } from '../../core/services';

let everything: ((db: Db, given: { userId: string }) => Promise<Record<string, string>[]>) | undefined;

/**
 * Every feature's data about one person, as a JSON file with a line for each record. It is one statement, so the
 * parts agree with each other. They stay text: parsing and writing years of rows again would double the cost.
 */
export async function personalDataFile(
  { db, features }: Services,
  userId: string,
  now: Date,
): Promise<string> {
  everything ??= prepared((builder, slots: Slots<{ userId: string }>) =>
    builder.selectNoFrom(
      features
        .flatMap(({ personalData }) => Object.entries(personalData?.(builder, slots.userId) ?? {}))
        .map(([heading, part]) => sql<string>`coalesce(${part}::text, 'null')`.as(heading)),
    ),
  );
  const [parts] = await everything(db, { userId });
  const sections = Object.entries({ createdAt: JSON.stringify(now), ...parts });
  return `{\n${sections.map(([heading, json]) => `"${heading}":\n${json}`).join(',\n\n')}\n}\n`;
}
