import { subtle } from 'node:crypto';
import {
  CHECK_IN_PAGE_SIZE,
  idSchema,
  instantSchema,
  validateCheckIn,
  type CheckIn,
  type CheckInSubmission,
  type Page,
} from '@campus/domain';
import * as v from 'valibot';
import { ApiError, requireFound } from '../../api-error.ts';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { ServerContext } from '../../server-context.ts';
import { normalizeJpeg } from '../photos/photo-processing.ts';
import { storePhoto } from '../photos/photo-service.ts';
import { toCheckIn } from './check-in-mapper.ts';
import * as checkInRepository from './check-in-repository.ts';
import { findSubmissionTarget, insertCheckIn } from './submission-repository.ts';

const sortKeySchema = v.object({ takenAt: instantSchema, id: idSchema });

interface CheckInUpload {
  submission: CheckInSubmission;
  photo: Buffer;
  receivedAtMs: number;
}

async function findOwnCheckIn(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<CheckIn | undefined> {
  const row = await checkInRepository.findCheckIn(context.database, id);
  return row?.userId === userId ? toCheckIn(row, context.campusTimeZone) : undefined;
}

/** Idempotent by `submission.id`: a retry returns the stored check-in, even after the window has closed. */
export async function submitCheckIn(
  context: ServerContext,
  userId: string,
  { submission, photo, receivedAtMs }: CheckInUpload,
): Promise<CheckIn> {
  const { id, sessionId } = submission;
  const target = await findSubmissionTarget(context.database, { id, sessionId, userId });
  const isNewCheckIn = target?.isCheckInStored === false;
  const storedCheckIn = isNewCheckIn ? undefined : await findOwnCheckIn(context, userId, id);
  if (storedCheckIn) return storedCheckIn;

  const session = requireFound(target, 'session', sessionId);
  if (!session.isAdmitted)
    throw new ApiError(
      'not_enrolled',
      `user ${userId} is not enrolled in the course of session ${sessionId}`,
    );
  if (session.isCancelled) throw new ApiError('session_cancelled', `session ${sessionId} is cancelled`);
  const result = validateCheckIn(submission, session, receivedAtMs);
  if (!result.ok) throw new ApiError(result.code, result.message, { details: result.details });

  const jpeg = await normalizeJpeg(photo);
  // Unlike crypto.hash, subtle.digest runs off the main thread.
  const [photoKey, photoHash] = await Promise.all([
    storePhoto(context, jpeg),
    subtle.digest('SHA-256', photo),
  ]);
  const row = {
    id,
    userId,
    sessionId,
    installationId: submission.installationId,
    lat: submission.lat,
    lng: submission.lng,
    accuracyM: submission.accuracyM,
    distanceM: result.distanceM,
    photoKey,
    photoHash: Buffer.from(photoHash),
    takenAt: result.takenAt,
    receivedAt: new Date(receivedAtMs),
    flags: result.flags,
    status: 'accepted' as const,
    rejectReason: null,
  };
  const insertedRows = await insertCheckIn(context.database, row);
  if (insertedRows.length > 0) {
    return toCheckIn(
      { ...row, areaName: session.areaName, radiusM: session.radiusM },
      context.campusTimeZone,
    );
  }

  await context.photoStore.deletePhoto(photoKey);
  const parallelCheckIn = await findOwnCheckIn(context, userId, id);
  if (parallelCheckIn) return parallelCheckIn;
  throw new ApiError('already_checked_in', `user ${userId} already has a check-in for session ${sessionId}`);
}

export async function listOwnCheckIns(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<CheckIn>> {
  const filter = { userId, before: parseCursor(sortKeySchema, cursor), limit: CHECK_IN_PAGE_SIZE + 1 };
  const rows = await checkInRepository.listUserCheckIns(context.database, filter);
  const checkIns = rows.map((row) => toCheckIn(row, context.campusTimeZone));
  return createPage(checkIns, CHECK_IN_PAGE_SIZE, ({ takenAt, id }) => ({ takenAt, id }));
}
