import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { setUpApiStub, type StubResponse } from '../../../test/api-stub';
import { buildUser } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { serveProfile } from '../../../test/profile-server';
import { renderWithProviders } from '../../../test/render';
import { RootNavigator } from '../../navigation/RootNavigator';
import { SessionEffects } from '../../navigation/SessionEffects';
import type { RootStackParamList } from '../../navigation/types';
import type { User, UserUpdate } from '../../types/api';
import { EditProfileScreen } from './EditProfileScreen';

const api = setUpApiStub();
const Stack = createNativeStackNavigator<RootStackParamList>();

const getField = (label: string) => screen.getByLabelText(label);
const pressButton = (name: string) =>
  fireEventAsync.press(screen.getByLabelText(name));
const typeName = (name: string) =>
  fireEventAsync.changeText(getField('Full name'), name);
const listUpdates = () => api.listCalls('PATCH /me').map(({ body }) => body);

async function startApp(
  app: ReactElement,
  user: User,
  patchResponse?: StubResponse,
) {
  const storedUser = serveProfile(api, user, patchResponse);
  const services = createFakeServices({ apiUrl: api.url });
  await renderWithProviders(app, {
    services,
    user,
    hasNavigationContainer: true,
  });
  await waitFor(() => expect(api.listCalls('GET /me')).toHaveLength(1));

  return {
    updateOnAnotherDevice(update: UserUpdate) {
      Object.assign(storedUser, update);
      return act(async () =>
        services.eventStream.emitEvent({ type: 'user_changed' }),
      );
    },
  };
}

describe('Name and phone', () => {
  async function editName(patchResponse?: StubResponse) {
    const app = await startApp(
      <NavigationContainer
        initialState={{ routes: [{ name: 'Tabs' }, { name: 'EditProfile' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={SessionEffects} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
      buildUser({ fullName: 'Maya Okafor' }),
      patchResponse,
    );
    await typeName('Maya Lee');
    return app;
  }

  async function saveWithoutConfirmation() {
    await editName();
    api.setResponse('PATCH /me', { isLost: true });
    api.setResponse('GET /me', { isLost: true });
    await pressButton('Save');
    await screen.findByText(/We got no reply/);
  }

  test('sends only the changed field', async () => {
    await editName();

    await pressButton('Save');

    await screen.findByText('Your details are saved');
    expect(listUpdates()).toEqual([{ fullName: 'Maya Lee' }]);
  });

  test("shows another device's number and keeps the typed name", async () => {
    const { updateOnAnotherDevice } = await editName();

    await updateOnAnotherDevice({ phone: '+34600111222' });

    await screen.findByDisplayValue('+34600111222');
    expect(getField('Full name')).toHaveDisplayValue('Maya Lee');
  });

  test('is locked while the save runs', async () => {
    await editName();
    api.setResponse('PATCH /me', () => new Promise(() => {}));

    await pressButton('Save');

    await waitFor(() => expect(listUpdates()).toHaveLength(1));
    await pressButton('Back');
    expect(screen.queryByText(/stay as they were/)).toBeNull();
    expect(getField('Full name')).toHaveProp('readOnly', true);
  });

  test('reports a save whose response was lost as saved', async () => {
    await editName({ isLost: true });

    await pressButton('Save');

    expect(await screen.findByText('Your details are saved')).toBeOnTheScreen();
  });

  test('does not promise the old values after an unconfirmed save', async () => {
    await saveWithoutConfirmation();

    await pressButton('Back');

    expect(screen.getByText(/may already have gone through/)).toBeOnTheScreen();
  });

  test('sends a field that is changed back after an unconfirmed save', async () => {
    await saveWithoutConfirmation();
    await typeName('Maya Okafor');

    await pressButton('Save');

    await screen.findByText(/We got no reply/);
    expect(listUpdates()[1]).toEqual({ fullName: 'Maya Okafor' });
  });
});

describe('Complete profile', () => {
  const newUser = buildUser({ fullName: '', phone: '' });

  test('opens Home when another device completes the profile', async () => {
    const { updateOnAnotherDevice } = await startApp(
      <RootNavigator />,
      newUser,
    );

    await updateOnAnotherDevice({
      fullName: 'Maya Lee',
      phone: '+34600111222',
    });

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });

  test('opens Home after a save whose response was lost', async () => {
    await startApp(<RootNavigator />, newUser, { isLost: true });
    await typeName('Maya Lee');
    await fireEventAsync.changeText(
      getField('Phone number'),
      '+34 600 111 222',
    );

    await pressButton('Save and continue');

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });
});
