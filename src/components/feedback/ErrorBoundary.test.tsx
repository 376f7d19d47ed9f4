import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../../test/render';
import { ErrorBoundary } from './ErrorBoundary';

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn((): React.JSX.Element => {
    throw new Error('render failed');
  });
  const { services } = await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return { Content, services };
}

afterEach(() => jest.restoreAllMocks());

test('offers a way back after a render error', async () => {
  const { Content } = await renderCrashedApp();
  Content.mockReturnValue(<Text>My requests</Text>);

  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Back to the start' }),
  );

  expect(screen.getByText('My requests')).toBeOnTheScreen();
});

test('hides the splash screen when the first render fails', async () => {
  const { services } = await renderCrashedApp();

  expect(services.device.getState().isSplashScreenVisible).toBe(false);
});
