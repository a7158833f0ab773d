import type { DeviceServices } from '../device/device-services';
import { readSecureValue, writeSecureValue, type SecureValue } from './secure-values';
import { eraseUserStorage } from './user-storage';

export const GUEST_OWNER_ID = 'guest';

const STORAGE_IDS: SecureValue<Record<string, string>> = { key: 'storageIdsByOwner', defaultValue: {} };

/** Returns the storage of a user id or the guest. A user who has none takes over the guest's, with its outbox. */
export async function claimStorageId(
  { secureStore, system }: DeviceServices,
  ownerId: string,
): Promise<string> {
  const storageIds = await readSecureValue(secureStore, STORAGE_IDS);
  const ownStorageId = storageIds[ownerId];
  if (ownStorageId) return ownStorageId;

  const { [GUEST_OWNER_ID]: guestStorageId, ...userStorageIds } = storageIds;
  const storageId = guestStorageId ?? system.createUuid();
  await writeSecureValue(secureStore, STORAGE_IDS, { ...userStorageIds, [ownerId]: storageId });
  return storageId;
}

export async function eraseStorage(device: DeviceServices, ownerId: string): Promise<void> {
  const { [ownerId]: storageId, ...otherStorageIds } = await readSecureValue(device.secureStore, STORAGE_IDS);
  if (storageId) await eraseUserStorage(device, storageId);
  await writeSecureValue(device.secureStore, STORAGE_IDS, otherStorageIds);
}
