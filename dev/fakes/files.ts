import type {
  DownloadRequest,
  DownloadResult,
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
  ): Promise<DownloadResult> {
    const path = `${getCacheDirectory(request.userId)}/${request.cacheFileName}`;
    if (request.bypassCache || store.readFile(path) === undefined) {
      if (!device.getState().isOnline) {
        return { status: 'networkError' };
      }
      try {
        const response = await fetchFile(request);
        if (response.status !== 200) {
          return { status: 'httpError', httpStatus: response.status };
        }
        await store.writeFile(path, await response.blob());
      } catch {
        return {
          status: request.signal?.aborted ? 'cancelled' : 'networkError',
        };
      }
    }
    return { status: 'downloaded', uri: store.getUri(path) };
  }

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
    async createUploadPart({ uri, name, mimeType }) {
      return new File([getStoredFile(uri).content], name, { type: mimeType });
    },
    downloadFile,
  };
}
