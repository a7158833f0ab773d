import { throwStoreUnavailable } from '../../src/adapters/photo-store.ts';

export function createMemoryPhotoStore(clock) {
  const photos = new Map();
  let isFull = false;
  return {
    listKeys: () => [...photos.keys()],
    setFull(value) {
      isFull = value;
    },
    async writePhoto(key, jpeg) {
      if (isFull) throwStoreUnavailable(new Error('no space left'));
      photos.set(key, { jpeg, modifiedAt: new Date(clock.getNowMs()) });
    },
    readPhoto: async (key) => photos.get(key)?.jpeg,
    async deletePhoto(key) {
      photos.delete(key);
    },
    async *listPhotos() {
      for (const [key, { modifiedAt }] of photos) yield { key, modifiedAt };
    },
  };
}
