import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { setUpApiStub, type StubResponse } from '../../test/api-stub';
import { buildPage, buildRequest } from '../../test/factories';
import { createFakeServices } from '../../test/fakes';
import { createProviders } from '../../test/render';
import { requestApi } from '../redux/api';
import { useRequestList } from './useRequests';

const api = setUpApiStub();
const [newer, older] = [buildRequest(), buildRequest()];

async function loadSecondPage(secondPage: StubResponse) {
  api.setResponse('GET /requests', ({ query }) =>
    query.cursor === 'next' ? secondPage : { body: buildPage([newer], 'next') },
  );
  const { wrapper, store } = await createProviders({
    services: createFakeServices({ apiUrl: api.url }),
  });
  const { result } = await renderHookAsync(useRequestList, { wrapper });
  await waitFor(() => expect(result.current.requests).toEqual([newer]));
  await act(async () => result.current.loadNextPage());
  return { result, store };
}

test('appends the next page', async () => {
  const { result } = await loadSecondPage({ body: buildPage([older]) });
  await waitFor(() => expect(result.current.requests).toEqual([newer, older]));
});

test('does not request a failed page again by itself', async () => {
  const { result, store } = await loadSecondPage({ status: 500 });
  await waitFor(() => expect(result.current.error).toBeDefined());
  await act(async () => {
    result.current.loadNextPage();
    await Promise.all(store.dispatch(requestApi.util.getRunningQueriesThunk()));
  });
  expect(api.listCalls('GET /requests')).toHaveLength(2);
});
