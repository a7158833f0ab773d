import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@campus/domain';
import { describe, expect, test } from 'vitest';

const PHOTO = Buffer.from([0xff, 0xd8, 0x00, 0xff, 0xd9]);

async function listKeys(store) {
  const photos = await Array.fromAsync(store.listPhotos());
  return photos.map(({ key }) => key).sort();
}

/** Declares the tests that every PhotoStore must pass. `createStore` returns an empty store. */
export function describePhotoStoreContract(storeName, { createStore, createUnwritableStore }) {
  describe(storeName, () => {
    test.for([1, 160_000, 10_000_000])('reads the %d bytes that were written', async (byteCount) => {
      const store = await createStore();
      const photo = randomBytes(byteCount);

      await store.writePhoto('a.jpg', photo);

      expect(photo.equals(await store.readPhoto('a.jpg'))).toBe(true);
    });

    test('keeps parallel writes apart', async () => {
      const store = await createStore();
      const keys = Array.from({ length: 20 }, (_, index) => `${index}.jpg`);

      await Promise.all(keys.map((key) => store.writePhoto(key, Buffer.from(key))));

      const photos = await Promise.all(keys.map((key) => store.readPhoto(key)));
      expect(photos.map(String)).toEqual(keys);
    });

    test('reads undefined for a missing key', async () => {
      const store = await createStore();

      expect(await store.readPhoto('missing.jpg')).toBeUndefined();
    });

    test('reads undefined for a deleted key', async () => {
      const store = await createStore();
      await store.writePhoto('a.jpg', PHOTO);

      await store.deletePhoto('a.jpg');

      expect(await store.readPhoto('a.jpg')).toBeUndefined();
    });

    test('deletes a missing key without an error', async () => {
      const store = await createStore();

      await expect(store.deletePhoto('missing.jpg')).resolves.toBeUndefined();
    });

    test('lists nothing when empty', async () => {
      expect(await listKeys(await createStore())).toEqual([]);
    });

    test('lists the keys that were written and not deleted', async () => {
      const store = await createStore();
      for (const key of ['a.jpg', 'b.jpg', 'c.jpg']) await store.writePhoto(key, PHOTO);

      await store.deletePhoto('b.jpg');

      expect(await listKeys(store)).toEqual(['a.jpg', 'c.jpg']);
    });

    test('lists the time of the write as modifiedAt', async () => {
      const store = await createStore();
      await store.writePhoto('a.jpg', PHOTO);

      const [{ modifiedAt }] = await Array.fromAsync(store.listPhotos());

      expect(Math.abs(Date.now() - modifiedAt.getTime())).toBeLessThan(MINUTE_MS);
    });

    test('rejects a failed write with service_unavailable', async () => {
      const store = await createUnwritableStore();

      await expect(store.writePhoto('a.jpg', PHOTO)).rejects.toMatchObject({ code: 'service_unavailable' });
    });
  });
}
