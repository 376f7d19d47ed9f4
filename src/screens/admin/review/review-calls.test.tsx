import {
  act,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { setUpApiStub, type StubResponse } from '../../../../test/api-stub';
import {
  buildInstitution,
  buildNotification,
  buildPage,
  buildQueueItem,
} from '../../../../test/factories';
import {
  buildReviewResponse,
  getNoteField,
  pressButton,
  renderReview,
} from '../../../../test/review-screen';
import type { RequestDetail } from '../../../types/api';

const api = setUpApiStub();
const claimRoute = 'POST /admin/requests/claim-next';
const approvalTitle = 'Approve and email 1 institution?';

async function confirmApproval() {
  await pressButton('Approve');
  await userEvent.press(
    within(screen.getByLabelText(approvalTitle)).getByRole('button', {
      name: 'Approve',
    }),
  );
}

async function confirmRejection() {
  await pressButton('Reject');
  await userEvent.paste(getNoteField(), 'Please add the second page.');
  await pressButton('Reject and send note');
}

async function confirmRelease() {
  await pressButton('More actions');
  await pressButton('Release to the queue');
}

/** The action is applied as `changes`, and its response is lost. */
function loseResponse(action: string, changes: Partial<RequestDetail>) {
  api.setResponse(`POST /admin/requests/1/${action}`, () => {
    api.setResponse('GET /admin/requests/1', buildReviewResponse(changes));
    return { isLost: true };
  });
}

describe.each([
  {
    action: 'approve',
    confirm: confirmApproval,
    opener: 'Approve',
    closer: 'Cancel',
    title: approvalTitle,
  },
  {
    action: 'reject',
    confirm: confirmRejection,
    opener: 'Reject',
    closer: 'Close',
    title: 'Reject this request',
  },
  {
    action: 'release',
    confirm: confirmRelease,
    opener: 'More actions',
    closer: 'Close',
    title: 'Can’t decide this one?',
  },
])('$action', ({ action, confirm, opener, closer, title }) => {
  test('ignores a close while its call runs', async () => {
    let respond = (_response: StubResponse) => {};
    const route = `POST /admin/requests/1/${action}`;
    api.setResponse(route, () => new Promise(resolve => (respond = resolve)));
    await renderReview(api);
    await confirm();
    await waitFor(() => expect(api.listCalls(route)).toHaveLength(1));
    await pressButton(closer);
    respond({ status: 500 });
    expect(
      await screen.findByText('Something went wrong, try again'),
    ).toBeOnTheScreen();
  });

  test('closes when another admin gets the request', async () => {
    const { refetchQueries } = await renderReview(api);
    await pressButton(opener);
    expect(screen.getByText(title)).toBeOnTheScreen();
    api.setResponse(
      'GET /admin/requests/1',
      buildReviewResponse({ assignedAdminId: 'other-admin' }),
    );
    refetchQueries();
    await screen.findByText(/you can only read it/);
    expect(screen.queryByText(title)).toBeNull();
  });
});

test('shows the success of an approval whose response is lost', async () => {
  loseResponse('approve', { status: 'approved' });
  await renderReview(api);
  await confirmApproval();
  expect(await screen.findByText('Request approved')).toBeOnTheScreen();
});

test('does not confirm a lost approval from another admin’s approval', async () => {
  loseResponse('approve', {
    status: 'approved',
    assignedAdminId: 'other-admin',
  });
  await renderReview(api);
  await confirmApproval();
  await screen.findByText('Approved');
  expect(screen.queryByText('Request approved')).toBeNull();
});

test('shows the success of a rejection whose response is lost', async () => {
  loseResponse('reject', { status: 'rejected' });
  await renderReview(api);
  await confirmRejection();
  expect(await screen.findByText('Request rejected')).toBeOnTheScreen();
});

test('does not call the note unsent on leaving after a lost rejection', async () => {
  api.setResponse('POST /admin/requests/1/reject', { isLost: true });
  await renderReview(api);
  await confirmRejection();
  await screen.findByText(/can’t tell yet/);
  await pressButton('Close');
  await pressButton('Back');
  expect(screen.getByText(/may already have gone through/)).toBeOnTheScreen();
});

test('returns to the queue after a release whose response is lost', async () => {
  loseResponse('release', { status: 'pending', assignedAdminId: null });
  const { getRouteName } = await renderReview(api);
  await confirmRelease();
  await waitFor(() => expect(getRouteName()).toBe('Tabs'));
});

test('starts no second resend while one is running', async () => {
  const institutions = ['Harbour Bank', 'City Water'].map(name =>
    buildInstitution({ name }),
  );
  const notifications = institutions.map(({ id }) =>
    buildNotification({ institutionId: id, status: 'failed' }),
  );
  api.setResponse(
    `POST /admin/notifications/${notifications[0].id}/resend`,
    () => new Promise(() => {}),
  );
  await renderReview(api, {
    status: 'approved',
    institutions,
    institutionIds: institutions.map(({ id }) => id),
    notifications,
  });

  await pressButton('Resend: Harbour Bank');

  expect(
    screen.getByRole('button', { name: 'Resend: City Water' }),
  ).toBeDisabled();
});

describe('Next request', () => {
  const listClaimIds = () =>
    api.listCalls(claimRoute).map(({ query }) => query.claimId);

  async function renderRun(pendingCount: number) {
    api.setResponse('GET /admin/requests/counts', {
      body: { pending: pendingCount },
    });
    api.setResponse(
      'GET /admin/requests/2',
      buildReviewResponse({
        id: '2',
        requesterName: 'Hana Sato',
        status: 'withdrawn',
      }),
    );
    return renderReview(api, { status: 'withdrawn' });
  }

  async function claimSuccessfully() {
    api.setResponse(
      claimRoute,
      buildReviewResponse({
        id: '2',
        requesterName: 'Hana Sato',
        status: 'withdrawn',
      }),
    );
    await userEvent.press(
      await screen.findByRole('button', { name: 'Next request' }),
    );
    await screen.findByRole('heading', { name: 'Hana Sato' });
  }

  test('repeats a lost claim, although it took the last pending request', async () => {
    api.setResponse(claimRoute, () => {
      api.setResponse('GET /admin/requests/counts', { body: { pending: 0 } });
      return { isLost: true };
    });
    await renderRun(1);
    await screen.findByText('1 request is waiting');
    await pressButton('Next request');
    await waitFor(() =>
      expect(screen.queryByText('1 request is waiting')).not.toBeOnTheScreen(),
    );
    await claimSuccessfully();
    expect(listClaimIds()).toEqual([expect.any(String), listClaimIds()[0]]);
  });

  test('repeats a claim that was left with Back', async () => {
    let respond = (_response: StubResponse) => {};
    api.setResponse(
      claimRoute,
      () => new Promise(resolve => (respond = resolve)),
    );
    const { navigation } = await renderRun(2);
    await pressButton('Next request');
    await waitFor(() => expect(listClaimIds()).toHaveLength(1));
    await pressButton('Back');
    respond(buildReviewResponse({ id: '2' }));
    act(() => navigation.navigate('ReviewRequest', { requestId: '1' }));
    await claimSuccessfully();
    expect(listClaimIds()).toEqual([expect.any(String), listClaimIds()[0]]);
  });

  test('starts a new claim once the last one has opened', async () => {
    await renderRun(2);
    await claimSuccessfully();
    await pressButton('Next request');
    await waitFor(() => expect(new Set(listClaimIds()).size).toBe(2));
  });

  test('ends the run with the admin’s unfinished reviews, which open on a tap', async () => {
    api.setResponse('GET /admin/requests/assigned', {
      body: buildPage([
        buildQueueItem({ id: '2', requesterName: 'Hana Sato' }),
      ]),
    });
    await renderRun(0);
    await screen.findByText(/You still have 1 in review/);
    await pressButton('Hana Sato, RA-7K2M-9QXD');
    expect(
      await screen.findByRole('heading', { name: 'Hana Sato' }),
    ).toBeOnTheScreen();
  });

  test('does not report the end of the run when the unfinished reviews cannot be listed', async () => {
    api.setResponse('GET /admin/requests/assigned', { status: 500 });
    await renderRun(0);
    await screen.findByText(/^Couldn’t check for reviews/);
    expect(screen.queryByText(/No more requests/)).toBeNull();
  });
});
