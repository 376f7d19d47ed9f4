import { toApiError, type ApiResult } from '../../services/api/api-error';
import type { PickedFile } from '../../services/pickers/types';
import type { Document } from '../../types/api';
import { createUuid } from '../../utils/uuid';
import { draftDocumentApi } from '../api';
import type { AppThunk } from '../store';
import {
  blankDraft,
  getLocalFile,
  MAX_DOCUMENT_BYTES,
  SERVER_FILE_ERROR_CODES,
  type Draft,
  type DraftDocument,
  type FileError,
} from './draft';
import {
  documentAdded,
  documentRemoved,
  documentReplaced,
  draftReplaced,
  fileErrorAdded,
  serverDocumentChanged,
} from './draft-slice';
import {
  outcomeReached,
  uploadChanged,
  type DraftOutcome,
} from './transfer-slice';

/** The server deletes an unsubmitted document after this time. */
const SERVER_RETENTION_MS = 24 * 60 * 60 * 1000;

/** By document key, which is unique across drafts and users. */
const runningUploads = new Map<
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

/** Removes the files of `document` on the device and, unless a submitted version has them, on the server. */
const releaseDocument =
  ({ replaced, ...document }: DraftDocument): AppThunk =>
  (dispatch, getState) => {
    const { uploaded, relativePath } = document;
    dispatch(releaseLocalFile(document));
    const isSubmitted =
      relativePath === null && getState().draft.origin.kind === 'resubmission';
    if (uploaded && !isSubmitted) {
      // Not awaited: if the call fails, the server's orphan cleanup deletes the document.
      dispatch(
        draftDocumentApi.endpoints.deleteDocument.initiate(
          { requestId: uploaded.requestId, documentId: uploaded.id },
          { track: false },
        ),
      );
    }
    if (replaced) {
      dispatch(releaseDocument(replaced));
    }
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

/** A replay returns the same copies, and restores those that were cleaned up. */
export const copyDocuments = (requestId: string, draftId: string) =>
  draftDocumentApi.endpoints.copyRequestDocuments.initiate(
    { requestId, draftId },
    { track: false },
  );

/** Removes `document` from the draft and records `code`. If it is a retake, the earlier photo is restored. */
const rejectDocument =
  (
    { replaced, ...document }: DraftDocument,
    code: FileError['code'],
  ): AppThunk =>
  dispatch => {
    const { key, fileName, sizeBytes } = document;
    dispatch(releaseDocument(document));
    dispatch(
      fileErrorAdded({
        key,
        code,
        fileName,
        sizeBytes,
        isRetake: Boolean(replaced),
      }),
    );
    if (!replaced) {
      dispatch(documentRemoved(key));
      return;
    }
    dispatch(documentReplaced({ key, document: replaced }));
    if (replaced.uploaded === null) {
      dispatch(uploadDocument(replaced));
    }
  };

/**
 * Uploads the local file of `document`, or else copies it again from the request that it came from.
 * Resolves to null if neither has it.
 */
const transferFile =
  (
    document: DraftDocument,
    signal: AbortSignal,
  ): AppThunk<Promise<ApiResult<Document> | null>> =>
  async (dispatch, getState, { client, services: { files } }) => {
    const { key, relativePath, fileName, sizeBytes } = document;
    const { id, origin } = getState().draft;
    const file = getLocalFile(document, files);
    const reportProgress = (progress: number) =>
      dispatch(
        uploadChanged({ key, upload: { status: 'uploading', progress } }),
      );

    reportProgress(0);
    if (file && relativePath && (await files.hasFile(relativePath))) {
      const url = `/requests/${id}/documents`;
      return client.uploadFile<Document>({
        url,
        file,
        signal,
        onProgress: reportProgress,
      });
    }
    if (file || origin.kind !== 'copy') {
      return null;
    }
    const { data, error } = await dispatch(
      copyDocuments(origin.sourceRequestId, id),
    );
    if (error) {
      return { error: toApiError(error) };
    }
    const copy = data.items.find(
      item => item.fileName === fileName && item.sizeBytes === sizeBytes,
    );
    return copy ? { data: copy } : null;
  };

const sendDocument =
  (document: DraftDocument, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { key, relativePath, replaced } = document;
    const result = await dispatch(transferFile(document, signal));
    dispatch(uploadChanged({ key }));
    if (signal.aborted) {
      return;
    }
    if (result === null) {
      const code = relativePath === null ? 'erased' : 'unreadable';
      dispatch(rejectDocument(document, code));
      return;
    }
    if (result.error) {
      const { error } = result;
      const fileErrorCode = SERVER_FILE_ERROR_CODES.find(
        code => code === error.code,
      );
      if (fileErrorCode) {
        dispatch(rejectDocument(document, fileErrorCode));
      } else if (error.code === 'invalid_status') {
        dispatch(finishDraft('superseded'));
      } else {
        dispatch(uploadChanged({ key, upload: { status: 'failed', error } }));
      }
      return;
    }

    // The server returns the existing document id for identical bytes.
    const isDuplicate = [...getState().draft.documents, replaced].some(
      other => other?.uploaded?.id === result.data.id,
    );
    if (isDuplicate) {
      dispatch(rejectDocument(document, 'duplicate'));
      return;
    }
    dispatch(serverDocumentChanged({ key, uploaded: result.data }));
    if (replaced) {
      dispatch(releaseDocument(replaced));
    }
  };

/** Starts the upload of `document`, or awaits the running one. Offline, it starts nothing. */
export const uploadDocument =
  (document: DraftDocument): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!runningUploads.has(document.key) && getState().network.isOnline) {
      const controller = new AbortController();
      const completion = dispatch(
        sendDocument(document, controller.signal),
      ).finally(() => runningUploads.delete(document.key));
      runningUploads.set(document.key, { controller, completion });
    }
    await runningUploads.get(document.key)?.completion;
  };

