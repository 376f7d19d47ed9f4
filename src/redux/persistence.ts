import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  purgeStoredState,
  type MigrationManifest,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import type { KeyValueStorage, KeyValueStore } from '../services/storage/types';
import type { FileError } from './draft/draft';

type PersistedKey =
  | 'settings'
  | 'signIn'
  | 'session'
  | 'requestCache'
  | 'referenceCache'
  | 'draft';

/** When a persisted shape changes, increment this and add that version to the slice's migrations. */
const PERSISTENCE_VERSION = 3;
const migrationsByKey: Partial<Record<PersistedKey, MigrationManifest>> = {
  draft: {
    // A draft of version 1 is for the requester alone, so it must not take a remembered household.
    2: draft => draft && { ...draft, isHouseholdSet: true },
    // Version 2 stored `fileErrors` under the key `refusals`.
    3: (stored?: NonNullable<PersistedState> & { refusals?: FileError[] }) => {
      if (!stored) {
        return stored;
      }
      const { refusals: fileErrors = [], ...draft } = stored;
      return { ...draft, fileErrors };
    },
  },
};

const cacheKeys: PersistedKey[] = ['session', 'requestCache', 'referenceCache'];

export interface Storages {
  device: Storage;
  user: Storage;
}

function createStorage(store: Promise<KeyValueStore | null>): Storage {
  return {
    getItem: async key => (await store)?.getItem(key),
    setItem: async (key, value) => (await store)?.setItem(key, value),
    removeItem: async key => (await store)?.removeItem(key),
  };
}

/** Without a `userId`, the user storage is empty and ignores writes. */
export function openStorages(
  keyValueStorage: KeyValueStorage,
  userId?: string,
): Storages {
  return {
    device: createStorage(keyValueStorage.openDeviceStore()),
    user: createStorage(
      userId ? keyValueStorage.openUserStore(userId) : Promise.resolve(null),
    ),
  };
}

/** Each slice has its own storage entry, so a change to one never serializes another. */
export function persistSlice<State>(
  key: PersistedKey,
  storage: Storage,
  reducer: Reducer<State>,
  whitelist?: string[],
) {
  return persistReducer(
    {
      whitelist,
      key,
      storage,
      version: PERSISTENCE_VERSION,
      migrate: createMigrate(migrationsByKey[key] ?? {}),
      // After a rehydration timeout, the initial state would overwrite the stored one.
      timeout: 0,
    },
    reducer,
  );
}

/** Removes what the server can send again, and keeps the draft. */
export async function removeCachedState(storage: Storage) {
  await Promise.all(cacheKeys.map(key => purgeStoredState({ key, storage })));
}
