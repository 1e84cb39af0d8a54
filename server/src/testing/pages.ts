import type { Page } from '@resident/domain/core/page';

/** Follows a list's cursors to its end. */
export async function allPages<Item>(load: (cursor?: string) => Promise<Page<Item>>): Promise<Item[][]> {
  const pages: Item[][] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await load(cursor);
    pages.push(items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return pages;
}
