import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildAuditEvent,
  buildDocument,
  buildInstitution,
  buildRequest,
  buildReview,
} from '../../../../test/factories';
import { pressButton, renderReview } from '../../../../test/review-screen';

const api = setUpApiStub();
const bill = buildDocument({ previewStatus: 'failed', pageCount: 3 });
const lease = buildDocument({ previewStatus: 'failed', fileName: 'lease.pdf' });

test('gives a changed address line the colours of an unchanged one', async () => {
  await renderReview(api);
  const unchangedStyle = StyleSheet.flatten(
    screen.getAllByText('United Kingdom')[1].props.style,
  );
  expect(screen.getByText('48 Alder Grove')).toHaveStyle({
    color: unchangedStyle.color,
    backgroundColor: undefined,
  });
});

test('counts documents and pages apart from the file name', async () => {
  await renderReview(api, { documents: [bill, lease] });
  expect(screen.getByText('Document 1 of 2 · 3 pages')).toBeVisible();
});

test('gives the viewer every document', async () => {
  const { navigation } = await renderReview(api, { documents: [bill, lease] });
  await pressButton('Open full screen');
  expect(navigation.getCurrentRoute()?.params).toMatchObject({
    source: bill,
    documents: [bill, lease],
  });
});

test('opens a resubmission on its new document', async () => {
  await renderReview(api, {
    documents: [bill, lease],
    earlierVersions: [buildRequest({ documents: [bill] })],
  });
  expect(screen.getByRole('button', { name: 'View lease.pdf' })).toBeVisible();
});

test('names the removed file of a resubmission', async () => {
  await renderReview(api, {
    documents: [lease],
    earlierVersions: [buildRequest({ documents: [bill] })],
    review: buildReview({ removedFileNames: { [bill.id]: bill.fileName } }),
  });
  expect(screen.getByText('Document removed: water-bill.pdf')).toBeVisible();
});

test('names the changed reference of a resubmission', async () => {
  const bank = buildInstitution();
  await renderReview(api, {
    institutions: [bank],
    customerReferences: { [bank.id]: 'AB-12' },
    earlierVersions: [
      buildRequest({
        institutions: [bank],
        documents: [],
        customerReferences: { [bank.id]: 'ab-12' },
      }),
    ],
  });
  expect(
    screen.getByText(
      'The reference for Harbour Bank was ab-12, and is now AB-12',
    ),
  ).toBeVisible();
});

test.each([
  ['colleague', 'By Amara Diallo'],
  ['former-admin', 'By Deleted user'],
  [null, 'Automatically'],
])('shows the actor %s as "%s" in the timeline', async (actorId, expected) => {
  await renderReview(api, {
    auditEvents: [buildAuditEvent({ action: 'released', actorId })],
    review: buildReview({ actorNames: { colleague: 'Amara Diallo' } }),
  });
  expect(screen.getByText(expected)).toBeVisible();
});
