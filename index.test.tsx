import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createFakeServices } from './test/fakes';

const mockServices = createFakeServices();

jest.mock('./src/services/native-services', () => ({
  createNativeServices: () => mockServices,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test('reuses the store in a recreated activity', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Each store subscribes to the network once.
  const subscribe = jest.spyOn(mockServices.network, 'subscribe');
  require('./index');
  const Root = registerComponent.mock.calls[0][1]();
  await renderAsync(<Root />);
  await screen.findByText('Create account');
  await screen.unmountAsync();

  await renderAsync(<Root />);

  await screen.findByText('Create account');
  expect(subscribe).toHaveBeenCalledTimes(1);
});
