import type { ProfileChanges, User } from '@campus/domain';
import { ApiError, requireFound } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import type { Actor } from '../auth/auth-repository.ts';
import { schedulePhotoDeletion } from '../photos/photo-deletion.ts';
import { resizePhoto } from '../photos/photo-processing.ts';
import { readStoredPhoto, storePhoto } from '../photos/photo-service.ts';
import * as userRepository from '../users/user-repository.ts';
import { getUser, lockUserRow } from '../users/user-service.ts';

const PROFILE_PHOTO_LONG_SIDE_PX = 512;

export async function updateProfile(
  context: ServerContext,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  await context.database.transaction().execute(async (transaction) => {
    const user = await lockUserRow(transaction, userId);
    const { studentNumber = user.studentNumber } = changes;
    if (user.isLinked && studentNumber !== user.studentNumber) {
      throw new ApiError(
        'student_number_locked',
        'studentNumber of an account linked to the roster can be changed only by an administrator',
      );
    }
    await userRepository.updateUser(transaction, userId, { ...changes, studentNumber });
  });
  return getUser(context, userId);
}

/** Re-encodes `image` without its metadata. Null removes the photo. */
export async function setProfilePhoto(
  context: ServerContext,
  userId: string,
  image: Buffer | null,
): Promise<User> {
  const photoKey = image && (await storePhoto(context, await resizePhoto(image, PROFILE_PHOTO_LONG_SIDE_PX)));
  await context.database.transaction().execute(async (transaction) => {
    const { photoKey: previousKey } = await lockUserRow(transaction, userId);
    await userRepository.updateUser(transaction, userId, { photoKey });
    if (previousKey) await schedulePhotoDeletion(context, transaction, [previousKey]);
  });
  return getUser(context, userId);
}

export async function getProfilePhoto(context: ServerContext, actor: Actor, userId: string): Promise<Buffer> {
  const isVisible = actor.isAdmin || actor.userId === userId;
  const user = isVisible ? await userRepository.findUser(context.database, userId) : undefined;
  return readStoredPhoto(context, requireFound(user, 'user', userId).photoKey);
}
