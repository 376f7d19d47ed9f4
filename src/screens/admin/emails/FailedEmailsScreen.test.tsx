import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildAdmin,
  buildNotification,
  buildPage,
} from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { renderWithProviders } from '../../../../test/render';
import { FailedEmailsScreen } from './FailedEmailsScreen';

const api = setUpApiStub();
const Stack = createNativeStackNavigator();
const failure = {
  ...buildNotification({
    status: 'failed',
    needsAttention: true,
    deliveryId: 'delivery-1',
  }),
  institutionName: 'Harbour Bank',
  institutionEmail: 'post@harbour.example',
  requesterName: 'Maya Okafor',
  referenceCode: 'RA-7K2M-9QXD',
  hasDocuments: true,
};
const failurePath = `/admin/notifications/${failure.id}`;
const { institutionId, institutionName } = failure;
const resendAllRoute = 'POST /admin/notifications/resend-failed';

const serveEmptyList = () =>
  api.setResponse('GET /admin/notifications/failed', {
    body: { ...buildPage([]), institutions: [] },
  });

async function renderFailedEmails(listedFailure = failure) {
  const institutions = [
    { institutionId, institutionName, noticeCount: 3 },
    { institutionId: 'other', institutionName: 'City Water', noticeCount: 2 },
  ];
  api.setResponse('GET /admin/notifications/failed', {
    body: { ...buildPage([listedFailure]), institutions },
  });
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="FailedEmails" component={FailedEmailsScreen} />
    </Stack.Navigator>,
    { user: buildAdmin(), services: createFakeServices({ apiUrl: api.url }) },
  );
  await screen.findByText('Harbour Bank');
}

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('names the delivery in a resend, so that a repeat sends no second email', async () => {
  await renderFailedEmails();
  api.setResponse(`POST ${failurePath}/resend`, { body: failure });

  await pressButton('Resend: Harbour Bank');

  await screen.findByText('Resending to Harbour Bank');
  expect(api.listCalls(`POST ${failurePath}/resend`)[0].body).toMatchObject({
    expectedDeliveryId: 'delivery-1',
  });
});

test.each([
  ['resend', 'Resend: Harbour Bank'],
  ['dismiss', 'Dismiss: Harbour Bank'],
])(
  'shows success when a %s whose response was lost has been applied',
  async (action, label) => {
    await renderFailedEmails();
    api.setResponse(`POST ${failurePath}/${action}`, { isLost: true });
    serveEmptyList();

    await pressButton(label);

    expect(
      await screen.findByText('The email to Harbour Bank has been dealt with'),
    ).toBeVisible();
  },
);

test.each([
  { hasDocuments: true, linkCount: 1 },
  { hasDocuments: false, linkCount: 0 },
])(
  'offers Resend without documents only while they exist: $hasDocuments',
  async ({ hasDocuments, linkCount }) => {
    await renderFailedEmails({
      ...failure,
      attachDocuments: true,
      hasDocuments,
    });

    expect(screen.queryAllByText('Resend without documents')).toHaveLength(
      linkCount,
    );
  },
);

test('resends the failed emails of one institution', async () => {
  await renderFailedEmails();
  api.setResponse(resendAllRoute, {
    body: { noticeCount: 3, skippedCount: 0 },
  });

  await pressButton('Resend all 3 to Harbour Bank');
  await pressButton('Resend all');

  await screen.findByText('Resending 3 emails');
  expect(api.listCalls(resendAllRoute)[0].body).toEqual({ institutionId });
});

test('reports the revoked notices that Resend all has skipped', async () => {
  await renderFailedEmails();
  api.setResponse(resendAllRoute, {
    body: { noticeCount: 4, skippedCount: 1 },
  });

  await pressButton('Resend all 5');
  await pressButton('Resend all');

  expect(
    await screen.findByText(/^Resending 4\. 1 revoked notice stays/),
  ).toBeVisible();
});
