import type { AccountDeletion } from '../../types/api';
import { createApiClient } from '../api/api-client';
import type { Services } from '../services';

/** A set of strings in the encrypted device store. */
function createStoredSet({ keyValueStorage }: Services, key: string) {
  async function updateValues(update: (values: Set<string>) => void) {
    const store = await keyValueStorage.openDeviceStore();
    const values = new Set<string>(JSON.parse(store.getItem(key) ?? '[]'));
    update(values);
    store.setItem(key, JSON.stringify([...values]));
  }

  return {
    async listValues(): Promise<string[]> {
      const store = await keyValueStorage.openDeviceStore();
      return JSON.parse(store.getItem(key) ?? '[]');
    },
    addValue: (value: string) => updateValues(values => values.add(value)),
    removeValue: (value: string) =>
      updateValues(values => values.delete(value)),
  };
}

/** Token revocations and draft erasures of ended sessions. Each needs the server, so it is stored until its call succeeds. */
export function createEndedSessions(services: Services) {
  /** Tokens that the server may still accept after a sign-out. */
  const signedOutTokens = createStoredSet(services, 'signed-out-tokens');
  /** Users whose draft stays on this device after an expiry. */
  const expiredUserIds = createStoredSet(services, 'expired-user-ids');
  const publicClient = createApiClient({ services, session: null });

  /** Resolves to false if the server does not answer. */
  async function isAccountDeleted(userId: string): Promise<boolean> {
    const { data } = await publicClient.sendRequest<AccountDeletion>({
      url: `/users/${userId}/deletion`,
    });
    return data?.isDeleted === true;
  }

  async function eraseUserData(userId: string) {
    await Promise.all([
      services.keyValueStorage.removeUserStore(userId),
      services.files.removeUserFiles(userId),
    ]);
  }

  async function revokeSignedOutTokens() {
    for (const token of await signedOutTokens.listValues()) {
      const { error } = await publicClient.sendRequest({
        method: 'DELETE',
        url: '/sessions/current',
        headers: { Authorization: `Bearer ${token}` },
      });
      if (error === undefined || error.code === 'unauthenticated') {
        await signedOutTokens.removeValue(token);
      }
    }
  }

  /** Erases the kept drafts of accounts that have been deleted since, and resolves to those users' IDs. */
  async function eraseDeletedAccounts(): Promise<string[]> {
    const erasedUserIds: string[] = [];
    for (const userId of await expiredUserIds.listValues()) {
      if (await isAccountDeleted(userId)) {
        await eraseUserData(userId);
        await expiredUserIds.removeValue(userId);
        erasedUserIds.push(userId);
      }
    }
    return erasedUserIds;
  }

  return {
    signedOutTokens,
    expiredUserIds,
    isAccountDeleted,
    eraseUserData,
    revokeSignedOutTokens,
    eraseDeletedAccounts,
  };
}
