import { randomUUID } from 'node:crypto';
import type { FileType, StoredFile } from '@resident/domain/core/files';
import { Refusal } from '@resident/domain/core/refusal';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Actor } from '../access/actor';
import type { Statement } from '../access/statement';
import { anyOf } from '../database/sql';
import type { Work } from '../work';
import type { CleanFile } from './clean';
import type { FileStore } from './store';

/** A kind of row that files hang on. Whoever may see the row may see its files. */
export interface FileOwner {
  kind: string;
  photosOnly?: boolean;
  /** Whether the actor may see the row with this id. */
  visible: Statement<{ id: string }, SqlBool>;
}

export function thumbnailName(key: string): string {
  return `${key}.thumbnail`;
}

/** In a statement: the files with these keys, in their order. */
export function filesByKey(keys: Expression<string[]>): RawBuilder<StoredFile[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('key', f.key, 'name', f.name, 'contentType', f."contentType", 'size', f.size)
      order by array_position(${keys}, f.key)), '[]')
    from files f where f.key = any(${keys}))`;
}

const extensions: Record<FileType, [string, ...string[]]> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'application/pdf': ['.pdf'],
};

/** A saved download opens by its extension, so a PDF must not be called `lease.html`. */
function nameFor(given: string, contentType: FileType): string {
  const fitting = extensions[contentType];
  const fits = fitting.some((extension) => given.toLowerCase().endsWith(extension));
  return fits ? given : `${given || 'file'}${fitting[0]}`;
}

export async function putBytes(
  store: FileStore,
  key: string,
  { bytes, thumbnail }: CleanFile,
): Promise<void> {
  await store.put(key, bytes);
  if (thumbnail) await store.put(thumbnailName(key), thumbnail);
}

/** Records a file whose bytes are in the store. Only its uploader can see it until it is attached. */
export async function recordFile(
  { db, now }: Work,
  { key, uploaderId, name }: { key: string; uploaderId: string; name: string },
  { contentType, bytes }: CleanFile,
): Promise<StoredFile> {
  const file = { key, name: nameFor(name, contentType), contentType, size: bytes.length };
  await db
    .insertInto('files')
    .values({ ...file, uploaderId, createdAt: now })
    .execute();
  return file;
}

/** Both steps inside a transaction, for a file that the server made itself. */
export async function storeFile(
  work: Work,
  uploaderId: string,
  name: string,
  file: CleanFile,
): Promise<StoredFile> {
  const key = randomUUID();
  await putBytes(work.services.fileStore, key, file);
  return recordFile(work, { key, uploaderId, name }, file);
}

/** Hands the actor's own unattached uploads to a row, or refuses, naming `field`. */
export async function attachFiles(
  { db, actor }: Pick<Work, 'db'> & { actor: Pick<Actor, 'membershipId'> },
  owner: FileOwner,
  ownerId: string,
  { keys, field }: { keys: string[]; field: string },
): Promise<void> {
  if (keys.length === 0) return;
  const attached = await db
    .updateTable('files')
    .set({ ownerKind: owner.kind, ownerId })
    .where('key', '=', anyOf(keys))
    .where('uploaderId', '=', actor.membershipId)
    .where('ownerId', 'is', null)
    .returning('contentType')
    .execute();
  if (attached.length < keys.length) throw new Refusal(404, 'errors.file_gone', { field });
  if (owner.photosOnly && attached.some(({ contentType }) => contentType === 'application/pdf')) {
    throw new Refusal(422, 'errors.file_not_photo', { field });
  }
}
