import { type Coinage, formatMoney } from '@resident/domain/core/money';
import type { Translate } from '@resident/domain/core/text';
import type { Preview, Question } from '@resident/domain/features/imports/contract';
import { describeTally } from '@resident/domain/features/imports/describe';
import { flaggedQuestions } from './import-flags';

type Lists = Pick<Preview, 'rows' | 'skipped' | 'problems'>;
export type Outcome = Lists & Pick<Preview, 'adds'> & { applied: boolean };

function forShell(word: string): string {
  return /^[\w:=-]+$/.test(word) ? word : `'${word.replaceAll("'", `'\\''`)}'`;
}

/** A command cannot ask, so each open question becomes a problem that says how to answer it. */
export function problemsOf(problems: Preview['problems'], open: Question[]): Preview['problems'] {
  const asked = open.map(({ key, line, message, choices }) => {
    const hasFlag = flaggedQuestions.some((each) => each === key);
    const ways = choices.map(
      ({ value, label }) =>
        `${hasFlag ? `--${key} ${forShell(value)}` : `--answer ${forShell(`${key}=${value}`)}`} (${label})`,
    );
    return { line, message: `${message} Use ${ways.join(' or ')}.` };
  });
  return [...problems, ...asked].sort((a, b) => a.line - b.line);
}

export function asJson({ rows, skipped, problems }: Lists): string {
  return JSON.stringify({ rows, skipped, problems });
}

export function asText(outcome: Outcome, coinage: Coinage, t: Translate): string {
  const { rows, skipped, problems, adds, applied } = outcome;
  const flags = new Set(rows.map(({ flag }) => flag));
  const marks = new Map([...flags].map((flag) => [flag, flag && `[${t(`imports.flag.${flag}`)}]`]));
  const rowLines = rows.map((row) => {
    const cells =
      'dueDate' in row
        ? [row.description, row.dueDate, formatMoney(row.amountCents, coinage)]
        : [row.name, row.email, row.rentCents && formatMoney(row.rentCents, coinage)];
    return `Line ${row.line}: ${[row.unit, ...cells, marks.get(row.flag)].filter(Boolean).join('  ')}`;
  });
  const tally = describeTally(adds, coinage, t);
  const summary = applied
    ? `Imported: ${tally}`
    : `A dry run, so nothing was stored. It would import: ${tally}`;
  return [
    ...rowLines,
    ...skipped.map(({ line, reason }) => `Line ${line} skipped: ${reason}`),
    ...problems.map(({ line, message }) => `Line ${line} has a problem: ${message}`),
    problems.length > 0 ? 'Nothing was imported.' : summary,
  ].join('\n');
}
