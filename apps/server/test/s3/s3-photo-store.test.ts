import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { openS3PhotoStore } from '../../src/adapters/open-photo-store.ts';
import { createS3PhotoStore } from '../../src/adapters/s3-photo-store.ts';
import { describePhotoStoreContract } from '../photo-store-contract.ts';
import { createS3Storage } from './s3-storage.ts';

async function createUnauthorizedVariables() {
  const { variables } = await createS3Storage();
  return { ...variables, S3_SECRET_ACCESS_KEY: 'incorrect' };
}

describePhotoStoreContract('S3 photo store', {
  createStore: async () => (await createS3Storage()).photoStore,
  createUnwritableStore: async () => createS3PhotoStore(await createUnauthorizedVariables()),
});

test('lists more photos than one page of 1,000', async () => {
  const { photoStore } = await createS3Storage();
  const keys = Array.from({ length: 1001 }, (_, index) => `${index}.jpg`);
  await pLimit(8).map(keys, (key) => photoStore.writePhoto(key, Buffer.from('jpeg')));

  expect(await Array.fromAsync(photoStore.listPhotos())).toHaveLength(1001);
});

test('rejects a denied read instead of reporting a missing photo', async () => {
  const photoStore = createS3PhotoStore(await createUnauthorizedVariables());

  await expect(photoStore.readPhoto('a.jpg')).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('names S3_BUCKET at startup when the credentials are incorrect', async () => {
  await expect(openS3PhotoStore(await createUnauthorizedVariables())).rejects.toThrow(
    /^Cannot write to S3_BUCKET .*SignatureDoesNotMatch/,
  );
});
