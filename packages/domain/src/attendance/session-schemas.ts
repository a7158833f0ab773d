import * as v from 'valibot';
import { dateSchema, idSchema, instantSchema, timeSchema } from '../common/field-schemas.ts';
import { checkTimeRange } from '../common/range-schemas.ts';
import { areaSchema } from './area-schemas.ts';

/** The number of days after today that `GET /sessions` covers. */
export const UPCOMING_DAY_COUNT = 7;

const sessionFields = {
  /** Null for a session that is open to everyone. It cannot change later. */
  courseId: v.nullish(idSchema, null),
  areaId: idSchema,
  date: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema,
};

export const sessionInputSchema = v.pipe(v.object(sessionFields), checkTimeRange());
export type SessionInput = v.InferOutput<typeof sessionInputSchema>;

export const attendanceSessionSchema = v.object({
  id: idSchema,
  ...sessionFields,
  startsAt: instantSchema,
  endsAt: instantSchema,
  isCancelled: v.boolean(),
  createdBy: v.nullable(idSchema),
  area: areaSchema,
  courseName: v.nullable(v.string()),
  classGroup: v.nullable(v.string()),
});
export type AttendanceSession = v.InferOutput<typeof attendanceSessionSchema>;

export const upcomingSessionsSchema = v.object({
  items: v.array(attendanceSessionSchema),
  nextCursor: v.null(),
  /** Carries the campus's UTC offset. */
  serverTime: instantSchema,
});
export type UpcomingSessions = v.InferOutput<typeof upcomingSessionsSchema>;

export const staffSessionSchema = v.object({ ...attendanceSessionSchema.entries, checkInCount: v.number() });
export type StaffSession = v.InferOutput<typeof staffSessionSchema>;
