import { subHours } from 'date-fns/subHours';
import { setUpApiStub, type StubResponse } from '../../../test/api-stub';
import {
  buildDraft,
  buildDraftDocument,
  createDraftStore,
  draftId,
  uploadRoute,
} from '../../../test/drafts';
import { buildDocument, buildPage } from '../../../test/factories';
import { resumeUploads } from './document-thunks';
import type { DraftOrigin } from './draft';

const api = setUpApiStub();
const copyOrigin: DraftOrigin = { kind: 'copy', sourceRequestId: 'source' };
const copy = buildDocument({ requestId: draftId });

async function resumeDraft(origin: DraftOrigin, ageHours: number) {
  api.setResponse('POST /requests/source/copy', { body: buildPage([copy]) });
  const uploadedAt = subHours(new Date(), ageHours).toISOString();
  const document = buildDraftDocument({ uploadedAt });
  const { store, getDraft } = await createDraftStore(
    api,
    buildDraft({ origin, documents: [document] }),
  );
  await store.dispatch(resumeUploads());
  return { before: document, after: getDraft().documents[0] };
}

test('copies a document again after 24 hours', async () => {
  const { after } = await resumeDraft(copyOrigin, 25);
  expect(after.uploaded).toEqual(copy);
});

test('keeps a copy that is under 24 hours old', async () => {
  const { before, after } = await resumeDraft(copyOrigin, 23);
  expect(after).toEqual(before);
});

test('keeps the document of a rejected version at any age', async () => {
  const { before, after } = await resumeDraft(
    { kind: 'resubmission', expectedVersion: 1, adminNote: null },
    100,
  );
  expect(after).toEqual(before);
});

test('repeats an upload that was still running and then fails', async () => {
  const responses: StubResponse[] = [{ status: 500 }, { body: copy }];
  api.setResponse(uploadRoute, () => responses.shift()!);
  const { store, addFile, getDraft } = await createDraftStore(
    api,
    buildDraft({ documents: [] }),
  );
  await addFile();
  await store.dispatch(resumeUploads());
  expect(getDraft().documents[0].uploaded).toEqual(copy);
});
