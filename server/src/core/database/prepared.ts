import {
  type Compilable,
  type CompiledQuery,
  createQueryId,
  PostgresQueryCompiler,
  type RawBuilder,
  sql,
} from 'kysely';
import type { Db } from './database';

/** Stands for a value in a query that is compiled before the value is known. */
class Slot {
  constructor(readonly name: string) {}
}

export function slot<Value>(name: string, type: string): RawBuilder<Value> {
  return sql`${new Slot(name)}::${sql.raw(type)}`;
}

export type Compiled = Pick<CompiledQuery, 'sql' | 'parameters'>;

export function compile(query: RawBuilder<unknown>): Compiled {
  return new PostgresQueryCompiler().compileQuery(query.toOperationNode(), createQueryId());
}

export function fillSlots(parameters: readonly unknown[], valueOf: (name: string) => unknown): unknown[] {
  return parameters.map((value) => (value instanceof Slot ? (valueOf(value.name) ?? null) : value));
}

export type Slots<Given> = { [Name in keyof Given]: RawBuilder<Exclude<Given[Name], undefined>> };

/**
 * A query that is built once for each set of names that it is given, since building one costs about as much
 * as running it. For busy writes, whose transaction has checked access already.
 */
export function prepared<Given extends object, Row>(
  build: (db: Db, slots: Slots<Given>) => Compilable<Row>,
): (db: Db, given: Given) => Promise<Row[]> {
  const compiled = new Map<string, CompiledQuery<Row>>();
  return async (db, given) => {
    const values = given as Record<string, unknown>;
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const shape = names.join();
    let query = compiled.get(shape);
    if (!query) {
      const slots = Object.fromEntries(names.map((name) => [name, sql`${new Slot(name)}`]));
      compiled.set(shape, (query = build(db, slots as Slots<Given>).compile()));
    }
    const parameters = fillSlots(query.parameters, (name) => values[name]);
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
