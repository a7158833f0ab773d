import * as v from 'valibot';
import { createTextSchema } from '../common/field-schemas.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = v.object({ cursor: v.optional(v.pipe(v.string(), v.maxLength(1000))) });

export const searchQuerySchema = v.object({
  ...pageQuerySchema.entries,
  search: v.optional(createTextSchema(254), ''),
});
export type SearchQuery = v.InferOutput<typeof searchQuerySchema>;

export function createPageSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Page<Item>> {
  return v.object({ items: v.array(itemSchema), nextCursor: v.nullable(v.string()) });
}
