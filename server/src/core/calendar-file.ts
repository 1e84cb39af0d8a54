import ical, { ICalEventStatus } from 'ical-generator';
import type { FileAnswer } from './http/handler';

interface CalendarEvent {
  /** The row's id. Adding the file again then updates the entry, and makes no twin. */
  id: string;
  title: string;
  startsAt: Date | string;
  endsAt: Date | string;
  description?: string;
  location?: string;
  /** Rises with each edit. */
  revision?: number;
}

// A calendar file can hold no control character but the tab, and line breaks only as the library escapes them.
function plain(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '');
}

/** One event as an `.ics` download. Its times are UTC, which every calendar shows in its own zone. */
export function calendarFile(event: CalendarEvent, now: Date): FileAnswer {
  const calendar = ical({ prodId: { company: 'Resident', product: 'Resident' } });
  calendar.createEvent({
    id: event.id,
    sequence: event.revision ?? 0,
    stamp: now,
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: plain(event.title),
    description: event.description ? plain(event.description) : null,
    location: event.location ? plain(event.location) : null,
    status: ICalEventStatus.CONFIRMED,
  });
  return {
    name: 'event.ics',
    contentType: 'text/calendar; charset=utf-8',
    bytes: `${calendar.toString()}\r\n`,
  };
}
