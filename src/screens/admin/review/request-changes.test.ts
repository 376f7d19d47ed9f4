import {
  buildDocument,
  buildRequest,
  buildReview,
  newAddress,
} from '../../../../test/factories';
import { buildProofCheck } from '../../../../test/proof-checks';
import type { RequestVersion } from '../../../types/api';
import {
  findInitialDocumentIndex,
  listVersionChanges,
  markChangedLines,
  markRemovedLines,
} from './request-changes';

test('marks only the lines that differ by more than case', () => {
  expect(
    markChangedLines(['12 Mill Lane', 'Leeds'], ['48 Alder Grove', 'LEEDS']),
  ).toEqual([
    { text: '48 Alder Grove', isChanged: true },
    { text: 'LEEDS', isChanged: false },
  ]);
});

test('marks a dropped line when nothing else differs', () => {
  expect(markRemovedLines(['Flat 2', 'Leeds'], ['Leeds'])).toEqual([
    { text: 'Flat 2', isRemoved: true },
    { text: 'Leeds', isRemoved: false },
  ]);
});

test('marks no dropped line when the new address has a changed one', () => {
  expect(markRemovedLines(['Leeds'], ['Bristol'])).toEqual([
    { text: 'Leeds', isRemoved: false },
  ]);
});

describe('listVersionChanges', () => {
  const previous = buildRequest({
    institutionIds: ['bank'],
    documentIds: ['bill'],
    customerReferences: { bank: '1' },
  });

  test('finds nothing in an identical version', () => {
    expect(listVersionChanges(previous, { ...previous })).toEqual([]);
  });

  test('reports an address that differs only in case', () => {
    const current = {
      ...previous,
      newAddress: { ...newAddress, city: 'BRISTOL' },
    };
    expect(listVersionChanges(previous, current)).toEqual([
      { kind: 'newAddress', previousAddress: newAddress },
    ]);
  });

  test.each<[string, Partial<RequestVersion>, object]>([
    ['documentsAdded', { documentIds: ['bill', 'lease'] }, { ids: ['lease'] }],
    ['documentsRemoved', { documentIds: [] }, { ids: ['bill'] }],
    [
      'name',
      { requesterName: 'Maya Reed' },
      { previousValue: previous.requesterName },
    ],
    [
      'newAddress',
      { newAddress: { ...newAddress, line2: 'Flat 3' } },
      { previousAddress: newAddress },
    ],
    [
      'effectiveDate',
      { effectiveDate: '2030-01-01' },
      { previousValue: previous.effectiveDate },
    ],
    [
      'institutionsAdded',
      { institutionIds: ['bank', 'school'] },
      { ids: ['school'] },
    ],
    [
      'institutionsRemoved',
      { institutionIds: [], customerReferences: {} },
      { ids: ['bank'] },
    ],
    [
      'customerReference',
      { customerReferences: { bank: '2' } },
      { institutionId: 'bank', previousValue: '1', value: '2' },
    ],
    ['userMessage', { userMessage: 'Here is the whole page.' }, {}],
  ])('reports %s alone', (kind, overrides, details) => {
    expect(listVersionChanges(previous, { ...previous, ...overrides })).toEqual(
      [{ kind, ...details }],
    );
  });
});

test('prefers a resubmission’s new document to an earlier one that matches better', () => {
  const request = buildRequest({
    documents: [buildDocument({ id: 'old' }), buildDocument({ id: 'new' })],
    review: buildReview({ proofCheck: buildProofCheck('old') }),
  });
  const earlierVersions = [{ ...request, documentIds: ['old'] }];
  expect(findInitialDocumentIndex({ ...request, earlierVersions })).toBe(1);
});
