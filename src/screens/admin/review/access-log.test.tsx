import { screen } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildAuditEvent,
  buildDocument,
  buildInstitution,
  buildReview,
} from '../../../../test/factories';
import { pressButton, renderReview } from '../../../../test/review-screen';
import type { AccessEntry, RequestDetail } from '../../../types/api';

const api = setUpApiStub();

function renderAccessLog(
  entries: Partial<AccessEntry>[],
  overrides: Partial<RequestDetail> = {},
) {
  const accessLog = entries.map((entry, id): AccessEntry => ({
    id,
    action: 'request_viewed',
    actorId: 'colleague',
    actorName: 'Amara Diallo',
    at: '2027-03-02T10:00:00Z',
    ...entry,
  }));
  return renderReview(api, {
    review: buildReview({
      accessLog,
      removedFileNames: { removed: 'lease.pdf' },
    }),
    ...overrides,
  });
}

const listTexts = (pattern: RegExp) =>
  screen.getAllByText(pattern).map(text => text.props.children);

test('collapses the views into one row that names their only admin', async () => {
  await renderAccessLog([{}, {}]);
  expect(
    screen.getByRole('button', { name: 'Viewed by Amara Diallo' }),
  ).toBeCollapsed();
  expect(screen.queryByText('Viewed the request')).toBeNull();
});

test('collapsed row counts admins, not views', async () => {
  await renderAccessLog([{}, {}, { actorId: 'other' }]);
  expect(screen.getByText('Viewed by 2 admins')).toBeVisible();
});

test('expanded row lists each read with its document, newest first', async () => {
  const bill = buildDocument({ previewStatus: 'failed', fileName: 'bill.pdf' });
  await renderAccessLog(
    [
      {},
      { action: 'preview_viewed', documentId: 'removed' },
      { action: 'preview_viewed', documentId: 'erased' },
      { action: 'document_downloaded', documentId: bill.id },
    ],
    { documents: [bill] },
  );
  await pressButton('Viewed by Amara Diallo');
  expect(listTexts(/^(Viewed the|Previewed|Opened the)/)).toEqual([
    'Opened the original of bill.pdf',
    'Previewed an erased document',
    'Previewed lease.pdf',
    'Viewed the request',
  ]);
});

test('deleted admin is shown as a deleted user', async () => {
  await renderAccessLog([{ actorName: null }]);
  expect(screen.getByText('Viewed by Deleted user')).toBeVisible();
});

test('dismissal is a timeline event in time order, and not a view', async () => {
  const bank = buildInstitution({ name: 'Harbour Bank' });
  await renderAccessLog(
    [{ action: 'fraud_report_dismissed', institutionId: bank.id }],
    {
      institutions: [bank],
      auditEvents: [
        buildAuditEvent({ action: 'submitted', at: '2027-03-01T10:00:00Z' }),
        buildAuditEvent({ action: 'cancelled', at: '2027-03-03T10:00:00Z' }),
      ],
    },
  );
  expect(listTexts(/^(Submitted|Fraud report .*|Move cancelled)$/)).toEqual([
    'Submitted',
    'Fraud report from Harbour Bank dismissed',
    'Move cancelled',
  ]);
  expect(screen.getByText('By Amara Diallo')).toBeVisible();
  expect(screen.queryByText(/^Viewed by/)).toBeNull();
});
