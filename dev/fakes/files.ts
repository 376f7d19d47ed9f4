import {
  createResponseError,
  type ApiResult,
} from '../../src/services/api/api-error';
import type {
  DownloadRequest,
  FileService,
} from '../../src/services/files/types';
import type { FakeDevice } from './device';

/** A flat file system, keyed by relative path. */
export interface FileStore {
  listPaths(): string[];
  getUri(path: string): string;
  readFile(path: string): Blob | undefined;
  writeFile(path: string, content: Blob): Promise<void>;
  removeFile(path: string): Promise<void>;
}

export type FetchFile = (request: DownloadRequest) => Promise<Response>;

export const fetchFileOverHttp: FetchFile = ({ url, token, signal }) =>
  fetch(url, { headers: { Authorization: `Bearer ${token}` }, signal });

const getCacheDirectory = (userId: string) => `${userId}/cache`;

interface FilePart {
  uri: string;
  name: string;
  type: string;
}

declare global {
  interface FormData {
    append(field: string, value: FilePart): void;
  }
}

const StandardFormData = FormData;

/** React Native's `FormData` takes a file as `{ uri, name, type }`, and the standard one as a `Blob`. */
function emulateFileParts(readContent: (uri: string) => Blob) {
  globalThis.FormData = class extends StandardFormData {
    override append(field: string, value: string | Blob | FilePart) {
      if (typeof value === 'object' && 'uri' in value) {
        const { uri, name, type } = value;
        super.append(field, new File([readContent(uri)], name, { type }));
      } else {
        super.append(field, value);
      }
    }
  };
}

export function createFakeFiles(
  device: FakeDevice,
  store: FileStore,
  fetchFile: FetchFile,
): FileService {
  const findPath = (uri: string) =>
    store.listPaths().find(path => store.getUri(path) === uri);

  function getStoredFile(uri: string) {
    const path = findPath(uri);
    const content = path === undefined ? undefined : store.readFile(path);
    if (path === undefined || content === undefined) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return { path, content };
  }

  async function removeDirectory(directory: string) {
    const paths = store
      .listPaths()
      .filter(path => path.startsWith(`${directory}/`));
    await Promise.all(paths.map(store.removeFile));
  }

  async function downloadFile(
    request: DownloadRequest,
  ): Promise<ApiResult<string>> {
    const path = `${getCacheDirectory(request.userId)}/${request.cacheFileName}`;
    if (request.bypassCache || store.readFile(path) === undefined) {
      if (!device.getState().isOnline) {
        return { error: { code: 'network' } };
      }
      try {
        const response = await fetchFile(request);
        if (response.status !== 200) {
          return { error: createResponseError(response.status) };
        }
        await store.writeFile(path, await response.blob());
      } catch {
        return {
          error: { code: request.signal?.aborted ? 'cancelled' : 'network' },
        };
      }
    }
    return { data: store.getUri(path) };
  }

  emulateFileParts(uri => getStoredFile(uri).content);

  return {
    async moveToDraft(userId, file) {
      const { path, content } = getStoredFile(file.uri);
      const draftPath = `${userId}/${path}`;
      await store.writeFile(draftPath, content);
      await store.removeFile(path);
      return draftPath;
    },
    getFileUri: store.getUri,
    hasFile: async path => store.readFile(path) !== undefined,
    removeFile: store.removeFile,
    async discardPickedFile(file) {
      const path = findPath(file.uri);
      if (path !== undefined) {
        await store.removeFile(path);
      }
    },
    removeDownload: (userId, cacheFileName) =>
      store.removeFile(`${getCacheDirectory(userId)}/${cacheFileName}`),
    removeAllDownloads: userId => removeDirectory(getCacheDirectory(userId)),
    removeUserFiles: removeDirectory,
    downloadFile,
  };
}
