import notifee, {
  EventType,
  type InitialNotification,
} from 'react-native-notify-kit';
import { setPlatform } from '../../../test/native/platform';
import { createNativeNotifications } from './native-notifications';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const notification = { data: { requestId: 'request-1' } };
const listener = jest.fn();

function emitEvent(
  state: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
) {
  jest
    .mocked(notifee[state])
    .mock.lastCall?.[0]({ type, detail: { notification } });
}

beforeEach(() => {
  listener.mockClear();
  setPlatform('ios');
});

afterEach(() => jest.restoreAllMocks());

test('shows a notification on the named channel, keyed by its request', async () => {
  const content = { title: 'Approved', body: 'Open the request' };
  await createNativeNotifications().showNotification({
    ...content,
    requestId: 'request-1',
    channelName: 'Solicitudes',
  });
  const channel = jest.mocked(notifee.createChannel).mock.lastCall?.[0];
  expect(channel?.name).toBe('Solicitudes');
  expect(
    jest.mocked(notifee.displayNotification).mock.lastCall?.[0],
  ).toMatchObject({
    ...content,
    ...notification,
    id: 'request-1',
    android: { channelId: channel?.id, smallIcon: 'ic_notification' },
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a tap from %s',
  state => {
    createNativeNotifications().subscribeToTaps(listener);
    emitEvent(state);
    expect(listener.mock.calls).toEqual([['request-1']]);
  },
);

test('ignores a dismissal', () => {
  createNativeNotifications().subscribeToTaps(listener);
  emitEvent('onForegroundEvent', EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

test('delivers an earlier tap to the first subscriber only', () => {
  const notifications = createNativeNotifications();
  emitEvent('onBackgroundEvent');
  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['request-1']]);
});

test('reports the tap that launched the app on Android', async () => {
  setPlatform('android');
  const initial: InitialNotification = {
    notification,
    pressAction: { id: 'default' },
  };
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce(initial);
  const requestId = await new Promise(resolve =>
    createNativeNotifications().subscribeToTaps(resolve),
  );
  expect(requestId).toBe('request-1');
});

test('stops reporting after unsubscribing', () => {
  createNativeNotifications().subscribeToTaps(listener)();
  emitEvent('onForegroundEvent');
  expect(listener).not.toHaveBeenCalled();
});
