import * as z from 'zod';
import { says } from './fields';

/** An amount is a whole number of the currency's smallest unit, which the code calls cents. */
export const largestAmount = 99_999_999_999;

export const amountCents = z
  .int()
  .min(1, says('rent.fields.positive'))
  .max(largestAmount, says('rent.fields.tooLarge'));

// Fixed here, because `Intl` answers differently from one version to the next and stored amounts must not shift.
const whole = 'BIF CLP DJF GNF ISK JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const thousandths = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function decimalsOf(currency: string): number {
  if (whole.includes(currency)) return 0;
  return thousandths.includes(currency) ? 3 : 2;
}

/** How a building writes money. */
export interface Coinage {
  currency: string;
  locale: string;
}

const formatters = new Map<string, Intl.NumberFormat>();

/** $1,500.00 */
export function formatMoney(cents: number, { currency, locale }: Coinage): string {
  const decimals = decimalsOf(currency);
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const formatter =
    formatters.get(locale + currency) ??
    new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits });
  formatters.set(locale + currency, formatter);
  return formatter.format(cents / 10 ** decimals);
}

/** 1500.00, for spreadsheets and form fields. */
export function plainMoney(cents: number, currency: string): string {
  const decimals = decimalsOf(currency);
  return (cents / 10 ** decimals).toFixed(decimals);
}

/** The digits before and after a decimal mark, as cents. Null if the currency has no such fraction. */
export function centsOf(units: string, fraction: string, currency: string): number | null {
  const decimals = decimalsOf(currency);
  if (/[^0]/.test(fraction.slice(decimals))) return null;
  return Number(units + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

const grouped = /^([1-9]\d{0,2}(?:([.,'’ ])(?:\d{2,3}\2)*\d{3}))(?:(?!\2)[.,](\d*))?$/;
const ungrouped = /^(\d*)(?:[.,](\d*))?$/;

/**
 * What a person typed in an amount field, or null. A keypad offers the phone's decimal mark, which may not be
 * the building's, so either is taken. A mark before three digits groups thousands unless it could be a decimal
 * mark in this currency or place: 1.500 dollars is refused, not guessed at.
 */
export function parseMoney(typed: string, { currency, locale }: Coinage): number | null {
  const text = typed
    .replace(/\p{Sc}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (text.length > 24 || !/\d/.test(text)) return null;

  const [, units, mark, fraction] = grouped.exec(text) ?? [];
  if (units === undefined || mark === undefined) {
    const [, digits, rest = ''] = ungrouped.exec(text) ?? [];
    return digits === undefined || rest.length > decimalsOf(currency)
      ? null
      : centsOf(digits, rest, currency);
  }
  const [before = '', after = '', ...more] = units.split(mark);
  if (fraction === undefined && more.length === 0) {
    const localDecimal = (1.5).toLocaleString(locale).includes(mark);
    if (decimalsOf(currency) === 3 && (localDecimal || mark === '.')) return centsOf(before, after, currency);
    if (localDecimal) return null;
  }
  return centsOf(units.replace(/\D/g, ''), fraction ?? '', currency);
}
