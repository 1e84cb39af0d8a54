import type { Input } from './samples';

type Cases = Record<string, unknown>;

const asCursor = (key: unknown): string => Buffer.from(JSON.stringify(key)).toString('base64url');

const cursors: Cases = {
  'not a cursor': '!!!',
  'an empty cursor': '',
  'a cursor of another shape': asCursor({ after: 1 }),
  'a cursor with a NUL': asCursor('a\0'),
  'a cursor with a NUL inside': asCursor([1, 'a\0']),
  'a cursor with half a surrogate pair': asCursor('a\ud800'),
  'a cursor out of range': asCursor(1e30),
  'a cursor out of range inside': asCursor([2 ** 40, 'a']),
};

const formats: Record<string, Cases> = {
  uuid: { 'a malformed id': '12345', 'SQL for an id': "' or 1=1 --" },
  date: { 'no such day': '2027-02-30', 'the year 0': '0000-01-01', 'a local date': '1/2/2027' },
};

function badText({ place, name, schema }: Input): Cases {
  // Node refuses a request whose address and headers pass 16 KB before any route sees it.
  const huge = place === 'body' ? 900_000 : 4000;
  return {
    'a NUL': 'some text with a \0 in it',
    'huge text': 'x'.repeat(huge),
    // A pattern that backtracks would hold the whole server on one of these.
    'huge punctuation': '@'.repeat(huge),
    'huge digits': `${'1'.repeat(huge)}!`,
    ...(place === 'body' && {
      'half a surrogate pair': 'some text with \ud83d in it',
      'a number': 7,
      'a boolean': true,
    }),
    ...(schema.enum && { 'no such choice': 'constructor' }),
    ...(name === 'cursor' && cursors),
    ...formats[schema.format ?? ''],
  };
}

function badForType(input: Input): Cases {
  const { type, minimum = -Infinity, maximum = Infinity } = input.schema;
  switch (type) {
    case 'string':
      return badText(input);
    case 'integer':
      return {
        text: 'seven',
        'a fraction': 1.5,
        'too small': minimum - 1,
        'too big': maximum + 1,
        'far too big': 1e300,
      };
    case 'boolean':
      return { text: 'yes', 'a number': 2 };
    case 'array':
      return { text: 'one', 'a huge list': Array.from({ length: 200_000 }, () => 0) };
    case 'object':
      return { text: 'one', 'a list': [] };
    default:
      throw new Error(`Add bad values for ${input.name}, of type ${String(type)}`);
  }
}

/** Values that `input` must refuse, by what is wrong with them. */
export function badValues(input: Input): Cases {
  const nests = input.place === 'body' && input.schema.type !== 'object';
  return { ...badForType(input), ...(nests && { 'an object': { toString: 1, length: 1 } }) };
}

/** Bodies that no endpoint can read, and the status that each gets. */
export const badBodies: { what: string; text: string | Buffer; type?: string; status: number }[] = [
  { what: 'cut-off JSON', text: '{"a":', status: 400 },
  { what: 'bytes that are not text', text: Buffer.from([0x7b, 0xff, 0x00, 0x7d]), status: 400 },
  { what: 'a changed prototype', text: '{"__proto__":{"isAdmin":true}}', status: 400 },
  { what: 'a form', text: 'a=1', type: 'application/x-www-form-urlencoded', status: 415 },
  { what: 'over 1 MB', text: JSON.stringify({ a: 'x'.repeat(1024 * 1024) }), status: 413 },
];

/** Valid JSON that is not the object that a contract asks for. */
export const badShapes: Cases = { 'a list': [], text: 'text', 'a number': 7 };
