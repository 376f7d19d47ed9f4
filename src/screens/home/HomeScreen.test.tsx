import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Profiler } from 'react';
import { RefreshControl } from 'react-native';
import { setUpApiStub } from '../../../test/api-stub';
import {
  buildDraft,
  buildSubmittedRequest,
  createDraftStore,
  getButton,
} from '../../../test/drafts';
import {
  buildMoveNotification,
  buildPage,
  buildRequest,
  newAddress,
} from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { buildUnlistedNotice, householdContent } from '../../../test/household';
import { createProviders, renderWithProviders } from '../../../test/render';
import type { TabParamList } from '../../navigation/types';
import { requestApi } from '../../redux/api';
import { fieldChanged } from '../../redux/draft/draft-slice';
import { settingsChanged } from '../../redux/settings-slice';
import type { RequestDetail } from '../../types/api';
import { HomeScreen } from './HomeScreen';

const api = setUpApiStub();
// A tab navigator sets its state from a timer, outside `act`.
const Stack = createNativeStackNavigator<TabParamList>();
const home = (
  <Stack.Navigator>
    <Stack.Screen name="Requests" component={HomeScreen} />
  </Stack.Navigator>
);

const renderHome = () =>
  renderWithProviders(home, {
    services: createFakeServices({ apiUrl: api.url }),
  });

function serveRequests(requests: RequestDetail[]) {
  api.setResponse('GET /requests', { body: buildPage(requests) });
  requests.forEach(request =>
    api.setResponse(`GET /requests/${request.id}`, { body: request }),
  );
}

const buildWithdrawnRequest = (line1: string) =>
  buildRequest({
    status: 'withdrawn',
    newAddress: { ...newAddress, line1, line2: null },
  });

test('shows a move’s household, end date and unlisted institution', async () => {
  serveRequests([
    buildRequest({
      ...householdContent,
      status: 'approved',
      unlistedNotices: [buildUnlistedNotice()],
    }),
  ]);
  await renderHome();
  expect(await screen.findByText('Alder Gym')).toBeVisible();
  expect(screen.getByText(/You, Dev and Anika$/)).toBeVisible();
  expect(screen.getByText('Temporary, until 1 Aug 2027')).toBeVisible();
});

test('shows the tip about denied notifications without any request', async () => {
  serveRequests([]);
  const { store } = await renderHome();
  await screen.findByText('No requests yet');
  act(() => {
    store.dispatch(settingsChanged({ pushPermission: 'denied' }));
  });
  expect(screen.getByText('Notifications are off')).toBeVisible();
});

test('draws the cached list before any network reply', async () => {
  const services = createFakeServices({ apiUrl: api.url });
  const earlierLaunch = await createProviders({ services });
  serveRequests([buildWithdrawnRequest('1 Cached Road')]);
  await earlierLaunch.store.dispatch(
    requestApi.endpoints.listRequests.initiate(),
  );
  await earlierLaunch.controller.getScope()!.close();

  api.setResponse('GET /requests', () => new Promise(() => {}));
  await renderWithProviders(home, { services });
  expect(await screen.findByText('1 Cached Road')).toBeVisible();
});

test('retries after a failed first load', async () => {
  api.setResponse('GET /requests', { status: 500 });
  await renderHome();
  await screen.findByText('Something went wrong, try again');
  serveRequests([]);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('No requests yet')).toBeVisible();
});

describe('pull to refresh', () => {
  const pullToRefresh = () =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  beforeEach(async () => {
    serveRequests([buildWithdrawnRequest('1 Old Road')]);
    await renderHome();
    await screen.findByText('1 Old Road');
  });

  test('shows the latest list', async () => {
    serveRequests([buildWithdrawnRequest('2 New Road')]);
    pullToRefresh();
    expect(await screen.findByText('2 New Road')).toBeVisible();
  });

  test('keeps the list and reports a failure', async () => {
    api.setResponse('GET /requests', { status: 500 });
    pullToRefresh();
    expect(await screen.findByText(/Couldn’t refresh/)).toBeVisible();
    expect(screen.getByText('1 Old Road')).toBeVisible();
  });
});

test('counts the whole move, and names who needs the user beside a confirmation', async () => {
  const moveNotifications = [
    buildMoveNotification({
      progress: 'needs_you',
      institutionResponse: 'customer_not_found',
    }),
    buildMoveNotification({ progress: 'done', institutionName: 'City Water' }),
  ];
  serveRequests([buildRequest({ status: 'approved', moveNotifications })]);
  await renderHome();
  expect(
    await screen.findByRole('button', { name: /1 done. 1 needs you$/ }),
  ).toBeVisible();
  expect(screen.getByText('Harbour Bank')).toBeVisible();
  expect(screen.queryByText('City Water')).toBeNull();
});

test.each<[Partial<RequestDetail>, RegExp]>([
  [{ cancelledAt: '2027-01-11T09:00:00Z' }, /^Cancelled: .* You cancelled/],
  [{ replacedByRequestId: '2' }, /^Approved: .* Replaced by your correction/],
])('lists an approved request with %j as earlier', async (ending, name) => {
  serveRequests([buildRequest({ status: 'approved', ...ending })]);
  await renderHome();
  expect(await screen.findByRole('button', { name })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Earlier' })).toBeVisible();
});

describe('with a draft', () => {
  const onRender = jest.fn();

  async function renderHomeWithDraft() {
    serveRequests([]);
    const { wrapper, store } = await createProviders({
      services: createFakeServices({ apiUrl: api.url }),
    });
    store.dispatch(fieldChanged({ userMessage: 'M' }));
    await renderAsync(
      <Profiler id="home" onRender={onRender}>
        {home}
      </Profiler>,
      { wrapper },
    );
    await screen.findByText('No requests yet');
    return store;
  }

  test('does not re-render on a keystroke in the form', async () => {
    const store = await renderHomeWithDraft();
    onRender.mockClear();
    act(() => {
      store.dispatch(fieldChanged({ userMessage: 'Mo' }));
    });
    expect(onRender).not.toHaveBeenCalled();
  });

  test('keeps the draft while the discard dialog is open', async () => {
    const store = await renderHomeWithDraft();
    await userEvent.press(getButton('Discard draft'));
    expect(store.getState().draft.userMessage).toBe('M');
  });

  test('discards the draft after confirmation', async () => {
    const store = await renderHomeWithDraft();
    await userEvent.press(getButton('Discard draft'));
    const [, confirmButton] = screen.getAllByRole('button', {
      name: 'Discard draft',
    });
    await userEvent.press(confirmButton);
    expect(store.getState().draft.userMessage).toBe('');
  });
});

test('replaces the draft with a confirmation once its request is listed', async () => {
  const draft = buildDraft();
  serveRequests([buildSubmittedRequest(draft)]);
  const { wrapper } = await createDraftStore(api, draft);
  await renderAsync(home, { wrapper });
  expect(await screen.findByText('Your request was submitted')).toBeVisible();
  expect(screen.queryByText('Finish your request')).toBeNull();
});
