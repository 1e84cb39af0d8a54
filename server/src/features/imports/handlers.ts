import { importsApi } from '@resident/domain/features/imports/contract';
import { toPage, windowOf } from '../../core/database/paging';
import { type Acting, type Call, checked, type Handler, quickRead, write } from '../../core/http/handler';
import { readUpload } from '../../core/http/upload';
import { applyPlan, undoImport } from './apply';
import { type ImportRequest, planImport } from './plan';
import { previewOf } from './preview';
import { getDraft, importsPage } from './queries';
import { readSheets } from './read-sheets';

const mostListed = 200;
const draftsKept = 5;

async function requestOf(
  call: Call<typeof importsApi.preview | typeof importsApi.run> & Acting,
): Promise<ImportRequest> {
  const { services, actor, params, body, now, t } = call;
  const { fileName, bytes } = await getDraft(services.db, actor, params.draftId);
  return { buildingId: actor.buildingId, fileName, sheets: await readSheets(bytes), options: body, now, t };
}

export const handlers: Handler[] = [
  checked(importsApi.upload, async ({ request, write }) => {
    const { name: fileName, bytes } = await readUpload(request);
    await readSheets(bytes);
    return write(async ({ db, actor: { membershipId }, now }) => {
      const own = db.selectFrom('import_drafts').select('id').where('membershipId', '=', membershipId);
      await db
        .deleteFrom('import_drafts')
        .where('id', 'in', own.orderBy('createdAt', 'desc').offset(draftsKept - 1))
        .execute();
      return db
        .insertInto('import_drafts')
        .values({ membershipId, fileName, bytes, createdAt: now })
        .returning('id')
        .executeTakeFirstOrThrow();
    });
  }),

  checked(importsApi.preview, async (call) => {
    const request = await requestOf(call);
    return previewOf(
      await planImport(call.db, request, { lock: false }),
      request.fileName,
      call.t,
      mostListed,
    );
  }),

  checked(importsApi.run, async (call) => {
    const request = await requestOf(call);
    return call.write(async (work) =>
      applyPlan(work, work.actor, request, await planImport(work.db, request, { lock: true })),
    );
  }),

  quickRead(importsApi.list, async ({ ask, query }) =>
    toPage(await ask(importsPage, windowOf(query)), query.limit),
  ),

  write(importsApi.undo, (work, { params }) => undoImport(work, params.importId)),
];
