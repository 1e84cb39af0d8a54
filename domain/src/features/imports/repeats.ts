import { wordsForRent } from '../rent/schedule-rules';
import type { PlannedCharge } from './charge-rows';
import { fold } from './sheet';
import type { Reading } from './table';

/** A charge that a tenancy has, or will have by a schedule. */
export interface Billed {
  tenancyId: string;
  period: string;
  description: string;
  amountCents: number;
  /** Null for a charge that a schedule has yet to issue. */
  dueDate: string | null;
  importId: string | null;
}

export const repeatsQuestion = 'repeats';

const rentWord = new RegExp(`\\b(${wordsForRent.join('|')})\\b`);

export function isRent(description: string): boolean {
  const words = fold(description);
  return rentWord.test(words) && !/\b(pet|parking|garage|storage|late)\b/.test(words);
}

function identity({ tenancyId, period, dueDate, amountCents, description }: Billed | PlannedCharge): string {
  return [tenancyId, period, dueDate, amountCents, description.toLowerCase()].join('\n');
}

/** Two charges look alike when they share one of these. */
function likenesses({ tenancyId, period, amountCents, description }: Billed | PlannedCharge): string[] {
  const kind = isRent(description) ? 'rent' : fold(description);
  return [`${tenancyId} ${period} for ${kind}`, `${tenancyId} ${period} of ${amountCents}`];
}

/**
 * Flags the rows that repeat something, and gives those to add. Earlier imports are matched one for one, so
 * two equal rows make two charges the first time and none the second. A row that only looks like an existing
 * charge needs a person's word, and so does a second rent: reports repeat it for a roommate or a renewal.
 */
export function withoutRepeats(rows: PlannedCharge[], billed: Billed[], reading: Reading): PlannedCharge[] {
  const { findings, t } = reading;
  const imported = new Map<string, number>();
  const existing = new Map<string, Billed>();
  for (const charge of billed) {
    const key = identity(charge);
    if (charge.importId !== null) imported.set(key, (imported.get(key) ?? 0) + 1);
    for (const likeness of likenesses(charge)) existing.set(likeness, charge);
  }

  const firstOf = new Map<string, PlannedCharge>();
  const doubtful = new Set<PlannedCharge>();
  for (const row of rows) {
    const key = identity(row);
    const left = imported.get(key) ?? 0;
    const alike =
      left === 0 &&
      existing.size > 0 &&
      likenesses(row)
        .map((each) => existing.get(each))
        .find(Boolean);
    const rent = isRent(row.description);
    const twinKey = rent ? `${row.tenancyId} ${row.period}` : key;
    const twin = firstOf.get(twinKey);
    if (left > 0) {
      imported.set(key, left - 1);
      row.flag = 'imported';
    } else if (alike) {
      doubtful.add(row);
      row.flag = alike.dueDate === null ? 'scheduled' : 'charged';
    } else if (twin) {
      if (rent) doubtful.add(row);
      row.flag = twin.flag = 'twin';
    } else firstOf.set(twinKey, row);
  }

  const [first] = doubtful;
  const answer =
    first &&
    findings.ask(repeatsQuestion, first.line, 'repeats', { count: doubtful.size }, () => [
      { value: 'skip', label: t('imports.choice.skip') },
      { value: 'add', label: t('imports.choice.add') },
    ]);
  return rows.filter((row) => row.flag !== 'imported' && !(answer === 'skip' && doubtful.has(row)));
}