/** Uploads each document whose `uploaded` is null. Resolves to true if all succeeded and none was removed. */
export const uploadDraftDocuments =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    const pending = getState().draft.documents.filter(
      ({ uploaded }) => uploaded === null,
    );
    await Promise.all(
      pending.map(document => dispatch(uploadDocument(document))),
    );
    const { documents } = getState().draft;
    return (
      documents.every(({ uploaded }) => uploaded !== null) &&
      pending.every(({ key }) =>
        documents.some(document => document.key === key),
      )
    );
  };

/** Uploads the documents that failed, were added offline, or are older than `SERVER_RETENTION_MS`. */
export const resumeUploads =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const { documents, origin } = getState().draft;
    for (const { key, relativePath, uploaded } of documents) {
      // Any other document belongs to a submitted version, which the server keeps.
      const isTemporary = relativePath !== null || origin.kind === 'copy';
      const age = uploaded ? Date.now() - Date.parse(uploaded.uploadedAt) : 0;
      if (isTemporary && age > SERVER_RETENTION_MS) {
        dispatch(serverDocumentChanged({ key, uploaded: null }));
      }
    }
    // An upload that the system interrupted in the background can still be in `runningUploads`. The first
    // call then only awaits its failure, and the second one sends the file again.
    const wasUploading = documents.some(({ key }) => runningUploads.has(key));
    if (!(await dispatch(uploadDraftDocuments())) && wasUploading) {
      await dispatch(uploadDraftDocuments());
    }
  };

/**
 * Moves `file` into the draft, in place of the document `replacedKey` if given, and starts its upload. Resolves to
 * the document's key, or to null if its size is invalid. The server checks the type, by the bytes.
 */
export const addDocument =
  (
    userId: string,
    file: PickedFile,
    replacedKey?: string,
  ): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, { services: { files, random } }) => {
    const { name: fileName, mimeType, sizeBytes } = file;
    const key = createUuid(random);
    if (sizeBytes === 0 || sizeBytes > MAX_DOCUMENT_BYTES) {
      const code = sizeBytes === 0 ? 'file_empty' : 'file_too_large';
      const isRetake = replacedKey !== undefined;
      dispatch(fileErrorAdded({ key, code, fileName, sizeBytes, isRetake }));
      await files.discardPickedFile(file);
      return null;
    }
    const relativePath = await files.moveToDraft(userId, file);
    const replaced = getState().draft.documents.find(
      other => other.key === replacedKey,
    );
    const document = {
      key,
      fileName,
      mimeType,
      sizeBytes,
      relativePath,
      uploaded: null,
      replaced,
    };
    if (replaced) {
      runningUploads.get(replaced.key)?.controller.abort();
      dispatch(documentReplaced({ key: replaced.key, document }));
    } else {
      dispatch(documentAdded(document));
    }
    dispatch(uploadDocument(document));
    return key;
  };
