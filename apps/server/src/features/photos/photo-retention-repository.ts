import type { Database } from '../../database/schema.ts';

interface ExpiredPhoto {
  checkInId: string;
  photoKey: string;
  thumbnailKey: string | null;
}

interface ExpiredPhotoFilter {
  takenBefore: Date;
  afterPhotoKey: string;
  limit: number;
}

/** Pages by photo key, so that all pages together read the index on `photo_key` once. */
export function listExpiredPhotos(
  database: Database,
  { takenBefore, afterPhotoKey, limit }: ExpiredPhotoFilter,
): Promise<ExpiredPhoto[]> {
  return database
    .selectFrom('checkIns')
    .select(['id as checkInId', 'photoKey', 'thumbnailKey'])
    .where('photoKey', '>', afterPhotoKey)
    .where('takenAt', '<', takenBefore)
    .orderBy('photoKey')
    .limit(limit)
    .$narrowType<{ photoKey: string }>()
    .execute();
}

export async function clearPhotoKeys(database: Database, checkInIds: string[]): Promise<void> {
  await database
    .updateTable('checkIns')
    .set({ photoKey: null, thumbnailKey: null })
    .where('id', 'in', checkInIds)
    .execute();
}
