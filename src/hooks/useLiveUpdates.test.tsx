import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpApiStub } from '../../test/api-stub';
import { buildAdmin, buildPage, buildQueueItem } from '../../test/factories';
import { createFakeServices } from '../../test/fakes';
import { createProviders } from '../../test/render';
import {
  useGetQueueCountsQuery,
  useListQueueInfiniteQuery,
  useListRequestsInfiniteQuery,
} from '../redux/api';
import { useLiveUpdates } from './useLiveUpdates';

const api = setUpApiStub();
const admin = buildAdmin();
const item = buildQueueItem();
const changeEvent = {
  type: 'request_changed',
  requestId: item.id,
  userId: item.userId,
};

async function renderAdminSession() {
  jest.mocked(AppState.addEventListener).mockClear();
  api.setResponse('GET /requests', { body: buildPage([]) });
  api.setResponse('GET /admin/requests', { body: buildPage([item]) });
  api.setResponse('GET /admin/requests/counts', { body: { pending: 1 } });
  api.setResponse('GET /admin/requests/changes', {
    body: { items: [{ ...item, status: 'in_review' }], counts: { pending: 0 } },
  });
  const { wrapper, services } = await createProviders({
    user: admin,
    services: createFakeServices({ apiUrl: api.url }),
  });
  const { result } = await renderHookAsync(
    () => {
      useLiveUpdates();
      return {
        ownPages: useListRequestsInfiniteQuery().data?.pages,
        rows: useListQueueInfiniteQuery({ status: 'pending' }).data?.pages[0]
          .items,
        counts: useGetQueueCountsQuery().data,
      };
    },
    { wrapper },
  );
  await waitFor(() =>
    expect(Object.values(result.current)).not.toContain(undefined),
  );
  const emitEvent = event =>
    act(async () => services.eventStream.emitEvent(event));
  return { result, emitEvent };
}

const countCalls = route => api.listCalls(`GET ${route}`).length;

function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener('active')));
}

test('applies a colleague’s change to the row and the counts with one call', async () => {
  const { result, emitEvent } = await renderAdminSession();

  await emitEvent(changeEvent);

  await waitFor(() =>
    expect(result.current).toMatchObject({
      rows: [{ status: 'in_review' }],
      counts: { pending: 0 },
    }),
  );
  expect(
    [
      '/admin/requests/changes',
      '/admin/requests',
      '/admin/requests/counts',
      '/requests',
    ].map(countCalls),
  ).toEqual([1, 1, 1, 1]);
});

test('makes no call for a sent email of a request that is not shown', async () => {
  const { emitEvent } = await renderAdminSession();

  await emitEvent({ ...changeEvent, requestId: 'sent', isDetailOnly: true });
  await emitEvent(changeEvent);

  await waitFor(() =>
    expect(
      api.listCalls('GET /admin/requests/changes').map(call => call.query.ids),
    ).toEqual([item.id]),
  );
});

test('refetches an admin’s own list when their own request changes', async () => {
  const { emitEvent } = await renderAdminSession();

  await emitEvent({ ...changeEvent, userId: admin.id });

  await waitFor(() => expect(countCalls('/requests')).toBe(2));
});

test('refetches the queue when the changes cannot be read', async () => {
  const { emitEvent } = await renderAdminSession();
  api.setResponse('GET /admin/requests/changes', { status: 500 });

  await emitEvent(changeEvent);

  await waitFor(() => expect(countCalls('/admin/requests')).toBe(2));
});

test('refetches once on a return to the foreground', async () => {
  const { result, emitEvent } = await renderAdminSession();

  await returnToForeground();
  api.setResponse('GET /admin/requests/counts', { body: { pending: 2 } });
  await emitEvent({ type: 'ready' });

  await waitFor(() => expect(result.current.counts.pending).toBe(2));
  expect(countCalls('/admin/requests/counts')).toBe(2);
});
