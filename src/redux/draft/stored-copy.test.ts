import { setUpApiStub } from '../../../test/api-stub';
import { buildDraft, createDraftStore, draftId } from '../../../test/drafts';
import {
  buildPage,
  buildRequest,
  currentAddress,
} from '../../../test/factories';
import type { RequestDetail, Submission } from '../../types/api';
import { requestApi } from '../api';
import { submitDraft } from './submit-thunk';

const api = setUpApiStub();

test.each<[Partial<RequestDetail>, string | undefined]>([
  [{}, 'source'],
  [{ newAddress: currentAddress }, undefined],
  [{ effectiveDate: '2026-01-01' }, undefined],
  [{ cancelledAt: '2027-01-11T09:00:00Z' }, undefined],
])(
  'links a stored copy whose source differs by %j to request %s',
  async (difference, expectedId) => {
    const draft = buildDraft({
      origin: { kind: 'copy', sourceRequestId: 'source' },
    });
    const source = buildRequest({
      id: 'source',
      status: 'approved',
      effectiveDate: draft.effectiveDate,
      ...difference,
    });
    api.setResponse('GET /requests', { body: buildPage([source]) });
    api.setResponse('POST /requests', { body: buildRequest({ id: draftId }) });
    const { store } = await createDraftStore(api, draft);
    await store.dispatch(requestApi.endpoints.listRequests.initiate());

    await store.dispatch(submitDraft());

    const [{ body }] = api.listCalls('POST /requests');
    expect((body as Submission).extendsRequestId).toBe(expectedId);
  },
);
