import { setUpApiStub } from '../../../test/api-stub';
import {
  buildDraft,
  buildSubmittedRequest,
  createDraftStore,
  harbourBank,
} from '../../../test/drafts';
import {
  buildInstitution,
  buildMoveNotification,
  buildPage,
  buildRequest,
  currentAddress,
  newAddress,
} from '../../../test/factories';
import { buildUnlistedNotice } from '../../../test/household';
import { referenceApi, requestApi } from '../api';
import { blankDraft, type Draft } from './draft';
import {
  customerChanged,
  draftSlice,
  institutionDeselected,
  memberRenamed,
} from './draft-slice';
import { createMember } from './household';
import {
  createLinkedDraft,
  createResubmissionDraft,
  startMoveBackDraft,
} from './start-thunks';
import { hasSameContent, toRequestContent } from './submit-thunk';

const api = setUpApiStub();
const { reducer } = draftSlice;
const school = buildInstitution({
  name: 'Elmfield School',
  category: 'school',
});
const anika = {
  fullName: 'Anika Okafor',
  institutionIds: [school.id],
  customerReferences: { [school.id]: '4471' },
};
const householdContent = {
  endDate: '2027-09-01',
  customerReferences: { [harbourBank.id]: 'B-1' },
  householdMembers: [anika],
  householdOnlyInstitutionIds: [school.id],
  unlistedInstitutionNames: ['Alder Gym'],
};
const institutions = [harbourBank, school];
const draft = buildDraft({ ...householdContent, institutions });
const request = buildRequest({ ...householdContent, institutions });

describe('submitted content', () => {
  test('has no customer of a deselected institution', () => {
    expect(
      toRequestContent(reducer(draft, institutionDeselected(school.id))),
    ).toEqual(
      expect.objectContaining({
        householdMembers: [createMember('Anika Okafor')],
        householdOnlyInstitutionIds: [],
      }),
    );
  });

  test('has no reference of a requester who is not the customer', () => {
    const action = customerChanged({
      institutionId: harbourBank.id,
      memberIndex: null,
      isCustomer: false,
    });
    expect(toRequestContent(reducer(draft, action)).customerReferences).toEqual(
      {},
    );
  });

  test('has no end date for a permanent move', () => {
    expect(toRequestContent(buildDraft())).not.toHaveProperty('endDate');
  });
});

test('clears the declaration when a name changes', () => {
  const declared = { ...draft, isAuthorityDeclared: true };
  const renamed = reducer(
    declared,
    memberRenamed({ index: 0, fullName: 'Dev' }),
  );
  expect(renamed.isAuthorityDeclared).toBe(false);
});

test('prefills a resubmission with the household, end date and unlisted institutions', () => {
  expect(toRequestContent(createResubmissionDraft(request))).toMatchObject(
    householdContent,
  );
});

test.each(['extension', 'correction'] as const)(
  'prefills a linked %s with only the end date and the member names',
  kind => {
    const content = toRequestContent(
      createLinkedDraft('id', kind, request, []),
    );
    expect(content).toMatchObject({
      endDate: '2027-09-01',
      householdMembers: [createMember('Anika Okafor')],
      unlistedInstitutionNames: [],
    });
  },
);

test('prefills a linked draft with members from other requests of the move', () => {
  const people = ['Anika Okafor', 'Dev Okafor'].map(fullName => ({
    fullName,
    isRequester: false,
    customerReference: null,
  }));
  const source = {
    ...request,
    moveNotifications: [buildMoveNotification({ people })],
  };
  expect(
    createLinkedDraft('id', 'extension', source, []).householdMembers,
  ).toEqual(['Anika Okafor', 'Dev Okafor'].map(createMember));
});

test('moving back swaps the addresses, starts on the end date and keeps each customer', async () => {
  api.setResponse('GET /institutions', { body: buildPage(institutions) });
  const { store, getDraft } = await createDraftStore(api, blankDraft);
  await store.dispatch(referenceApi.endpoints.listInstitutions.initiate());

  store.dispatch(startMoveBackDraft(request));

  expect(getDraft()).toMatchObject({
    ...householdContent,
    currentAddress: { line1: newAddress.line1 },
    newAddress: { line1: currentAddress.line1 },
    effectiveDate: '2027-09-01',
    endDate: '',
    institutions,
    documents: [],
  });
});

test('moving back selects the institutions on a device that has not loaded their list', async () => {
  api.setResponse(`GET /requests/${request.id}`, { body: request });
  const { store, getDraft } = await createDraftStore(api, blankDraft);
  await store.dispatch(requestApi.endpoints.getRequest.initiate(request.id));

  store.dispatch(startMoveBackDraft(request));

  expect(getDraft().institutions).toEqual(institutions);
});

test('moving back from a correction keeps the unlisted institutions of its move', async () => {
  const correction = { ...request, unlistedInstitutionNames: [] };
  api.setResponse(`GET /requests/${request.id}`, {
    body: { ...correction, unlistedNotices: [buildUnlistedNotice()] },
  });
  const { store, getDraft } = await createDraftStore(api, blankDraft);
  await store.dispatch(requestApi.endpoints.getRequest.initiate(request.id));

  store.dispatch(startMoveBackDraft(correction));

  expect(getDraft().unlistedInstitutionNames).toEqual(['Alder Gym']);
});

describe('after a lost response', () => {
  const submitted = buildSubmittedRequest(draft);

  test('matches a draft that differs only in spacing', () => {
    const householdMembers = [{ ...anika, fullName: ' Anika  Okafor ' }];
    expect(hasSameContent({ ...draft, householdMembers }, submitted)).toBe(
      true,
    );
  });

  test.each<[string, Partial<Draft>]>([
    ['end date', { endDate: '' }],
    ['unlisted institution', { unlistedInstitutionNames: [] }],
    ['member', { householdMembers: [anika, createMember('Dev Okafor')] }],
    ['reference', { householdMembers: [{ ...anika, customerReferences: {} }] }],
    ['customer', { householdOnlyInstitutionIds: [] }],
  ])('does not match a draft with another %s', (_name, changes) => {
    expect(hasSameContent({ ...draft, ...changes }, submitted)).toBe(false);
  });

  test('matches an extension to which the server added a customer', () => {
    const extension: Draft = {
      ...draft,
      moveLink: { kind: 'extension', requestId: request.id },
    };
    const merged = { ...submitted, householdOnlyInstitutionIds: [] };
    expect(hasSameContent(extension, merged)).toBe(true);
  });
});
