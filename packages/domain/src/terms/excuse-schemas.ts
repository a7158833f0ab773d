import * as v from 'valibot';
import { pageQuerySchema } from '../api/page-schemas.ts';
import { decisionSchema } from '../attendance/decision-schemas.ts';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../common/field-schemas.ts';
import { checkDateRange } from '../common/range-schemas.ts';

export const EXCUSE_KINDS = ['sick', 'permitted', 'technical'] as const;
export type ExcuseKind = (typeof EXCUSE_KINDS)[number];

export const MAX_EXCUSE_DAY_COUNT = 120;

const excuseFields = {
  /** Created by the client, so that a repeated request stores nothing twice. */
  requestId: idSchema,
  kind: v.picklist(EXCUSE_KINDS),
  note: createTextSchema(1000),
  startDate: dateSchema,
  endDate: dateSchema,
  /** Restricts the excuse to one session. Null covers every session in the date range. */
  sessionId: v.nullish(idSchema, null),
};

export const excuseRequestSchema = v.pipe(v.object(excuseFields), checkDateRange(MAX_EXCUSE_DAY_COUNT));
export type ExcuseRequest = v.InferOutput<typeof excuseRequestSchema>;

export const recordedExcuseSchema = v.pipe(
  v.object({ ...excuseFields, rosterEntryId: idSchema }),
  checkDateRange(MAX_EXCUSE_DAY_COUNT),
);
export type RecordedExcuse = v.InferOutput<typeof recordedExcuseSchema>;

export const excuseDecisionSchema = v.object({ status: v.picklist(['approved', 'declined']) });
export type ExcuseDecision = v.InferOutput<typeof excuseDecisionSchema>;

/** A request gives one excuse for each course that it affects, because each course's lecturer decides separately. */
export const excuseSchema = v.object({
  id: idSchema,
  ...excuseFields,
  courseId: idSchema,
  courseName: v.string(),
  studentNumber: v.string(),
  fullName: v.string(),
  hasImage: v.boolean(),
  status: v.picklist(['pending', 'approved', 'declined']),
  createdAt: instantSchema,
  decisions: v.array(decisionSchema),
});
export type Excuse = v.InferOutput<typeof excuseSchema>;

export const excuseFilterSchema = v.object({
  ...pageQuerySchema.entries,
  state: v.optional(v.picklist(['pending', 'decided']), 'pending'),
});
export type ExcuseFilter = v.InferOutput<typeof excuseFilterSchema>;
