import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/api-client';
import { createQueryClient } from '../api/create-query-client';
import type { DeviceServices } from '../device/device-services';
import type { Unsubscribe } from '../device/system-services';
import { createRecordStore, type RecordStore } from '../sync/record-store';
import { createSyncEngine, type SyncEngine } from '../sync/sync-engine';
import { SYNC_REGISTRY } from './sync-registry';
import { openUserStorage, type UserStorage } from './user-storage';

/** Everything that belongs to the current user or guest. Nothing in it is shared with another user of the phone. */
export interface UserScope extends UserStorage {
  api: ApiClient;
  queryClient: QueryClient;
  records: RecordStore;
  sync: SyncEngine;
  /** Registers work that must end on sign-out or deletion, such as location tracking and reminders. */
  subscribeToClose(listener: () => Promise<void>): Unsubscribe;
  close(): Promise<void>;
}

interface UserScopeOptions {
  storageId: string;
  api: ApiClient;
  publicApi: ApiClient;
  isGuest: boolean;
}

export async function openUserScope(
  device: DeviceServices,
  { storageId, api, publicApi, isGuest }: UserScopeOptions,
): Promise<UserScope> {
  const storage = await openUserStorage(device, storageId);
  const queryClient = createQueryClient();
  const closeListeners = new Set<() => Promise<void>>();
  const notifyChange = (kind: string): void => void queryClient.invalidateQueries({ queryKey: [kind] });

  const sync = createSyncEngine(
    { ...storage, api, publicApi, clock: device.clock, notifyChange },
    SYNC_REGISTRY,
  );
  // A guest's records stay in the outbox until an account takes over the database.
  if (isGuest) sync.stop();

  const records = createRecordStore({
    ...storage,
    clock: device.clock,
    onCommit(kind) {
      notifyChange(kind);
      sync.scheduleUpload();
    },
  });

  return {
    ...storage,
    api,
    queryClient,
    records,
    sync,
    subscribeToClose(listener) {
      closeListeners.add(listener);
      return () => void closeListeners.delete(listener);
    },
    async close() {
      sync.stop();
      await Promise.allSettled([...closeListeners].map((listener) => listener()));
      await queryClient.cancelQueries();
      queryClient.clear();
      // Acquiring the only connection waits for the writes that are already queued.
      await storage.database.connection().execute(() => Promise.resolve());
      await storage.database.destroy();
    },
  };
}
