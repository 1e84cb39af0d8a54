import { dateIn } from '@resident/domain/core/calendar';
import { formatsFor } from '@resident/domain/core/format';
import { pageNames } from '@resident/domain/features/stores/rules';
import type { FastifyInstance } from 'fastify';
import { tokenize } from 'linkifyjs';
import { html, htmlPage } from '../../core/html';
import { translatorFor } from '../../core/http/mount';
import type { Services } from '../../core/services';

type Markup = ReturnType<typeof html>;

function withLinks(line: string): Markup[] {
  return tokenize(line).map((token) => {
    const [words, href] = [token.toString(), token.toHref('https')];
    return token.isLink && /^(https?|mailto):/i.test(href)
      ? html`<a href="${href}">${words}</a>`
      : html`${words}`;
  });
}

function blocksOf(text: string): Markup[] {
  const lines = text.split('\n').map((line) => line.trim());
  return lines
    .filter((line) => line !== '')
    .map((line) =>
      /^#+ /.test(line) ? html`<h2>${line.replace(/^#+ /, '')}</h2>` : html`<p>${withLinks(line)}</p>`,
    );
}

/** Plain HTML with no sign-in, because the stores' crawlers must be able to read them. */
export function mountPages(app: FastifyInstance, { db }: Services): void {
  for (const name of pageNames) {
    app.get(`/${name}`, async (request, reply) => {
      const t = translatorFor(request);
      const page = await db
        .selectFrom('public_pages')
        .selectAll()
        .where('name', '=', name)
        .executeTakeFirst();
      const { date } = formatsFor({ timezone: 'UTC', locale: 'en' }, t);
      const title = t(`stores.pages.${name}`);
      const content = page
        ? html`${blocksOf(page.text)}
            <p>${t('stores.updatedOn', { date: date(dateIn('UTC', page.updatedAt)) })}</p>`
        : html`<p>${t('stores.unpublished')}</p>`;
      return reply
        .status(page ? 200 : 404)
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-cache')
        .header('vary', 'accept-language')
        .send(
          htmlPage(
            t,
            `${title} · ${t('appName')}`,
            html`<p><a href="/">${t('appName')}</a></p>
              <h1>${title}</h1>
              ${content}`,
          ),
        );
    });
  }
}
