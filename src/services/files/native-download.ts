import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  createResponseError,
  type ApiError,
  type ApiResult,
} from '../api/api-error';
import { startStallTimer } from '../api/stall-timer';
import {
  createUniqueFileName,
  ensureDirectory,
  joinPath,
  removePath,
  toFileUri,
} from './native-file-system';
import type { DownloadRequest } from './types';

const { fs } = ReactNativeBlobUtil;

const HTTP_OK = 200;

/** Writes the response body to `path`, whatever its status. Resolves to `null` on success. */
async function fetchToFile(
  { url, token }: DownloadRequest,
  path: string,
  signal: AbortSignal,
): Promise<ApiError | null> {
  if (signal.aborted) {
    return { code: 'cancelled' };
  }
  const task = ReactNativeBlobUtil.config({ path }).fetch('GET', url, {
    Authorization: `Bearer ${token}`,
  });
  const cancelTask = () => task.cancel();

  // The library's `timeout` option sets no read timeout for a file download on Android.
  let hasStalled = false;
  const stallTimer = startStallTimer(() => {
    hasStalled = true;
    cancelTask();
  });
  task.progress(stallTimer.restart);
  signal.addEventListener('abort', cancelTask);

  try {
    const httpStatus = (await task).info().status;
    return httpStatus === HTTP_OK ? null : createResponseError(httpStatus);
  } catch {
    if (signal.aborted) {
      return { code: 'cancelled' };
    }
    return { code: hasStalled ? 'timeout' : 'network' };
  } finally {
    stallTimer.stop();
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
): Promise<ApiResult<string>> {
  const cachePath = joinPath(cacheDirectory, request.cacheFileName);
  const success = { data: toFileUri(cachePath) };
  if (request.bypassCache) {
    await removePath(cachePath);
  } else if (await fs.exists(cachePath)) {
    return success;
  }

  await ensureDirectory(cacheDirectory);
  const partialPath = joinPath(cacheDirectory, createUniqueFileName('.part'));
  try {
    const error = await fetchToFile(request, partialPath, signal);
    if (error) {
      return { error };
    }
    await moveIntoCache(partialPath, cachePath);
    return success;
  } finally {
    await removePath(partialPath);
  }
}
