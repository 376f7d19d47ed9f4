import ReactNativeBlobUtil from 'react-native-blob-util';
import { downloadToCache } from './native-download';
import {
  createUniqueFileName,
  ensureDirectory,
  getPickedDirectory,
  joinPath,
  removePath,
  toFilePath,
  toFileUri,
} from './native-file-system';
import type { FileService } from './types';

const { fs } = ReactNativeBlobUtil;

interface ActiveDownload {
  userId: string;
  controller: AbortController;
  result: Promise<unknown>;
}

/** Drafts are kept out of the cache directory, which the system may empty. */
function getDraftPath(relativePath: string): string {
  return joinPath(fs.dirs.DocumentDir, 'drafts', ...relativePath.split('/'));
}

function getDownloadDirectory(userId: string): string {
  return joinPath(fs.dirs.CacheDir, 'downloads', userId);
}

export function createNativeFiles(): FileService {
  const activeDownloads = new Set<ActiveDownload>();

  async function removeAllDownloads(userId: string): Promise<void> {
    const downloads = [...activeDownloads].filter(
      download => download.userId === userId,
    );
    downloads.forEach(download => download.controller.abort());
    await Promise.allSettled(downloads.map(download => download.result));
    await removePath(getDownloadDirectory(userId));
  }

  return {
    async moveToDraft(userId, file) {
      const relativePath = `${userId}/${createUniqueFileName(file.name)}`;
      await ensureDirectory(getDraftPath(userId));
      await fs.mv(toFilePath(file.uri), getDraftPath(relativePath));
      return relativePath;
    },

    getFileUri: relativePath => toFileUri(getDraftPath(relativePath)),
    hasFile: async relativePath => fs.exists(getDraftPath(relativePath)),
    removeFile: async relativePath => removePath(getDraftPath(relativePath)),
    discardPickedFile: async file => removePath(toFilePath(file.uri)),
    removeDownload: async (userId, cacheFileName) =>
      removePath(joinPath(getDownloadDirectory(userId), cacheFileName)),
    removeAllDownloads,

    async removeUserFiles(userId) {
      await Promise.all([
        removeAllDownloads(userId),
        removePath(getDraftPath(userId)),
        removePath(getPickedDirectory()),
      ]);
    },

    async downloadFile(request) {
      const { userId, signal } = request;
      if (signal?.aborted) {
        return { error: { code: 'cancelled' } };
      }
      const controller = new AbortController();
      const abortDownload = () => controller.abort();
      const result = downloadToCache(
        request,
        getDownloadDirectory(userId),
        controller.signal,
      );
      const download = { userId, controller, result };
      activeDownloads.add(download);
      signal?.addEventListener('abort', abortDownload);
      try {
        return await result;
      } finally {
        activeDownloads.delete(download);
        signal?.removeEventListener('abort', abortDownload);
      }
    },
  };
}
