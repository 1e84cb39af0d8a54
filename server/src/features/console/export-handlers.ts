import { dateIn } from '@resident/domain/core/calendar';
import { formatsFor } from '@resident/domain/core/format';
import { plainMoney } from '@resident/domain/core/money';
import type { Translate } from '@resident/domain/core/text';
import { actionName, doerName } from '@resident/domain/features/console/audit';
import { consoleApi as api } from '@resident/domain/features/console/contract';
import { particularsOf } from '@resident/domain/features/console/describe';
import type { consoleMessages } from '@resident/domain/features/console/messages';
import type { Actor } from '../../core/access/actor';
import { variants } from '../../core/access/statement';
import { allOf, type Cell, csvFile, whole } from '../../core/csv';
import { checked, type FileAnswer, type Handler } from '../../core/http/handler';
import { bookingPage } from '../amenities/surface';
import { requestPage } from '../maintenance/surface';
import { parcelPage } from '../packages/surface';
import { householdContacts, listUnits } from '../portfolio/surface';
import { auditPage } from './audit';

type Column = keyof (typeof consoleMessages)['column'];

function sheet<Item>(
  t: Translate,
  title: string,
  items: Item[],
  columns: Partial<Record<Column, (item: Item) => Cell>>,
): FileAnswer {
  const headings = (Object.keys(columns) as Column[]).map((column) => t(`console.column.${column}`));
  return csvFile(
    `${title}.csv`,
    headings,
    items.map((item) => Object.values(columns).map((cellOf) => cellOf(item))),
  );
}

// Sweden writes 2027-01-04 09:40. A formatter that is kept is ten times quicker than a date library.
const clockIn = variants(
  (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

/** On the building's clock, in the form that spreadsheets read as a time. */
function clock({ timezone }: Actor, moment: string | null): string | null {
  return moment && clockIn(timezone).format(new Date(moment));
}

export const exportHandlers: Handler[] = [
  checked(api.exportRequests, async ({ ask, actor, query, t }) =>
    sheet(t, t('maintenance.queue'), allOf(await requestPage(ask, { ...query, ...whole })), {
      number: (request) => request.number,
      unit: (request) => request.unitLabel ?? t('maintenance.commonArea'),
      category: (request) => t(`maintenance.category.${request.category}`),
      location: (request) => request.location,
      description: (request) => request.description,
      status: (request) => t(`maintenance.status.${request.status}`),
      urgent: (request) => (request.urgent ? t('maintenance.urgent') : null),
      assignee: (request) => request.assigneeName ?? null,
      reported: (request) => clock(actor, request.createdAt),
      visit: (request) => clock(actor, request.visitAt),
      updated: (request) => clock(actor, request.updatedAt),
    }),
  ),

  checked(api.exportPackages, async ({ ask, actor, now, query, t }) =>
    sheet(t, t('packages.title'), allOf(await parcelPage(ask, now, { ...query, ...whole })), {
      unit: (parcel) => parcel.unitLabel ?? null,
      household: (parcel) => parcel.addressee ?? parcel.names?.join(', ') ?? null,
      carrier: (parcel) => parcel.carrier,
      // A spreadsheet would round a long number and drop its leading zeros, unless spaces make it text.
      tracking: ({ trackingRef }) =>
        trackingRef && trackingRef.replace(/^\d{5,}$/, (digits) => digits.replace(/\d{4}(?=\d)/g, '$& ')),
      location: (parcel) => parcel.location,
      status: (parcel) => t(`packages.status.${parcel.status}`),
      arrived: (parcel) => clock(actor, parcel.arrivedAt),
      left: (parcel) => clock(actor, parcel.collectedAt ?? parcel.returnedAt),
      releasedTo: (parcel) => parcel.releasedTo,
      reason: (parcel) => parcel.reason,
    }),
  ),

  checked(api.exportResidents, async ({ db, actor, now, query, t }) => {
    const units = allOf(await listUnits(db, actor, { ...query, ...whole }, dateIn(actor.timezone, now)));
    const contacts = new Map((await householdContacts(db, actor.buildingId)).map((row) => [row.id, row]));
    const rows = units.flatMap((unit) =>
      (unit.households.length > 0 ? unit.households : [undefined]).map((home) => ({
        unit,
        home,
        more: home && contacts.get(home.tenancyId),
      })),
    );
    return sheet(t, t('portfolio.residents'), rows, {
      unit: ({ unit }) => unit.label,
      floor: ({ unit }) => unit.floor,
      status: ({ home }) => t(home ? `portfolio.phase.${home.phase}` : 'portfolio.vacant'),
      household: ({ home }) => home?.names.join(', ') ?? null,
      email: ({ more }) => more?.emails ?? null,
      phone: ({ more }) => more?.phones ?? null,
      starts: ({ more }) => more?.startsOn ?? null,
      leaseEnds: ({ more }) => more?.leaseEndsOn ?? null,
      lastDay: ({ home }) => home?.lastDay ?? null,
      joined: ({ home }) => home?.joined ?? null,
      invited: ({ home }) => home?.invited ?? null,
    });
  }),

  checked(api.exportBookings, async ({ ask, actor, now, query, t }) =>
    sheet(t, t('amenities.bookings.all'), allOf(await bookingPage(ask, now, { ...query, ...whole })), {
      amenity: (booking) => booking.amenityName,
      starts: (booking) => clock(actor, booking.startsAt),
      ends: (booking) => clock(actor, booking.endsAt),
      unit: (booking) => booking.unitLabel,
      household: (booking) => booking.residentName,
      status: (booking) => t(`console.bookingStatus.${booking.status}`),
      reason: (booking) => booking.cancelReason,
    }),
  ),

  checked(api.exportAudit, async ({ ask, db, actor, query, t }) => {
    const building = await db
      .selectFrom('buildings')
      .select(['timezone', 'locale', 'currency'])
      .where('id', '=', actor.buildingId)
      .executeTakeFirstOrThrow();
    const formats = formatsFor(building, t);
    const nameOfAction = variants((action) => actionName(action, t));
    return sheet(t, t('console.audit.title'), allOf(await auditPage(ask, { ...query, ...whole })), {
      when: (entry) => clock(actor, entry.at),
      who: (entry) => doerName(entry.byName, t),
      what: (entry) => nameOfAction(entry.action),
      unit: (entry) => entry.unitLabel,
      subject: (entry) => entry.subject,
      amount: ({ amountCents }) =>
        amountCents === null ? null : { figure: plainMoney(amountCents, building.currency) },
      details: (entry) => particularsOf(entry, t, formats).join(' · '),
    });
  }),
];
