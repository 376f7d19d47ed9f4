import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { setUpApiStub, type StubResponse } from '../../../test/api-stub';
import { buildUser } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import type { RootStackParamList } from '../../navigation/types';
import type { DeviceSession } from '../../types/api';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { DevicesScreen } from './DevicesScreen';

const api = setUpApiStub();
const Stack = createNativeStackNavigator<RootStackParamList>();
const NEW_EMAIL = 'maya@example.org';

function buildSession(overrides: Partial<DeviceSession>): DeviceSession {
  return {
    id: 'other',
    deviceType: 'android_phone',
    isCurrent: false,
    createdAt: '2024-01-03T09:00:00',
    lastUsedAt: '2024-01-08T18:30:00',
    ...overrides,
  };
}

const currentSession = buildSession({
  id: 'current',
  deviceType: 'iphone',
  isCurrent: true,
});
const serveSessions = (...items: DeviceSession[]) =>
  api.setResponse('GET /sessions', { body: { items, nextCursor: null } });
const pressButton = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

function renderScreens(user = buildUser()) {
  return renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    {
      services: createFakeServices({ apiUrl: api.url }),
      user,
      hasNavigationContainer: true,
    },
  );
}

beforeEach(() => serveSessions(buildSession({}), currentSession));

describe('device list', () => {
  test('lists the current device first', async () => {
    await renderScreens();
    const names = await screen.findAllByText(/^(iPhone|Android phone)$/);
    expect(names[0]).toHaveTextContent('iPhone');
    expect(screen.getByText('Last used 8 Jan 2024, 18:30')).toBeVisible();
  });

  test('shows the sign-in time of a session without a recorded use', async () => {
    serveSessions(buildSession({ deviceType: 'unknown', lastUsedAt: null }));
    await renderScreens();
    expect(await screen.findByText('Phone or tablet')).toBeVisible();
    expect(screen.getByText('Signed in 3 Jan 2024, 9:00')).toBeVisible();
  });

  test('offers no sign-out with a single device', async () => {
    serveSessions(currentSession);
    await renderScreens();
    await screen.findByText('This phone');
    expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
  });

  test('loads the next page on request', async () => {
    api.setResponse('GET /sessions', ({ query }) => ({
      body: query.cursor
        ? { items: [currentSession], nextCursor: null }
        : { items: [buildSession({})], nextCursor: 'next' },
    }));
    await renderScreens();
    await pressButton('Show more');
    expect(await screen.findByText('This phone')).toBeVisible();
  });

  test('retries a failed load', async () => {
    api.setResponse('GET /sessions', { status: 500 });
    await renderScreens();
    await screen.findByRole('button', { name: 'Try again' });
    serveSessions(currentSession);
    await pressButton('Try again');
    expect(await screen.findByText('This phone')).toBeVisible();
  });

  test('reports a sign-out with a lost response once the list shows it', async () => {
    api.setResponse('DELETE /sessions/other', () => {
      serveSessions(currentSession);
      return { isLost: true };
    });
    await renderScreens();
    await pressButton(/^Sign out: Android phone/);
    await pressButton('Sign out device');
    expect(
      await screen.findByText('That device is signed out'),
    ).toBeOnTheScreen();
  });

  test('claims no sign-out while the list still has the device', async () => {
    api.setResponse('DELETE /sessions/others', { isLost: true });
    await renderScreens();
    await pressButton('Sign out of other devices');
    await pressButton('Sign them out');
    expect(await screen.findByText(/We got no reply/)).toBeOnTheScreen();
    expect(screen.queryByText(/are signed out/)).toBeNull();
  });

  test('offers an admin no email change', async () => {
    await renderScreens(buildUser({ role: 'admin' }));
    await screen.findByText(/12 hours without use/);
    expect(screen.queryByRole('button', { name: 'Change email' })).toBeNull();
  });
});

describe('email change', () => {
  async function submitEmail(
    email: string,
    response: StubResponse = { status: 204 },
  ) {
    api.setResponse('POST /me/email-change', response);
    await renderScreens();
    await pressButton('Change email');
    await fireEventAsync.changeText(
      screen.getByLabelText('New email address'),
      email,
    );
    await pressButton('Send code');
  }

  async function submitCode(code: string, response: StubResponse) {
    api.setResponse('POST /me/email-change/confirm', response);
    await submitEmail(NEW_EMAIL);
    await fireEventAsync.changeText(await screen.findByLabelText('Code'), code);
    await pressButton('Confirm new email');
  }

  test.each([
    ['maya@', /^Enter an email address like/],
    [buildUser().email.toUpperCase(), /^You already sign in/],
  ])('rejects %s without a call', async (email, message) => {
    await submitEmail(email);
    expect(screen.getByText(message)).toBeVisible();
    expect(api.listCalls('POST /me/email-change')).toEqual([]);
  });

  test('offers code entry after a lost response', async () => {
    await submitEmail(NEW_EMAIL, { isLost: true });
    await pressButton('I already have a code');
    expect(screen.getByLabelText('Code')).toBeVisible();
  });

  test('sends the digits of a pasted code and shows the new address', async () => {
    await submitCode(' 123 456', { body: buildUser({ email: NEW_EMAIL }) });
    expect(await screen.findByText(NEW_EMAIL)).toBeOnTheScreen();
    expect(api.listCalls('POST /me/email-change/confirm')[0].body).toEqual({
      verificationCode: '123456',
    });
  });

  test.each([
    [
      422,
      {
        code: 'validation_failed',
        fieldErrors: { verificationCode: 'invalid' },
      },
      /^That code isn’t right/,
    ],
    [422, { code: 'verification_code_expired' }, /^That code has expired/],
    [409, { code: 'email_taken' }, /^Another Readdress account/],
  ])('explains the error %d %j', async (status, body, message) => {
    await submitCode('123456', { status, body });
    expect(await screen.findByText(message)).toBeVisible();
  });
});
