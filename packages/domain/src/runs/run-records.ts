import * as v from 'valibot';
import { coordinatesSchema } from '../common/coordinates.ts';
import { createIntegerSchema, idSchema, instantSchema } from '../common/field-schemas.ts';
import { DAY_MS, SECOND_MS } from '../common/time.ts';

export const RUN_KIND = 'run';

// These limits apply to the upload and are not in runSchema, so the phone still stores a longer run.
export const MAX_RUN_MOVING_SECONDS = DAY_MS / SECOND_MS;
/** Exceeds 24 hours at one point a second. */
export const MAX_RUN_POINT_COUNT = 100_000;

const MAX_POINT_TIME_MS = Date.UTC(3000, 0);

const nonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const nonNegativeIntegerSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

const runPointSchema = v.object({
  ...coordinatesSchema.entries,
  /** Epoch milliseconds. */
  t: createIntegerSchema(0, MAX_POINT_TIME_MS),
  /** Horizontal accuracy in metres. */
  acc: nonNegativeNumberSchema,
});
export type RunPoint = v.InferOutput<typeof runPointSchema>;

const runSchema = v.object({
  startedAt: instantSchema,
  endedAt: instantSchema,
  movingSeconds: nonNegativeIntegerSchema,
  distanceM: nonNegativeNumberSchema,
  points: v.array(runPointSchema),
  /** The index in `points` at which each segment starts. */
  segmentStartIndices: v.optional(v.array(nonNegativeIntegerSchema), [0]),
});
/** A finished run. */
export type Run = v.InferOutput<typeof runSchema>;

function hasOrderedSegments({ points, segmentStartIndices }: Run): boolean {
  const hasFirstSegment = points.length === 0 || segmentStartIndices[0] === 0;
  return (
    hasFirstSegment &&
    segmentStartIndices.every((start, index) => start <= (segmentStartIndices[index + 1] ?? points.length))
  );
}

export const RUN_RECORD_SCHEMAS = {
  [RUN_KIND]: v.pipe(
    runSchema,
    v.check(
      ({ startedAt, endedAt }) => Date.parse(endedAt) >= Date.parse(startedAt),
      'endedAt must not be before startedAt',
    ),
    v.check(hasOrderedSegments, 'segmentStartIndices must ascend from 0 and not exceed points.length'),
  ),
};

export const runUploadSchema = v.object({
  id: idSchema,
  ...runSchema.entries,
  status: v.optional(v.literal('finished')),
});
export type RunUpload = v.InferOutput<typeof runUploadSchema>;

export const runUploadResultSchema = v.object({ id: idSchema });
