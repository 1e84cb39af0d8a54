import type { Translate } from '@resident/domain/core/text';
import type { Preview } from '@resident/domain/features/imports/contract';
import type { Note } from '@resident/domain/features/imports/findings';
import { type Plan, tallyOf } from './plan';

function inOrder<Item extends { line: number }>(items: Item[]): Item[] {
  return items.toSorted((a, b) => a.line - b.line);
}

function takesDue({ table, rows, findings }: Plan): boolean {
  if (!table?.columns.has('amount')) return table?.columns.has('rent') ?? false;
  const lines = new Set([...rows, ...findings.problems].map(({ line }) => line));
  return (
    !table.columns.has('dueDate') ||
    table.body.some((row) => lines.has(row.line) && table.text(row, 'unit') && !table.text(row, 'dueDate'))
  );
}

/** A plan in words. Each list is cut to `most`, keeping what needs a person's eye. */
export function previewOf(plan: Plan, fileName: string, t: Translate, most = Infinity): Preview {
  const { table, findings } = plan;
  const { skipped, problems, unanswered } = findings;
  const say = ({ key, values }: Note): string => t(key, values);
  const cut = <Item extends { line: number }>(items: Item[], matters?: (item: Item) => boolean): Item[] => {
    const pressing = matters && items.length > most ? items.filter(matters) : [];
    return inOrder([...new Set([...pressing, ...inOrder(items)])].slice(0, most));
  };
  const rows = cut<Plan['rows'][number]>(plan.rows, ({ flag }) => flag !== null && flag !== 'imported');

  return {
    fileName,
    headings: table?.headings ?? [],
    columns: [...(table?.columns.keys() ?? [])].map((field) => ({
      field,
      column: table?.heading(field) ?? '',
    })),
    takesDue: takesDue(plan),
    rows: rows.map((row) => ({ ...row, tenancyId: undefined })),
    skipped: cut(skipped).map((note) => ({ line: note.line, reason: say(note) })),
    problems: cut(problems).map((note) => ({ line: note.line, message: say(note) })),
    questions: cut([...findings.questions.values()], ({ answer }) => answer === null).map((asked) => {
      const { name, line, choices, answer } = asked;
      return { key: name, line, message: say(asked), choices, answer };
    }),
    counts: {
      rows: plan.rows.length,
      skipped: skipped.length,
      problems: problems.length,
      unanswered: unanswered.length,
    },
    adds: tallyOf(plan),
  };
}
