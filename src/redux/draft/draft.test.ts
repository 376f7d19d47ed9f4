import { setUpApiStub } from '../../../test/api-stub';
import { buildDraft, createDraftStore } from '../../../test/drafts';
import { buildInstitution, buildRequest } from '../../../test/factories';
import { createProviders } from '../../../test/render';
import { blankDraft } from './draft';
import {
  draftSlice,
  fieldChanged,
  institutionsSelected,
  selectDraft,
  stepOpened,
} from './draft-slice';
import { createResubmissionDraft } from './start-thunks';
import { toRequestContent } from './submit-thunk';

const api = setUpApiStub();
const { reducer } = draftSlice;

test('offers no draft to continue before the user enters something', () => {
  const draft = reducer(blankDraft, stepOpened('NewAddress'));
  expect(selectDraft({ draft })).toBeNull();
});

test('offers the draft after an edit', () => {
  const draft = reducer(blankDraft, fieldChanged({ userMessage: 'Hello' }));
  expect(selectDraft({ draft })).toBe(draft);
});

test('restores the draft after a restart', async () => {
  const draft = buildDraft({ userMessage: 'Hello' });
  const { services, controller } = await createDraftStore(api, draft);
  await controller.getScope()?.close();

  const { store } = await createProviders({ services });

  expect(store.getState().draft).toMatchObject(draft);
});

test('selects at most 20 institutions', () => {
  const institutions = Array.from({ length: 21 }, () => buildInstitution());
  const draft = reducer(blankDraft, institutionsSelected({ institutions }));
  expect(draft.institutions).toEqual(institutions.slice(0, 20));
});

test('keeps a typed customer reference over that of an earlier request', () => {
  const bank = buildInstitution();
  const draft = reducer(
    { ...blankDraft, customerReferences: { [bank.id]: 'typed' } },
    institutionsSelected({
      institutions: [bank],
      earlierCustomers: {
        [bank.id]: [{ memberName: null, reference: 'earlier' }],
      },
    }),
  );
  expect(draft.customerReferences).toEqual({ [bank.id]: 'typed' });
});

test('does not send the customer reference of a deselected institution', () => {
  const draft = buildDraft({ customerReferences: { deselected: '123' } });
  expect(toRequestContent(draft).customerReferences).toEqual({});
});

test('prefills a resubmission with the institutions of the latest version only', () => {
  const [kept, dropped] = [buildInstitution(), buildInstitution()];
  const request = buildRequest({
    institutions: [kept, dropped],
    institutionIds: [kept.id],
  });
  expect(createResubmissionDraft(request).institutions).toEqual([kept]);
});
