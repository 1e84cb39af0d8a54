import { dateIn, later } from '@resident/domain/core/calendar';
import { formatsFor } from '@resident/domain/core/format';
import { type Translate, translator } from '@resident/domain/core/text';
import { inviteCodeLength, inviteLifetime, inviteLink } from '@resident/domain/features/portfolio/rules';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { randomCode } from '../../core/access/attempts';
import type { Db } from '../../core/database/database';
import { anyOf } from '../../core/database/sql';
import { sendMail } from '../../core/mail/mailer';
import type { Work } from '../../core/work';
import type { Tables } from '../../schema/tables';
import { knownLanguages } from '../accounts/surface';
import { getBuilding } from './buildings';

type Joined = Tables & { m: Tables['memberships']; t: Tables['tenancies']; u: Tables['units'] };
type OpenInvite = Selectable<Tables['memberships']> & { unitId: string; unitLabel: string };

/** A building's unused invites as `m`, in the order of their units `u`. */
export function openInvites(
  db: Db,
  buildingId: string,
): SelectQueryBuilder<Joined, 'm' | 't' | 'u', OpenInvite> {
  return db
    .selectFrom('memberships as m')
    .innerJoin('tenancies as t', 't.id', 'm.tenancyId')
    .innerJoin('units as u', 'u.id', 't.unitId')
    .selectAll('m')
    .select(['t.unitId', 'u.label as unitLabel'])
    .where('m.buildingId', '=', buildingId)
    .where('m.status', '=', sql.lit('invited'))
    .orderBy('u.floor')
    .orderBy('u.sortLabel')
    .orderBy('m.id');
}

type Facts = Record<'building' | 'unit' | 'code' | 'link' | 'date', string>;

/** What an email or a letter says of each invite. `t` speaks the building's language. */
export async function inviteWording(
  db: Db,
  buildingId: string,
  publicUrl: string,
): Promise<{ t: Translate; factsOf: (invite: OpenInvite, t: Translate) => Facts }> {
  const building = await getBuilding(db, buildingId);
  return {
    t: translator(building.locale),
    factsOf: ({ unitLabel, inviteCode, inviteExpiresAt, createdAt }, t) => ({
      building: building.name,
      unit: unitLabel,
      code: inviteCode ?? '',
      link: inviteLink(publicUrl, inviteCode ?? ''),
      date: formatsFor(building, t).date(dateIn(building.timezone, inviteExpiresAt ?? createdAt)),
    }),
  };
}

/** Gives locked invites their full time again, and those that had expired a new code. */
export async function renewInvites({ db, now }: Work, ids: string[]): Promise<void> {
  const codes = ids.map(() => randomCode(inviteCodeLength));
  await sql`
    update memberships m set "inviteExpiresAt" = ${later(now, inviteLifetime)},
      "inviteCode" = case when "inviteExpiresAt" <= ${now} then given.code else "inviteCode" end
    from unnest(${ids}::uuid[], ${codes}::text[]) given (id, code) where m.id = given.id`.execute(db);
}

/** Emails those of the invites that have an address. Whoever has had one gets a reminder. */
export async function emailInvites(work: Work, buildingId: string, ids: string[]): Promise<void> {
  const { db, now, services } = work;
  const { t: buildings, factsOf } = await inviteWording(db, buildingId, services.publicUrl);
  const invites = await openInvites(db, buildingId)
    .where('m.id', '=', anyOf(ids))
    .where('m.inviteEmail', 'is not', null)
    .$narrowType<{ inviteEmail: string }>()
    .execute();
  const known = await knownLanguages(
    work,
    invites.map(({ inviteEmail }) => inviteEmail),
  );
  await work.enqueue(
    sendMail,
    invites.map((invite) => {
      const t = translator(known.get(invite.inviteEmail) ?? buildings.language);
      const facts = factsOf(invite, t);
      return {
        to: invite.inviteEmail,
        subject: t(
          invite.inviteSentAt ? 'portfolio.mail.reminderSubject' : 'portfolio.mail.inviteSubject',
          facts,
        ),
        text: t('portfolio.mail.inviteText', facts),
      };
    }),
  );
  await db
    .updateTable('memberships')
    .set({ inviteSentAt: now })
    .where('id', '=', anyOf(invites.map(({ id }) => id)))
    .execute();
}
