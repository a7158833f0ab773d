import * as v from 'valibot';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
} from '../common/field-schemas.ts';
import { checkDateRange } from '../common/range-schemas.ts';

export const DEFAULT_MINIMUM_PERCENT = 75;
export const MAX_TERM_DAY_COUNT = 366;

export const minimumPercentSchema = createIntegerSchema(0, 100);

const termFields = {
  name: createRequiredTextSchema(100),
  startDate: dateSchema,
  endDate: dateSchema,
  minimumPercent: v.optional(minimumPercentSchema, DEFAULT_MINIMUM_PERCENT),
  holidays: v.optional(v.pipe(v.array(dateSchema), v.maxLength(MAX_TERM_DAY_COUNT)), []),
};

export const termInputSchema = v.pipe(v.object(termFields), checkDateRange(MAX_TERM_DAY_COUNT));
export type TermInput = v.InferOutput<typeof termInputSchema>;

export const termSchema = v.object({ id: idSchema, ...termFields });
export type Term = v.InferOutput<typeof termSchema>;
