import { requireFound } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import { canManageCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';
import { resizePhoto } from '../photos/photo-processing.ts';
import { readStoredPhoto, storePhoto } from '../photos/photo-service.ts';
import * as checkInRepository from './check-in-repository.ts';

const THUMBNAIL_LONG_SIDE_PX = 400;

/** Answers `not_found` for another user's check-in too, so that the response does not reveal that it exists. */
async function getVisibleCheckIn(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<checkInRepository.CheckInRow> {
  const checkIn = await checkInRepository.findCheckIn(context.database, id);
  const isVisible =
    checkIn &&
    (checkIn.userId === actor.userId || (await canManageCourse(context.database, actor, checkIn.courseId)));
  return requireFound(isVisible ? checkIn : undefined, 'check-in', id);
}

export async function getPhoto(context: ServerContext, actor: Actor, id: string): Promise<Buffer> {
  const { photoKey } = await getVisibleCheckIn(context, actor, id);
  return readStoredPhoto(context, photoKey);
}

/** Creates the thumbnail on first request, because decoding during the upload would halve check-in throughput. */
export async function getThumbnail(context: ServerContext, actor: Actor, id: string): Promise<Buffer> {
  const checkIn = await getVisibleCheckIn(context, actor, id);
  if (checkIn.thumbnailKey) return readStoredPhoto(context, checkIn.thumbnailKey);

  const photo = await readStoredPhoto(context, checkIn.photoKey);
  const thumbnail = await resizePhoto(photo, THUMBNAIL_LONG_SIDE_PX).catch(async (error: unknown) => {
    await checkInRepository.addFlag(context.database, id, 'unreadable_photo');
    throw error;
  });
  const thumbnailKey = await storePhoto(context, thumbnail);
  const isReferenced = await checkInRepository.setThumbnailKey(context.database, id, thumbnailKey);
  if (!isReferenced) await context.photoStore.deletePhoto(thumbnailKey);
  return thumbnail;
}
