import { sql } from 'kysely';
import type { Work } from '../../core/work';
import type { Handover } from '../portfolio/surface';

export async function carryReadMarks({ db, announce }: Work, { tenancyId, people }: Handover): Promise<void> {
  for (const { fromId, id } of people) {
    await sql`
      insert into post_reads ("membershipId", "postId", "readAt", "acknowledgedAt")
      select ${id}::uuid, "postId", "readAt", "acknowledgedAt" from post_reads where "membershipId" = ${fromId}
      on conflict ("membershipId", "postId") do update
        set "acknowledgedAt" = coalesce(post_reads."acknowledgedAt", excluded."acknowledgedAt")`.execute(db);
  }
  announce({ tenancyId }, 'posts');
}
