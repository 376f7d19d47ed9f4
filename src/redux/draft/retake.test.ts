import { waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import {
  buildDraft,
  createDraftStore,
  draftId,
  uploadRoute,
} from '../../../test/drafts';
import { buildDocument } from '../../../test/factories';
import { removeDocument, uploadDraftDocuments } from './document-thunks';

const api = setUpApiStub();
const firstPhoto = buildDocument({ requestId: draftId });
const deleteRoute = `DELETE /requests/${draftId}/documents/${firstPhoto.id}`;

async function setUpUploadedPhoto() {
  api.setResponse(uploadRoute, { status: 201, body: firstPhoto });
  const context = await createDraftStore(api, buildDraft({ documents: [] }));
  await context.addFile();
  await context.store.dispatch(uploadDraftDocuments());

  async function retakePhoto() {
    await context.addFile(undefined, context.getDraft().documents[0].key);
    await context.store.dispatch(uploadDraftDocuments());
  }

  return { ...context, retakePhoto };
}

test('removes the earlier photo once its retake is accepted', async () => {
  const { retakePhoto, getDraft, services } = await setUpUploadedPhoto();
  const uploaded = buildDocument({ requestId: draftId });
  api.setResponse(uploadRoute, { status: 201, body: uploaded });

  await retakePhoto();

  expect(getDraft().documents).toMatchObject([{ uploaded }]);
  expect(services.fileStore.listPaths()).toHaveLength(1);
  await waitFor(() => expect(api.listCalls(deleteRoute)).toHaveLength(1));
});

test.each([
  ['rejected', { status: 422, body: { code: 'image_too_large' } }],
  ['the same file', { status: 201, body: firstPhoto }],
])('keeps the earlier photo if its retake is %s', async (_name, response) => {
  const { retakePhoto, getDraft, services } = await setUpUploadedPhoto();
  const { documents } = getDraft();
  api.setResponse(uploadRoute, response);

  await retakePhoto();

  expect(getDraft()).toMatchObject({
    documents,
    fileErrors: [{ isRetake: true }],
  });
  expect(services.fileStore.listPaths()).toEqual([documents[0].relativePath]);
  expect(api.listCalls(deleteRoute)).toEqual([]);
});

test('removes both photos with a retake that is not yet accepted', async () => {
  const { retakePhoto, getDraft, services, store } = await setUpUploadedPhoto();
  api.setResponse(uploadRoute, { status: 500 });
  await retakePhoto();

  store.dispatch(removeDocument(getDraft().documents[0]));

  await waitFor(() => expect(api.listCalls(deleteRoute)).toHaveLength(1));
  expect(services.fileStore.listPaths()).toEqual([]);
});
