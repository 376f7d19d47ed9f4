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

export const REQUEST_TIMEOUT_MS = 20_000;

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

/** Every `url` is a path on the server. No method rejects: a failure is the result's `error`. */
export interface ApiClient {
  sendRequest<Data>(request: ApiRequest): Promise<ApiResult<Data>>;
  /** Times out after `REQUEST_TIMEOUT_MS` without progress. */
  uploadFile<Data>(upload: ApiUpload): Promise<ApiResult<Data>>;
  /** Resolves to the URI of the file in the user's private cache. */
  downloadFile(download: ApiDownload): Promise<ApiResult<string>>;
  /** Makes every unfinished and later call resolve as `cancelled`, and aborts the uploads. */
  close(): void;
}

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

export function createApiClient({
  services: { config, files },
  session,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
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
    form.append('file', (await files.createUploadPart(file)) as Blob);

    const controller = new AbortController();
    const abortUpload = () => controller.abort();
    let stallTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortUpload);
    activeUploads.add(controller);
    if (signal?.aborted || isClosed) {
      abortUpload();
    }
    try {
      const { data } = await http.post<Data>(url, form, {
        params,
        timeout: 0,
        signal: controller.signal,
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress({ progress = 0 }) {
          // axios throttles progress events, so one can arrive after the upload has ended.
          if (!activeUploads.has(controller)) {
            return;
          }
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
          onProgress?.(progress);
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
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortUpload);
    }
  }

  async function getFile(download: ApiDownload): Promise<ApiResult<string>> {
    if (session === null) {
      return { error: { code: 'unauthenticated' } };
    }
    const result = await files.downloadFile({
      ...download,
      url: config.apiUrl + download.url,
      userId: session.user.id,
      token: session.token,
    });
    switch (result.status) {
      case 'downloaded':
        return { data: result.uri };
      case 'httpError':
        return { error: createResponseError(result.httpStatus) };
      case 'networkError':
        return { error: { code: 'network' } };
      default:
        return { error: { code: result.status } };
    }
  }

  return {
    sendRequest: request =>
      runCall(async () => ({
        data: request.method
          ? (await http.request(request)).data
          : await getData(request),
      })),
    uploadFile: upload => runCall(() => postFile(upload)),
    downloadFile: download => runCall(() => getFile(download)),
    close() {
      isClosed = true;
      activeUploads.forEach(upload => upload.abort());
    },
  };
}
