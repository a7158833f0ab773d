import { existsSync } from 'node:fs';
import { readdir, rmdir, stat, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { describePhotoStoreContract } from '../../test/photo-store-contract.ts';
import { createTemporaryDirectory } from '../../test/production/temporary-directory.ts';
import { createFilePhotoStore } from './file-photo-store.ts';

// On Linux, every write to this device fails with ENOSPC.
const FULL_DEVICE_PATH = '/dev/full';

async function createTemporaryStore() {
  const directory = await createTemporaryDirectory();
  return { directory, store: await createFilePhotoStore(directory) };
}

describePhotoStoreContract('file photo store', {
  createStore: async () => (await createTemporaryStore()).store,
  async createUnwritableStore() {
    const { directory, store } = await createTemporaryStore();
    await rmdir(directory);
    return store;
  },
});

test('makes a photo readable by its owner only', async () => {
  const { directory, store } = await createTemporaryStore();

  await store.writePhoto('a.jpg', Buffer.from('jpeg'));

  expect((await stat(join(directory, 'a.jpg'))).mode & 0o777).toBe(0o600);
});

test.runIf(existsSync(FULL_DEVICE_PATH))('leaves no partial file when the disk is full', async () => {
  const { directory, store } = await createTemporaryStore();
  await symlink(FULL_DEVICE_PATH, join(directory, 'a.jpg'));

  const writePromise = store.writePhoto('a.jpg', Buffer.from('jpeg'));

  await expect(writePromise).rejects.toMatchObject({
    code: 'service_unavailable',
    cause: { code: 'ENOSPC' },
  });
  expect(await readdir(directory)).toEqual([]);
});
