import { renderHookAsync } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDocument,
  buildInstitution,
  buildRequest,
  buildReview,
  newAddress,
} from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { createProviders } from '../../../../test/render';
import type { RequestDetail } from '../../../types/api';
import { useVersionChanges } from './useVersionChanges';

const api = setUpApiStub();

const previous = buildRequest({
  institutions: [
    buildInstitution({ id: 'bank' }),
    buildInstitution({ id: 'school', name: 'Alder School' }),
  ],
  institutionIds: ['bank'],
  documents: [buildDocument({ id: 'bill' })],
  customerReferences: { bank: '1' },
});

async function listChanges(overrides: Partial<RequestDetail>) {
  const { wrapper } = await createProviders({
    services: createFakeServices({ apiUrl: api.url }),
  });
  const { result } = await renderHookAsync(
    () => useVersionChanges(previous, { ...previous, ...overrides }),
    { wrapper },
  );
  return result.current;
}

test('finds nothing in an identical version', async () => {
  expect(await listChanges({})).toEqual([]);
});

test.each<Partial<RequestDetail['newAddress']>>([
  { city: 'BRISTOL' },
  { line2: 'Flat 3' },
])('reports the previous address after the change %j', async change => {
  expect(
    await listChanges({ newAddress: { ...newAddress, ...change } }),
  ).toEqual([
    expect.stringMatching(
      /^The new address was 48 Alder Grove, Flat 2, Bristol/,
    ),
  ]);
});

test.each<[string, Partial<RequestDetail>]>([
  [
    'New document: lease.pdf',
    {
      documentIds: ['bill', 'lease'],
      documents: [buildDocument({ id: 'lease', fileName: 'lease.pdf' })],
    },
  ],
  [
    'Document removed: bill.pdf',
    {
      documentIds: [],
      documents: [],
      review: buildReview({ removedFileNames: { bill: 'bill.pdf' } }),
    },
  ],
  ['The name was Maya Okafor', { requesterName: 'Maya Reed' }],
  ['The date was 1 Feb 2027', { effectiveDate: '2030-01-01' }],
  ['The move had no end date', { endDate: '2030-01-01' }],
  ['Added Alder School', { institutionIds: ['bank', 'school'] }],
  ['Removed Harbour Bank', { institutionIds: [], customerReferences: {} }],
  ['Added Alder Gym (not listed)', { unlistedInstitutionNames: ['Alder Gym'] }],
  [
    'The reference for Harbour Bank was 1, and is now 2',
    { customerReferences: { bank: '2' } },
  ],
  ['The message changed', { userMessage: 'Here is the whole page.' }],
])('reports only "%s"', async (expected, overrides) => {
  expect(await listChanges(overrides)).toEqual([expected]);
});
