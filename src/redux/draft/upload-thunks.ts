import {
  toApiError,
  type ApiError,
  type ApiResult,
} from '../../services/api/api-error';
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

/** The server deletes a document that is unsubmitted for longer. */
const SERVER_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Removes `document` from the draft and records why. A retake gives way to the photo that it replaced. */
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

const recordUploadSuccess =
  (document: DraftDocument, uploaded: Document): AppThunk =>
  (dispatch, getState) => {
    const { key, replaced } = document;
    // The server answers the same bytes with the same document.
    const isDuplicate = [...getState().draft.documents, replaced].some(
      other => other?.uploaded?.id === uploaded.id,
    );
    if (isDuplicate) {
      dispatch(rejectDocument(document, 'duplicate'));
      return;
    }
    dispatch(serverDocumentChanged({ key, uploaded }));
    if (replaced) {
      dispatch(releaseDocument(replaced));
    }
  };

const recordUploadFailure =
  (document: DraftDocument, error: ApiError): AppThunk =>
  dispatch => {
    const fileErrorCode = SERVER_FILE_ERROR_CODES.find(
      code => code === error.code,
    );
    if (fileErrorCode) {
      dispatch(rejectDocument(document, fileErrorCode));
    } else if (error.code === 'invalid_status') {
      dispatch(finishDraft('superseded'));
    } else {
      const upload = { status: 'failed', error } as const;
      dispatch(uploadChanged({ key: document.key, upload }));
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
  async dispatch => {
    const result = await dispatch(transferFile(document, signal));
    dispatch(uploadChanged({ key: document.key }));
    if (signal.aborted) {
      return;
    }
    if (result === null) {
      const code = document.relativePath === null ? 'erased' : 'unreadable';
      dispatch(rejectDocument(document, code));
    } else if (result.error) {
      dispatch(recordUploadFailure(document, result.error));
    } else {
      dispatch(recordUploadSuccess(document, result.data));
    }
  };

/** Joins the upload of `document` if one is running. Without a connection, the document waits. */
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

/** Uploads what the server lacks. Resolves to true if it then has every document, and none was removed. */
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

/** Sends again what failed, what waited for a connection, and what the server no longer keeps. */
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
 * the document's key, or to null if its size is refused. The server checks the type, by the bytes.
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
