import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../api/api-client';
import { createHttpTransport } from '../api/http-transport';
import type { DeviceServices } from '../device/device-services';
import { registerRunTask } from '../features/run-recording/run-task';
import { createAccountManager, type AccountManager } from './account-manager';
import { createPreferenceManager, type PreferenceManager } from './preferences';

/** The app's state outside React. A background task uses it with no screen mounted. */
export interface AppRuntime {
  device: DeviceServices;
  /** For routes that need no token. */
  publicApi: ApiClient;
  accounts: AccountManager;
  preferences: PreferenceManager;
  connectivity: StoreApi<{ isOnline: boolean }>;
  /** Restores the preferences and the account once. A call after a failure tries again. */
  ensureStarted(): Promise<void>;
}

/** Call this at module scope of the entry point, where expo-task-manager requires its tasks to be defined. */
export function createAppRuntime(device: DeviceServices, apiUrl: string): AppRuntime {
  const transport = createHttpTransport(device.network, apiUrl);
  const accounts = createAccountManager(device, transport);
  const preferences = createPreferenceManager(device);
  const connectivity = createStore(() => ({ isOnline: true }));
  let startup: Promise<void> | null = null;

  function refreshScope(): void {
    const { scope } = accounts.store.getState();
    void scope?.sync.synchronize();
    void scope?.queryClient.refetchQueries({ type: 'active', stale: true });
  }

  device.system.subscribeToForeground(refreshScope);
  device.network.subscribeToConnectivity((isOnline) => {
    const wasOnline = connectivity.getState().isOnline;
    connectivity.setState({ isOnline });
    if (isOnline && !wasOnline) refreshScope();
  });

  async function restoreState(): Promise<void> {
    try {
      await preferences.restorePreferences();
      await accounts.restoreAccount();
    } catch (error) {
      startup = null;
      throw error;
    }
  }

  const runtime: AppRuntime = {
    device,
    publicApi: createApiClient(transport),
    accounts,
    preferences,
    connectivity,
    ensureStarted() {
      startup ??= restoreState();
      return startup;
    },
  };
  registerRunTask(runtime);
  return runtime;
}
