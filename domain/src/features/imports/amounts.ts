import { centsOf, decimalsOf, largestAmount } from '../../core/money';
import { awaitingAnswer, Unreadable } from './findings';
import { type Cell, quoted, textOf } from './sheet';
import type { Reading, Table } from './table';

const marks = ['point', 'comma'] as const;
type Mark = (typeof marks)[number];

const shapes: Record<Mark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};
const written = /^([^\d.,]*|\p{L}+\. ?)([\d.,'’ ]*\d[.,]?)(\D*)$/u;

/** Whether a cell is a number of some kind, whatever its value. */
export function looksLikeAmount(cell: Cell): boolean {
  return typeof cell === 'number' || /^[-(\p{Sc} ]*([A-Z]{3} ?)?\d[\d.,'’ ]*[)\p{Sc}]?$/u.test(textOf(cell));
}

const notAnAmount = (cell: Cell): Unreadable => new Unreadable('amount', { cell: quoted(cell) });

function signsOf({ currency, locale }: Reading['building']): string[] {
  const signs = (['symbol', 'narrowSymbol'] as const).flatMap((currencyDisplay) =>
    [locale, 'en-US', 'en-CA'].map((each) =>
      (0).toLocaleString(each, { style: 'currency', currency, currencyDisplay }).replace(/[\d\s.,]/g, ''),
    ),
  );
  return ['', currency, ...signs].map((sign) => sign.normalize('NFKC').toUpperCase());
}

/** "Rent (EUR)" is a problem in a building that counts dollars, as €1,500 is. */
export function checkCurrency(
  { headings, header }: Table,
  index: number,
  { building, findings }: Reading,
): void {
  const cell = headings[index] ?? '';
  const [named = ''] = /\b(USD|EUR|GBP|CAD|AUD|CHF|MXN|JPY)\b/i.exec(cell) ?? /\p{Sc}/u.exec(cell) ?? [];
  if (!signsOf(building).includes(named.normalize('NFKC').toUpperCase()))
    findings.report(header.line, new Unreadable('currency', { cell, currency: building.currency }));
}

/**
 * Reads amounts as cents, negative ones too. 1.500 is read as the file's other amounts show that it is meant;
 * when they do not, and it could be a decimal in this building, the reader asks.
 */
export function amountReader(
  cells: Cell[],
  { building, findings, t }: Reading,
): (cell: Cell, line: number) => number | Unreadable {
  const { currency, locale } = building;
  const signs = signsOf(building);
  const localMark = (1.5).toLocaleString(locale).includes(',') ? 'comma' : 'point';
  const partsOf = (text: string): string[] => written.exec(text.normalize('NFKC').slice(0, 40)) ?? [];
  const fitting = (digits = ''): Mark[] => marks.filter((mark) => shapes[mark].test(digits.trim()));

  const shown = new Set(
    cells.flatMap((cell) => {
      const fits = typeof cell === 'string' ? fitting(partsOf(cell)[2]) : [];
      return fits.length === 1 ? fits : [];
    }),
  );

  function markOf(digits: string, cell: Cell, line: number): Mark | null | undefined {
    const fits = fitting(digits);
    if (fits.length < 2 || !/[.,]/.test(digits)) return fits[0];
    const asDecimal = digits.includes('.') ? 'point' : 'comma';
    if (!findings.isAnswered('decimal')) {
      if (shown.size === 1) return [...shown][0];
      if (shown.size === 0 && asDecimal !== localMark && decimalsOf(currency) < 3) return localMark;
    }
    return findings.ask('decimal', line, 'decimal', { cell: quoted(cell) }, () =>
      marks.map((value) => ({ value, label: t(`imports.choice.${value}`) })),
    ) as Mark | null;
  }

  function centsIn(digits: string, mark: Mark, cell: Cell): number | Unreadable {
    const [, units = '', fraction = ''] = shapes[mark].exec(digits) ?? [];
    const cents = centsOf(units.replace(/\D/g, ''), fraction, currency);
    if (cents === null) return new Unreadable('fraction', { cell: quoted(cell), currency });
    return cents > largestAmount ? new Unreadable('tooLarge', { cell: quoted(cell) }) : cents;
  }

  return (cell, line) => {
    const signed = (cents: number | Unreadable, negative: boolean): number | Unreadable =>
      negative && typeof cents === 'number' ? -cents : cents;
    if (cell instanceof Date || cell.toString().length > 40) return notAnAmount(cell);
    if (typeof cell === 'number' || /^\d(\.\d+)?e\+?\d\d?$/i.test(cell)) {
      // Six places keep a real fraction of a cent, and drop the dust that a formula leaves.
      const size = Math.min(Math.abs(Number(cell)), largestAmount + 1);
      return signed(centsIn(size.toFixed(6), 'point', cell), Number(cell) < 0);
    }
    // The accounting format writes zero as a dash.
    if (/^\p{Sc}? ?[-–—] ?\p{Sc}?$/u.test(cell)) return 0;

    const [, before = '', digits, after = ''] = partsOf(cell);
    if (digits === undefined) return notAnAmount(cell);
    const around = (before + after.replace(/^[-–]$/, /[.,]$/.test(digits) ? '' : '-')).toUpperCase();
    const sign = around.replace(/[-−–()+\s.]|CR$/g, '');
    if (!signs.includes(sign) && !signs.includes(sign.replace(currency, ''))) {
      const isMoney = /^(\p{L}{0,2}\p{Sc}|[A-Z]{3})$/u.test(sign);
      return isMoney ? new Unreadable('currency', { cell: quoted(cell), currency }) : notAnAmount(cell);
    }
    const mark = markOf(digits.trim(), cell, line);
    if (!mark) return mark === null ? awaitingAnswer : notAnAmount(cell);
    return signed(centsIn(digits.trim(), mark, cell), /[-−–(]|CR$/.test(around));
  };
}
