import { randomUUID } from 'node:crypto';
import { filesApi } from '@resident/domain/core/files';
import { found, notFound } from '@resident/domain/core/refusal';
import { checked, type Handler } from '../http/handler';
import { readUpload } from '../http/upload';
import { type FileOwner, putBytes, recordFile, thumbnailName } from './attachments';
import { cleanFile } from './clean';
import { eraseUnlessRecorded } from './discard';

export function fileHandlers(owners: FileOwner[]): Handler[] {
  return [
    checked(filesApi.upload, async ({ request, write, services }) => {
      const { name, bytes } = await readUpload(request);
      const file = await cleanFile(bytes);
      const key = randomUUID();
      await eraseUnlessRecorded(services, key);
      // Outside the transaction, or a store that hangs would hold every database connection.
      await putBytes(services.fileStore, key, file);
      return write((work) => recordFile(work, { key, uploaderId: work.actor.membershipId, name }, file));
    }),

    checked(filesApi.download, async ({ db, actor, ask, params, query, services }) => {
      const { key, name, contentType, uploaderId, ownerKind, ownerId } = found(
        await db.selectFrom('files').selectAll().where('key', '=', params.fileKey).executeTakeFirst(),
        'fileKey',
      );
      const owner = owners.find(({ kind }) => kind === ownerKind);
      const visible =
        ownerId === null
          ? uploaderId === actor.membershipId
          : owner && (await ask(owner.visible, { id: ownerId }));
      if (!visible) throw notFound('fileKey');

      return query.size === 'thumbnail' && contentType !== 'application/pdf'
        ? { name, contentType: 'image/jpeg', bytes: await services.fileStore.get(thumbnailName(key)) }
        : { name, contentType, bytes: await services.fileStore.get(key) };
    }),
  ];
}
