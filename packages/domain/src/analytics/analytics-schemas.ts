import * as v from 'valibot';
import { isErrorCode } from '../api/error-codes.ts';
import { dateSchema } from '../common/field-schemas.ts';

const MAX_RUN_DISTANCE_M = 2_000_000;

/** `reason` is an error code, never free text, so that no event can carry personal data. */
export const analyticsEventSchema = v.variant('name', [
  v.object({ name: v.literal('checkin_submitted') }),
  v.object({
    name: v.literal('checkin_rejected'),
    reason: v.pipe(
      v.string(),
      v.check((code): boolean => isErrorCode(code), 'must be an error code'),
    ),
  }),
  v.object({
    name: v.literal('run_finished'),
    distanceM: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_RUN_DISTANCE_M)),
  }),
  v.object({ name: v.literal('tasbih_target_reached') }),
]);
export type AnalyticsEvent = v.InferOutput<typeof analyticsEventSchema>;

export const dailyUsageSchema = v.object({
  date: dateSchema,
  submittedCheckInCount: v.number(),
  rejectedCheckInCount: v.number(),
  finishedRunCount: v.number(),
  runDistanceM: v.number(),
  reachedTargetCount: v.number(),
});
export type DailyUsage = v.InferOutput<typeof dailyUsageSchema>;
