import { ApiError } from '../api-error.ts';

interface StoredPhoto {
  key: string;
  modifiedAt: Date;
}

/** Private storage for JPEG files. A storage failure rejects with the ApiError `service_unavailable`. */
export interface PhotoStore {
  /** Resolves once the photo is durable. Each key is written once. */
  writePhoto(key: string, jpeg: Buffer): Promise<void>;
  /** Resolves to undefined when `key` does not exist. */
  readPhoto(key: string): Promise<Buffer | undefined>;
  /** Also resolves when `key` does not exist. */
  deletePhoto(key: string): Promise<void>;
  listPhotos(): AsyncIterable<StoredPhoto>;
}

export function throwStoreUnavailable(cause: unknown): never {
  throw new ApiError('service_unavailable', 'photo store is unavailable', { cause });
}
