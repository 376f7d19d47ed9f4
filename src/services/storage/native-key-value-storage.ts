import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import { createRandomHex } from '../device/native-random';
import type { KeyValueStorage, KeyValueStore, SecureStorage } from './types';

const DEVICE_STORE_ID = 'device';

interface OpenStore {
  mmkv: MMKV;
  /** Incremented on removal, which invalidates the handles of earlier generations. */
  generation: number;
}

function getUserStoreId(userId: string): string {
  return `user-${userId}`;
}

function createHandle(store: OpenStore): KeyValueStore {
  const { generation } = store;
  const getValidInstance = () =>
    store.generation === generation ? store.mmkv : null;
  return {
    getItem: key => getValidInstance()?.getString(key) ?? null,
    setItem(key, value) {
      getValidInstance()?.set(key, value);
    },
    removeItem(key) {
      getValidInstance()?.remove(key);
    },
  };
}

export function createNativeKeyValueStorage(
  secureStorage: SecureStorage,
): KeyValueStorage {
  const storesById = new Map<string, Promise<OpenStore>>();

  async function loadStore(id: string): Promise<OpenStore> {
    const keyName = `encryption-key.${id}`;
    let encryptionKey = await secureStorage.getItem(keyName);
    if (encryptionKey === null) {
      // A file whose key is lost cannot be decrypted.
      deleteMMKV(id);
      encryptionKey = createRandomHex();
      await secureStorage.setItem(keyName, encryptionKey);
    }
    const mmkv = createMMKV({ id, encryptionKey, encryptionType: 'AES-256' });
    return { mmkv, generation: 0 };
  }

  /** Concurrent calls share one load, so that a store never gets two keys. */
  function openStore(id: string): Promise<OpenStore> {
    const store =
      storesById.get(id) ??
      loadStore(id).catch((error: unknown) => {
        storesById.delete(id);
        throw error;
      });
    storesById.set(id, store);
    return store;
  }

  return {
    openDeviceStore: async () => createHandle(await openStore(DEVICE_STORE_ID)),
    openUserStore: async userId =>
      createHandle(await openStore(getUserStoreId(userId))),

    async removeUserStore(userId) {
      const store = await openStore(getUserStoreId(userId));
      store.generation += 1;
      // Not deleteMMKV: the library's app-state listeners keep calling an open instance.
      store.mmkv.clearAll();
    },
  };
}
