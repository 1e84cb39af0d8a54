import { HOUR, later } from '@resident/domain/core/calendar';
import { found, Refusal } from '@resident/domain/core/refusal';
import { amenitiesApi as api } from '@resident/domain/features/amenities/contract';
import { openingDateOf, slotsOn, spanOfDays } from '@resident/domain/features/amenities/hours';
import { judgeSlot } from '@resident/domain/features/amenities/rules';
import { calendarFile } from '../../core/calendar-file';
import { type Handler, quickRead, write } from '../../core/http/handler';
import { book } from './book';
import { bookingPage } from './booking-list';
import { bookingDetail, bookingEvent, bookingsStarting } from './booking-queries';
import { cancelBooking } from './cancel';
import { closuresAhead } from './closure-handlers';
import { amenityDetail, amenityList, amenitySchedules, situation } from './queries';

/** Wide enough for an opening date in any time zone, with the night that follows it. */
function around(date: string): { from: Date; until: Date } {
  return { from: later(new Date(date), -14 * HOUR), until: later(new Date(date), 60 * HOUR) };
}

export const handlers: Handler[] = [
  quickRead(api.list, async ({ ask }) => ({ items: await ask(amenityList, {}), nextCursor: null })),

  quickRead(api.get, async ({ ask, params: { amenityId }, now }) => {
    const amenity = found(await ask(amenityDetail, { amenityId, now }), 'amenityId');
    const { timezone, ...shown } = amenity;
    return { ...shown, today: openingDateOf(amenity, now), closures: closuresAhead(amenity, now) };
  }),

  quickRead(api.slots, async ({ ask, params: { amenityId }, query: { date }, now }) => {
    const given = { amenityId, tenancyId: null, residentId: null, ...around(date), now };
    const amenity = found(await ask(situation, given), 'amenityId');
    const facts = { ...amenity, closures: amenity.closures.map((closure) => spanOfDays(amenity, closure)) };
    const items = slotsOn(amenity, date).map((slot) => {
      const judged = judgeSlot(slot, facts, now);
      const obstacle = amenity.offered ? judged.obstacle : 'closed';
      const { startsAt, endsAt } = slot;
      return { startsAt, endsAt, bookable: obstacle === null, placesLeft: judged.placesLeft, obstacle };
    });
    return { items };
  }),

  quickRead(api.bookings, ({ ask, now, query }) => bookingPage(ask, now, query)),

  quickRead(api.day, async ({ ask, query: { date } }) => {
    const wholeDay = { firstDay: date, lastDay: date, fromTime: null, untilTime: null };
    const days = new Map(
      (await ask(amenitySchedules, {})).map((each) => [each.id, spanOfDays(each, wholeDay)]),
    );
    const items = (await ask(bookingsStarting, around(date))).filter(({ amenityId, startsAt }) => {
      const day = days.get(amenityId);
      return day && day.startsAt <= startsAt && startsAt < day.endsAt;
    });
    return { items };
  }),

  quickRead(api.booking, async ({ ask, params }) => found(await ask(bookingDetail, params), 'bookingId')),

  quickRead(api.calendar, async ({ ask, params, now, t }) => {
    const { status, ...event } = found(await ask(bookingEvent, params), 'bookingId');
    if (status === 'cancelled') throw new Refusal(409, 'amenities.errors.booking_over');
    return { ...calendarFile(event, now), name: t('amenities.bookings.calendarFile') };
  }),

  write(api.book, (work, { body }) => book(work, body)),

  write(api.cancel, async (work, { params, body }) =>
    cancelBooking(work, found(await work.ask(bookingDetail, params), 'bookingId'), body.reason),
  ),
];
