import { storesApi } from '@resident/domain/features/stores/contract';
import { pageNames } from '@resident/domain/features/stores/rules';
import { checked, type Handler, open, write } from '../../core/http/handler';

export const handlers: Handler[] = [
  open(storesApi.phoneBuilds, ({ services }) => {
    const { MIN_PHONE_BUILD = 0, IOS_STORE_URL = null, ANDROID_APP_ID } = services.phones ?? {};
    const android = ANDROID_APP_ID ? `https://play.google.com/store/apps/details?id=${ANDROID_APP_ID}` : null;
    return Promise.resolve({ minimum: MIN_PHONE_BUILD, storeUrls: { ios: IOS_STORE_URL, android } });
  }),

  open(storesApi.published, async ({ services }) => {
    const rows = await services.db.selectFrom('public_pages').select('name').execute();
    return { names: pageNames.filter((name) => rows.some((row) => row.name === name)) };
  }),

  checked(storesApi.pages, async ({ db }) => {
    const pages = { privacy: '', terms: '', contact: '' };
    for (const { name, text } of await db.selectFrom('public_pages').selectAll().execute())
      pages[name] = text;
    return pages;
  }),

  write(storesApi.savePages, async ({ db, actor, now, audit }, { body }) => {
    for (const name of pageNames) {
      const fresh = { text: body[name], updatedAt: now };
      if (fresh.text === '') {
        await db.deleteFrom('public_pages').where('name', '=', name).execute();
        continue;
      }
      await db
        .insertInto('public_pages')
        .values({ name, ...fresh })
        // A page that did not change keeps its date.
        .onConflict((conflict) =>
          conflict.column('name').doUpdateSet(fresh).where('public_pages.text', '!=', fresh.text),
        )
        .execute();
    }
    // With the text, so that the operator can show what was in force on any day.
    await audit({
      by: actor,
      buildingId: null,
      action: 'pages.published',
      subjectId: actor.userId,
      details: body,
    });
    return { ok: true };
  }),
];
