import { randomUUID } from 'node:crypto';
import { found, Refusal } from '@resident/domain/core/refusal';
import { documentsApi, mostOnShelf } from '@resident/domain/features/documents/contract';
import { lockName } from '../../core/database/sql';
import { attachFiles } from '../../core/files/attachments';
import { discardFiles } from '../../core/files/discard';
import { type ActorWork, type Handler, quickRead, write } from '../../core/http/handler';
import type { Work } from '../../core/work';
import { withdrawNotifications } from '../notifications/surface';
import { documentFiles } from './files';
import { tellAdded } from './notices';
import { ownShelves, tenancyShelf } from './queries';

function announceShelf({ announce }: Work, buildingId: string, tenancyId: string | null): void {
  if (tenancyId === null) {
    announce({ buildingId, permission: 'documents.read' }, 'documents');
  } else {
    announce({ tenancyId }, 'documents');
    announce({ staffOf: buildingId, permission: 'documents.manage' }, 'documents');
  }
}

async function claimRoom({ db, actor, ask }: ActorWork, tenancyId: string | null): Promise<void> {
  await lockName(db, `shelf ${tenancyId ?? actor.buildingId}`);
  const shelf =
    tenancyId === null
      ? (await ask(ownShelves, {})).building
      : found(await ask(tenancyShelf, { tenancyId }), 'tenancyId').items;
  if (shelf.length >= mostOnShelf)
    throw new Refusal(409, 'documents.errors.shelf_full', { values: { limit: mostOnShelf } });
}

export const handlers: Handler[] = [
  quickRead(documentsApi.list, ({ ask }) => ask(ownShelves, {})),

  quickRead(documentsApi.ofTenancy, async ({ ask, params }) =>
    found(await ask(tenancyShelf, params), 'tenancyId'),
  ),

  write(documentsApi.add, async (work, { body }) => {
    const { db, actor, now } = work;
    const { buildingId } = actor;
    const { title, fileKey, tenancyId } = body;
    const id = randomUUID();
    await claimRoom(work, tenancyId);
    await attachFiles(work, documentFiles, id, { keys: [fileKey], field: 'fileKey' });
    await db
      .insertInto('documents')
      .values({ ...body, id, buildingId, createdAt: now })
      .execute();
    await work.audit({
      by: actor,
      buildingId,
      action: 'document.added',
      subjectId: id,
      details: { title, tenancyId },
    });
    if (tenancyId !== null) {
      await tellAdded(work, { id, buildingId, tenancyId, title });
    }
    announceShelf(work, buildingId, tenancyId);
    return { id };
  }),

  write(documentsApi.remove, async (work, { params: { documentId: id } }) => {
    const { db, actor } = work;
    const { buildingId } = actor;
    const removed = await db
      .deleteFrom('documents')
      .where((eb) => eb.and({ id, buildingId }))
      .returningAll()
      .executeTakeFirst();
    const { title, fileKey, tenancyId } = found(removed, 'documentId');
    await discardFiles(work, [fileKey]);
    await withdrawNotifications(work, { type: 'document', id });
    await work.audit({
      by: actor,
      buildingId,
      action: 'document.removed',
      subjectId: id,
      details: { title, tenancyId },
    });
    announceShelf(work, buildingId, tenancyId);
    return { ok: true };
  }),
];
