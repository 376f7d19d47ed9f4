import axios from 'axios';
import { setUpApiStub, type StubResponse } from '../../../test/api-stub';
import { buildUser } from '../../../test/factories';
import {
  createFakeServices,
  type FakeServicesOptions,
} from '../../../test/fakes';
import { createApiClient } from './api-client';
import { REQUEST_TIMEOUT_MS } from './stall-timer';

const api = setUpApiStub();
const session = { token: 'secret-token', user: buildUser() };

function setUpClient(options: FakeServicesOptions = {}) {
  const services = createFakeServices({ apiUrl: api.url, ...options });
  const onUnauthorized = jest.fn();
  const client = createApiClient({ services, session, onUnauthorized });
  return { client, services, onUnauthorized };
}

/** Resolves when a call to `route` arrives, to the function that answers it. */
function deferResponse(route: string) {
  return new Promise<(response: StubResponse) => void>(resolveArrival =>
    api.setResponse(route, () => new Promise(resolveArrival)),
  );
}

async function startUpload(
  options: { signal?: AbortSignal; onProgress?: () => void } = {},
  { client, services } = setUpClient(),
) {
  const file = {
    uri: services.fileStore.getUri('bill'),
    name: 'Rechnung März.pdf',
    mimeType: 'application/pdf',
  };
  await services.fileStore.writeFile('bill', new Blob(['%PDF']));
  return client.uploadFile({ url: '/upload', file, ...options });
}

afterEach(() => jest.useRealTimers());

describe('sendRequest', () => {
  test('sends the session token as a bearer header', async () => {
    await setUpClient().client.sendRequest({ url: '/me' });
    expect(api.listCalls('GET /me')[0].authorization).toBe(
      'Bearer secret-token',
    );
  });

  test('returns the code and field errors of an error response', async () => {
    const fieldErrors = { phone: 'invalid' };
    api.setResponse('GET /me', {
      status: 422,
      body: { code: 'validation_failed', message: 'invalid', fieldErrors },
    });
    expect(await setUpClient().client.sendRequest({ url: '/me' })).toEqual({
      error: { code: 'validation_failed', status: 422, fieldErrors },
    });
  });

  test.each([
    [502, 'internal'],
    [413, 'body_too_large'],
    [418, 'internal'],
  ])('maps a proxy page with status %i to %s', async (status, code) => {
    api.setResponse('GET /me', { status, body: '<html>' });
    const { error } = await setUpClient().client.sendRequest({ url: '/me' });
    expect(error).toEqual({ code, status });
  });

  test('times out after 20 seconds', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const arrival = deferResponse('GET /me');
    const result = setUpClient().client.sendRequest({ url: '/me' });
    await arrival;
    jest.advanceTimersByTime(20_000);
    expect(await result).toEqual({ error: { code: 'timeout' } });
  });

  test('reports a 401', async () => {
    api.setResponse('GET /me', { status: 401 });
    const { client, onUnauthorized } = setUpClient();
    await client.sendRequest({ url: '/me' });
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test.each([200, 401])('drops a %i that arrives after close', async status => {
    const arrival = deferResponse('GET /me');
    const { client, onUnauthorized } = setUpClient();
    const result = client.sendRequest({ url: '/me' });
    const respond = await arrival;
    client.close();
    respond({ status, body: session.user });
    expect(await result).toEqual({ error: { code: 'cancelled' } });
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test('sends nothing after close', async () => {
    const { client } = setUpClient();
    client.close();
    await client.sendRequest({ url: '/me' });
    expect(api.listCalls('GET /me')).toEqual([]);
  });
});

describe('uploadFile', () => {
  test('sends the unencoded file name before the file', async () => {
    await startUpload();
    expect(api.listCalls('POST /upload')[0].body).toMatch(
      /name="fileName"\s+Rechnung März\.pdf.+name="file"/s,
    );
  });

  test('sends the content and the type of the file', async () => {
    await startUpload();
    expect(api.listCalls('POST /upload')[0].body).toMatch(
      /Content-Type: application\/pdf\s+%PDF/,
    );
  });

  test('ignores progress that arrives after the upload has ended', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const http = axios.create();
    const post = jest.spyOn(http, 'post').mockResolvedValue({});
    jest.spyOn(axios, 'create').mockReturnValueOnce(http);
    const onProgress = jest.fn();
    await startUpload({ onProgress });

    post.mock.calls[0][2]?.onUploadProgress?.({
      progress: 1,
      loaded: 4,
      bytes: 4,
      lengthComputable: true,
    });

    expect(jest.getTimerCount()).toBe(0);
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('times out when the transfer stalls', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const arrival = deferResponse('POST /upload');
    const result = startUpload();
    await arrival;
    // A throttled progress event can restart the timer once.
    jest.advanceTimersByTime(2 * REQUEST_TIMEOUT_MS);
    expect(await result).toEqual({ error: { code: 'timeout' } });
  });

  test('is aborted by close, without waiting for the server', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const context = setUpClient();
    const arrival = deferResponse('POST /upload');
    const result = startUpload({}, context);
    await arrival;
    context.client.close();
    expect(await result).toEqual({ error: { code: 'cancelled' } });
  });

  test('distinguishes a cancellation from a timeout', async () => {
    const controller = new AbortController();
    const arrival = deferResponse('POST /upload');
    const result = startUpload({ signal: controller.signal });
    await arrival;
    controller.abort();
    expect(await result).toEqual({ error: { code: 'cancelled' } });
  });
});

describe('downloadFile', () => {
  const download = { url: '/documents/1/content', cacheFileName: '1.pdf' };

  test('stores the file in the cache of the session user', async () => {
    const { data } = await setUpClient().client.downloadFile(download);
    expect(data).toContain(`${session.user.id}/cache/1.pdf`);
  });

  test('reports a 401', async () => {
    const { client, onUnauthorized } = setUpClient({
      fetchFile: async () => new Response(null, { status: 401 }),
    });
    await client.downloadFile(download);
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });
});
