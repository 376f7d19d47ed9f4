import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import { buildUser } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { serveProfile } from '../../../test/profile-server';
import { renderWithProviders } from '../../../test/render';
import { accountApi } from '../../redux/api';
import { LanguageRow } from './LanguageRow';

const api = setUpApiStub();

const selectSpanish = () =>
  fireEventAsync.press(screen.getByRole('radio', { name: 'Español' }));
const waitForClosedSheet = () =>
  waitFor(() => expect(screen.queryByRole('radio')).not.toBeOnTheScreen());

async function openSheet(user = buildUser()) {
  const { store } = await renderWithProviders(<LanguageRow />, {
    user,
    services: createFakeServices({ apiUrl: api.url }),
  });
  await act(() => store.dispatch(accountApi.endpoints.getUser.initiate()));
  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Language, English' }),
  );
}

test("saves the choice as the account's locale", async () => {
  const storedUser = serveProfile(api, buildUser());
  await openSheet();

  await selectSpanish();

  await waitForClosedSheet();
  expect(storedUser.locale).toBe('es');
});

test('says after a failed save that the emails keep their language', async () => {
  api.setResponse('PATCH /me', { status: 429 });
  await openSheet();

  await selectSpanish();

  expect(
    await screen.findByText(/No se ha cambiado el idioma de tus correos/),
  ).toBeOnTheScreen();
});

test('closes the sheet after a save whose response was lost', async () => {
  serveProfile(api, buildUser(), { isLost: true });
  await openSheet();

  await selectSpanish();

  await waitForClosedSheet();
});

test("names the account's language when the app has another", async () => {
  await openSheet(buildUser({ locale: 'es' }));

  expect(screen.getByText(/We email you in Spanish/)).toBeOnTheScreen();
});
