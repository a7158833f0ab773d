import type { Page } from '@campus/domain';
import type * as v from 'valibot';
import { parseJsonInput } from '../parse-input.ts';

/** Builds a page from a query with `limit(pageSize + 1)`. The cursor encodes the sort key of the last item. */
export function createPage<Item>(
  items: Item[],
  pageSize: number,
  getSortKey: (item: Item) => object,
): Page<Item> {
  const lastItem = items.length > pageSize ? items[pageSize - 1] : undefined;
  const nextCursor = lastItem
    ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
    : null;
  return { items: items.slice(0, pageSize), nextCursor };
}

export function parseCursor<SortKey>(
  schema: v.GenericSchema<unknown, SortKey>,
  cursor: string | undefined,
): SortKey | undefined {
  return cursor ? parseJsonInput(schema, Buffer.from(cursor, 'base64url').toString(), 'cursor') : undefined;
}
