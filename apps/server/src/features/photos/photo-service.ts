import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@campus/domain';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import * as photoRepository from './photo-repository.ts';

const PHOTO_KEY_PATTERN = /^[0-9a-f-]{36}\.jpg$/;
const CLEANUP_BATCH_SIZE = 1000;

/** Stores a photo durably and returns its new key. Call it before inserting the row that references the key. */
export async function storePhoto({ photoStore }: ServerContext, jpeg: Buffer): Promise<string> {
  const key = `${randomUUID()}.jpg`;
  await photoStore.writePhoto(key, jpeg);
  return key;
}

export async function readStoredPhoto({ photoStore }: ServerContext, key: string | null): Promise<Buffer> {
  const photo = key ? await photoStore.readPhoto(key) : undefined;
  if (!photo) throw new ApiError('not_found', 'record has no stored photo');
  return photo;
}

/** Deletes photos older than a day that no row references, which a crash before the insert leaves behind. */
export async function deleteUnreferencedPhotos({
  database,
  photoStore,
  clock,
}: ServerContext): Promise<void> {
  async function deleteUnreferencedKeys(keys: string[]): Promise<void> {
    for (const key of await photoRepository.filterUnreferencedKeys(database, keys))
      await photoStore.deletePhoto(key);
  }

  const cutoff = new Date(clock.getNowMs() - DAY_MS);
  const candidateKeys: string[] = [];
  for await (const { key, modifiedAt } of photoStore.listPhotos()) {
    if (PHOTO_KEY_PATTERN.test(key) && modifiedAt < cutoff) candidateKeys.push(key);
    if (candidateKeys.length === CLEANUP_BATCH_SIZE) await deleteUnreferencedKeys(candidateKeys.splice(0));
  }
  await deleteUnreferencedKeys(candidateKeys);
}
