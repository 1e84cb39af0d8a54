import { sql, type SqlBool } from 'kysely';
import { statement } from '../../core/access/statement';
import { anyOf } from '../../core/database/sql';
import { attachFiles, type FileOwner } from '../../core/files/attachments';
import type { ActorWork } from '../../core/http/handler';
import { visiblePost } from './queries';

/** Copies of a post in several buildings share a file, so it is seen through any post that lists its key. */
export const postAttachments: FileOwner = {
  kind: 'post',
  visible: statement({ id: 'uuid' }, (eb, { id }) =>
    eb.exists(
      eb
        .selectFrom('posts as p')
        .select('p.id')
        .where(sql<SqlBool>`p."attachmentKeys" @> array[${id}]`)
        .where(visiblePost),
    ),
  ),
};

/** Call it once the post lists `after`. A file that no post lists goes back to being an unused upload. */
export async function replaceAttachments(work: ActorWork, before: string[], after: string[]): Promise<void> {
  for (const key of after.filter((each) => !before.includes(each))) {
    await attachFiles(work, postAttachments, key, { keys: [key], field: 'attachmentKeys' });
  }
  const dropped = before.filter((key) => !after.includes(key));
  if (dropped.length === 0) return;
  await work.db
    .updateTable('files')
    .set({ ownerKind: null, ownerId: null })
    .where('key', '=', anyOf(dropped))
    .where(sql<SqlBool>`not exists (select from posts where "attachmentKeys" @> array[files.key])`)
    .execute();
}
