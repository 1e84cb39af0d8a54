import { calendarDate } from '@resident/domain/core/fields';
import { fieldsOf, type ImportKind, importKinds } from '@resident/domain/features/imports/columns';
import type { ImportOptions } from '@resident/domain/features/imports/contract';
import { fold } from '@resident/domain/features/imports/sheet';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { OperatorError } from '../core/operator-error';

type Pair = ImportOptions['answers'][number];

export interface ImportFlags {
  building: string;
  dryRun: boolean;
  json: boolean;
  map?: Pair[];
  answer?: Pair[];
  due?: string;
  dates?: string;
  decimal?: string;
  sheet?: string;
  repeats?: string;
}

function addPair(text: string, earlier: Pair[] = []): Pair[] {
  const [, key, value = ''] = /^([^=]+)=(.*)$/.exec(text) ?? [];
  if (key === undefined) throw new InvalidArgumentError('It needs an equals sign.');
  return [...earlier, { key: key.trim(), value: value.trim() }];
}

function readDate(text: string): string {
  if (calendarDate.safeParse(text).success) return text;
  throw new InvalidArgumentError('Give a date like 2027-03-01.');
}

export function importCommand(): Command {
  return new Command('import')
    .description('import a CSV or .xlsx file into DATABASE_URL, or else the demo in DATA_DIR')
    .addArgument(new Argument('<kind>').choices(importKinds))
    .argument('<file>')
    .requiredOption('--building <name>', 'the building that the file is about')
    .option('--dry-run', 'show what would be imported, and store nothing', false)
    .option('--json', 'print {rows, skipped, problems}', false)
    .option(
      '--map <field=column>',
      'take a field from this column, or with none leave it out (repeatable)',
      addPair,
    )
    .option(
      '--due <date>',
      "the due date of charges that have none; for a roster, the first rent's",
      readDate,
    )
    .addOption(new Option('--dates <order>', 'how to read 03/01/2027').choices(['mdy', 'dmy']))
    .addOption(new Option('--decimal <mark>', 'how to read 1.500').choices(['point', 'comma']))
    .option('--sheet <name>', 'which sheet of a workbook')
    .addOption(
      new Option('--repeats <what>', 'for rows that look like existing charges').choices(['add', 'skip']),
    )
    .option(
      '--answer <question=choice>',
      'answer another question, as its problem says (repeatable)',
      addPair,
    );
}

/** The questions that have a flag of their own name. */
export const flaggedQuestions = ['dates', 'decimal', 'sheet', 'repeats'] as const;

export function optionsFrom(kind: ImportKind, flags: ImportFlags): ImportOptions {
  const { map = [], answer = [], due = null } = flags;
  const columns = map.map(({ key, value: column }) => {
    const typed = fold(key).replaceAll(' ', '').replace(/^due$/, 'duedate');
    const field = fieldsOf[kind].find((each) => fold(each) === typed);
    if (!field)
      throw new OperatorError(`--map knows no field "${key}". There are: ${fieldsOf[kind].join(', ')}.`);
    return { field, column };
  });
  const flagged = flaggedQuestions.flatMap((key) =>
    flags[key] === undefined ? [] : { key, value: flags[key] },
  );
  return { kind, columns, due, answers: [...answer, ...flagged] };
}
