import * as v from 'valibot';
import { idSchema } from '../common/field-schemas.ts';
import { courseSchema } from './course-schemas.ts';
import { EXCUSE_KINDS } from './excuse-schemas.ts';

export const ATTENDANCE_OUTCOMES = ['present', 'late', 'excused', 'absent'] as const;
export type AttendanceOutcome = (typeof ATTENDANCE_OUTCOMES)[number];

/** One student's view of one session that is not cancelled, on a date on which they are enrolled. */
const meetingSchema = v.object({
  sessionId: idSchema,
  date: v.string(),
  durationMinutes: v.number(),
  /** Null until the session is held for this student. */
  outcome: v.nullable(v.picklist(ATTENDANCE_OUTCOMES)),
  /** The kind of the approved excuse that covers the session, if any. */
  excuseKind: v.nullable(v.picklist(EXCUSE_KINDS)),
});
export type Meeting = v.InferOutput<typeof meetingSchema>;

export const studentCourseSchema = v.object({ ...courseSchema.entries, meetings: v.array(meetingSchema) });
export type StudentCourse = v.InferOutput<typeof studentCourseSchema>;

export const studentAttendanceSchema = v.object({
  rosterEntryId: idSchema,
  studentNumber: v.string(),
  fullName: v.string(),
  isLinked: v.boolean(),
  /** The first date after the enrolment ended, or null. */
  removedFromDate: v.nullable(v.string()),
  meetings: v.array(meetingSchema),
});
export type StudentAttendance = v.InferOutput<typeof studentAttendanceSchema>;
