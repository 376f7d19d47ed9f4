import { waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import {
  buildDraft,
  buildDraftDocument,
  createDraftStore,
  draftId,
  uploadRoute,
} from '../../../test/drafts';
import { buildDocument } from '../../../test/factories';
import { createProviders } from '../../../test/render';
import {
  removeDocument,
  replaceDraft,
  uploadDraftDocuments,
} from './document-thunks';
import {
  blankDraft,
  MAX_DOCUMENT_BYTES,
  SERVER_FILE_ERROR_CODES,
  type Draft,
} from './draft';

const api = setUpApiStub();
const uploaded = buildDocument({ requestId: draftId });
const deleteRoute = `DELETE /requests/${draftId}/documents/${uploaded.id}`;

async function setUpDraft(overrides: Partial<Draft> = {}) {
  api.setResponse(uploadRoute, { status: 201, body: uploaded });
  const draft = buildDraft({ documents: [], ...overrides });
  const context = await createDraftStore(api, draft);
  return {
    ...context,
    getTransfer: () => context.store.getState().draftTransfer,
    completeUploads: () => context.store.dispatch(uploadDraftDocuments()),
  };
}

test('uploads an added file once', async () => {
  const { addFile, completeUploads, getDraft } = await setUpDraft();
  await addFile();
  await completeUploads();
  expect(getDraft().documents).toMatchObject([{ uploaded }]);
  expect(api.listCalls(uploadRoute)).toHaveLength(1);
});

test('accepts a file of exactly 10 MB', async () => {
  const { addFile, services, getDraft } = await setUpDraft();
  services.device.setState({ isOnline: false });
  await addFile({ sizeBytes: MAX_DOCUMENT_BYTES });
  expect(getDraft().documents).toHaveLength(1);
});

test.each([
  [MAX_DOCUMENT_BYTES + 1, 'file_too_large'],
  [0, 'file_empty'],
])('rejects %d bytes as %s, and keeps no copy', async (sizeBytes, code) => {
  const { addFile, services, getDraft } = await setUpDraft();
  await addFile({ sizeBytes });
  expect(getDraft().fileErrors[0]).toMatchObject({ code, sizeBytes });
  expect(getDraft().documents).toEqual([]);
  expect(services.fileStore.listPaths()).toEqual([]);
});

test.each(SERVER_FILE_ERROR_CODES)(
  'removes a file rejected with %s',
  async code => {
    const { addFile, completeUploads, getDraft } = await setUpDraft();
    api.setResponse(uploadRoute, { status: 422, body: { code } });
    await addFile();
    expect(await completeUploads()).toBe(false);
    expect(getDraft().fileErrors[0]).toMatchObject({ code });
    expect(getDraft().documents).toEqual([]);
  },
);

test('keeps a file after a server error, and uploads it on retry', async () => {
  const { addFile, completeUploads } = await setUpDraft();
  api.setResponse(uploadRoute, { status: 500 });
  await addFile();
  expect(await completeUploads()).toBe(false);

  api.setResponse(uploadRoute, { status: 201, body: uploaded });
  expect(await completeUploads()).toBe(true);
});

test('keeps a file that is added offline without sending it', async () => {
  const { addFile, completeUploads, services, getDraft } = await setUpDraft();
  services.device.setState({ isOnline: false });
  await addFile();
  await completeUploads();
  expect(getDraft().documents).toMatchObject([{ uploaded: null }]);
  expect(api.listCalls(uploadRoute)).toEqual([]);
});

test('rejects the same bytes twice, and keeps the first document', async () => {
  const { addFile, completeUploads, getDraft } = await setUpDraft();
  await addFile({ name: 'first.pdf' });
  await completeUploads();
  await addFile({ name: 'second.pdf' });
  await completeUploads();
  expect(getDraft().fileErrors[0]).toMatchObject({ code: 'duplicate' });
  expect(getDraft().documents).toMatchObject([{ fileName: 'first.pdf' }]);
  expect(api.listCalls(deleteRoute)).toEqual([]);
});

test('reports a missing local file as unreadable', async () => {
  const document = { ...buildDraftDocument(), relativePath: 'absent' };
  const { completeUploads, getDraft } = await setUpDraft({
    documents: [{ ...document, uploaded: null }],
  });
  await completeUploads();
  expect(getDraft().fileErrors[0]).toMatchObject({ code: 'unreadable' });
});

test('cancels the upload of a removed document without an error', async () => {
  const { addFile, completeUploads, store, getDraft, getTransfer } =
    await setUpDraft();
  api.setResponse(uploadRoute, () => new Promise(() => {}));
  await addFile();
  const completion = completeUploads();
  await waitFor(() => expect(api.listCalls(uploadRoute)).toHaveLength(1));

  store.dispatch(removeDocument(getDraft().documents[0]));
  await completion;

  expect(getTransfer()).toEqual({ uploads: {}, outcome: null });
  expect(getDraft().fileErrors).toEqual([]);
});

test('removes the files of a discarded draft from the device and the server', async () => {
  const { addFile, completeUploads, store, services } = await setUpDraft();
  await addFile();
  await completeUploads();

  store.dispatch(replaceDraft(blankDraft));

  await waitFor(() => expect(api.listCalls(deleteRoute)).toHaveLength(1));
  expect(services.fileStore.listPaths()).toEqual([]);
});

test('keeps the name of each rejected file across a restart', async () => {
  const { addFile, completeUploads, services, controller } = await setUpDraft();
  api.setResponse(uploadRoute, { status: 422, body: { code: 'file_damaged' } });
  for (const name of ['first.pdf', 'second.pdf']) {
    await addFile({ name });
    await completeUploads();
  }
  await controller.getScope()?.close();

  const { store } = await createProviders({ services });

  expect(store.getState().draft.fileErrors).toMatchObject([
    { fileName: 'first.pdf' },
    { fileName: 'second.pdf' },
  ]);
});
