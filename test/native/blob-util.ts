/**
 * An in-memory react-native-blob-util for the native services' tests. Where
 * the platforms differ, each operation follows the stricter one.
 */

export interface FakeDownloadTask {
  url: string;
  headers: Record<string, string>;
  isCancelled: boolean;
  receiveChunk(chunk: string): void;
  complete(httpStatus: number): void;
  fail(message: string): void;
}

export const contentByPath = new Map<string, string>();
const directories = new Set<string>();
const unclaimedTasks: FakeDownloadTask[] = [];
const taskWaiters: ((task: FakeDownloadTask) => void)[] = [];

export function resetBlobUtil(): void {
  contentByPath.clear();
  directories.clear();
  unclaimedTasks.length = 0;
  taskWaiters.length = 0;
}

/** Resolves with the next download that the code under test starts. */
export function waitForDownloadTask(): Promise<FakeDownloadTask> {
  const task = unclaimedTasks.shift();
  return task
    ? Promise.resolve(task)
    : new Promise(resolve => taskWaiters.push(resolve));
}

function listTree(path: string): string[] {
  return [...contentByPath.keys(), ...directories].filter(
    entry => entry === path || entry.startsWith(`${path}/`),
  );
}

function readContent(path: string): string {
  const content = contentByPath.get(path.replace('file://', ''));
  if (content === undefined) {
    throw new Error(`Source file at path "${path}" does not exist`);
  }
  return content;
}

function createFile(path: string, content: string): void {
  if (
    contentByPath.has(path) ||
    !directories.has(path.slice(0, path.lastIndexOf('/')))
  ) {
    throw new Error(`File "${path}" exists, or its directory does not`);
  }
  contentByPath.set(path, content);
}

const fs = {
  dirs: { DocumentDir: '/app/documents', CacheDir: '/app/cache' },
  exists: async (path: string) => listTree(path).length > 0,
  isDir: async (path: string) => directories.has(path),
  stat: async (path: string) => ({ size: readContent(path).length }),
  writeFile: async (path: string, content: string) => createFile(path, content),
  cp: async (source: string, destination: string) =>
    createFile(destination, readContent(source)),
  async mv(source: string, destination: string) {
    createFile(destination, readContent(source));
    contentByPath.delete(source);
  },
  async mkdir(path: string) {
    if (directories.has(path)) {
      throw new Error(`Directory "${path}" already exists`);
    }
    directories.add(path);
  },
  async unlink(path: string) {
    const entries = listTree(path);
    if (entries.length === 0) {
      throw new Error(`Failed to delete "${path}"`);
    }
    for (const entry of entries) {
      contentByPath.delete(entry);
      directories.delete(entry);
    }
  },
};

function startDownload(
  path: string,
  url: string,
  headers: Record<string, string>,
) {
  let onProgress = () => {};
  let task: FakeDownloadTask;
  createFile(path, '');
  const response = new Promise((resolve, reject) => {
    task = {
      url,
      headers,
      isCancelled: false,
      receiveChunk(chunk) {
        contentByPath.set(path, readContent(path) + chunk);
        onProgress();
      },
      complete: status => resolve({ info: () => ({ status }) }),
      fail: message => reject(new Error(message)),
    };
    (taskWaiters.shift() ?? (started => unclaimedTasks.push(started)))(task);
  });
  return Object.assign(response, {
    progress(listener: () => void) {
      onProgress = listener;
    },
    cancel() {
      task.isCancelled = true;
      task.fail('canceled');
    },
  });
}

export default {
  fs,
  android: { getSDCardApplicationDir: async () => '/external/app' },
  config: ({ path }: { path: string }) => ({
    fetch: (_method: string, url: string, headers: Record<string, string>) =>
      startDownload(path, url, headers),
  }),
};
