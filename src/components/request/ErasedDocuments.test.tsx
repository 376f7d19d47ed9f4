import { screen } from '@testing-library/react-native';
import { buildAuditEvent, buildRequest } from '../../../test/factories';
import { renderWithProviders } from '../../../test/render';
import { ErasedDocuments } from './ErasedDocuments';

const erasure = buildAuditEvent({
  action: 'documents_erased',
  version: 1,
  at: '2026-03-04T12:00:00Z',
});

test('says when the documents were erased', async () => {
  const request = buildRequest({ version: 1, auditEvents: [erasure] });
  await renderWithProviders(<ErasedDocuments request={request} />);

  expect(screen.getByText(/ended on 4 Mar 2026/)).toBeOnTheScreen();
});

test('shows nothing for a version that was submitted after the erasure', async () => {
  const request = buildRequest({ version: 2, auditEvents: [erasure] });
  await renderWithProviders(<ErasedDocuments request={request} />);

  expect(screen.queryByText(/erased/)).toBeNull();
});
