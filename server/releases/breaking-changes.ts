import type { core } from 'zod';

type Schema = core.JSONSchema.BaseSchema;
type Content = Record<string, { schema: Schema } | undefined>;

interface Operation {
  operationId: string;
  /** Says who may call it. */
  description: string;
  parameters: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Content };
  responses: { 200: { content: Content } };
}

export interface ApiDocument {
  paths: Record<string, Record<string, Operation | undefined> | undefined>;
}

const floors = ['minLength', 'minimum', 'exclusiveMinimum', 'minItems'] as const;
const ceilings = ['maxLength', 'maximum', 'exclusiveMaximum', 'maxItems'] as const;

function alternativesOf(schema: Schema): Schema[] {
  const listed = schema.anyOf ?? schema.oneOf;
  if (listed) return listed.flatMap(alternativesOf);
  return schema.type ? [schema.type].flat().map((type) => ({ ...schema, type })) : [schema];
}

function valuesOf(schema: Schema): unknown[] | undefined {
  return schema.enum ?? ('const' in schema ? [schema.const] : undefined);
}

function* limitsBroken(sent: Schema, read: Schema): Generator<string> {
  for (const key of floors) if (Number(sent[key] ?? -Infinity) < Number(read[key] ?? -Infinity)) yield key;
  for (const key of ceilings) if (Number(sent[key] ?? Infinity) > Number(read[key] ?? Infinity)) yield key;
  for (const key of ['format', 'pattern'] as const) if (read[key] && read[key] !== sent[key]) yield key;
}

interface Place {
  at: string;
  /** The server checks limits and ignores unknown fields. A phone checks nothing, but needs its fields. */
  reader: 'server' | 'phone';
}

function* misfitsOfKind(sent: Schema, read: Schema, { at, reader }: Place): Generator<string> {
  const known = valuesOf(read);
  if (known && !valuesOf(sent)?.every((value) => known.includes(value))) yield `${at}: its values changed`;
  if (reader === 'server') for (const key of limitsBroken(sent, read)) yield `${at}: its ${key} is stricter`;

  for (const name of read.required ?? [])
    if (!sent.required?.includes(name)) yield `${at}.${name}: the ${reader} needs it, and may not get it`;
  for (const [name, field] of Object.entries(sent.properties ?? {})) {
    const reading = read.properties?.[name];
    if (reading) yield* misfits(field as Schema, reading as Schema, { at: `${at}.${name}`, reader });
    else if (reader === 'server') yield `${at}.${name}: the server no longer reads it`;
  }
  for (const key of ['items', 'additionalProperties'] as const)
    if (sent[key] && read[key])
      yield* misfits(sent[key] as Schema, read[key] as Schema, { at: `${at}[]`, reader });
}

/** The ways in which a value that fits `sent` may not fit `read`. */
function misfits(sent: Schema, read: Schema, place: Place): string[] {
  return alternativesOf(sent).flatMap((kind) => {
    const types = [undefined, kind.type, ...(kind.type === 'integer' ? ['number'] : [])];
    const [closest] = alternativesOf(read)
      .filter(({ type }) => types.includes(type))
      .map((candidate) => [...misfitsOfKind(kind, candidate, place)])
      .toSorted((a, b) => a.length - b.length);
    return closest ?? [`${place.at}: the ${place.reader} does not expect ${String(kind.type)}`];
  });
}

function contentOf(content: Content = {}): Schema {
  const properties = Object.entries(content).map(([type, media]) => [type, media?.schema ?? {}] as const);
  return { type: 'object', properties: Object.fromEntries(properties), required: Object.keys(content) };
}

function queryOf({ parameters }: Operation): Schema {
  const query = parameters.filter((parameter) => parameter.in === 'query');
  return {
    type: 'object',
    properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
    required: query.filter(({ required }) => required).map(({ name }) => name),
  };
}

function losesCallers({ description: before }: Operation, { description: after }: Operation): boolean {
  const rolesIn = (text: string): string[] | undefined => /^For: (.+)\.$/.exec(text)?.[1]?.split(', ');
  const allowed = rolesIn(after);
  if (allowed) return !rolesIn(before)?.every((role) => allowed.includes(role));
  return before.startsWith('No sign-in') && before !== after;
}

function breaksIn(before: Operation, after: Operation | undefined): string[] {
  const name = before.operationId;
  if (!after) return [`${name}: it is gone`];
  const sending = (part: string): Place => ({ at: `${name} ${part}`, reader: 'server' });
  const answerOf = ({ responses }: Operation): Schema => contentOf(responses[200].content);
  return [
    ...(losesCallers(before, after) ? [`${name}: fewer people may call it`] : []),
    ...misfits(queryOf(before), queryOf(after), sending('query')),
    ...misfits(
      contentOf(before.requestBody?.content),
      contentOf(after.requestBody?.content),
      sending('body'),
    ),
    ...misfits(answerOf(after), answerOf(before), { at: `${name} answer`, reader: 'phone' }),
  ];
}

/** What would stop working in a phone app that was built against `released`. */
export function breakingChanges(released: ApiDocument, current: ApiDocument): string[] {
  return Object.entries(released.paths).flatMap(([path, methods = {}]) =>
    Object.entries(methods).flatMap(([method, operation]) =>
      operation ? breaksIn(operation, current.paths[path]?.[method]) : [],
    ),
  );
}
