import { setImmediate as breathe } from 'node:timers/promises';
import { type LetterQuery, lettersAtOnce } from '@resident/domain/features/portfolio/contract';
import { create } from 'qrcode';
import type { Db } from '../../core/database/database';
import { html, htmlPage } from '../../core/html';
import { inviteWording, openInvites } from './invitations';

type Markup = ReturnType<typeof html>;

/** The blank border that a QR code needs, in its own squares. */
const quietZone = 4;

function qrPicture(text: string): Markup {
  const { size, data } = create(text).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${(index % size) + quietZone} ${Math.floor(index / size) + quietZone}h1v1h-1z` : '',
  );
  const side = String(size + 2 * quietZone);
  return html`<svg
    role="img"
    aria-label="${text}"
    viewBox="0 0 ${side} ${side}"
    width="240"
    shape-rendering="crispEdges"
  >
    <path d="${squares.join('')}" />
  </svg>`;
}

/** One page for each invite that still works. */
export async function inviteLetters(
  { db, now, publicUrl }: { db: Db; now: Date; publicUrl: string },
  buildingId: string,
  { who, skip }: LetterQuery,
): Promise<string> {
  const { t, factsOf } = await inviteWording(db, buildingId, publicUrl);
  const invites = await openInvites(db, buildingId)
    .where('m.inviteExpiresAt', '>', now)
    .$if(who === 'noEmail', (query) => query.where('m.inviteEmail', 'is', null))
    .offset(skip)
    .limit(lettersAtOnce)
    .execute();

  const letters: Markup[] = [];
  for (const invite of invites) {
    const { inviteName: name, inviteEmail: email } = invite;
    const facts = factsOf(invite, t);
    letters.push(
      html`<section style="break-after: page; padding-block: 2rem">
        <p>${[name, t('portfolio.unit', { label: facts.unit })].filter(Boolean).join(' · ')}</p>
        <h1>${t('portfolio.letter.title', facts)}</h1>
        <p>${t('portfolio.letter.why')}</p>
        <p>${email === null ? t('portfolio.letter.scan') : t('portfolio.letter.scanAs', { email })}</p>
        ${qrPicture(facts.link)}
        <p>${t('portfolio.letter.type', { link: publicUrl })}</p>
        <h2 style="letter-spacing: .15em">${facts.code}</h2>
        <p>${t('portfolio.letter.until', facts)}</p>
      </section>`,
    );
    // Each code takes milliseconds to make, and other requests must not wait for them all.
    await breathe();
  }
  return htmlPage(t, t('portfolio.invites.letters'), html`${letters}`);
}
