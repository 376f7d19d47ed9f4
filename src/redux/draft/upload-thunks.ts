import type { ApiError } from '../../services/api/api-error';
import { describeDownload } from '../../services/api/document-download';
import type { PickedFile } from '../../services/pickers/types';
import type { Document } from '../../types/api';
import { createUuid } from '../../utils/uuid';
import type { AppThunk } from '../store';
import {
  finishDraft,
  refuseDocument,
  removeDocument,
  runningUploads,
} from './cleanup-thunks';
import { getLocalFile, MAX_DOCUMENT_BYTES, type DraftDocument } from './draft';
import {
  documentAdded,
  previewDetected,
  serverDocumentChanged,
} from './draft-slice';
import {
  refusalChanged,
  SERVER_REFUSAL_CODES,
  uploadChanged,
} from './transfer-slice';

const recordUploadSuccess =
  (document: DraftDocument, uploaded: Document): AppThunk =>
  (dispatch, getState) => {
    // The server answers the same bytes with the same document.
    const isDuplicate = getState().draft.documents.some(
      other => other.uploaded?.id === uploaded.id,
    );
    if (isDuplicate) {
      dispatch(refuseDocument(document, 'duplicate'));
    } else {
      dispatch(serverDocumentChanged({ key: document.key, uploaded }));
    }
  };

const recordUploadFailure =
  (document: DraftDocument, error: ApiError): AppThunk =>
  dispatch => {
    const refusalCode = SERVER_REFUSAL_CODES.find(code => code === error.code);
    if (refusalCode) {
      dispatch(refuseDocument(document, refusalCode));
    } else if (error.code === 'invalid_status') {
      dispatch(finishDraft('superseded'));
    } else {
      const upload = { status: 'failed', error } as const;
      dispatch(uploadChanged({ key: document.key, upload }));
    }
  };

const sendDocument =
  (document: DraftDocument, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { client, services: { files } }) => {
    const { key, relativePath } = document;
    const file = getLocalFile(document, files);
    const url = `/requests/${getState().draft.id}/documents`;
    const reportProgress = (progress: number) =>
      dispatch(
        uploadChanged({ key, upload: { status: 'uploading', progress } }),
      );

    reportProgress(0);
    if (!file || !relativePath || !(await files.hasFile(relativePath))) {
      if (!signal.aborted) {
        dispatch(refuseDocument(document, 'unreadable'));
      }
      return;
    }
    const { data, error } = await client.uploadFile<Document>({
      url,
      file,
      signal,
      onProgress: reportProgress,
    });
    dispatch(uploadChanged({ key }));
    if (!signal.aborted) {
      dispatch(
        error
          ? recordUploadFailure(document, error)
          : recordUploadSuccess(document, data),
      );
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

/** Uploads what the server lacks. Resolves to true if every one of those documents then is uploaded. */
export const uploadDraftDocuments =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    const pending = getState().draft.documents.filter(
      ({ uploaded }) => uploaded === null,
    );
    await Promise.all(
      pending.map(document => dispatch(uploadDocument(document))),
    );
    const { documents } = getState().draft;
    return pending.every(({ key }) =>
      documents.some(document => document.key === key && document.uploaded),
    );
  };

/** Marks the preview of `uploaded` as ready if the server can send it. */
export const detectPreview =
  (uploaded: Document): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client }) => {
    const { error } = await client.downloadFile(
      describeDownload(uploaded, 'preview'),
    );
    if (!error) {
      dispatch(previewDetected(uploaded.id));
    }
  };

/**
 * Moves `file` into the draft, in place of `replaced` if given, and starts its upload. Resolves to
 * the document's key, or to null if its size is refused. The server checks the type, by the bytes.
 */
export const addDocument =
  (
    userId: string,
    file: PickedFile,
    replaced?: DraftDocument,
  ): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, { services: { files, random } }) => {
    const { name: fileName, mimeType, sizeBytes } = file;
    if (sizeBytes === 0 || sizeBytes > MAX_DOCUMENT_BYTES) {
      const code = sizeBytes === 0 ? 'file_empty' : 'file_too_large';
      dispatch(refusalChanged({ code, fileName, sizeBytes }));
      await files.discardPickedFile(file);
      return null;
    }
    const document = {
      key: createUuid(random),
      fileName,
      mimeType,
      sizeBytes,
      relativePath: await files.moveToDraft(userId, file),
      uploaded: null,
    };
    if (replaced) {
      dispatch(removeDocument(replaced));
    }
    dispatch(documentAdded(document));
    dispatch(uploadDocument(document));
    return document.key;
  };
