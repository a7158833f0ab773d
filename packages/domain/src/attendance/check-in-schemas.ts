import * as v from 'valibot';
import { coordinatesSchema } from '../common/coordinates.ts';
import { createRequiredTextSchema, idSchema, instantSchema } from '../common/field-schemas.ts';
import { decisionSchema } from './decision-schemas.ts';

export const PHOTO_LONG_SIDE_PX = 1280;
export const PHOTO_JPEG_QUALITY = 0.7;
export const CHECK_IN_PAGE_SIZE = 50;

export const checkInSubmissionSchema = v.object({
  id: idSchema,
  sessionId: idSchema,
  ...coordinatesSchema.entries,
  accuracyM: v.pipe(v.number(), v.finite(), v.minValue(0)),
  isMocked: v.boolean(),
  fixAt: instantSchema,
  takenAt: instantSchema,
  sentAt: instantSchema,
  installationId: idSchema,
});
export type CheckInSubmission = v.InferOutput<typeof checkInSubmissionSchema>;

export const checkInSchema = v.object({
  id: idSchema,
  userId: idSchema,
  sessionId: idSchema,
  areaName: v.string(),
  radiusM: v.number(),
  ...coordinatesSchema.entries,
  accuracyM: v.number(),
  distanceM: v.number(),
  /** Null once the retention period has deleted the photo. */
  photoKey: v.nullable(v.string()),
  takenAt: instantSchema,
  status: v.picklist(['accepted', 'rejected']),
  rejectReason: v.nullable(v.string()),
});
export type CheckIn = v.InferOutput<typeof checkInSchema>;

const checkInFlagSchema = v.picklist([
  'clock_skew',
  'late_upload',
  'shared_device',
  'duplicate_photo',
  'unreadable_photo',
]);
export type CheckInFlag = v.InferOutput<typeof checkInFlagSchema>;

export const staffCheckInSchema = v.object({
  ...checkInSchema.entries,
  fullName: v.string(),
  studentNumber: v.string(),
  receivedAt: instantSchema,
  flags: v.array(checkInFlagSchema),
  decisions: v.array(decisionSchema),
});
export type StaffCheckIn = v.InferOutput<typeof staffCheckInSchema>;

export const rejectionSchema = v.object({ reason: createRequiredTextSchema(500) });
