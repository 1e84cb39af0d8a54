import { id } from '@resident/domain/core/fields';
import { type Translate, translator } from '@resident/domain/core/text';
import { categories } from '@resident/domain/features/notifications/rules';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';
import { sameSecret } from '../../core/access/keys';
import { translatorFor } from '../../core/http/mount';
import type { Services } from '../../core/services';
import { inTransaction } from '../../core/work';
import { unsubscribeProof } from './mail';
import { setPreference } from './preferences';

const link = z.object({ userId: id, category: z.enum(categories), proof: z.string() });

/** Every word on this page comes from the catalogue, and none from a person. */
function sendPage(reply: FastifyReply, t: Translate, heading: string, rest = ''): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    )
    .send(`<!doctype html><html lang="${t.language}"><meta name="viewport" content="width=device-width"><title>${t('appName')}</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  main { max-width: 28rem; margin: 15vh auto; padding: 1rem }
  h1 { font-size: 1.4rem; line-height: 1.3 }
  button { font: 600 1rem system-ui; padding: .8rem 1.4rem; border: 0; border-radius: 12px; background: #0f5f4c; color: #fff }
</style>
<main><h1>${heading}</h1><p>${t('notifications.unsubscribe.hint')}</p>${rest}</main>`);
}

/** Mail scanners follow links, so a GET only asks. The POST is a mail program's one click, or that page's button. */
export function mountUnsubscribe(app: FastifyInstance, services: Services): void {
  // RFC 8058 allows two form encodings, and the body says nothing that the address does not.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => {
    done(null);
  });

  app.route({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:userId/:category/:proof',
    async handler(request, reply) {
      const given = link.safeParse(request.params).data;
      const user =
        given &&
        sameSecret(given.proof, unsubscribeProof(services, given.userId, given.category)) &&
        (await services.db
          .selectFrom('users')
          .select('language')
          .where('id', '=', given.userId)
          .executeTakeFirst());
      const t = user ? translator(user.language) : translatorFor(request);
      if (!user) return sendPage(reply.code(404), t, t('notifications.unsubscribe.broken'));

      const { userId, category } = given;
      const named = { category: t(`notifications.categories.${category}`) };
      if (request.method !== 'POST') {
        const form = `<form method="post"><button>${t('notifications.unsubscribe.button')}</button></form>`;
        return sendPage(reply, t, t('notifications.unsubscribe.question', named), form);
      }
      await inTransaction(services, (work) =>
        setPreference(work, { userId, category, channel: 'email' }, false),
      );
      return sendPage(reply, t, t('notifications.unsubscribe.done', named));
    },
  });
}
