import { act, screen, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import {
  buildAuditEvent,
  buildMoveNotification,
  buildPage,
  buildRequest,
  newAddress,
} from '../../../test/factories';
import { pressButton, setUpRequestDetail } from '../../../test/request-detail';
import { requestApi } from '../../redux/api';
import type { MoveNotification, RequestDetail } from '../../types/api';

const api = setUpApiStub();
const { serveRequest, renderDetail } = setUpRequestDetail(api);
const approved = { status: 'approved' } as const;
const cancelled = { ...approved, cancelledAt: '2027-01-11T09:00:00Z' };

async function renderWithList(
  request: Partial<RequestDetail>,
  others: RequestDetail[],
) {
  api.setResponse('GET /requests', { body: buildPage(others) });
  const { store } = await renderDetail(request);
  await act(() => store.dispatch(requestApi.endpoints.listRequests.initiate()));
}

test.each<[string, Partial<RequestDetail>]>([
  ['You cancelled this move', cancelled],
  ['Readdress cancelled this move', { ...cancelled, isRecalled: true }],
  ['Replaced by your correction', { ...approved, replacedByRequestId: '2' }],
  ['You cancelled this move', { ...cancelled, status: 'rejected' }],
])('says "%s" and offers no change', async (expectedText, request) => {
  await renderDetail(request);
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(
    screen.queryByRole('button', {
      name: /Change this move|More options|resubmit/,
    }),
  ).toBeNull();
});

test.each<[Partial<MoveNotification>, RegExp]>([
  [{ kind: 'cancellation', status: 'queued' }, /cancellation is on its way/],
  [{ kind: 'cancellation', status: 'sent' }, /Cancellation emailed/],
  [{ kind: 'cancellation', status: 'failed' }, /didn’t reach them/],
  [
    { kind: 'cancellation', status: 'failed', isSuperseded: true },
    /Replaced by a later request/,
  ],
  [{ isCancelled: true, institutionResponse: 'updated' }, /no longer applies/],
])('describes the cancelled notice %j', async (notice, expectedText) => {
  await renderDetail({
    ...cancelled,
    moveNotifications: [buildMoveNotification(notice)],
  });
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('merges consecutive cancellation emails in the timeline', async () => {
  const actions = [
    'email_sent',
    'cancellation_sent',
    'cancellation_sent',
  ] as const;
  await renderDetail({
    ...cancelled,
    auditEvents: actions.map(action => buildAuditEvent({ action })),
  });
  expect(
    screen.getByText('Cancellation emailed to 2 institutions'),
  ).toBeVisible();
});

test('shows what a pending correction changes', async () => {
  await renderWithList(
    { correctsRequestId: '2', newAddress: { ...newAddress, line2: 'Flat 8' } },
    [buildRequest({ ...approved, id: '2' })],
  );
  expect(
    await screen.findByLabelText(/was .*Flat 2.*, now .*Flat 8/),
  ).toBeVisible();
});

test('points from a move to its pending correction', async () => {
  await renderWithList(approved, [
    buildRequest({ moveId: '1', correctsRequestId: '1' }),
  ]);
  expect(
    await screen.findByText('Your correction is waiting for review'),
  ).toBeVisible();
});

test('offers no correction of a move that a later one follows', async () => {
  await renderWithList(approved, [buildRequest(approved)]);
  await pressButton('Change this move');
  expect(screen.queryByText('Correct the address or date')).toBeNull();
  expect(screen.getByText('Cancel this move')).toBeVisible();
});

test.each<[Partial<RequestDetail>, string]>([
  [approved, 'Its notices will no longer apply'],
  [cancelled, 'We ask them to disregard the notice'],
])(
  'after the later move %j, describes a cancellation as "%s"',
  async (laterRequest, expectedText) => {
    const moveNotifications = [
      buildMoveNotification({ progress: 'done', isSuperseded: true }),
    ];
    await renderWithList({ ...approved, moveNotifications }, [
      buildRequest(laterRequest),
    ]);
    await pressButton('Change this move');
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test.each<[Partial<RequestDetail>, number]>([
  [cancelled, 1],
  [approved, 0],
])(
  'after the later move %j, shows %i hints to send a closed notice again',
  async (laterRequest, expectedCount) => {
    const moveNotifications = [
      buildMoveNotification({ progress: 'closed', isSuperseded: true }),
    ];
    await renderWithList({ ...approved, moveNotifications }, [
      buildRequest(laterRequest),
    ]);
    await waitFor(() =>
      expect(screen.queryAllByText(/To send it again/).length).toBe(
        expectedCount,
      ),
    );
  },
);

describe('cancelling', () => {
  async function openDialog() {
    const context = await renderDetail(approved);
    await pressButton('Change this move');
    await pressButton('Cancel this move');
    return context;
  }

  test('keeps the dialog open after a server error', async () => {
    await openDialog();
    api.setResponse('POST /requests/1/cancel', { status: 500 });
    await pressButton('Cancel move');
    expect(
      await screen.findByText('Something went wrong, try again'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Cancel this move?')).toBeOnTheScreen();
  });

  test('succeeds when a call whose response was lost has been applied', async () => {
    await openDialog();
    api.setResponse('POST /requests/1/cancel', { isLost: true });
    serveRequest(cancelled);
    await pressButton('Cancel move');
    expect(await screen.findByText('Your move is cancelled')).toBeVisible();
  });

  test('closes the dialog when another device has cancelled', async () => {
    const { changeRequest } = await openDialog();
    await changeRequest(cancelled);
    expect(screen.queryByText('Cancel this move?')).toBeNull();
  });
});
