import { fsync, openSync, writeFile } from 'node:fs';
import { mkdir, opendir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { coalesceCalls } from './coalesce-calls.ts';
import { throwStoreUnavailable, type PhotoStore } from './photo-store.ts';

const syncDescriptor = promisify(fsync);
// Takes less CPU time than writeFile of node:fs/promises, which creates a FileHandle.
const writeContent = promisify(writeFile);

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  return error.code === 'ENOENT' ? undefined : throwStoreUnavailable(error);
}

export async function createFilePhotoStore(directory: string): Promise<PhotoStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const directoryDescriptor = openSync(directory, 'r');
  const syncDirectory = coalesceCalls(() => syncDescriptor(directoryDescriptor));

  async function deletePhoto(key: string): Promise<void> {
    await rm(join(directory, key), { force: true }).catch(throwStoreUnavailable);
  }

  return {
    async writePhoto(key, jpeg) {
      try {
        await writeContent(join(directory, key), jpeg, { flush: true, mode: 0o600 });
        // A new file survives a power failure only after its directory entry is synced too.
        await syncDirectory();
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
