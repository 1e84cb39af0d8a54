import type { QueryOf } from '@resident/domain/core/endpoint';
import { id, instant } from '@resident/domain/core/fields';
import type { Page } from '@resident/domain/core/page';
import type { amenitiesApi, Booking } from '@resident/domain/features/amenities/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import * as z from 'zod';
import type { Ask, Scope } from '../../core/access/statement';
import {
  alphabetical,
  askInOrder,
  byHome,
  chronological,
  hasWords,
  onDays,
  type Order,
} from '../../core/database/listing';
import { readCursor, toPage } from '../../core/database/paging';
import {
  amenityName,
  bookingList,
  bookings,
  inBuilding,
  inPeriod,
  residentName,
  unitLabel,
  visible,
} from './booking-queries';

type Asked = QueryOf<typeof amenitiesApi.bookings>;

const position = z.tuple([instant.refine((moment) => moment > '1900'), id]);
const anyId = '00000000-0000-0000-0000-000000000000';

function orderOf({ sort, period }: Asked): Order {
  const time = [chronological(sql`b."startsAt"`), sql`b.id`];
  if (sort === 'time') return { by: time, ...(period === 'earlier' && { descending: true }) };
  return {
    by: [sort === 'unit' ? byHome(sql`b."tenancyId"`) : alphabetical(amenityName.expression), ...time],
  };
}

export async function bookingPage(ask: Ask, now: Date, asked: Asked): Promise<Page<Booking>> {
  const { period, sort, search, from, until, cursor, limit } = asked;
  if (sort === 'time' && !search && !from && !until) {
    const [at, id] = readCursor(cursor, position) ?? [
      period === 'upcoming' ? '-infinity' : 'infinity',
      anyId,
    ];
    const rows = await ask(bookingList(period), { now, at, id, rows: limit + 1 });
    return toPage(
      rows.map((row) => Object.assign(row, { cursor: [row.startsAt, row.id] })),
      limit,
    );
  }
  return askInOrder(
    ask,
    (eb) =>
      bookings(eb)
        .where(visible)
        .where(inPeriod(period, sql<Date>`${now}::timestamptz`))
        .where(hasWords(search, amenityName.expression, unitLabel, residentName))
        .where(onDays(sql`b."startsAt"`, asked)),
    orderOf(asked),
    asked,
  );
}

/** The building's next few bookings that start on a date and have not ended. */
export function bookingsLeftOn(
  eb: Scope,
  date: Expression<string>,
  now: Expression<Date>,
): RawBuilder<Booking[]> {
  return jsonArrayFrom(
    bookings(eb)
      .where(inBuilding)
      .where(inPeriod('upcoming', now))
      .where(onDays(sql`b."startsAt"`, { from: date, until: date }))
      .orderBy('b.startsAt')
      .orderBy('b.id')
      .limit(sql.lit(5)),
  );
}
