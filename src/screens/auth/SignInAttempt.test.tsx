import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import { buildUser } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import { SignInAttempt } from './SignInAttempt';

const api = setUpApiStub();

async function renderAttempt() {
  const { controller } = await renderWithProviders(
    <SignInAttempt mode="sign-in" onRetry={jest.fn()} />,
    { user: null, services: createFakeServices({ apiUrl: api.url }) },
  );
  const page = screen.getByLabelText('Sign-in page');
  const attemptState = new URL(page.props.url).searchParams.get('state');

  return {
    controller,
    page,
    redirectToApp: (state = attemptState) =>
      fireEventAsync(
        page,
        'navigate',
        `${api.url}/sign-in/complete?code=abc&state=${state}`,
      ),
  };
}

test('opens a session with the code from the redirect', async () => {
  api.setResponse('POST /sessions', {
    status: 201,
    body: { token: 'new-token', user: buildUser() },
  });
  const { controller, redirectToApp } = await renderAttempt();

  await redirectToApp();

  await waitFor(() =>
    expect(controller.getScope()?.session?.token).toBe('new-token'),
  );
  expect(api.listCalls('POST /sessions')).toMatchObject([
    { body: { authorizationCode: 'abc' } },
  ]);
});

test('does not exchange a code that arrives with another state', async () => {
  const { redirectToApp } = await renderAttempt();

  await redirectToApp('other');

  expect(screen.getByText('We couldn’t sign you in')).toBeOnTheScreen();
  expect(api.listCalls('POST /sessions')).toEqual([]);
});

test('offers a retry when the server rejects the code', async () => {
  api.setResponse('POST /sessions', {
    status: 401,
    body: { code: 'invalid_authorization_code' },
  });
  const { redirectToApp } = await renderAttempt();

  await redirectToApp();

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('shows an error when the page fails to load', async () => {
  const { page } = await renderAttempt();

  await fireEventAsync(page, 'error', 'loadFailed');

  expect(screen.getByText('The page didn’t load')).toBeOnTheScreen();
});

test('distinguishes an unavailable server from a connection error', async () => {
  const { page } = await renderAttempt();

  await fireEventAsync(page, 'error', 'unavailable');

  expect(
    screen.getByText('Sign-in isn’t available right now'),
  ).toBeOnTheScreen();
});
