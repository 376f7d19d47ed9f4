import {
  contentByPath,
  resetBlobUtil,
  waitForDownloadTask,
} from '../../../test/native/blob-util';
import { REQUEST_TIMEOUT_MS } from '../api/stall-timer';
import { createNativeFiles } from './native-files';
import type { DownloadRequest } from './types';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../test/native/blob-util'),
);

const CACHE_PATH = '/app/cache/downloads/ana/proof.pdf';
const DOWNLOADED = { data: `file://${CACHE_PATH}` };
const REQUEST = {
  userId: 'ana',
  url: 'https://api.example.com/documents/1/content',
  token: 'secret',
  cacheFileName: 'proof.pdf',
};

const files = createNativeFiles();

/** Starts a download and delivers its first chunk. */
async function startDownload(overrides: Partial<DownloadRequest> = {}) {
  const result = files.downloadFile({ ...REQUEST, ...overrides });
  const task = await waitForDownloadTask();
  task.receiveChunk('body');
  return { result, task };
}

beforeEach(() => {
  resetBlobUtil();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('sends the bearer token and caches the response', async () => {
  const { result, task } = await startDownload();
  task.complete(200);
  expect(await result).toEqual(DOWNLOADED);
  expect(task).toMatchObject({
    url: REQUEST.url,
    headers: { Authorization: 'Bearer secret' },
  });
  expect([...contentByPath]).toEqual([[CACHE_PATH, 'body']]);
});

test('returns a cached file without a request', async () => {
  contentByPath.set(CACHE_PATH, 'cached');
  expect(await files.downloadFile(REQUEST)).toEqual(DOWNLOADED);
});

test('replaces the cached file when bypassCache is set', async () => {
  contentByPath.set(CACHE_PATH, 'stale');
  const { result, task } = await startDownload({ bypassCache: true });
  task.complete(200);
  await result;
  expect(contentByPath.get(CACHE_PATH)).toBe('body');
});

test('completes two concurrent downloads of one file', async () => {
  const downloads = [await startDownload(), await startDownload()];
  downloads.forEach(({ task }) => task.complete(200));
  expect(await Promise.all(downloads.map(({ result }) => result))).toEqual([
    DOWNLOADED,
    DOWNLOADED,
  ]);
  expect([...contentByPath.keys()]).toEqual([CACHE_PATH]);
});

test('reports an HTTP error and does not cache its body', async () => {
  const { result, task } = await startDownload();
  task.complete(404);
  expect(await result).toEqual({ error: { code: 'not_found', status: 404 } });
  expect(contentByPath.size).toBe(0);
});

test('removes the partial file of an interrupted download', async () => {
  const { result, task } = await startDownload();
  task.fail('Download interrupted.');
  expect(await result).toEqual({ error: { code: 'network' } });
  expect(contentByPath.size).toBe(0);
});

test('times out when no bytes arrive', async () => {
  const { result, task } = await startDownload();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  expect(await result).toEqual({ error: { code: 'timeout' } });
  expect(task.isCancelled).toBe(true);
});

test('does not time out while bytes keep arriving', async () => {
  const { result, task } = await startDownload();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  task.receiveChunk('more');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  task.complete(200);
  expect(await result).toEqual(DOWNLOADED);
});

test('cancels the request when the signal aborts', async () => {
  const controller = new AbortController();
  const { result, task } = await startDownload({ signal: controller.signal });
  controller.abort();
  expect(await result).toEqual({ error: { code: 'cancelled' } });
  expect(task.isCancelled).toBe(true);
});

test('is cancelled by a signal that aborts before the request starts', async () => {
  const controller = new AbortController();
  const result = files.downloadFile({ ...REQUEST, signal: controller.signal });
  controller.abort();
  expect(await result).toEqual({ error: { code: 'cancelled' } });
});

test("leaves no file when the user's files are removed during a download", async () => {
  const { result } = await startDownload();
  await files.removeUserFiles('ana');
  expect(await result).toEqual({ error: { code: 'cancelled' } });
  expect(contentByPath.size).toBe(0);
});
