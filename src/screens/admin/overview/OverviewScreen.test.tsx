import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpApiStub, type StubResponse } from '../../../../test/api-stub';
import { createFakeServices } from '../../../../test/fakes';
import { buildOverview, undecidedFigures } from '../../../../test/overview';
import { renderWithProviders } from '../../../../test/render';
import { admin, pressButton } from '../../../../test/review-screen';
import type { RootStackParamList } from '../../../navigation/types';
import { InstitutionFormScreen } from '../institutions/InstitutionFormScreen';
import { OverviewScreen } from './OverviewScreen';

const api = setUpApiStub();
const Stack = createNativeStackNavigator<RootStackParamList>();
const overviewRoute = 'GET /admin/overview';
const serverError = { status: 500, body: { code: 'internal', message: '' } };

async function renderOverview(
  response: StubResponse = { body: buildOverview() },
) {
  api.setResponse(overviewRoute, response);
  const services = createFakeServices({ apiUrl: api.url });
  jest.spyOn(services.locale, 'getTimeZone').mockReturnValue('Etc/GMT+5');
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Overview" component={OverviewScreen} />
      <Stack.Screen name="InstitutionForm" component={InstitutionFormScreen} />
    </Stack.Navigator>,
    { user: admin, services },
  );
  await waitFor(() =>
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen(),
  );
  return services;
}

const selectSevenDays = () =>
  userEvent.press(screen.getByRole('radio', { name: '7 days' }));

test.each([
  'Median wait: 2 hours. 90% were decided in 9 hours',
  'Approved: 91%, 1,602 of 1,762',
  'Confirmed: 78%, 3,900 of 5,000',
  'Bar chart of requests a day, from 4 Jan to today. Busiest: 95 on 6 Jan',
  'City Water, 4 of 212 answered, 2%',
])('gives a screen reader "%s"', async label => {
  await renderOverview();
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('rounds the median to the nearest unit and the p90 up', async () => {
  await renderOverview({
    body: buildOverview({
      medianWaitSeconds: 119 * 60,
      p90WaitSeconds: 121 * 60,
    }),
  });
  expect(screen.getByText('2 h')).toBeOnTheScreen();
  expect(screen.getByText('90% in 3 h')).toBeOnTheScreen();
});

test('lists the value of every bar on request', async () => {
  await renderOverview();
  await pressButton('Show days');
  expect(screen.getAllByLabelText(/^\d+ Jan: \d+ requests$/)).toHaveLength(7);
  expect(screen.getByLabelText('6 Jan: 95 requests')).toBeOnTheScreen();
});

test("requests the selected period in the phone's time zone", async () => {
  await renderOverview();
  await selectSevenDays();
  await screen.findByText('Requests a day');
  expect(api.listCalls(overviewRoute).map(call => call.query)).toEqual([
    { days: '30', timeZone: 'Etc/GMT+5' },
    { days: '7', timeZone: 'Etc/GMT+5' },
  ]);
});

test("hides another period's figures when the selected one fails", async () => {
  await renderOverview();
  api.setResponse(overviewRoute, serverError);
  await selectSevenDays();
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Requests a day')).toBeNull();
});

test('shows the figures after a retry', async () => {
  await renderOverview(serverError);
  api.setResponse(overviewRoute, { body: buildOverview() });
  await pressButton('Try again');
  expect(await screen.findByText('388 in all')).toBeOnTheScreen();
});

test('shows no percentage without a decision or a notice', async () => {
  await renderOverview({ body: buildOverview(undecidedFigures) });
  expect(screen.getAllByText('No data yet')).toHaveLength(3);
  expect(screen.queryByText(/%/)).toBeNull();
});

test('shows the empty state without any activity', async () => {
  await renderOverview({ body: buildOverview(undecidedFigures, [0, 0, 0]) });
  expect(screen.getByText('Nothing in the last 30 days')).toBeOnTheScreen();
});

test('prefills the institution form with an unlisted name', async () => {
  await renderOverview();
  await pressButton('Add Alder Gym');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Alder Gym');
});

test('shares the CSV of the selected period', async () => {
  const services = await renderOverview();
  const downloadFile = jest
    .spyOn(services.files, 'downloadFile')
    .mockResolvedValue({ data: 'file:///overview.csv' });
  const shareFile = jest.spyOn(services.share, 'shareFile');
  await selectSevenDays();
  await screen.findByText('Requests a day');

  await pressButton('Share as CSV');

  expect(downloadFile.mock.calls[0][0]).toMatchObject({
    url: `${api.url}/admin/overview.csv?days=7&timeZone=Etc%2FGMT%2B5`,
    bypassCache: true,
  });
  expect(shareFile).toHaveBeenCalledWith({
    uri: 'file:///overview.csv',
    name: 'readdress-overview-7-days.csv',
    mimeType: 'text/csv',
  });
});

test('reports a failed CSV download', async () => {
  const services = await renderOverview();
  jest
    .spyOn(services.files, 'downloadFile')
    .mockResolvedValue({ error: { code: 'network' } });
  await pressButton('Share as CSV');
  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
});
