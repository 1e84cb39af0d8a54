import { id, line } from '@resident/domain/core/fields';
import type { Page, PageQuery } from '@resident/domain/core/page';
import { Refusal } from '@resident/domain/core/refusal';
import * as z from 'zod';

/** The sort key after which a page starts, or undefined for the first page. */
export function readCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(400, 'errors.invalid', { fields: { cursor: { key: 'fields.cursor' } } });
  }
}

/** Makes a page from up to `limit + 1` rows, each selected with its sort key as `cursor`. */
export function toPage<Row extends { cursor: unknown }>(
  rows: Row[],
  limit: number,
): Page<Omit<Row, 'cursor'>> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = last ? Buffer.from(JSON.stringify(last.cursor)).toString('base64url') : null;
  const items = rows.slice(0, limit);
  // Left out of the JSON, and far cheaper than deleting the key or copying the row.
  for (const item of items) item.cursor = undefined;
  return { items, nextCursor };
}

const rank = z.int();

/** For lists that run from the highest number down. */
export function windowOf({ cursor, limit }: PageQuery): { before: number; rows: number } {
  return { before: readCursor(cursor, rank) ?? Number.MAX_SAFE_INTEGER, rows: limit + 1 };
}

/** Floor, sort label and id, for lists in the order of their units. */
export const unitCursor = z.tuple([z.int32(), line(1, 60), id]);
