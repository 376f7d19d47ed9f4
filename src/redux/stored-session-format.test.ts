import { buildUser } from '../../test/factories';
import { createFakeServices } from '../../test/fakes';
import { createSessionController } from './session-controller';

const user = buildUser();

/** Starts the app on the keychain item and the settings entry as format version 1 wrote them. */
async function restoreFormatVersion1() {
  const services = createFakeServices({ isOnline: false });
  await services.secureStorage.setItem(
    'session',
    JSON.stringify({ token: 'stored-token', user }),
  );
  (await services.keyValueStorage.openDeviceStore()).setItem(
    'persist:settings',
    JSON.stringify({
      themePreference: '"dark"',
      languagePreference: '"es"',
      pushPermission: '"granted"',
      isPushTipDismissed: 'true',
      _persist: '{"version":1,"rehydrated":true}',
    }),
  );
  const controller = createSessionController(services);
  await controller.restoreSession();
  return controller.getScope()!;
}

test('restores a session of format version 1', async () => {
  const { session } = await restoreFormatVersion1();

  expect(session).toEqual({ token: 'stored-token', user });
});

test('restores the settings of format version 1', async () => {
  const { store } = await restoreFormatVersion1();

  expect(store.getState().settings).toMatchObject({
    themePreference: 'dark',
    languagePreference: 'es',
    pushPermission: 'granted',
    isPushTipDismissed: true,
  });
});
