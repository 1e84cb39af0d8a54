import type { Phrase } from '../../core/refusal';
import type { TextKey, TextValues } from '../../core/text';
import type { ImportOptions } from './contract';

type Named<Group extends string, Key = TextKey> = Key extends `imports.${Group}.${infer Name}` ? Name : never;

export interface Note extends Phrase {
  line: number;
}

export interface Asked extends Note {
  name: string;
  choices: { value: string; label: string }[];
  answer: string | null;
}

/** Stops the reading of one row. It is no `Error`, whose stack would be dear in a file of bad rows. */
export class Unreadable {
  constructor(
    readonly problem: Named<'problems'> | null,
    readonly values: TextValues = {},
  ) {}
}

/** For a row that cannot be read until a question has its answer. */
export const awaitingAnswer = new Unreadable(null);

/** Everything about a file that a person must be told or asked. */
export class Findings {
  readonly skipped: Note[] = [];
  readonly problems: Note[] = [];
  readonly questions = new Map<string, Asked>();
  readonly #answers: Map<string, string>;
  readonly #remembered: Map<string, string>;

  constructor(answers: ImportOptions['answers'], remembered: ImportOptions['answers']) {
    this.#answers = new Map(answers.map(({ key, value }) => [key, value]));
    this.#remembered = new Map(remembered.map(({ key, value }) => [key, value]));
  }

  skip(line: number, reason: Named<'skipped'>, values?: TextValues): void {
    this.skipped.push({ line, key: `imports.skipped.${reason}`, values });
  }

  report(line: number, { problem, values }: Unreadable): void {
    if (problem) this.problems.push({ line, key: `imports.problems.${problem}`, values });
  }

  isAnswered(name: string): boolean {
    return this.#answers.has(name);
  }

  /** Asks once for each name, and gives the answer if there is one, from now or from an earlier import. */
  ask(
    name: string,
    line: number,
    question: Named<'questions'>,
    values: TextValues,
    choices: () => Asked['choices'],
  ): string | null {
    const earlier = this.questions.get(name);
    if (earlier) return earlier.answer;
    const given = this.#answers.get(name) ?? this.#remembered.get(name);
    const offered = choices();
    const answer = offered.find(({ value }) => value === given)?.value ?? null;
    this.questions.set(name, {
      name,
      line,
      key: `imports.questions.${question}`,
      values,
      choices: offered,
      answer,
    });
    return answer;
  }

  get unanswered(): Asked[] {
    return [...this.questions.values()].filter(({ answer }) => answer === null);
  }
}

/** How a building's files are written holds for the next one too; whose a row is does not. */
export function isWorthRemembering(name: string): boolean {
  return /^(dates|decimal|(column|status):.*)$/.test(name);
}
