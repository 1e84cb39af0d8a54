import { expect, test } from 'vitest';
import { calendarFile } from './calendar-file';

test('text cannot add lines to a calendar file, and long lines fold between characters', () => {
  const event = {
    id: 'a1',
    title: 'Party; bring soup, too\r\nEND:VEVENT\rATTENDEE:mailto:x@example.com\x07',
    description: '🎉'.repeat(60),
    location: 'Roof\nBEGIN:VALARM',
    startsAt: '2027-03-14T13:00:00.000Z',
    endsAt: new Date('2027-03-14T16:00:00Z'),
    revision: 2,
  };
  const file = String(calendarFile(event, new Date('2027-03-01T00:00:00Z')).bytes);
  for (const line of file.split('\r\n'))
    expect(line.isWellFormed() && Buffer.byteLength(line) <= 75).toBe(true);
  const lines = file.replaceAll('\r\n ', '').split(/\r\n|\r|\n/);
  expect(lines.filter((line) => /^(BEGIN|END|ATTENDEE)/.test(line))).toEqual([
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'END:VEVENT',
    'END:VCALENDAR',
  ]);
  expect(lines).toEqual(
    expect.arrayContaining([
      'UID:a1',
      'SEQUENCE:2',
      'DTSTART:20270314T130000Z',
      'DTEND:20270314T160000Z',
      String.raw`SUMMARY:Party\; bring soup\, too\nEND:VEVENT\nATTENDEE:mailto:x@example.com`,
      `DESCRIPTION:${event.description}`,
    ]),
  );
});
