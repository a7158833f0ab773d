import * as v from 'valibot';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = v.object({ cursor: v.optional(v.pipe(v.string(), v.maxLength(1000))) });

export function createPageSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Page<Item>> {
  return v.object({ items: v.array(itemSchema), nextCursor: v.nullable(v.string()) });
}
