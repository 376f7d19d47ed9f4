import { screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { getButton } from '../../../../test/drafts';
import { buildMoveNotification } from '../../../../test/factories';
import {
  pressButton,
  setUpRequestDetail,
} from '../../../../test/request-detail';
import type { MoveNotification } from '../../../types/api';

const api = setUpApiStub();
const { serveRequest, renderDetail, deferResponse } = setUpRequestDetail(api);

const timestamp = '2027-01-11T09:00:00Z';
const notFound = buildMoveNotification({
  id: 'n1',
  progress: 'needs_you',
  institutionResponse: 'customer_not_found',
  respondedAt: timestamp,
});
const sorted = { ...notFound, progress: 'done', sortedAt: timestamp } as const;
const reissued = buildMoveNotification({
  institutionId: notFound.institutionId,
  customerReference: '12345678',
  reissuesLeft: 1,
});
const confirmed = buildMoveNotification({
  institutionName: 'City Water',
  progress: 'done',
  institutionResponse: 'updated',
});

const buildMove = (...moveNotifications: MoveNotification[]) => ({
  status: 'approved' as const,
  moveNotifications,
});

test('collapses the done notices while another needs the requester', async () => {
  await renderDetail(buildMove(notFound, confirmed));
  expect(screen.getByText('Harbour Bank')).toBeVisible();
  expect(screen.queryByText('City Water')).toBeNull();
});

test('expands the done notices', async () => {
  await renderDetail(buildMove(notFound, confirmed));
  await pressButton('Show what is done');
  expect(screen.getByText('City Water')).toBeVisible();
});

test('offers no action offline', async () => {
  await renderDetail(buildMove(notFound), { isOnline: false });
  expect(getButton('Fix and resend: Harbour Bank')).toBeDisabled();
  expect(getButton('I’ve sorted it: Harbour Bank')).toBeDisabled();
});

test('offers the actions of a waiting notice once its row is opened', async () => {
  await renderDetail(buildMove(reissued));
  await pressButton('Harbour Bank, Sent');
  expect(getButton('Fix and resend: Harbour Bank')).toBeEnabled();
});

describe('I’ve sorted it', () => {
  const route = 'PUT /notifications/n1/sorted';
  const markSorted = () => pressButton('I’ve sorted it: Harbour Bank');

  test('is not shown as a confirmation', async () => {
    await renderDetail(buildMove(sorted));
    expect(screen.getByText(/Not confirmed by them/)).toBeVisible();
    expect(screen.queryByText('Confirmed')).toBeNull();
  });

  test('is undone', async () => {
    await renderDetail(buildMove(sorted));
    api.setResponse('DELETE /notifications/n1/sorted', { body: notFound });
    serveRequest(buildMove(notFound));
    await pressButton('Undo: Harbour Bank');
    expect(await screen.findByText('1 needs you')).toBeVisible();
  });

  test('locks the screen and shows no success during a slow call', async () => {
    await renderDetail(buildMove(notFound));
    const respond = deferResponse(route);
    await markSorted();
    await markSorted();
    expect(getButton('Fix and resend: Harbour Bank')).toBeDisabled();
    expect(screen.getByText('1 needs you')).toBeVisible();

    serveRequest(buildMove(sorted));
    respond({ body: sorted });
    expect(await screen.findByText(/Marked as sorted/)).toBeVisible();
    expect(api.listCalls(route)).toHaveLength(1);
  });

  test('succeeds when a call whose response was lost has been applied', async () => {
    await renderDetail(buildMove(notFound));
    api.setResponse(route, { isLost: true });
    serveRequest(buildMove(sorted));
    await markSorted();
    expect(await screen.findByText(/Marked as sorted/)).toBeVisible();
  });

  test('shows a failure beside the row', async () => {
    await renderDetail(buildMove(notFound));
    api.setResponse(route, { status: 500 });
    await markSorted();
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Something went wrong/,
    );
  });
});

describe('Fix and resend', () => {
  const route = 'POST /notifications/n1/reissue';
  const resendNotice = () => pressButton('Resend to Harbour Bank');

  async function enterReference(text: string) {
    const context = await renderDetail(buildMove(notFound));
    await pressButton('Fix and resend: Harbour Bank');
    await userEvent.paste(screen.getByLabelText('Account number'), text);
    return context;
  }

  test('is not offered after the last allowed reissue', async () => {
    await renderDetail(buildMove({ ...notFound, reissuesLeft: 0 }));
    expect(screen.queryByText('Fix and resend')).toBeNull();
    expect(screen.getByText(/Contact them/)).toBeVisible();
  });

  test.each([
    [' 12345687 ', /already have this one/],
    ['1'.repeat(65), /64 characters or fewer/],
  ])(
    'rejects the reference "%s" without a call',
    async (text, expectedError) => {
      await enterReference(text);
      await resendNotice();
      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      expect(api.listCalls(route)).toEqual([]);
    },
  );

  test('sends one call, and cannot be closed until it ends', async () => {
    await enterReference('12345678 ');
    const respond = deferResponse(route);
    await resendNotice();
    await resendNotice();
    expect(getButton('Close')).toBeDisabled();

    serveRequest(buildMove(reissued));
    respond({ body: reissued });
    expect(await screen.findByText(/A new notice is on its way/)).toBeVisible();
    expect(api.listCalls(route)).toMatchObject([
      { body: { customerReference: '12345678' } },
    ]);
  });

  test('succeeds when a call whose response was lost has been applied', async () => {
    await enterReference('12345678');
    api.setResponse(route, { isLost: true });
    serveRequest(buildMove(reissued));
    await resendNotice();
    expect(await screen.findByText(/A new notice is on its way/)).toBeVisible();
  });

  test('keeps the text and the old notice’s id after another device has resent', async () => {
    const { changeRequest } = await enterReference('99990000');
    await changeRequest(buildMove(reissued));
    api.setResponse(route, {
      status: 409,
      body: { code: 'notice_superseded' },
    });
    await resendNotice();
    expect(await screen.findByRole('alert')).toBeVisible();
    expect(screen.getByDisplayValue('99990000')).toBeVisible();
    expect(api.listCalls(route)).toHaveLength(1);
  });
});
