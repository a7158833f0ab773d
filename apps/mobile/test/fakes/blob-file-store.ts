import type { FileStore } from '../../src/device/storage-services';

/** Satisfied by a Map, and by an asynchronous store such as IndexedDB. */
interface BlobStorage {
  get(path: string): Blob | undefined | Promise<Blob | undefined>;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

interface UriCodec {
  readUri(uri: string): Promise<Blob>;
  createUri(blob: Blob): string;
}

export function createBlobFileStore(storage: BlobStorage, codec: UriCodec): FileStore {
  const urisByPath = new Map<string, string>();

  async function storeBlob(path: string, blob: Blob): Promise<void> {
    await storage.set(path, blob);
    urisByPath.delete(path);
  }

  return {
    copyFile: async (sourceUri, path) => storeBlob(path, await codec.readUri(sourceUri)),
    writeFile: (path, content) => storeBlob(path, new Blob([content])),
    async findFile(path) {
      const blob = await storage.get(path);
      if (!blob) return null;
      const uri = urisByPath.get(path) ?? codec.createUri(blob);
      urisByPath.set(path, uri);
      return { name: path.replace(/.*\//, ''), uri, blob };
    },
    async deleteFile(path) {
      await storage.delete(path);
    },
    async deleteDirectory(directory) {
      for (const path of [...(await storage.keys())]) {
        if (path.startsWith(`${directory}/`)) await storage.delete(path);
      }
    },
  };
}
