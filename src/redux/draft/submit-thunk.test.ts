import { setUpApiStub, type StubResponse } from '../../../test/api-stub';
import {
  buildDraft,
  createDraftStore,
  draftId,
  uploadRoute,
} from '../../../test/drafts';
import {
  buildDocument,
  buildPage,
  buildRequest,
} from '../../../test/factories';
import { replaceDraft, uploadDraftDocuments } from './document-thunks';
import { blankDraft } from './draft';
import { addressChanged, selectDraft } from './draft-slice';
import { submitDraft } from './submit-thunk';

const api = setUpApiStub();
const success = { status: 201, body: buildRequest({ id: draftId }) };

function queueSubmitResponses(...responses: StubResponse[]) {
  api.setResponse('POST /requests', () => responses.shift() ?? success);
}

function buildMissingDocumentResponse(documentId: string): StubResponse {
  const fieldErrors = { [`documentIds.${documentId}`]: 'missing' };
  return { status: 422, body: { code: 'validation_failed', fieldErrors } };
}

async function setUpDraftWithLocalFile() {
  const uploaded = buildDocument({ requestId: draftId });
  api.setResponse(uploadRoute, { status: 201, body: uploaded });
  const context = await createDraftStore(api, buildDraft({ documents: [] }));
  await context.addFile();
  await context.store.dispatch(uploadDraftDocuments());
  return { ...context, uploaded };
}

test('removes the draft and its local files after a submission', async () => {
  const { store, services } = await setUpDraftWithLocalFile();
  queueSubmitResponses(success);
  await store.dispatch(submitDraft());
  expect(selectDraft(store.getState())).toBeNull();
  expect(services.fileStore.listPaths()).toEqual([]);
});

test('keeps the draft after a server error', async () => {
  const draft = buildDraft();
  const { store, getDraft } = await createDraftStore(api, draft);
  queueSubmitResponses({ status: 500 });
  expect(await store.dispatch(submitDraft())).toMatchObject({
    code: 'internal',
  });
  expect(getDraft()).toMatchObject(draft);
});

test('does not submit while an upload fails', async () => {
  api.setResponse(uploadRoute, { status: 500 });
  const { store, addFile } = await createDraftStore(api, buildDraft());
  await addFile();
  expect(await store.dispatch(submitDraft())).toEqual({
    code: 'upload_incomplete',
  });
  expect(api.listCalls('POST /requests')).toEqual([]);
});

test('sends a resubmission with the version that was rejected', async () => {
  const route = `POST /requests/${draftId}/resubmit`;
  api.setResponse(route, success);
  const { store } = await createDraftStore(
    api,
    buildDraft({
      origin: { kind: 'resubmission', expectedVersion: 3, adminNote: null },
    }),
  );
  await store.dispatch(submitDraft());
  expect(api.listCalls(route)).toMatchObject([
    { body: { expectedVersion: 3 } },
  ]);
});

test('uploads a cleaned-up document again, and submits its new id', async () => {
  const { store, uploaded } = await setUpDraftWithLocalFile();
  const replacement = buildDocument({ requestId: draftId });
  api.setResponse(uploadRoute, { status: 201, body: replacement });
  queueSubmitResponses(buildMissingDocumentResponse(uploaded.id));

  await store.dispatch(submitDraft());

  expect(api.listCalls('POST /requests')[1].body).toMatchObject({
    documentIds: [replacement.id],
  });
});

test('copies a cleaned-up copy again, and submits its new id', async () => {
  const draft = buildDraft({
    origin: { kind: 'copy', sourceRequestId: 'old' },
  });
  const copy = buildDocument({ requestId: draftId });
  api.setResponse('POST /requests/old/copy', { body: buildPage([copy]) });
  queueSubmitResponses(buildMissingDocumentResponse(draft.documents[0].key));
  const { store } = await createDraftStore(api, draft);

  await store.dispatch(submitDraft());

  expect(api.listCalls('POST /requests')[1].body).toMatchObject({
    documentIds: [copy.id],
  });
});

test('repeats a submission with missing documents only once', async () => {
  const { store, uploaded } = await setUpDraftWithLocalFile();
  api.setResponse('POST /requests', buildMissingDocumentResponse(uploaded.id));
  await store.dispatch(submitDraft());
  expect(api.listCalls('POST /requests')).toHaveLength(2);
});

test('ends the draft as superseded when an upload returns invalid_status', async () => {
  api.setResponse(uploadRoute, {
    status: 409,
    body: { code: 'invalid_status' },
  });
  const { store, addFile } = await createDraftStore(api, buildDraft());
  await addFile();
  await store.dispatch(uploadDraftDocuments());
  expect(store.getState().draftTransfer.outcome).toEqual({
    kind: 'superseded',
    requestId: draftId,
  });
});

async function startSubmissionDuringUpload() {
  api.setResponse(uploadRoute, { status: 201, body: buildDocument() });
  queueSubmitResponses(success);
  const context = await createDraftStore(api, buildDraft({ documents: [] }));
  await context.addFile();
  return { ...context, submission: context.store.dispatch(submitDraft()) };
}

test('sends the address as it was confirmed, not as it is after the upload', async () => {
  const { store, getDraft, submission } = await startSubmissionDuringUpload();
  const { newAddress } = getDraft();
  const values = { ...newAddress, line1: '84 Al' };

  store.dispatch(addressChanged({ name: 'newAddress', values }));
  await submission;

  expect(api.listCalls('POST /requests')).toMatchObject([
    { body: { newAddress } },
  ]);
});

test('does not submit a draft that is discarded during its upload', async () => {
  const { store, submission } = await startSubmissionDuringUpload();
  store.dispatch(replaceDraft(blankDraft));
  await submission;
  expect(api.listCalls('POST /requests')).toEqual([]);
});
