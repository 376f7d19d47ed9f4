import {
  toApiError,
  type ApiError,
  type ApiErrorCode,
} from '../../services/api/api-error';
import { baseApi, requestApi } from '../api';
import type { AppThunk } from '../store';
import { finishDraft } from './cleanup-thunks';
import { toRequestContent, type DraftDocument } from './draft';
import { serverDocumentChanged } from './draft-slice';
import { copyDocuments } from './start-thunks';
import { uploadDraftDocuments } from './upload-thunks';

/** `upload_incomplete`: the state of each upload and the file refusal give the cause. */
export type SubmitFailure = ApiError | { code: 'upload_incomplete' };

const SUPERSEDED_CODES: string[] = [
  'already_submitted',
  'invalid_status',
  'version_mismatch',
] satisfies ApiErrorCode[];

const sendDraft =
  (): AppThunk<Promise<SubmitFailure | undefined>> =>
  async (dispatch, getState) => {
    if (!(await dispatch(uploadDraftDocuments()))) {
      return { code: 'upload_incomplete' };
    }
    const { draft } = getState();
    const { submitRequest, resubmitRequest } = requestApi.endpoints;
    const body = { id: draft.id, ...toRequestContent(draft) };
    const { error } = await (draft.origin.kind === 'resubmission'
      ? dispatch(
          resubmitRequest.initiate({
            ...body,
            expectedVersion: draft.origin.expectedVersion,
          }),
        )
      : dispatch(submitRequest.initiate(body)));
    return error && toApiError(error);
  };

function getFieldErrors(failure: SubmitFailure | undefined) {
  return (failure?.code === 'validation_failed' && failure.fieldErrors) || {};
}

/**
 * Prepares documents that the server cleaned up for another attempt. One with a local file is
 * uploaded again; a copied one is copied again. Resolves to the error of a copy that fails.
 */
const restoreDocuments =
  (documents: DraftDocument[]): AppThunk<Promise<ApiError | undefined>> =>
  async (dispatch, getState) => {
    const { id, origin } = getState().draft;
    const needsCopy =
      origin.kind === 'copy' &&
      documents.some(({ relativePath }) => relativePath === null);
    const copies = needsCopy
      ? await dispatch(copyDocuments(origin.sourceRequestId, id))
      : undefined;
    if (copies?.error) {
      return toApiError(copies.error);
    }
    for (const { key, fileName, sizeBytes } of documents) {
      const copy = copies?.data.items.find(
        item => item.fileName === fileName && item.sizeBytes === sizeBytes,
      );
      dispatch(serverDocumentChanged({ key, uploaded: copy ?? null }));
    }
  };

/** Sends the draft, and once more if the server had cleaned up some of its documents. */
const sendDraftWithRecovery =
  (): AppThunk<Promise<SubmitFailure | undefined>> =>
  async (dispatch, getState) => {
    const failure = await dispatch(sendDraft());
    const fieldErrors = getFieldErrors(failure);
    const missingDocuments = getState().draft.documents.filter(
      ({ uploaded }) =>
        fieldErrors[`documentIds.${uploaded?.id}`] === 'missing',
    );
    if (missingDocuments.length === 0) {
      return failure;
    }
    const copyError = await dispatch(restoreDocuments(missingDocuments));
    return copyError ?? dispatch(sendDraft());
  };

/**
 * Submits the draft and records its outcome. Resolves to a failure that the user can act on,
 * which leaves the draft in place.
 */
export const submitDraft =
  (): AppThunk<Promise<SubmitFailure | undefined>> =>
  async (dispatch, getState) => {
    const requestId = getState().draft.id;
    const failure = await dispatch(sendDraftWithRecovery());
    if (getState().draft.id !== requestId) {
      // The draft was finished or replaced during the call.
      return undefined;
    }
    if (failure === undefined || SUPERSEDED_CODES.includes(failure.code)) {
      dispatch(finishDraft(failure ? 'superseded' : 'submitted'));
      return undefined;
    }
    if (Object.values(getFieldErrors(failure)).includes('inactive')) {
      // The fresh list lets the form name the institutions that were deactivated.
      dispatch(baseApi.util.invalidateTags(['Institutions']));
    }
    return failure;
  };
