import { isUtf8 } from 'node:buffer';
import { stripVTControlCharacters } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '@resident/domain/core/refusal';
import {
  type Cell,
  mostColumns,
  mostRows,
  type Sheet,
  type SheetRow,
  tooManyRows,
} from '@resident/domain/features/imports/sheet';
import { findHeader, mostTitleRows } from '@resident/domain/features/imports/table';
import { CsvError, parse } from 'csv-parse/sync';
import { fileTypeFromBuffer } from 'file-type';
import { readWorkbook } from './read-workbook';

const field = 'file';
const separators = [',', ';', '\t', '|'];
const longestCell = 2000;
const longestRow = 100_000;
const mostBlankRows = 100_000;

function tidy(value: unknown): Cell {
  if (typeof value === 'number' || (value instanceof Date && value.getTime() > -Infinity)) return value;
  if (typeof value !== 'string' && typeof value !== 'boolean') return '';
  const text = stripVTControlCharacters(String(value).slice(0, longestCell))
    .toWellFormed()
    .normalize()
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  // Exports write ="007" to keep Excel from dropping the zeros, and a space after a closing quote leaves both on.
  return /^=?"([^"]*)"$/.exec(text)?.[1] ?? text;
}

function tooWide(line: number): Refusal {
  return new Refusal(413, 'imports.errors.too_many_columns', { field, values: { line, limit: mostColumns } });
}

function quoteOpen(line: number): Refusal {
  return new Refusal(400, 'imports.errors.quote_open', { field, values: { line } });
}

function addRow(rows: SheetRow[], line: number, values: unknown[]): void {
  const width = values.findLastIndex((value) => value !== null && value !== '') + 1;
  if (width > mostColumns) throw tooWide(line);
  const cells = values.slice(0, width).map(tidy);
  if (cells.some((cell) => cell !== '')) rows.push({ line, cells, written: values.length });
  if (rows.length > mostRows + mostTitleRows) throw tooManyRows();
}

function parseRows(text: string, delimiter: string, { sample }: { sample: boolean }): SheetRow[] {
  const rows: SheetRow[] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      skip_records_with_error: sample,
      max_record_size: longestRow,
      on_record(values: string[], { records, empty_lines }) {
        if (records > mostRows + mostBlankRows) throw tooManyRows();
        // A stray quote swallows the rows up to the next one, and the parser then leaves it in place.
        if (!sample && values.some((value) => /^"[^"\r\n]*[\r\n]/.test(value)))
          throw quoteOpen(records + empty_lines);
        addRow(rows, records + empty_lines, values);
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? quoteOpen((rows.at(-1)?.line ?? 0) + 1) : error;
  }
  return rows;
}

/** The separator is the one under which the headings make most sense. */
function readText(bytes: Buffer): Sheet {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const start = text.slice(0, 20_000);
  const scores = separators.map((each) => findHeader(parseRows(start, each, { sample: true })).score);
  const separator = separators[scores.indexOf(Math.max(...scores))] ?? ',';
  return { name: '', rows: parseRows(text, separator, { sample: false }) };
}

/** A file's sheets that have anything in them. Its bytes say what it is, whatever its name. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  if (bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'))) {
    for (const { sheet, data } of await readWorkbook(bytes)) {
      const rows: SheetRow[] = [];
      for (const [index, values] of data.entries()) addRow(rows, index + 1, values);
      sheets.push({ name: String(tidy(sheet)), rows });
    }
  } else {
    const { mime = '' } = (await fileTypeFromBuffer(bytes)) ?? {};
    if (/^(application\/|image\/(jpeg|png|heic))/.test(mime)) {
      throw new Refusal(415, 'imports.errors.not_a_spreadsheet', { field });
    }
    sheets.push(readText(bytes));
  }
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new Refusal(400, 'imports.errors.file_empty', { field });
  return filled;
}
