import type { Request, RequestDetail } from '../../types/api';
import { createUuid } from '../../utils/uuid';
import { requestApi } from '../api';
import type { AppThunk } from '../store';
import {
  blankDraft,
  createLinkedDraft,
  createMoveBackDraft,
  MAX_UNLISTED_COUNT,
  type Draft,
  type DraftDocument,
  type MoveLink,
} from './draft';
import {
  documentRemoved,
  draftReplaced,
  institutionsSelected,
} from './draft-slice';
import { collectMoveCustomers } from './household';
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

/** Not awaited: if the call fails, the server's orphan cleanup deletes the document. */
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

export const startBlankDraft =
  (): AppThunk =>
  (dispatch, _getState, { services }) =>
    dispatch(replaceDraft({ ...blankDraft, id: createUuid(services.random) }));

/** Selects the move's institutions that are in the cached list or in the detail of `source`. The picker suggests any others once it has loaded. */
export const startMoveBackDraft =
  (source: Request): AppThunk =>
  (dispatch, getState, { services }) => {
    const { requestCache, referenceCache } = getState();
    const detail = requestCache.details.find(({ id }) => id === source.id);
    const earlierCustomers = collectMoveCustomers(
      source,
      requestCache.list ?? [],
      detail?.moveNotifications,
    );
    const knownInstitutions = [
      ...(referenceCache.institutions ?? []),
      ...(detail?.institutions.filter(({ active }) => active) ?? []),
    ];
    const institutions = Object.keys(earlierCustomers).flatMap(
      institutionId =>
        knownInstitutions.find(({ id }) => id === institutionId) ?? [],
    );
    // A correction or an extension holds only some of its move's unlisted names.
    const unlistedInstitutionNames =
      detail?.unlistedNotices
        ?.slice(0, MAX_UNLISTED_COUNT)
        .map(({ institutionName }) => institutionName) ??
      source.unlistedInstitutionNames;
    dispatch(
      replaceDraft(
        createMoveBackDraft(createUuid(services.random), {
          ...source,
          unlistedInstitutionNames,
        }),
      ),
    );
    dispatch(institutionsSelected({ institutions, earlierCustomers }));
  };

/** A replay returns the same copies, and restores those that were cleaned up. */
export const copyDocuments = (requestId: string, draftId: string) =>
  requestApi.endpoints.copyRequestDocuments.initiate(
    { requestId, draftId },
    { track: false },
  );

/** Rejects with an `ApiError`, and then leaves the current draft as it is. */
export const startLinkedDraft =
  (kind: MoveLink['kind'], source: RequestDetail): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const id = createUuid(services.random);
    const { items } = await dispatch(copyDocuments(source.id, id)).unwrap();
    dispatch(replaceDraft(createLinkedDraft(id, kind, source, items)));
  };
