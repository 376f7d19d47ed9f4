import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpApiStub } from '../../test/api-stub';
import {
  buildAdmin,
  buildPage,
  buildRequest,
  buildUser,
} from '../../test/factories';
import { createFakeServices, type FakeServicesOptions } from '../../test/fakes';
import { renderWithProviders } from '../../test/render';
import { useSession } from '../hooks/useSession';
import { shareUserData } from '../redux/share-thunks';
import type { Request, User } from '../types/api';
import { SessionEffects } from './SessionEffects';

const api = setUpApiStub();
const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;
const TabsScreen = () => useSession().user && <SessionEffects />;

interface Options extends FakeServicesOptions {
  user?: User;
  requests?: Request[];
}

async function renderEffects({
  user = buildUser(),
  requests = [],
  ...device
}: Options = {}) {
  api.setResponse('GET /me', { body: user });
  api.setResponse('GET /requests', { body: buildPage(requests) });
  const providers = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Screen name="RequestDetail" component={EmptyScreen} />
      <Stack.Screen name="ReviewRequest" component={EmptyScreen} />
    </Stack.Navigator>,
    { user, services: createFakeServices({ apiUrl: api.url, ...device }) },
  );
  await waitFor(() =>
    expect(providers.store.getState().requestCache.list).toBeDefined(),
  );
  return { ...providers, ...providers.services };
}

const waitForCalls = (route: string, callCount: number) =>
  waitFor(() => expect(api.listCalls(route)).toHaveLength(callCount));

function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener('active')));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('live updates', () => {
  test.each(['request_changed', 'ready'] as const)(
    'refetches the list on a %s event',
    async type => {
      const { eventStream } = await renderEffects();
      await act(async () => eventStream.emitEvent({ type, requestId: '1' }));
      await waitForCalls('GET /requests', 2);
    },
  );

  test('refetches the list on a return to the foreground', async () => {
    await renderEffects();
    await returnToForeground();
    await waitForCalls('GET /requests', 2);
  });

  test('disconnects while offline', async () => {
    const { device, eventStream } = await renderEffects();
    await act(async () => device.setState({ isOnline: false }));
    expect(eventStream.isConnected()).toBe(false);
  });

  test('reconnects when back online', async () => {
    const { device, eventStream } = await renderEffects();
    await act(async () => device.setState({ isOnline: false }));
    await act(async () => device.setState({ isOnline: true }));
    expect(eventStream.isConnected()).toBe(true);
  });

  test('expires the session that the server ends', async () => {
    const { controller, eventStream } = await renderEffects();
    await act(async () => eventStream.endSession());
    await waitFor(() =>
      expect(controller.getScope()?.store.getState().session.endReason).toBe(
        'expired',
      ),
    );
  });
});

describe('push permission', () => {
  const notificationsPermission = 'requestable';

  test('is not requested from a user without an open request', async () => {
    const { device } = await renderEffects({ notificationsPermission });
    expect(device.getState().notificationsPermission).toBe('requestable');
  });

  test.each<[string, Options]>([
    ['a user with an open request', { requests: [buildRequest()] }],
    ['an admin', { user: buildAdmin() }],
  ])(
    'is requested from %s, and the token is registered',
    async (_name, options) => {
      const { device } = await renderEffects({
        ...options,
        notificationsPermission,
      });
      await waitForCalls('PUT /me/push-token', 1);
      expect(api.listCalls('PUT /me/push-token')[0].body).toEqual({
        token: device.getState().pushToken,
      });
    },
  );

  test('is noticed after the user grants it in the system settings', async () => {
    const { device } = await renderEffects({
      notificationsPermission: 'denied',
    });
    await act(async () =>
      device.setState({ notificationsPermission: 'granted' }),
    );
    await returnToForeground();
    await waitForCalls('PUT /me/push-token', 1);
  });
});

test('does not resend a registered push token on a return to the foreground', async () => {
  api.setResponse('PUT /me/push-token', { status: 204 });
  const { push, eventStream } = await renderEffects({
    notificationsPermission: 'granted',
  });
  await waitForCalls('PUT /me/push-token', 1);
  await act(async () => eventStream.emitEvent({ type: 'user_changed' }));
  await waitForCalls('GET /me', 2);
  const register = jest.spyOn(push, 'register');

  await returnToForeground();

  expect(register).not.toHaveBeenCalled();
});

test('refetches on a live update during a data export', async () => {
  const { eventStream, store } = await renderEffects({
    fetchFile: () => new Promise(() => {}),
  });
  store.dispatch(shareUserData());

  await act(async () => eventStream.emitEvent({ type: 'user_changed' }));

  await waitForCalls('GET /me', 2);
});

describe('push message', () => {
  const pushEvent = { type: 'push', kind: 'approved', requestId: '1' } as const;

  test('is shown as a local notification', async () => {
    const { device, eventStream } = await renderEffects();
    await act(async () => eventStream.emitEvent(pushEvent));
    expect(device.getState().notifications).toMatchObject([
      { requestId: '1', title: 'Your request is approved' },
    ]);
  });

  test('still updates the app when registration and display fail', async () => {
    const { eventStream } = await renderEffects({
      failNotifications: true,
      failPushRegistration: true,
    });
    await act(async () => eventStream.emitEvent(pushEvent));
    await waitForCalls('GET /requests', 2);
  });

  test.each<[string, string, Options]>([
    ['a requester', 'RequestDetail', {}],
    ['an admin', 'ReviewRequest', { user: buildAdmin() }],
    [
      'the admin who submitted it',
      'RequestDetail',
      { user: buildAdmin(), requests: [buildRequest({ id: '1' })] },
    ],
  ])('tapped by %s opens %s', async (_name, name, options) => {
    const { device, navigation } = await renderEffects(options);
    await act(async () => device.tapNotification('1'));
    expect(navigation.getCurrentRoute()).toMatchObject({
      name,
      params: { requestId: '1' },
    });
  });
});

test("keeps the account's locale on a phone in another language", async () => {
  const { eventStream, store } = await renderEffects({
    locale: { languageCode: 'es', regionCode: 'ES' },
  });

  await act(async () => eventStream.emitEvent({ type: 'user_changed' }));

  await waitForCalls('GET /me', 2);
  expect(store.getState().session.user?.locale).toBe('en');
  expect(store.getState().api.mutations).toEqual({});
});
