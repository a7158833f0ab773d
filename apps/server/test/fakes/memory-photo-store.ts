import { ApiError } from '../../src/api-error.ts';

export function createMemoryPhotoStore(clock) {
  const photos = new Map();
  let isFull = false;
  return {
    listKeys: () => [...photos.keys()],
    setFull(value) {
      isFull = value;
    },
    async writePhoto(key, jpeg) {
      if (isFull) throw new ApiError('service_unavailable', 'photo store is unavailable');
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
