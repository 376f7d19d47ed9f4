import type {
  KeyValueStorage,
  KeyValueStore,
  SecureStorage,
} from '../../src/services/storage/types';

// In this module, `backend` is `localStorage` in the browser and a map in Jest.

export function createFakeSecureStorage(backend: KeyValueStore): SecureStorage {
  return {
    getItem: async key => backend.getItem(`keychain/${key}`),
    setItem: async (key, value) => backend.setItem(`keychain/${key}`, value),
    removeItem: async key => backend.removeItem(`keychain/${key}`),
  };
}

export function createFakeKeyValueStorage(
  backend: KeyValueStore,
): KeyValueStorage {
  // Removing a store increments its generation, which invalidates earlier handles.
  const generations = new Map<string, number>();

  function openStore(storeKey: string): KeyValueStore {
    const generation = generations.get(storeKey);
    const isValid = () => generations.get(storeKey) === generation;
    const readEntries = (): Record<string, string | undefined> =>
      JSON.parse((isValid() && backend.getItem(storeKey)) || '{}');

    function writeEntry(key: string, value: string | undefined) {
      if (isValid()) {
        const entries = { ...readEntries(), [key]: value };
        backend.setItem(storeKey, JSON.stringify(entries));
      }
    }

    return {
      getItem: key => readEntries()[key] ?? null,
      setItem: writeEntry,
      removeItem: key => writeEntry(key, undefined),
    };
  }

  return {
    openDeviceStore: async () => openStore('store/device'),
    openUserStore: async userId => openStore(`store/${userId}`),
    async removeUserStore(userId) {
      const storeKey = `store/${userId}`;
      generations.set(storeKey, (generations.get(storeKey) ?? 0) + 1);
      backend.removeItem(storeKey);
    },
  };
}
