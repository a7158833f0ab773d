import { randomUUID } from 'node:crypto';
import type { S3Variables } from '../configuration.ts';
import { throwOperatorError } from '../operator-error.ts';
import { createFilePhotoStore } from './file-photo-store.ts';
import type { PhotoStore } from './photo-store.ts';

/** Writes and deletes one object, so that a misconfigured store fails at startup instead of at the first check-in. */
async function openPhotoStore(
  description: string,
  createStore: () => PhotoStore | Promise<PhotoStore>,
): Promise<PhotoStore> {
  try {
    const photoStore = await createStore();
    const key = `write-test-${randomUUID()}`;
    await photoStore.writePhoto(key, Buffer.from(key));
    await photoStore.deletePhoto(key);
    return photoStore;
  } catch (error) {
    return throwOperatorError(`Cannot write to ${description}`, (error as Error).cause ?? error);
  }
}

export function openFilePhotoStore(directory: string): Promise<PhotoStore> {
  return openPhotoStore(`PHOTO_DIRECTORY ${directory}`, () => createFilePhotoStore(directory));
}

export async function openS3PhotoStore(variables: S3Variables): Promise<PhotoStore> {
  // A dynamic import keeps the AWS SDK out of the memory of a server that stores photos in files.
  const { createS3PhotoStore } = await import('./s3-photo-store.ts');
  return openPhotoStore(`S3_BUCKET ${variables.S3_BUCKET} at S3_ENDPOINT`, () =>
    createS3PhotoStore(variables),
  );
}
