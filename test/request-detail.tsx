import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent } from '@testing-library/react-native';
import type { RootStackParamList } from '../src/navigation/types';
import { baseApi } from '../src/redux/api';
import { RequestDetailScreen } from '../src/screens/request-detail/RequestDetailScreen';
import type { RequestDetail } from '../src/types/api';
import type { ApiStub, StubResponse } from './api-stub';
import { waitForQueries } from './drafts';
import { buildRequest } from './factories';
import { createFakeServices, type FakeServicesOptions } from './fakes';
import { renderWithProviders } from './render';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const createDetailStack = () => (
  <Stack.Navigator>
    <Stack.Screen
      name="RequestDetail"
      component={RequestDetailScreen}
      initialParams={{ requestId: '1' }}
    />
  </Stack.Navigator>
);

export const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', { name }));

/** Serves and renders the detail of the request with the id 1. */
export function setUpRequestDetail(api: ApiStub) {
  const serveRequest = (overrides: Partial<RequestDetail>) =>
    api.setResponse('GET /requests/1', {
      body: buildRequest({ id: '1', documents: [], ...overrides }),
    });

  async function renderDetail(
    overrides: Partial<RequestDetail> = {},
    options: FakeServicesOptions = {},
  ) {
    serveRequest(overrides);
    const services = createFakeServices({ apiUrl: api.url, ...options });
    const { store } = await renderWithProviders(createDetailStack(), {
      services,
    });
    await screen.findByText('RA-7K2M-9QXD');

    /** Changes the request as another device would, and waits for the refetch. */
    async function changeRequest(changes: Partial<RequestDetail>) {
      serveRequest({ ...overrides, ...changes });
      await act(async () =>
        store.dispatch(baseApi.util.invalidateTags(['Request'])),
      );
      await waitForQueries(store);
    }
    return { store, device: services.device, changeRequest };
  }

  /** Holds the response of `route` until the returned function is called. */
  function deferResponse(route: string) {
    let respond: (response: StubResponse) => void = () => {};
    const response = new Promise<StubResponse>(resolve => {
      respond = resolve;
    });
    api.setResponse(route, () => response);
    return respond;
  }

  return { serveRequest, renderDetail, deferResponse };
}
