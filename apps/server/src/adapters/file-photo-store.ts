import { fsync, openSync } from 'node:fs';
import { mkdir, opendir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { throwStoreUnavailable, type PhotoStore } from './photo-store.ts';

const syncDescriptor = promisify(fsync);

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  return error.code === 'ENOENT' ? undefined : throwStoreUnavailable(error);
}

export async function createFilePhotoStore(directory: string): Promise<PhotoStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const directoryDescriptor = openSync(directory, 'r');

  async function deletePhoto(key: string): Promise<void> {
    await rm(join(directory, key), { force: true }).catch(throwStoreUnavailable);
  }

  return {
    async writePhoto(key, jpeg) {
      try {
        await writeFile(join(directory, key), jpeg, { flush: true, mode: 0o600 });
        // A new file survives a power failure only after its directory entry is synced too.
        await syncDescriptor(directoryDescriptor);
      } catch (error) {
        await deletePhoto(key);
        throwStoreUnavailable(error);
      }
    },
    readPhoto: (key) => readFile(join(directory, key)).catch(ignoreMissingFile),
    deletePhoto,
    async *listPhotos() {
      for await (const entry of await opendir(directory).catch(throwStoreUnavailable)) {
        const stats = await stat(join(directory, entry.name)).catch(ignoreMissingFile);
        if (stats?.isFile()) yield { key: entry.name, modifiedAt: stats.mtime };
      }
    },
  };
}
