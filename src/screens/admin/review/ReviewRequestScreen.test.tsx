import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildInstitution,
  buildPage,
  buildRequest,
  buildReview,
} from '../../../../test/factories';
import {
  admin,
  buildReviewResponse,
  getNoteField,
  pressButton,
  renderReview,
} from '../../../../test/review-screen';

const api = setUpApiStub();
const note = 'Please add the second page.';

async function leaveUnsentNote() {
  await pressButton('Reject');
  await userEvent.paste(getNoteField(), note);
  await pressButton('Close');
}

test('does not open the admin’s own request', async () => {
  await renderReview(api, {
    status: 'pending',
    userId: admin.id,
    assignedAdminId: null,
  });
  expect(screen.getByText(/This is your own request/)).toBeOnTheScreen();
  expect(api.listCalls('POST /admin/requests/1/open')).toEqual([]);
});

test('offers to start the review when opening fails', async () => {
  api.setResponse('POST /admin/requests/1/open', { status: 500 });
  await renderReview(api, { status: 'pending', assignedAdminId: null });
  expect(
    await screen.findByText('Something went wrong, try again'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start review' })).toBeEnabled();
});

test.each([
  ['Email maya?cc=x@example.com', 'mailto:maya%3Fcc%3Dx@example.com'],
  ['Call +447700900123', 'tel:+447700900123'],
])('"%s" opens %s', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderReview(api, {
    review: buildReview({ requesterEmail: 'maya?cc=x@example.com' }),
  });
  await userEvent.press(screen.getByRole('link', { name }));
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['too_large', /too large to email/],
  ['not_ready', /Still being prepared/],
  ['failed', /couldn’t be prepared/],
] as const)(
  '"Attach documents" is unavailable, with the reason, when %s',
  async (attachmentState, expectedReason) => {
    await renderReview(api, { review: buildReview({ attachmentState }) });
    await pressButton('Approve');
    expect(
      screen.getByRole('checkbox', { name: 'Attach documents' }),
    ).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  },
);

test('warns before approval that a deactivated institution is still emailed', async () => {
  await renderReview(api, {
    institutions: [
      buildInstitution({ name: 'Old Mill School', active: false }),
    ],
  });
  await pressButton('Approve');
  expect(
    screen.getByText(/^Old Mill School was deactivated.*still be emailed/),
  ).toBeOnTheScreen();
});

test('keeps the note when the rejection fails', async () => {
  api.setResponse('POST /admin/requests/1/reject', {
    status: 409,
    body: { code: 'version_mismatch', message: '' },
  });
  await renderReview(api);
  await pressButton('Reject');
  await userEvent.paste(getNoteField(), note);
  await pressButton('Reject and send note');
  expect(await screen.findByText(/has a newer version/)).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue(note);
});

test('keeps the note when the sheet is closed', async () => {
  await renderReview(api);
  await leaveUnsentNote();
  await pressButton('Reject');
  expect(getNoteField()).toHaveDisplayValue(note);
});

test('asks before leaving with an unsent note', async () => {
  await renderReview(api);
  await leaveUnsentNote();
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('warns of an unsent note before a release', async () => {
  await renderReview(api);
  await leaveUnsentNote();
  await pressButton('More actions');
  expect(screen.getByText(/Your note to the requester/)).toBeOnTheScreen();
});

test('does not ask about the unsent note after a release', async () => {
  api.setResponse(
    'POST /admin/requests/1/release',
    buildReviewResponse({ status: 'pending', assignedAdminId: null }),
  );
  const { getRouteName } = await renderReview(api);
  await leaveUnsentNote();
  await pressButton('More actions');
  await pressButton('Release to the queue');
  await waitFor(() => expect(getRouteName()).toBe('Tabs'));
});

test('leaves without asking once another admin has the request', async () => {
  const { getRouteName, refetchQueries } = await renderReview(api);
  await leaveUnsentNote();
  api.setResponse(
    'GET /admin/requests/1',
    buildReviewResponse({ assignedAdminId: 'other-admin' }),
  );
  refetchQueries();
  await screen.findByText(/you can only read it/);
  await pressButton('Back');
  expect(getRouteName()).toBe('Tabs');
});

test('offers Next again when a request arrives after the queue was empty', async () => {
  api.setResponse('GET /admin/requests/counts', { body: { pending: 1 } });
  api.setResponse('GET /admin/requests/assigned', { body: buildPage([]) });
  api.setResponse('POST /admin/requests/claim-next', {
    status: 404,
    body: { code: 'queue_empty', message: '' },
  });
  const { refetchQueries } = await renderReview(api, { status: 'withdrawn' });
  await screen.findByText('1 request is waiting');
  await pressButton('Next request');
  await screen.findByText('No more requests are waiting for you');
  api.setResponse('GET /admin/requests/counts', { body: { pending: 2 } });
  refetchQueries();
  expect(
    await screen.findByRole('button', { name: 'Next request' }),
  ).toBeOnTheScreen();
});

test('does not compare the erased versions of a deleted requester', async () => {
  const { refetchQueries } = await renderReview(api);
  api.setResponse(
    'GET /admin/requests/1',
    buildReviewResponse({
      status: 'rejected',
      version: 2,
      earlierVersions: [buildRequest({ documents: [] })],
      review: buildReview({ requesterDeleted: true }),
    }),
  );
  refetchQueries();
  await screen.findByRole('heading', { name: 'Deleted user' });
  expect(screen.queryByText('What has changed')).toBeNull();
});
