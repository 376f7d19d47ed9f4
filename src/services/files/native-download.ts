import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  createUniqueFileName,
  ensureDirectory,
  joinPath,
  removePath,
  toFileUri,
} from './native-file-system';
import type { DownloadRequest, DownloadResult } from './types';

const { fs } = ReactNativeBlobUtil;

export const DOWNLOAD_STALL_TIMEOUT_MS = 20_000;

const HTTP_OK = 200;

type DownloadFailure = Exclude<DownloadResult, { status: 'downloaded' }>;

/** Writes the response body to `path`, whatever its status. Resolves to `null` on success. */
async function fetchToFile(
  { url, token }: DownloadRequest,
  path: string,
  signal: AbortSignal,
): Promise<DownloadFailure | null> {
  if (signal.aborted) {
    return { status: 'cancelled' };
  }
  const task = ReactNativeBlobUtil.config({ path }).fetch('GET', url, {
    Authorization: `Bearer ${token}`,
  });
  const cancelTask = () => task.cancel();

  // The library's `timeout` option sets no read timeout for a file download on Android.
  let hasStalled = false;
  const startStallTimer = () =>
    setTimeout(() => {
      hasStalled = true;
      cancelTask();
    }, DOWNLOAD_STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  let isSettled = false;
  task.progress(() => {
    clearTimeout(stallTimer);
    // The library can report progress after it has settled the task.
    if (!isSettled) {
      stallTimer = startStallTimer();
    }
  });
  signal.addEventListener('abort', cancelTask);

  try {
    const httpStatus = (await task).info().status;
    return httpStatus === HTTP_OK ? null : { status: 'httpError', httpStatus };
  } catch {
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    return { status: hasStalled ? 'timeout' : 'networkError' };
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', cancelTask);
  }
}

/** `fs.mv` does not overwrite on iOS. A concurrent download of the same file may win the move. */
async function moveIntoCache(
  partialPath: string,
  cachePath: string,
): Promise<void> {
  try {
    await fs.mv(partialPath, cachePath);
  } catch (error) {
    if (!(await fs.exists(cachePath))) {
      throw error;
    }
  }
}

/** A file appears under `request.cacheFileName` only once it is complete. */
export async function downloadToCache(
  request: DownloadRequest,
  cacheDirectory: string,
  signal: AbortSignal,
): Promise<DownloadResult> {
  const cachePath = joinPath(cacheDirectory, request.cacheFileName);
  const success = { status: 'downloaded', uri: toFileUri(cachePath) } as const;
  if (request.bypassCache) {
    await removePath(cachePath);
  } else if (await fs.exists(cachePath)) {
    return success;
  }

  await ensureDirectory(cacheDirectory);
  const partialPath = joinPath(cacheDirectory, createUniqueFileName('.part'));
  try {
    const failure = await fetchToFile(request, partialPath, signal);
    if (failure) {
      return failure;
    }
    await moveIntoCache(partialPath, cachePath);
    return success;
  } finally {
    await removePath(partialPath);
  }
}
