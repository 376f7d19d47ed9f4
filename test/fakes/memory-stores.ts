import type { FileStore } from '../../dev/fakes/files';
import type { KeyValueStore } from '../../src/services/storage/types';

export function createMemoryKeyValueStore(): KeyValueStore {
  const entries = new Map<string, string>();
  return {
    getItem: key => entries.get(key) ?? null,
    setItem: (key, value) => entries.set(key, value),
    removeItem: key => entries.delete(key),
  };
}

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, Blob>();
  return {
    listPaths: () => [...files.keys()],
    getUri: path => `file:///app/${path}`,
    readFile: path => files.get(path),
    async writeFile(path, content) {
      files.set(path, content);
    },
    async removeFile(path) {
      files.delete(path);
    },
  };
}
