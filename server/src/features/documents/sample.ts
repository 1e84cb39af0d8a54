import { randomUUID } from 'node:crypto';
import { DAY, later } from '@resident/domain/core/calendar';
import { attachFiles, storeFile } from '../../core/files/attachments';
import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';
import { drawDocument } from '../../demo/documents';
import { documentFiles } from './files';

export async function sampleDocuments(work: Work, cast: Cast): Promise<void> {
  const { db, now } = work;
  const actor = cast('manager');
  const papers = [
    { title: 'House rules', tenancyId: null, daysAgo: 400 },
    { title: 'Fire safety plan', tenancyId: null, daysAgo: 90 },
    { title: 'Lease, unit 4B', tenancyId: cast('4b').tenancyId, daysAgo: 215 },
    { title: 'Move-out inspection', tenancyId: cast('4b-former').tenancyId, daysAgo: 220 },
  ];
  for (const { title, tenancyId, daysAgo } of papers) {
    const id = randomUUID();
    const { key } = await storeFile(work, actor.membershipId, title, await drawDocument('paper', title));
    await attachFiles({ db, actor }, documentFiles, id, { keys: [key], field: 'fileKey' });
    await db
      .insertInto('documents')
      .values({
        id,
        title,
        tenancyId,
        buildingId: actor.buildingId,
        fileKey: key,
        createdAt: later(now, -daysAgo * DAY),
      })
      .execute();
  }
}
