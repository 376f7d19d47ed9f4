import { screen, userEvent, within } from '@testing-library/react-native';
import { setUpApiStub } from '../../test/api-stub';
import { buildPage, buildRequest } from '../../test/factories';
import { createFakeServices } from '../../test/fakes';
import { renderWithProviders } from '../../test/render';
import { RootNavigator } from './RootNavigator';

const api = setUpApiStub();

test('disables the full-screen back swipe in the document viewer', async () => {
  const request = buildRequest();
  api.setResponse('GET /requests', { body: buildPage([request]) });
  api.setResponse(`GET /requests/${request.id}`, { body: request });
  await renderWithProviders(<RootNavigator />, {
    services: createFakeServices({ apiUrl: api.url }),
    hasNavigationContainer: true,
  });
  await userEvent.press(
    await screen.findByRole('button', { name: /48 Alder Grove/ }),
  );
  await userEvent.press(
    await screen.findByRole('button', { name: 'View water-bill.pdf' }),
  );

  const nativeScreen = screen.UNSAFE_getByProps({
    fullScreenSwipeEnabled: false,
  });
  expect(
    within(nativeScreen).getByRole('heading', { name: 'water-bill.pdf' }),
  ).toBeOnTheScreen();
});
