import type { SharedFile } from '@campus/mobile/src/device/media-services';
import type { DeviceFile, FileStore } from '@campus/mobile/src/device/storage-services';
import { createBlobFileStore } from '@campus/mobile/test/fakes/blob-file-store';
import { createStore, del, get, keys, set } from 'idb-keyval';

export function createBrowserFileStore(name: string): FileStore {
  const store = createStore(name, name);
  return createBlobFileStore(
    {
      get: (path) => get<Blob>(path, store),
      set: (path, blob) => set(path, blob, store),
      delete: (path) => del(path, store),
      keys: () => keys<string>(store),
    },
    { readUri: async (uri) => (await fetch(uri)).blob(), createUri: (blob) => URL.createObjectURL(blob) },
  );
}

export function pickBrowserFile(accept: string): Promise<DeviceFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, uri: URL.createObjectURL(file), blob: file } : null);
    });
    input.click();
  });
}

export async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
