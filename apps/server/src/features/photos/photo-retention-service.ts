import { DAY_MS } from '@campus/domain';
import type { ServerContext } from '../../server-context.ts';
import * as retentionRepository from './photo-retention-repository.ts';

const BATCH_SIZE = 100;

/** Deletes the photo and thumbnail of each check-in older than `photoRetentionDays`, and keeps its row. */
export async function deleteExpiredPhotos({
  database,
  photoStore,
  clock,
  photoRetentionDays,
}: ServerContext): Promise<void> {
  if (photoRetentionDays === null) return;
  const takenBefore = new Date(clock.getNowMs() - photoRetentionDays * DAY_MS);

  let afterPhotoKey = '';
  while (true) {
    const filter = { takenBefore, afterPhotoKey, limit: BATCH_SIZE };
    const photos = await retentionRepository.listExpiredPhotos(database, filter);
    const lastPhoto = photos.at(-1);
    if (!lastPhoto) return;

    // The keys are cleared last, so that the retry after a failure finds the same photos.
    for (const { photoKey, thumbnailKey } of photos) {
      await photoStore.deletePhoto(photoKey);
      if (thumbnailKey) await photoStore.deletePhoto(thumbnailKey);
    }
    const checkInIds = photos.map((photo) => photo.checkInId);
    await retentionRepository.clearPhotoKeys(database, checkInIds);
    afterPhotoKey = lastPhoto.photoKey;
  }
}
