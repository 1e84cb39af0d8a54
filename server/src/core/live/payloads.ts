import { randomUUID } from 'node:crypto';
import type { LiveEvent } from './events';

// PostgreSQL refuses a NOTIFY payload of 8,000 bytes.
const mostBytes = 7900;
const pieces = /.{1,7800}/g;

interface Part {
  /** Differs for each part, because PostgreSQL drops a transaction's identical payloads. */
  part: string;
  base64: string;
  last: boolean;
}

/** One payload, or several for a long message. */
export function toPayloads(event: LiveEvent): string[] {
  const text = JSON.stringify(event);
  if (Buffer.byteLength(text) <= mostBytes) return [text];
  return (Buffer.from(text).toString('base64').match(pieces) ?? []).map((base64, index, all) =>
    JSON.stringify({ part: randomUUID(), base64, last: index === all.length - 1 } satisfies Part),
  );
}

/** Joins parts again. A transaction's payloads arrive together and in order. */
export function payloadReader(): (payload: string) => LiveEvent | undefined {
  let gathered = '';
  return (payload) => {
    const read = JSON.parse(payload) as LiveEvent | Part;
    if (!('part' in read)) return read;
    const base64 = gathered + read.base64;
    gathered = read.last ? '' : base64;
    return read.last ? (JSON.parse(Buffer.from(base64, 'base64').toString()) as LiveEvent) : undefined;
  };
}
