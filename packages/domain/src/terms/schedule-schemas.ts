import * as v from 'valibot';
import { createIntegerSchema, dateSchema, idSchema, timeSchema } from '../common/field-schemas.ts';
import { checkDateRange, checkTimeRange } from '../common/range-schemas.ts';
import { MAX_TERM_DAY_COUNT } from './term-schemas.ts';

export const timeSlotSchema = v.object({ startTime: timeSchema, endTime: timeSchema });
export type TimeSlot = v.InferOutput<typeof timeSlotSchema>;

const scheduleFields = {
  areaId: idSchema,
  /** 1 is Monday. */
  weekday: createIntegerSchema(1, 7),
  ...timeSlotSchema.entries,
};

export const scheduleInputSchema = v.pipe(v.object(scheduleFields), checkTimeRange());
export type ScheduleInput = v.InferOutput<typeof scheduleInputSchema>;

export const weeklyScheduleSchema = v.object({ id: idSchema, ...scheduleFields, areaName: v.string() });
export type WeeklySchedule = v.InferOutput<typeof weeklyScheduleSchema>;

/** Moves the course sessions that have `currentSlot` within a date range to new hours. */
export const hoursChangeSchema = v.pipe(
  v.object({
    /** Null applies the change to every course that the user manages. */
    courseId: v.nullish(idSchema, null),
    startDate: dateSchema,
    endDate: dateSchema,
    currentSlot: timeSlotSchema,
    ...timeSlotSchema.entries,
  }),
  checkDateRange(MAX_TERM_DAY_COUNT),
  checkTimeRange(),
);
export type HoursChange = v.InferOutput<typeof hoursChangeSchema>;

export const hoursChangeResultSchema = v.object({ sessionCount: v.number() });
export type HoursChangeResult = v.InferOutput<typeof hoursChangeResultSchema>;
