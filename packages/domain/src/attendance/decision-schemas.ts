import * as v from 'valibot';
import { instantSchema } from '../common/field-schemas.ts';

/** A staff decision about a check-in (`rejected`, `restored`) or an excuse (`approved`, `declined`). */
export const decisionSchema = v.object({
  action: v.picklist(['rejected', 'restored', 'approved', 'declined']),
  /** Null after that user's account was deleted. */
  deciderName: v.nullable(v.string()),
  decidedAt: instantSchema,
});
export type Decision = v.InferOutput<typeof decisionSchema>;
