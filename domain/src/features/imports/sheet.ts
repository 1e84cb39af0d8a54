import { Refusal } from '../../core/refusal';

export const mostRows = 50_000;
export const mostColumns = 200;

/** A workbook's numbers and dates keep their type. An empty cell is empty text. */
export type Cell = string | number | Date;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  line: number;
  cells: Cell[];
  /** How many cells it has in the file, the empty ones at its end too. */
  written: number;
}

export interface Sheet {
  name: string;
  /** Without the blank ones. */
  rows: SheetRow[];
}

export function tooManyRows(): Refusal {
  return new Refusal(413, 'imports.errors.too_many_rows', { field: 'file', values: { limit: mostRows } });
}

export function textOf(cell: Cell): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
}

/** Empty, or what people and reports write for nothing. */
export function isBlank(cell: Cell): boolean {
  return /^(n\/a|none|[-–—]*)$/i.test(textOf(cell));
}

/** A cell as a message quotes it. */
export function quoted(cell: Cell): string {
  const letters = Array.from(textOf(cell).slice(0, 200));
  return letters.slice(0, 60).join('') + (letters.length > 60 ? '…' : '');
}

/** Words alone, for comparing: without letter case, accents or punctuation. */
export function fold(cell: Cell): string {
  return textOf(cell)
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
