import { limits } from '@resident/domain/core/limits';
import type { Page } from '@resident/domain/core/page';
import { Refusal } from '@resident/domain/core/refusal';
import { stringify } from 'csv-stringify/sync';
import type { FileAnswer } from './http/handler';

/** Text is kept from running as a formula. A figure, such as `{figure: '-12.50'}`, stays a number. */
export type Cell = string | number | null | { figure: string };

const formula = /^(\s*[=+\-@＝＋－＠]|[\t\r\0])/;

function written(cell: Cell): string | number | null {
  if (typeof cell === 'string') return formula.test(cell) ? `'${cell}` : cell;
  return typeof cell === 'object' && cell !== null ? cell.figure : cell;
}

/** A spreadsheet to download. The byte-order mark makes Excel read it as UTF-8. */
export function csvFile(name: string, headings: string[], rows: Cell[][]): FileAnswer {
  const bytes = stringify(
    [headings, ...rows].map((row) => row.map(written)),
    // Where Excel splits on semicolons or tabs, quotes keep what follows one inside its cell.
    { bom: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ },
  );
  return { bytes, contentType: 'text/csv; charset=utf-8', name };
}

/** An export is its list's first page, made as long as the limit, so the two cannot differ. */
export const whole = { limit: limits.exportRows };

export function allOf<Item>({ items, nextCursor }: Page<Item>): Item[] {
  if (nextCursor === null) return items;
  throw new Refusal(400, 'console.list.tooLong');
}
