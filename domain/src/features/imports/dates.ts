import { Info } from 'luxon';
import { addDays } from '../../core/calendar';
import { calendarDate } from '../../core/fields';
import { formatsFor } from '../../core/format';
import { awaitingAnswer, Unreadable } from './findings';
import { type Cell, fold, quoted, textOf } from './sheet';
import type { Reading, Table } from './table';

const orders = ['mdy', 'dmy'] as const;
type Order = (typeof orders)[number];

// A time of day is dropped: a due date is a day on the building's calendar.
const timeOfDay = /[T ,]+\d{1,2}:\d{2}.*$/i;
const yearFirst = /^(\d{4})(?:[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})日?|(\d{2})(\d{2}))$/;
const yearLast = /^(\d{1,2})[-/. ] ?(\d{1,2})[-/. ] ?(\d{4}|\d{2})$/;
// The days that Excel counts from 1954 to 2064, which it shows when a cell loses its date format.
const serial = /^[2-5]\d{4}(\.\d+)?$/;

const monthNames = new Map<string, string[][]>();

/** 1 to 12 for a month's name or its start, in English or the building's language; otherwise 0. */
export function monthNamed(word: string, locale: string): number {
  const languages =
    monthNames.get(locale) ?? ['en', locale].map((each) => Info.months('long', { locale: each }).map(fold));
  monthNames.set(locale, languages);
  const matches = languages.flatMap((names) =>
    names.flatMap((name, index) => (word.length >= 3 && name.startsWith(word) ? [index + 1] : [])),
  );
  return new Set(matches).size === 1 ? (matches[0] ?? 0) : 0;
}

function dateOf(year = '', month: string | number = '', day = ''): string | undefined {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const date = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDate.safeParse(date).data;
}

function inWords(text: string, locale: string): { month: number; numbers: string[] } {
  const words = fold(text).match(/\p{L}+|\d+/gu) ?? [];
  const month = words.map((word) => monthNamed(word, locale)).findLast((found) => found > 0) ?? 0;
  return { month, numbers: words.filter((word) => /\d/.test(word)) };
}

function plainText(cell: Cell): string {
  return textOf(cell).normalize('NFKC').slice(0, 60).replace(timeOfDay, '').replace(/\.$/, '');
}

/** What a cell means under each order of day and month. */
function readings(cell: Cell, locale: string): Record<Order, string | undefined> {
  const text = plainText(cell);
  const [, first, second, lastYear] = yearLast.exec(text) ?? [];
  if (lastYear) return { mdy: dateOf(lastYear, first, second), dmy: dateOf(lastYear, second, first) };

  const either = (date?: string): Record<Order, string | undefined> => ({ mdy: date, dmy: date });
  const iso = yearFirst.exec(text);
  if (iso) return either(dateOf(iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5]));
  if (serial.test(text)) return either(addDays('1899-12-30', Math.floor(Number(text))));
  const { month, numbers } = inWords(text, locale);
  const [day, year] = numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers;
  return either(numbers.length === 2 ? dateOf(year, month, day) : undefined);
}

/** A month such as "Mar 2027", "Mar-27", "2027-03" or "3/2027", as `2027-03`. */
function monthIn(cell: Cell, locale: string): string | undefined {
  const { month, numbers } = inWords(plainText(cell).replace(/^(\d{4})(\d{2})$/, '$1-$2'), locale);
  if (month > 0) return numbers.length === 1 ? dateOf(numbers[0], month, '1')?.slice(0, 7) : undefined;
  const [year, number] = numbers[0]?.length === 4 ? numbers : [numbers[1], numbers[0]];
  return numbers.length === 2 && year?.length === 4 ? dateOf(year, number, '1')?.slice(0, 7) : undefined;
}

const notADate = (cell: Cell): Unreadable => new Unreadable('date', { cell: quoted(cell) });

function remembering<Result>(work: (text: string) => Result): (cell: Cell) => Result {
  const results = new Map<string, Result>();
  return (cell) => {
    const text = textOf(cell);
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text) as Result;
  };
}

export interface DateReader {
  date: (cell: Cell, line: number) => string | Unreadable;
  period: (cell: Cell, line: number) => string | Unreadable;
}

/** Reads 03/01/2027 as the rest of the file shows it is meant, and asks when nothing does. */
export function dateReader(table: Table, { building, findings, t }: Reading): DateReader {
  const read = remembering((text) => readings(text, building.locale));
  const readMonth = remembering((text) => monthIn(text, building.locale));

  const byDay = new Set<Order>();
  const byPeriod = new Set<Order>();
  for (const row of table.body) {
    for (const cell of row.cells.filter(
      (each) => typeof each === 'string' && yearLast.test(plainText(each)),
    )) {
      const { mdy, dmy } = read(cell);
      if (!mdy !== !dmy) byDay.add(mdy ? 'mdy' : 'dmy');
    }
    const [due, period] = [read(table.cell(row, 'dueDate')), readMonth(table.cell(row, 'period'))];
    const fitting = orders.filter((order) => period && due[order]?.startsWith(period));
    if (fitting.length === 1 && fitting[0]) byPeriod.add(fitting[0]);
  }
  const shown = [...(byDay.size > 0 ? byDay : byPeriod)];
  const settled = shown.length === 1 && !findings.isAnswered('dates') ? shown[0] : undefined;

  const date: DateReader['date'] = (cell, line) => {
    const both = read(cell);
    if (both.mdy === both.dmy) return both.mdy ?? notADate(cell);
    const order =
      settled ??
      (findings.ask('dates', line, 'dates', { cell: quoted(cell) }, () =>
        orders.map((value) => {
          const example = both[value]
            ? formatsFor(building, t).date(both[value])
            : t('imports.choice.noDate');
          return { value, label: t(`imports.choice.${value}`, { example }) };
        }),
      ) as Order | null);
    return order === null ? awaitingAnswer : (both[order] ?? notADate(cell));
  };

  return {
    date,
    period(cell, line) {
      const month = readMonth(cell) ?? date(cell, line);
      if (typeof month === 'string') return month.slice(0, 7);
      return month === awaitingAnswer ? month : new Unreadable('period', { cell: quoted(cell) });
    },
  };
}
