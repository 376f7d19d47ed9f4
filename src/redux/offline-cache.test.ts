import { setUpApiStub } from '../../test/api-stub';
import {
  buildInstitution,
  buildPage,
  buildRequest,
} from '../../test/factories';
import { createFakeServices } from '../../test/fakes';
import { createProviders } from '../../test/render';
import { referenceApi, requestApi } from './api';
import { MAX_CACHED_DETAIL_COUNT } from './request-cache-slice';
import type { AppStore } from './store';

const api = setUpApiStub();
let store: AppStore;

beforeEach(async () => {
  ({ store } = await createProviders({
    services: createFakeServices({ apiUrl: api.url }),
  }));
});

async function loadDetail(id: string, status = 200) {
  api.setResponse(`GET /requests/${id}`, {
    status,
    body: buildRequest({ id }),
  });
  await store.dispatch(
    requestApi.endpoints.getRequest.initiate(id, { forceRefetch: true }),
  );
}

const listCachedIds = () =>
  store.getState().requestCache.details.map(({ id }) => id);

test('evicts the oldest detail beyond the limit', async () => {
  for (let index = 0; index <= MAX_CACHED_DETAIL_COUNT; index++) {
    await loadDetail(String(index));
  }
  expect(listCachedIds()).toHaveLength(MAX_CACHED_DETAIL_COUNT);
  expect(listCachedIds()).not.toContain('0');
});

test('keeps a detail after a server error', async () => {
  await loadDetail('1');
  await loadDetail('1', 500);
  expect(listCachedIds()).toEqual(['1']);
});

test('removes a detail once access is denied', async () => {
  await loadDetail('1');
  await loadDetail('1', 403);
  expect(listCachedIds()).toEqual([]);
});

test('caches every page of the institutions', async () => {
  const [first, second] = [buildInstitution(), buildInstitution()];
  api.setResponse('GET /institutions', ({ query }) => ({
    body: query.cursor ? buildPage([second]) : buildPage([first], 'next'),
  }));
  await store.dispatch(referenceApi.endpoints.listInstitutions.initiate());
  expect(store.getState().referenceCache.institutions).toEqual([first, second]);
});
