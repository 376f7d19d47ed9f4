import { setUpApiStub } from '../../../test/api-stub';
import { buildDraft, createDraftStore, draftId } from '../../../test/drafts';
import { buildPage, buildRequest } from '../../../test/factories';
import type { Request } from '../../types/api';
import { requestApi } from '../api';
import type { DraftOrigin } from './draft';
import { finishSupersededDraft } from './start-thunks';

const api = setUpApiStub();
const newOrigin: DraftOrigin = { kind: 'new' };
const resubmissionOrigin: DraftOrigin = {
  kind: 'resubmission',
  expectedVersion: 1,
  adminNote: null,
};

async function getOutcome(origin: DraftOrigin, listed: Request) {
  api.setResponse('GET /requests', { body: buildPage([listed]) });
  const { store } = await createDraftStore(api, buildDraft({ origin }));
  await store.dispatch(requestApi.endpoints.listRequests.initiate());
  store.dispatch(finishSupersededDraft());
  return store.getState().draftTransfer.outcome;
}

it.each([
  [newOrigin, 1],
  [resubmissionOrigin, 2],
])(
  'finishes a draft from %j once version %d is listed',
  async (origin, version) => {
    expect(
      await getOutcome(origin, buildRequest({ id: draftId, version })),
    ).toEqual({ kind: 'superseded', requestId: draftId });
  },
);

it('keeps a draft when another request is listed', async () => {
  expect(await getOutcome(newOrigin, buildRequest())).toBeNull();
});

it('keeps a resubmission while the rejected version is the latest', async () => {
  const rejected = buildRequest({
    id: draftId,
    status: 'rejected',
    version: 1,
  });
  expect(await getOutcome(resubmissionOrigin, rejected)).toBeNull();
});
