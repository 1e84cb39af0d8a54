import { addDays } from '../../core/calendar';
import { addMonths, periodOf } from '../rent/schedule-rules';

export const spans = ['week', 'month'] as const;
export type Span = (typeof spans)[number];

export interface Period {
  from: string;
  until: string;
}

/** `count` weeks or months, oldest first, ending `back` of them before the present one. Weeks start on Monday. */
export function periodsUpTo(
  today: string,
  { by, count, back }: { by: Span; count: number; back: number },
): Period[] {
  const monday = addDays(today, -((new Date(today).getUTCDay() + 6) % 7));
  const start = (offset: number): string =>
    by === 'week' ? addDays(monday, 7 * offset) : `${addMonths(periodOf(today), offset)}-01`;
  return Array.from({ length: count }, (_, index) => {
    const offset = index + 1 - count - back;
    return { from: start(offset), until: addDays(start(offset + 1), -1) };
  });
}

/** How many of each kind a search shows. */
export const mostMatches = 6;

/** "Apt 4 B" and "#4b" both mean 4B, and "request #1042" means 1042. */
export function withoutPrefix(typed: string): string {
  return typed.replace(
    /^(?:(?:unit|apt|apartment|flat|request|unidad|depto|solicitud)\b\.?)? ?#? ?(?=\S)/i,
    '',
  );
}

/** The digits of what may be a phone number or a part of one. The last nine leave out any country code. */
export function phoneDigits(typed: string): string | null {
  const digits = typed.replace(/\D/g, '');
  return /^[\d\s().+/\p{Pd}\p{Cf}]+$/u.test(typed) && digits.length >= 4
    ? digits.replace(/^0+(?=\d{7})/, '').slice(-9)
    : null;
}
