import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { getButton } from '../../../../test/drafts';
import { buildUnlistedNotice } from '../../../../test/household';
import {
  pressButton,
  setUpRequestDetail,
} from '../../../../test/request-detail';
import type { UnlistedNotice } from '../../../types/api';

const api = setUpApiStub();
const { serveRequest, renderDetail, deferResponse } = setUpRequestDetail(api);
const timestamp = '2027-01-11T09:00:00Z';
const sorted = { progress: 'done', sortedAt: timestamp } as const;

const buildMove = (overrides: Partial<UnlistedNotice> = {}) => ({
  status: 'approved' as const,
  moveNotifications: [],
  unlistedNotices: [buildUnlistedNotice(overrides)],
});

const buildCancelledMove = (overrides: Partial<UnlistedNotice> = {}) => ({
  ...buildMove({ progress: 'closed', isCancelled: true, ...overrides }),
  cancelledAt: timestamp,
});

describe('Share', () => {
  const route = 'POST /unlisted-notices/u1/share';
  const label = 'Share notice: Alder Gym';
  const url = 'https://readdress.test/notices/token';
  const body = { url, subject: 'Change of address', message: `Check ${url}` };
  const expectedContents = [{ subject: body.subject, text: body.message }];

  test('locks the screen during a slow call, and opens the share sheet once', async () => {
    const { device } = await renderDetail(buildMove());
    const respond = deferResponse(route);
    await pressButton(label);
    await pressButton(label);
    expect(getButton('I’ve sorted it: Alder Gym')).toBeDisabled();

    respond({ body });
    await waitFor(() =>
      expect(device.getState().sharedContents).toEqual(expectedContents),
    );
    expect(api.listCalls(route)).toHaveLength(1);
  });

  test('shares nothing after a lost response', async () => {
    const { device } = await renderDetail(buildMove());
    api.setResponse(route, { isLost: true });
    await pressButton(label);
    expect(await screen.findByRole('alert')).toBeVisible();
    expect(device.getState().sharedContents).toEqual([]);
  });

  test('succeeds on a retry after a lost response', async () => {
    const { device } = await renderDetail(buildMove());
    api.setResponse(route, { isLost: true });
    await pressButton(label);
    await screen.findByRole('alert');

    api.setResponse(route, { body });
    await pressButton(label);
    await waitFor(() =>
      expect(device.getState().sharedContents).toEqual(expectedContents),
    );
  });

  test('reports a share sheet that fails to open', async () => {
    await renderDetail(buildMove(), { failSharing: true });
    api.setResponse(route, { body });
    await pressButton(label);
    expect(await screen.findByText(/Something went wrong/)).toBeVisible();
  });

  test('is disabled offline', async () => {
    await renderDetail(buildMove(), { isOnline: false });
    expect(getButton(label)).toBeDisabled();
  });

  test('leaves the row under Needs you, without claiming that it was sent', async () => {
    await renderDetail(buildMove({ sharedAt: timestamp }));
    expect(screen.getByText('1 needs you')).toBeVisible();
    expect(screen.queryByText('Sent')).toBeNull();
  });
});

describe('I’ve sorted it', () => {
  test('succeeds when a call whose response was lost has been applied', async () => {
    await renderDetail(buildMove());
    api.setResponse('PUT /unlisted-notices/u1/sorted', { isLost: true });
    serveRequest(buildMove(sorted));
    await pressButton('I’ve sorted it: Alder Gym');
    expect(await screen.findByText(/Marked as sorted/)).toBeVisible();
    expect(screen.getByText(/Not confirmed by them/)).toBeVisible();
  });

  test('is undone', async () => {
    await renderDetail(buildMove(sorted));
    api.setResponse('DELETE /unlisted-notices/u1/sorted', {
      body: buildUnlistedNotice(),
    });
    serveRequest(buildMove());
    await pressButton('Undo: Alder Gym');
    expect(await screen.findByText('No longer marked as sorted')).toBeVisible();
  });

  test('shows a change made on another device', async () => {
    const { changeRequest } = await renderDetail(buildMove());
    await changeRequest(buildMove(sorted));
    expect(screen.getByText('1 done')).toBeVisible();
  });
});

test('offers to share the correction of a corrected move', async () => {
  await renderDetail(buildMove({ isCorrected: true, sharedAt: timestamp }));
  expect(getButton('Share the correction: Alder Gym')).toBeEnabled();
});

test('warns before a cancellation that a shared notice gets no email', async () => {
  await renderDetail(buildMove({ sharedAt: timestamp }));
  await pressButton('Change this move');
  await pressButton('Cancel this move');
  expect(screen.getByText(/We can’t email Alder Gym/)).toBeOnTheScreen();
});

test('offers only the cancellation of a cancelled notice that was shared', async () => {
  await renderDetail(buildCancelledMove({ sharedAt: timestamp }));
  expect(screen.getAllByRole('button', { name: /Alder Gym/ })).toEqual([
    getButton('Share the cancellation: Alder Gym'),
  ]);
});

test('offers no action for a cancelled notice that was never shared', async () => {
  await renderDetail(buildCancelledMove());
  expect(screen.getByText(/If you told them of the move/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Alder Gym/ })).toBeNull();
});
