import { toApiError, type ApiResult } from '../../services/api/api-error';
import type { PickedFile } from '../../services/pickers/types';
import type { Document } from '../../types/api';
import { createUuid } from '../../utils/uuid';
import type { AppThunk } from '../store';
import {
  getLocalFile,
  MAX_DOCUMENT_BYTES,
  SERVER_FILE_ERROR_CODES,
  type DraftDocument,
  type FileError,
} from './draft';
import {
  documentAdded,
  documentRemoved,
  documentReplaced,
  fileErrorAdded,
  serverDocumentChanged,
} from './draft-slice';
import {
  copyDocuments,
  finishDraft,
  releaseDocument,
  runningUploads,
} from './draft-thunks';
import { uploadChanged } from './transfer-slice';

/** The server deletes an unsubmitted document after this time. */
const SERVER_RETENTION_MS = 24 * 60 * 60 * 1000;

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
    // An upload that the system interrupted in the background may report its failure only now.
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
