import { renderHookAsync } from '@testing-library/react-native';
import { setUpApiStub } from '../../test/api-stub';
import {
  buildDraft,
  buildSubmittedRequest,
  createDraftStore,
  harbourBank,
  waitForQueries,
} from '../../test/drafts';
import { buildPage, buildRequest } from '../../test/factories';
import type { Draft } from '../redux/draft/draft';
import type { Request } from '../types/api';
import { useSubmittedDraft } from './useSubmittedDraft';

const api = setUpApiStub();
const sentDraft = buildDraft();
const resubmission: Draft = {
  ...sentDraft,
  origin: { kind: 'resubmission', expectedVersion: 1, adminNote: null },
};
const request = buildSubmittedRequest(sentDraft);

async function getOutcomeKind(draft: Draft, listed: Request) {
  api.setResponse('GET /requests', { body: buildPage([listed]) });
  const { store, wrapper } = await createDraftStore(api, draft);
  await renderHookAsync(() => useSubmittedDraft(), { wrapper });
  await waitForQueries(store);
  return store.getState().draftTransfer.outcome?.kind;
}

test('ends a draft as submitted once its request is listed', async () => {
  expect(await getOutcomeKind(sentDraft, request)).toBe('submitted');
});

test('ends a resubmission as submitted once the next version is listed', async () => {
  const listed = { ...request, version: 2 };
  expect(await getOutcomeKind(resubmission, listed)).toBe('submitted');
});

test('ignores differences that the server’s normalization causes', async () => {
  const draft = {
    ...sentDraft,
    userMessage: ' \n',
    customerReferences: { [harbourBank.id]: ' ' },
  };
  expect(await getOutcomeKind(draft, request)).toBe('submitted');
});

test.each<Partial<Draft>>([
  { newAddress: { ...sentDraft.newAddress, line1: '84 Al' } },
  { effectiveDate: '2020-01-01' },
  { institutions: [] },
  { customerReferences: { [harbourBank.id]: 'B-1' } },
  { documents: [] },
  { userMessage: 'One more thing' },
])('ends a draft as superseded after the change %j', async change => {
  const draft = { ...sentDraft, ...change };
  expect(await getOutcomeKind(draft, request)).toBe('superseded');
});

test('keeps a draft when another request is listed', async () => {
  expect(await getOutcomeKind(sentDraft, buildRequest())).toBeUndefined();
});

test('keeps a resubmission while the rejected version is the latest', async () => {
  const listed: Request = { ...request, status: 'rejected' };
  expect(await getOutcomeKind(resubmission, listed)).toBeUndefined();
});
