import type { AuthResult, TokenPair, User } from '@campus/domain';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../api/api-client';
import { createAuthenticatedTransport } from '../api/authenticated-transport';
import type { HttpTransport } from '../api/http-transport';
import type { DeviceServices } from '../device/device-services';
import { readSecureValue, writeSecureValue, type SecureValue } from './secure-values';
import { claimStorageId, eraseStorage, GUEST_OWNER_ID } from './storage-registry';
import { openUserScope, type UserScope } from './user-scope';

/** Both fields are null for a guest. */
interface Identity {
  user: User | null;
  tokens: TokenPair | null;
}

const IDENTITY: SecureValue<Identity | null> = { key: 'identity', defaultValue: null };

interface AccountState {
  /** Null when signed out, and for a guest. */
  user: User | null;
  /** Null when signed out. */
  scope: UserScope | null;
  /** Set when the server, not the user, ended the last sign-in. */
  revocation: 'expired' | 'deleted' | null;
}

export interface AccountManager {
  store: StoreApi<AccountState>;
  restoreAccount(): Promise<void>;
  completeSignIn(result: AuthResult): Promise<void>;
  continueAsGuest(): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Erases the user's data from the phone, including records that are not uploaded. */
  signOut(): Promise<void>;
}

export function createAccountManager(device: DeviceServices, transport: HttpTransport): AccountManager {
  const store = createStore<AccountState>(() => ({ user: null, scope: null, revocation: null }));
  const publicApi = createApiClient(transport);
  const runExclusively = pLimit(1);
  let identity: Identity | null = null;

  async function saveIdentity(nextIdentity: Identity | null): Promise<void> {
    await writeSecureValue(device.secureStore, IDENTITY, nextIdentity);
    identity = nextIdentity;
  }

  function createUserApi(tokens: TokenPair): ApiClient {
    // A response can arrive after its user has signed out and another has signed in.
    const runIfCurrent = (operation: () => Promise<void>): Promise<void> =>
      runExclusively(() => (store.getState().scope?.api === api ? operation() : undefined));

    const api = createApiClient(
      createAuthenticatedTransport(transport, {
        tokens,
        saveTokens: (nextTokens) =>
          runIfCurrent(() => saveIdentity({ user: store.getState().user, tokens: nextTokens })),
        handleRevocation: (errorCode) =>
          void runIfCurrent(() => closeAccount(errorCode === 'account_deleted' ? 'deleted' : 'expired')),
      }),
    );
    return api;
  }

  async function closeScope(revocation: AccountState['revocation']): Promise<void> {
    // close() calls its listeners at once, before the state change unmounts the components that registered them.
    const closing = store.getState().scope?.close();
    store.setState({ user: null, scope: null, revocation });
    await closing;
  }

  async function openAccount({ user, tokens }: Identity): Promise<void> {
    await closeScope(null);
    await saveIdentity({ user, tokens });
    const scope = await openUserScope(device, {
      storageId: await claimStorageId(device, user?.id ?? GUEST_OWNER_ID),
      api: tokens ? createUserApi(tokens) : publicApi,
      publicApi,
      isGuest: user === null,
    });
    store.setState({ user, scope });
    void scope.sync.synchronize();
  }

  async function closeAccount(revocation: AccountState['revocation']): Promise<void> {
    const ownerId = store.getState().user?.id;
    await closeScope(revocation);
    // After an expiry the data stays, so that unsent records upload when the user signs in again.
    if (ownerId && revocation !== 'expired') await eraseStorage(device, ownerId);
    await saveIdentity(null);
  }

  function revokeRefreshToken(refreshToken: string): void {
    // Sign-out does not wait for the network. A token that is not revoked expires by itself.
    const request = { method: 'POST', path: '/auth/sign-out', body: { refreshToken } } as const;
    publicApi.requestNoContent(request).catch(() => undefined);
  }

  return {
    store,
    restoreAccount: () =>
      runExclusively(async () => {
        const storedIdentity = await readSecureValue(device.secureStore, IDENTITY);
        if (storedIdentity) await openAccount(storedIdentity);
      }),
    completeSignIn: ({ user, ...tokens }) => runExclusively(() => openAccount({ user, tokens })),
    continueAsGuest: () => runExclusively(() => openAccount({ user: null, tokens: null })),
    updateUser: (user) =>
      runExclusively(async () => {
        if (identity?.user?.id !== user.id) return;
        await saveIdentity({ ...identity, user });
        store.setState({ user });
      }),
    signOut: () =>
      runExclusively(() => {
        if (identity?.tokens) revokeRefreshToken(identity.tokens.refreshToken);
        return closeAccount(null);
      }),
  };
}
