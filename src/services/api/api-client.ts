import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import type { Session } from '../../types/api';
import type { DownloadRequest, LocalFile } from '../files/types';
import type { Services } from '../services';
import {
  createResponseError,
  type ApiError,
  type ApiResult,
} from './api-error';
import { createConditionalGet } from './conditional-get';
import { REQUEST_TIMEOUT_MS, startStallTimer } from './stall-timer';

export type ApiRequest = Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'headers'
> & {
  url: string;
  signal?: AbortSignal;
};

interface ApiUpload extends Pick<ApiRequest, 'url' | 'params' | 'signal'> {
  file: LocalFile;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type ApiDownload = Omit<DownloadRequest, 'userId' | 'token'>;

export type ApiClient = ReturnType<typeof createApiClient>;

interface ApiClientOptions {
  services: Pick<Services, 'config' | 'files'>;
  session: Session | null;
  onUnauthorized?: () => void;
}

function convertAxiosError(error: unknown): ApiError {
  if (!axios.isAxiosError(error)) {
    return { code: 'internal' };
  }
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  switch (error.code) {
    case AxiosError.ERR_CANCELED:
      return { code: 'cancelled' };
    case AxiosError.ETIMEDOUT:
    case AxiosError.ECONNABORTED:
      return { code: 'timeout' };
    default:
      return { code: 'network' };
  }
}

/** Every `url` is a path on the server. No method rejects: a failure is the result's `error`. */
export function createApiClient({
  services: { config, files },
  session,
  onUnauthorized,
}: ApiClientOptions) {
  const http = axios.create({
    baseURL: config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: session ? { Authorization: `Bearer ${session.token}` } : {},
  });
  const getData = createConditionalGet(http);
  const activeUploads = new Set<AbortController>();
  let isClosed = false;

  async function runCall<Data>(
    call: () => Promise<ApiResult<Data>>,
  ): Promise<ApiResult<Data>> {
    const result = isClosed
      ? undefined
      : await call().catch(error => ({ error: convertAxiosError(error) }));
    if (result === undefined || isClosed) {
      return { error: { code: 'cancelled' } };
    }
    if (session && result.error?.status === 401) {
      onUnauthorized?.();
    }
    return result;
  }

  // On Android, axios's `timeout` covers the whole transfer, so an upload has its own timer.
  async function postFile<Data>({
    url,
    params,
    file,
    signal,
    onProgress,
  }: ApiUpload): Promise<ApiResult<Data>> {
    const form = new FormData();
    // React Native percent-encodes the part's own name.
    form.append('fileName', file.name);
    form.append('file', {
      uri: file.uri,
      name: file.name,
      type: file.mimeType,
    });

    const controller = new AbortController();
    const abortUpload = () => controller.abort();
    const stallTimer = startStallTimer(abortUpload);
    signal?.addEventListener('abort', abortUpload);
    activeUploads.add(controller);
    if (signal?.aborted) {
      abortUpload();
    }
    try {
      const { data } = await http.post<Data>(url, form, {
        params,
        timeout: 0,
        signal: controller.signal,
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress({ progress = 0 }) {
          if (stallTimer.restart()) {
            onProgress?.(progress);
          }
        },
      });
      return { data };
    } catch (error) {
      const hasStalled = controller.signal.aborted && !signal?.aborted;
      return {
        error: hasStalled ? { code: 'timeout' } : convertAxiosError(error),
      };
    } finally {
      activeUploads.delete(controller);
      stallTimer.stop();
      signal?.removeEventListener('abort', abortUpload);
    }
  }

  async function getFile(download: ApiDownload): Promise<ApiResult<string>> {
    if (session === null) {
      return { error: { code: 'unauthenticated' } };
    }
    return files.downloadFile({
      ...download,
      url: config.apiUrl + download.url,
      userId: session.user.id,
      token: session.token,
    });
  }

  return {
    sendRequest: <Data>(request: ApiRequest) =>
      runCall<Data>(async () => ({
        data: request.method
          ? (await http.request(request)).data
          : await getData(request),
      })),
    uploadFile: <Data>(upload: ApiUpload) =>
      runCall(() => postFile<Data>(upload)),
    /** Resolves to the URI of the file in the user's private cache. */
    downloadFile: (download: ApiDownload) => runCall(() => getFile(download)),
    /** Makes every unfinished and later call resolve as `cancelled`, and aborts the uploads. */
    close() {
      isClosed = true;
      activeUploads.forEach(upload => upload.abort());
    },
  };
}
