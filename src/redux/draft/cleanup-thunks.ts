import { requestApi } from '../api';
import type { AppThunk } from '../store';
import { blankDraft, type Draft, type DraftDocument } from './draft';
import { documentRemoved, draftReplaced } from './draft-slice';
import { outcomeReached, type DraftOutcome } from './transfer-slice';

/** By document key, which is unique across drafts and users. */
export const runningUploads = new Map<
  string,
  { controller: AbortController; completion: Promise<void> }
>();

/** Cancels the upload of `document` and removes the draft's copy of its file, and of the photos that it replaces. */
const releaseLocalFile =
  (document: DraftDocument): AppThunk =>
  (dispatch, _getState, { services }) => {
    runningUploads.get(document.key)?.controller.abort();
    if (document.relativePath !== null) {
      // A file that cannot be removed now is removed with the user's other files at sign-out.
      services.files.removeFile(document.relativePath).catch(() => {});
    }
    if (document.replaced) {
      dispatch(releaseLocalFile(document.replaced));
    }
  };

/** Not awaited: whatever this call misses, the server's orphan cleanup removes. */
const deleteServerDocument =
  ({ uploaded, relativePath, replaced }: DraftDocument): AppThunk =>
  (dispatch, getState) => {
    const isSubmitted =
      relativePath === null && getState().draft.origin.kind === 'resubmission';
    if (uploaded && !isSubmitted) {
      dispatch(
        requestApi.endpoints.deleteDocument.initiate(
          { requestId: uploaded.requestId, documentId: uploaded.id },
          { track: false },
        ),
      );
    }
    if (replaced) {
      dispatch(deleteServerDocument(replaced));
    }
  };

/** Removes the files of `document`, on the device and on the server. */
export const releaseDocument =
  (document: DraftDocument): AppThunk =>
  dispatch => {
    dispatch(releaseLocalFile(document));
    dispatch(deleteServerDocument(document));
  };

export const removeDocument =
  (document: DraftDocument): AppThunk =>
  dispatch => {
    dispatch(releaseDocument(document));
    dispatch(documentRemoved(document.key));
  };

/** Removes the current draft with its files, on the device and on the server. */
export const replaceDraft =
  (replacement: Draft): AppThunk =>
  (dispatch, getState) => {
    getState().draft.documents.forEach(document =>
      dispatch(releaseDocument(document)),
    );
    dispatch(draftReplaced(replacement));
  };

/** Removes a draft whose request the server now holds, and leaves the server's documents. */
export const finishDraft =
  (kind: DraftOutcome['kind']): AppThunk =>
  (dispatch, getState) => {
    const { id, documents } = getState().draft;
    documents.forEach(document => dispatch(releaseLocalFile(document)));
    dispatch(draftReplaced(blankDraft));
    dispatch(outcomeReached({ kind, requestId: id }));
  };
