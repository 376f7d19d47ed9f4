import { act, screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import {
  buildAuditEvent,
  buildDocument,
  buildInstitution,
  buildNotification,
  buildPage,
  buildRequest,
} from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import {
  createDetailStack,
  pressButton,
  setUpRequestDetail,
} from '../../../test/request-detail';
import { requestApi } from '../../redux/api';
import type { Notification } from '../../types/api';

const api = setUpApiStub();
const { serveRequest, renderDetail } = setUpRequestDetail(api);

function renderApproved(deliveries: Partial<Notification>[]) {
  const institutions = deliveries.map(() => buildInstitution());
  const notifications = deliveries.map((delivery, index) =>
    buildNotification({ ...delivery, institutionId: institutions[index].id }),
  );
  return renderDetail({ status: 'approved', institutions, notifications });
}

const confirmed = { institutionResponse: 'updated' } as const;

test('counts the notices of a detail without moveNotifications, as an earlier release cached it', async () => {
  await renderApproved([
    confirmed,
    {},
    { status: 'failed' },
    { institutionResponse: 'customer_not_found' },
  ]);
  for (const text of ['1 done', '2 need you', '1 waiting']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test.each<[Partial<Notification>, RegExp]>([
  [
    { institutionResponse: 'customer_not_found' },
    /with your account or policy/,
  ],
  [{ institutionResponse: 'contact_required' }, /Asks you to get in touch/],
  [{ status: 'failed', failureCause: 'bounced' }, /came back undelivered/],
  [{ isBounceTracked: false }, /Arrival not confirmed/],
  [{ remindedAt: '2020-03-04T12:00:00Z' }, /Reminded 4 Mar/],
  [{ ...confirmed, institutionNote: 'New card sent' }, /New card sent/],
  [{ status: 'failed' }, /tell them yourself/],
  [
    { status: 'queued', nextAttemptAt: '2020-03-04T12:00:00Z' },
    /Trying again 4 Mar/,
  ],
])('explains the delivery %j', async (delivery, expectedText) => {
  await renderApproved([delivery]);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([
  ['pending', ['Withdraw request']],
  ['in_review', []],
  ['approved', ['Change this move']],
  ['rejected', ['Edit and resubmit']],
  ['withdrawn', []],
] as const)('offers a %s request the actions %j', async (status, expected) => {
  await renderDetail({ status });
  const actions = ['Withdraw request', 'Change this move', 'Edit and resubmit'];
  expect(
    actions.filter(name => screen.queryByRole('button', { name })),
  ).toEqual(expected);
});

test('omits an institution that only an earlier version selected', async () => {
  const institutions = [
    buildInstitution(),
    buildInstitution({ name: 'Old Bank' }),
  ];
  await renderDetail({ institutions, institutionIds: [institutions[0].id] });
  expect(screen.getByText(institutions[0].name)).toBeVisible();
  expect(screen.queryByText('Old Bank')).toBeNull();
});

test('merges consecutive sent emails in the timeline', async () => {
  const actions = ['approved', 'email_sent', 'email_sent'] as const;
  await renderDetail({
    auditEvents: actions.map(action => buildAuditEvent({ action })),
  });
  expect(screen.getByText('Emailed 2 institutions')).toBeVisible();
});

test('downloads a thumbnail once its preview is ready', async () => {
  const fetchFile = jest.fn(async () => new Response('jpeg'));
  const document = buildDocument();
  const { changeRequest } = await renderDetail(
    { documents: [{ ...document, previewStatus: 'pending' }] },
    { fetchFile },
  );
  await changeRequest({ documents: [document] });
  expect(await screen.findByTestId('document-preview')).toBeVisible();
  expect(fetchFile).toHaveBeenCalledTimes(1);
});

test('reports a share sheet that fails to open', async () => {
  await renderDetail({ status: 'approved' }, { failSharing: true });
  await pressButton('Change this move');
  await pressButton('Share a notice');
  expect(
    await screen.findByText('Something went wrong, try again'),
  ).toBeOnTheScreen();
});

describe('withdrawing', () => {
  async function withdrawRequest() {
    await renderDetail();
    await pressButton('Withdraw request');
    await pressButton('Withdraw');
  }

  test('keeps the dialog open after a server error', async () => {
    api.setResponse('POST /requests/1/withdraw', { status: 500 });
    await withdrawRequest();
    expect(
      await screen.findByText('Something went wrong, try again'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Withdraw' })).toBeEnabled();
  });

  test('explains invalid_status as a review that has started', async () => {
    api.setResponse('POST /requests/1/withdraw', {
      status: 409,
      body: { code: 'invalid_status' },
    });
    await withdrawRequest();
    expect(await screen.findByText('The review has started')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await renderDetail({}, { isOnline: false });
    expect(
      screen.getByRole('button', { name: 'Withdraw request' }),
    ).toBeDisabled();
  });
});

test('opens with the list’s copy of a request whose detail cannot load', async () => {
  const request = buildRequest({
    id: '1',
    status: 'rejected',
    adminNote: 'The bill is too old.',
  });
  api.setResponse('GET /requests', { body: buildPage([request]) });
  api.setResponse('GET /requests/1', { isLost: true });
  const { store } = await renderWithProviders(createDetailStack(), {
    services: createFakeServices({ apiUrl: api.url }),
  });

  await act(() => store.dispatch(requestApi.endpoints.listRequests.initiate()));

  expect(await screen.findByText('The bill is too old.')).toBeVisible();
  expect(screen.getByText(/48 Alder Grove/)).toBeVisible();
});

test('shows success when a withdrawal whose response was lost has been applied', async () => {
  await renderDetail({ status: 'pending' });
  api.setResponse('POST /requests/1/withdraw', { isLost: true });
  serveRequest({ status: 'withdrawn' });

  await userEvent.press(
    screen.getByRole('button', { name: 'Withdraw request' }),
  );
  await userEvent.press(screen.getByRole('button', { name: 'Withdraw' }));

  expect(await screen.findByText('Request withdrawn')).toBeVisible();
  expect(screen.queryByText('Withdraw this request?')).toBeNull();
});
