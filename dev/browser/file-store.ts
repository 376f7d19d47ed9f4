import type { FileStore } from '../fakes/files';

const fileCacheName = 'files';

/**
 * Persists files in Cache Storage. All of them are loaded up front, because
 * `getUri` is synchronous.
 */
export async function openBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open(fileCacheName);
  const files = new Map<string, { content: Blob; uri: string }>();

  function registerFile(path: string, content: Blob) {
    files.set(path, { content, uri: URL.createObjectURL(content) });
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      const path = new URL(request.url).pathname.slice(1);
      registerFile(path, await response.blob());
    }
  }

  return {
    listPaths: () => [...files.keys()],
    getUri: path => files.get(path)?.uri ?? 'data:,',
    readFile: path => files.get(path)?.content,
    async writeFile(path, content) {
      await cache.put(`/${path}`, new Response(content));
      registerFile(path, content);
    },
    async removeFile(path) {
      files.delete(path);
      await cache.delete(`/${path}`);
    },
  };
}
