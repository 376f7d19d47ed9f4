import axios from 'axios';
import { setUpApiStub } from '../../../test/api-stub';
import { createConditionalGet } from './conditional-get';

const api = setUpApiStub();

async function loadInstitutions() {
  const getData = createConditionalGet(axios.create({ baseURL: api.url }));
  api.setResponse('GET /institutions', {
    body: ['Harbour Bank'],
    headers: { ETag: 'W/"1"' },
  });
  return { getData, firstData: await getData({ url: '/institutions' }) };
}

test('sends the previous ETag, and reuses the body after a 304', async () => {
  const { getData, firstData } = await loadInstitutions();
  api.setResponse('GET /institutions', {
    status: 304,
    headers: { ETag: 'W/"1"' },
  });

  expect(await getData({ url: '/institutions' })).toBe(firstData);
  expect(
    api.listCalls('GET /institutions').map(call => call.ifNoneMatch),
  ).toEqual([undefined, 'W/"1"']);
});

test('returns a changed body', async () => {
  const { getData } = await loadInstitutions();
  api.setResponse('GET /institutions', { body: ['City Water'] });

  expect(await getData({ url: '/institutions' })).toEqual(['City Water']);
});

test('sends no ETag for other parameters', async () => {
  const { getData } = await loadInstitutions();

  await getData({ url: '/institutions', params: { cursor: 'next' } });

  expect(api.listCalls('GET /institutions')[1].ifNoneMatch).toBeUndefined();
});
