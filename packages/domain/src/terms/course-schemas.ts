import * as v from 'valibot';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
} from '../common/field-schemas.ts';
import { classGroupSchema } from './roster-schemas.ts';

export const lateAfterMinutesSchema = createIntegerSchema(0, 600);

export const courseChangesSchema = v.object({
  code: createRequiredTextSchema(32),
  name: createRequiredTextSchema(100),
  classGroup: v.pipe(classGroupSchema, v.nonEmpty()),
  /** Null means that no check-in is late. */
  lateAfterMinutes: v.nullish(lateAfterMinutesSchema, null),
});
export type CourseChanges = v.InferOutput<typeof courseChangesSchema>;

export const courseInputSchema = v.object({ termId: idSchema, ...courseChangesSchema.entries });
export type CourseInput = v.InferOutput<typeof courseInputSchema>;

export const courseSchema = v.object({
  id: idSchema,
  ...courseInputSchema.entries,
  termName: v.string(),
  termStartDate: dateSchema,
  minimumPercent: v.number(),
  lecturers: v.array(v.object({ id: idSchema, fullName: v.string() })),
});
export type Course = v.InferOutput<typeof courseSchema>;

export const enrollmentChangeSchema = v.object({
  rosterEntryId: idSchema,
  isEnrolled: v.boolean(),
  fromDate: dateSchema,
});
export type EnrollmentChange = v.InferOutput<typeof enrollmentChangeSchema>;
