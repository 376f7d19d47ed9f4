import { screen } from '@testing-library/react-native';
import { buildAdmin, buildQueueItem } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { renderWithProviders } from '../../../../test/render';
import type { QueueItem } from '../../../types/api';
import { QueueRow } from './QueueRow';
import type { QueueStatus } from './QueueTabBar';

test('names a deleted requester in the admin’s language', async () => {
  const item = buildQueueItem({
    requesterName: 'Deleted user',
    requesterDeleted: true,
  });
  await renderWithProviders(
    <QueueRow item={item} currentTime={Date.now()} tabStatus="pending" />,
    {
      user: buildAdmin(),
      services: createFakeServices({
        locale: { languageCode: 'es', regionCode: 'ES' },
      }),
    },
  );
  expect(
    await screen.findByRole('button', { name: /^Usuario eliminado,/ }),
  ).toBeOnTheScreen();
});

async function renderRow(
  overrides: Partial<QueueItem>,
  tabStatus?: QueueStatus,
) {
  await renderWithProviders(
    <QueueRow
      item={buildQueueItem(overrides)}
      currentTime={Date.now()}
      tabStatus={tabStatus}
    />,
    { user: buildAdmin() },
  );
}

const decisionTimes = {
  submittedAt: '2020-03-02T12:00:00Z',
  decidedAt: '2020-03-09T12:00:00Z',
};

test('shows the email address in a search result', async () => {
  await renderRow({ requesterEmail: 'm.okafor@example.org' });
  expect(screen.getByText(/^m.okafor@example.org/)).toBeVisible();
});

test.each([
  ['approved', /^Approved 9 Mar 2020/],
  ['rejected', /^Rejected 9 Mar 2020/],
] as const)(
  'row in the %s tab labels the time of the decision',
  async (status, expected) => {
    await renderRow({ status, ...decisionTimes }, status);
    expect(screen.getByText(expected)).toBeVisible();
  },
);

test('search result labels the time of the submission', async () => {
  await renderRow({ status: 'approved', ...decisionTimes });
  expect(screen.getByText(/^Submitted 2 Mar 2020/)).toBeVisible();
});

test.each<[Partial<QueueItem>, string]>([
  [{ replacedByRequestId: '2' }, 'Replaced'],
  [
    { replacedByRequestId: '2', cancelledAt: decisionTimes.decidedAt },
    'Cancelled',
  ],
  [{ cancelledAt: decisionTimes.decidedAt, isRecalled: true }, 'Recalled'],
])('row with %j has the one badge %s', async (overrides, expected) => {
  await renderRow({ status: 'approved', ...overrides }, 'approved');
  expect(
    screen.getByRole('button', {
      name: new RegExp(`1 institution, ${expected}$`),
    }),
  ).toBeVisible();
});

test.each<[Partial<QueueItem>, string]>([
  [{ correctsRequestId: '2' }, 'Correction'],
  [{ extendsRequestId: '2' }, 'More institutions'],
  [{ version: 2 }, 'Resubmitted'],
])('row with %j starts its summary with %s', async (overrides, expected) => {
  await renderRow(overrides, 'pending');
  expect(screen.getByText(new RegExp(`^${expected} · `))).toBeVisible();
});

test('row that has left the Pending tab keeps its submission time', async () => {
  await renderRow({ status: 'approved', ...decisionTimes }, 'pending');
  expect(screen.getByText(/^2 Mar 2020/)).toBeVisible();
  expect(screen.getByText('Approved')).toBeVisible();
});
