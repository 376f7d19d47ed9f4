import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import { buildOperator } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import type { RootStackParamList } from '../../navigation/types';
import { DataUseScreen } from './DataUseScreen';

const api = setUpApiStub();
const Stack = createNativeStackNavigator<RootStackParamList>();

function renderScreen() {
  return renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="DataUse" component={DataUseScreen} />
    </Stack.Navigator>,
    { services: createFakeServices({ apiUrl: api.url }) },
  );
}

test.each([
  [30, /you submit are erased 30 days after the last decision/],
  [1, /you submit are erased 1 day after the last decision/],
  [null, /you submit are kept until you delete your account/],
])('states a retention of %p days', async (documentRetentionDays, text) => {
  api.setResponse('GET /operator', {
    body: buildOperator({ documentRetentionDays }),
  });
  await renderScreen();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('states no rule that it has not loaded', async () => {
  await renderScreen();
  await waitFor(() => expect(api.listCalls('GET /operator')).toHaveLength(1));

  expect(screen.getByText(/privacy policy says how long/)).toBeOnTheScreen();
  expect(screen.queryByText(/you submit are/)).toBeNull();
});
