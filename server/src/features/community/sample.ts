import type { Message } from '@resident/domain/features/community/shapes';
import { sql } from 'kysely';
import type { Work } from '../../core/work';
import type { Cast, SampleMember } from '../../demo/cast';
import { daytimeAgo } from '../../demo/daytime';
import { directChats, type Line, threads } from '../../demo/conversations';
import type { Author } from '../../schema/community';
import { openPrivate } from './conversations';
import { floorOf } from './fragments';
import { fileReport, quoteOf } from './reviews';
import { appendMessage } from './store';

export function sampleAuthor({ db }: Work, { membershipId }: SampleMember): Promise<Author> {
  return db
    .selectFrom('memberships as m')
    .select(['m.id as authorId', 'm.userId', floorOf('m.tenancyId').as('authorFloor')])
    .$narrowType<{ userId: string }>()
    .where('m.id', '=', membershipId)
    .executeTakeFirstOrThrow();
}

export async function sampleMessages(
  work: Work,
  cast: Cast,
  conversationId: string,
  lines: Line[],
  title?: string,
): Promise<Message[]> {
  const messages: Message[] = [];
  for (const [account, minutesAgo, body] of lines) {
    const author = { ...(await sampleAuthor(work, cast(account))), authorName: cast(account).name };
    const then = { db: work.db, now: daytimeAgo(cast(account).timezone, work.now, minutesAgo / 60) };
    const draft = { title: messages.length === 0 ? title : undefined, body, clientKey: null, held: false };
    messages.push(await appendMessage(then, conversationId, author, draft));
  }
  return messages;
}

export async function sampleCommunity(work: Work, cast: Cast): Promise<void> {
  const { db, now } = work;
  await sql`
    insert into community_members ("buildingId", "userId", "rulesAcceptedAt")
    select distinct "buildingId", "userId", ${now}::timestamptz from memberships where role = 'resident' and status = 'active'`.execute(
    db,
  );
  await db
    .insertInto('community_settings')
    .values({ buildingId: cast('manager').buildingId, heldWords: ['airbnb', 'crypto', 'wire transfer'] })
    .execute();

  for (const { title, topic, lines, report } of threads) {
    const starter = cast(lines[0][0]);
    const { buildingId } = starter;
    const { id } = await db
      .insertInto('conversations')
      .values({
        ...(await sampleAuthor(work, starter)),
        buildingId,
        kind: 'thread',
        title,
        topic,
        activeAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const last = (await sampleMessages(work, cast, id, lines, title)).at(-1);
    if (!report || !last) continue;
    const { userId } = await sampleAuthor(work, cast(report.by));
    await fileReport(
      work,
      {
        buildingId,
        subject: 'message',
        subjectId: last.id,
        personId: last.authorId,
        conversationId: id,
        title,
        evidence: [quoteOf(last)],
      },
      { userId, reason: report.reason },
    );
  }

  for (const { between, lines } of directChats) {
    const [one, other] = [cast(between[0]), cast(between[1])];
    await sampleMessages(
      work,
      cast,
      await openPrivate(work, one.buildingId, await sampleAuthor(work, one), other.membershipId),
      lines,
    );
  }
}
