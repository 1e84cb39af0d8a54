import { formatsFor, localeFor } from '@resident/domain/core/format';
import { formatMoney } from '@resident/domain/core/money';
import { found } from '@resident/domain/core/refusal';
import type { Translate } from '@resident/domain/core/text';
import { lineName, periodName } from '@resident/domain/features/rent/describe';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { type Ask, statement } from '../../core/access/statement';
import { html, htmlPage } from '../../core/html';
import type { FileAnswer } from '../../core/http/handler';
import { unitOfCharge, visibleCharge } from './queries';

const payment = statement({ entryId: 'uuid' }, (eb, { entryId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('ledger_entries as e')
      .innerJoin('charges as c', 'c.id', 'e.chargeId')
      .innerJoin('buildings as b', 'b.id', 'e.buildingId')
      .select(['e.number', 'e.kind', 'e.method', 'e.amountCents', 'e.on', 'e.payerName', 'e.note'])
      .select(['c.description', 'c.period', 'c.currency', 'b.name', 'b.address', 'b.locale', 'b.timezone'])
      .select((row) => [
        unitOfCharge.as('unitLabel'),
        jsonArrayFrom(
          row
            .selectFrom('ledger_entries as later')
            .select(['later.kind', 'later.method', 'later.amountCents', 'later.on'])
            .whereRef('later.chargeId', '=', 'c.id')
            .whereRef('later.adjustsId', '=', 'e.id')
            .orderBy('later.number'),
        ).as('adjustments'),
      ])
      .where('e.id', '=', entryId)
      .where('e.kind', '=', sql.lit('payment'))
      .where(visibleCharge),
  ),
);

/** What has since gone back is on it too, so that a bounced payment cannot pass for a good one. */
export async function receipt(ask: Ask, t: Translate, entryId: string): Promise<FileAnswer> {
  const paid = found(await ask(payment, { entryId }), 'entryId');
  const { date } = formatsFor(paid, t);
  const facts: [string, string | null][] = [
    [t('rent.column.description'), paid.description],
    [t('rent.column.period'), periodName(paid.period, localeFor(paid, t))],
    [t('rent.column.unit'), paid.unitLabel],
    [t('rent.column.payer'), paid.payerName],
    [t('rent.column.note'), paid.note],
    ...[paid, ...paid.adjustments].map((entry): [string, string] => [
      `${lineName(entry, t)}, ${date(entry.on)}`,
      formatMoney(entry.amountCents, paid),
    ]),
  ];
  const rows = facts.flatMap(([label, value]) =>
    value === null
      ? []
      : html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
  );
  const title = t('rent.receiptNumber', { number: paid.number });
  const place = [paid.name, paid.address].filter(Boolean).join(' · ');
  return {
    bytes: htmlPage(
      t,
      title,
      html`<h1>${title}</h1>
        <p>${place}</p>
        <table>
          ${rows}
        </table>`,
    ),
    contentType: 'text/html; charset=utf-8',
    name: `${title}.html`,
  };
}
