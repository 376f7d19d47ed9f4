import type { AxiosInstance, AxiosRequestConfig } from 'axios';

/** Enough for every loaded page. The bodies are shared with the store, so they add little memory. */
const MAX_ENTRY_COUNT = 200;

/**
 * Returns a GET that sends the ETag of the URL's previous response, and reuses
 * that body after a 304. It is in memory because the system's HTTP cache would
 * write personal data to disk unencrypted.
 */
export function createConditionalGet(http: AxiosInstance) {
  const entriesByUri = new Map<string, { etag: string; data: unknown }>();

  return async function getData(request: AxiosRequestConfig): Promise<unknown> {
    const uri = http.getUri(request);
    const entry = entriesByUri.get(uri);
    const response = await http.request({
      ...request,
      headers: { ...request.headers, 'If-None-Match': entry?.etag },
      validateStatus: status => status < 300 || status === 304,
    });
    const data = response.status === 304 ? entry?.data : response.data;

    // A Map keeps insertion order, so its first key is the least recently used.
    entriesByUri.delete(uri);
    if (response.headers.etag) {
      entriesByUri.set(uri, { etag: response.headers.etag, data });
    }
    if (entriesByUri.size > MAX_ENTRY_COUNT) {
      const [oldestUri] = entriesByUri.keys();
      entriesByUri.delete(oldestUri);
    }
    return data;
  };
}
