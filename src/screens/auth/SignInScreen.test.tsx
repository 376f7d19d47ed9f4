import { fireEventAsync, screen } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import { createFakeServices, type FakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import { RootNavigator } from '../../navigation/RootNavigator';
import type { SessionController } from '../../redux/session-controller';
import { ATTEMPT_LIFETIME_MS } from '../../redux/sign-in-slice';

const api = setUpApiStub();
let services: FakeServices;
let controller: SessionController;
let firstUrl: string;

const getPage = () => screen.getByLabelText('Sign-in page');
const pressButton = (name: string) =>
  fireEventAsync.press(screen.getByRole('button', { name }));

async function startApp() {
  ({ controller } = await renderWithProviders(<RootNavigator />, {
    services,
    user: null,
    hasNavigationContainer: true,
  }));
}

async function restartApp() {
  await screen.unmountAsync();
  await controller.getScope()!.close();
  await startApp();
}

beforeEach(async () => {
  services = createFakeServices({ apiUrl: api.url });
  await startApp();
  await pressButton('Sign in');
  firstUrl = getPage().props.url;
});

afterEach(() => jest.restoreAllMocks());

test('reopens the same attempt after a restart', async () => {
  await restartApp();

  expect(getPage().props.url).toBe(firstUrl);
});

test('shows Welcome after a restart with an expired attempt', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ATTEMPT_LIFETIME_MS);

  await restartApp();

  expect(screen.queryByLabelText('Sign-in page')).toBeNull();
});

test('shows Welcome after a restart if the page was closed', async () => {
  await pressButton('Close');

  await restartApp();

  expect(screen.queryByLabelText('Sign-in page')).toBeNull();
});

test('keeps the attempt on a retry after a failed load', async () => {
  await fireEventAsync(getPage(), 'error', 'unavailable');

  await pressButton('Try again');

  expect(getPage().props.url).toBe(firstUrl);
});

test('starts a new attempt on a retry after a failed exchange', async () => {
  await fireEventAsync(
    getPage(),
    'navigate',
    `${api.url}/sign-in/complete?code=abc&state=other`,
  );

  await pressButton('Try again');

  expect(getPage().props.url).not.toBe(firstUrl);
});
