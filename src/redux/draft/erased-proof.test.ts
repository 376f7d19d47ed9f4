import { buildRequest } from '../../../test/factories';
import { getDraftSteps } from './draft';
import { createLinkedDraft, createResubmissionDraft } from './start-thunks';

test.each([
  ['extension', ['ChooseInstitutions', 'Documents', 'Review']],
  ['correction', ['NewAddress', 'Documents', 'Review']],
] as const)('%s without copied proof has a documents step', (kind, steps) => {
  const draft = createLinkedDraft('draft-id', kind, buildRequest(), []);

  expect(getDraftSteps(draft)).toEqual(steps);
});

test('resubmission without proof opens at the documents, not the review', () => {
  const request = buildRequest({ rejectReason: 'other', documents: [] });

  expect(createResubmissionDraft(request).step).toBe('Documents');
});
