import {
  buildDocument,
  buildRequest,
  buildReview,
} from '../../../../test/factories';
import { buildProofCheck } from '../../../../test/proof-checks';

import {
  findInitialDocumentIndex,
  listChangedLines,
  listRemovedLines,
} from './request-changes';

test('lists only the lines that differ by more than case', () => {
  expect(
    listChangedLines(['12 Mill Lane', 'Leeds'], ['48 Alder Grove', 'LEEDS']),
  ).toEqual(['48 Alder Grove']);
});

test('lists a dropped line when nothing else differs', () => {
  expect(listRemovedLines(['Flat 2', 'Leeds'], ['Leeds'])).toEqual(['Flat 2']);
});

test('lists no dropped line when the new address has a changed one', () => {
  expect(listRemovedLines(['Leeds'], ['Bristol'])).toEqual([]);
});

test('prefers a resubmission’s new document to an earlier one that matches better', () => {
  const request = buildRequest({
    documents: [buildDocument({ id: 'old' }), buildDocument({ id: 'new' })],
    review: buildReview({ proofCheck: buildProofCheck('old') }),
  });
  const earlierVersions = [{ ...request, documentIds: ['old'] }];
  expect(findInitialDocumentIndex({ ...request, earlierVersions })).toBe(1);
});
