import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent } from '@testing-library/react-native';
import type { RootStackParamList } from '../src/navigation/types';
import { baseApi, tagTypes } from '../src/redux/api';
import { ReviewRequestScreen } from '../src/screens/admin/review/ReviewRequestScreen';
import type { RequestDetail } from '../src/types/api';
import { addressFormats } from './address-formats';
import type { ApiStub } from './api-stub';
import { buildAdmin, buildPage, buildRequest, buildReview } from './factories';
import { createFakeServices } from './fakes';
import { renderWithProviders } from './render';

const Stack = createNativeStackNavigator<RootStackParamList>();
const ScreenStub = () => null;

export const admin = buildAdmin();

export function buildReviewResponse(overrides: Partial<RequestDetail> = {}) {
  return {
    body: buildRequest({
      id: '1',
      status: 'in_review',
      assignedAdminId: admin.id,
      documents: [],
      review: buildReview(),
      ...overrides,
    }),
  };
}

/** Opens request 1 above a stub of the queue. */
export async function renderReview(
  api: ApiStub,
  overrides: Partial<RequestDetail> = {},
) {
  api.setResponse('GET /address-formats', { body: buildPage(addressFormats) });
  api.setResponse('GET /admin/requests/1', buildReviewResponse(overrides));
  const { navigation, store } = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={ScreenStub} />
      <Stack.Screen name="ReviewRequest" component={ReviewRequestScreen} />
      <Stack.Screen name="DocumentViewer" component={ScreenStub} />
    </Stack.Navigator>,
    { user: admin, services: createFakeServices({ apiUrl: api.url }) },
  );
  act(() => navigation.navigate('ReviewRequest', { requestId: '1' }));
  await screen.findByRole('heading', { name: 'Maya Okafor' });
  await screen.findAllByText('United Kingdom');
  return {
    navigation,
    getRouteName: () => navigation.getCurrentRoute()?.name,
    refetchQueries: () =>
      act(() => {
        store.dispatch(baseApi.util.invalidateTags([...tagTypes]));
      }),
  };
}

export const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', { name }));

export const getNoteField = () => screen.getByLabelText('Note to Maya Okafor');
