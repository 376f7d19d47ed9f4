import {
  toApiError,
  type ApiError,
  type ApiErrorCode,
} from '../../services/api/api-error';
import type { Request } from '../../types/api';
import { baseApi, requestApi } from '../api';
import type { AppThunk } from '../store';
import { finishDraft } from './cleanup-thunks';
import {
  toRequestContent,
  toSubmission,
  type Draft,
  type DraftDocument,
} from './draft';
import { serverDocumentChanged } from './draft-slice';
import { hasSameContent } from './same-content';
import { linkStoredCopy } from './stored-copy';
import type { DraftOutcome } from './transfer-slice';
import { uploadDraftDocuments } from './upload-thunks';

/** `upload_incomplete`: the state of each upload and the file refusal give the cause. */
export type SubmitFailure = ApiError | { code: 'upload_incomplete' };

const SUPERSEDED_CODES: string[] = [
  'already_submitted',
  'invalid_status',
  'version_mismatch',
] satisfies ApiErrorCode[];

function joinKeys(documents: DraftDocument[]): string {
  return documents.map(({ key }) => key).join();
}

/** Sends `confirmed`, the draft as the user confirmed it, with the ids that its documents then have. */
const sendDraft =
  (confirmed: Draft): AppThunk<Promise<SubmitFailure | undefined>> =>
  async (dispatch, getState) => {
    const isUploaded = await dispatch(uploadDraftDocuments());
    const { documents } = getState().draft;
    if (!isUploaded || joinKeys(documents) !== joinKeys(confirmed.documents)) {
      return { code: 'upload_incomplete' };
    }
    const draft = linkStoredCopy(
      { ...confirmed, documents },
      getState().requestCache.list ?? [],
    );
    const { submitRequest, resubmitRequest } = requestApi.endpoints;
    const { error } = await (draft.origin.kind === 'resubmission'
      ? dispatch(
          resubmitRequest.initiate({
            id: draft.id,
            ...toRequestContent(draft),
            expectedVersion: draft.origin.expectedVersion,
          }),
        )
      : dispatch(submitRequest.initiate(toSubmission(draft))));
    return error && toApiError(error);
  };

export function getFieldErrors(failure: SubmitFailure | undefined) {
  return (failure?.code === 'validation_failed' && failure.fieldErrors) || {};
}

/** Sends the draft, and once more if the server had cleaned up some of its documents. */
const sendDraftWithRecovery =
  (confirmed: Draft): AppThunk<Promise<SubmitFailure | undefined>> =>
  async (dispatch, getState) => {
    const failure = await dispatch(sendDraft(confirmed));
    const fieldErrors = getFieldErrors(failure);
    const missingDocuments = getState().draft.documents.filter(
      ({ uploaded }) =>
        fieldErrors[`documentIds.${uploaded?.id}`] === 'missing',
    );
    if (missingDocuments.length === 0) {
      return failure;
    }
    for (const { key } of missingDocuments) {
      dispatch(serverDocumentChanged({ key, uploaded: null }));
    }
    return dispatch(sendDraft(confirmed));
  };

/**
 * Submits the draft and records its outcome. Resolves to a failure that the user can act on,
 * which leaves the draft in place.
 */
export const submitDraft =
  (): AppThunk<Promise<SubmitFailure | undefined>> =>
  async (dispatch, getState) => {
    const confirmed = getState().draft;
    const failure = await dispatch(sendDraftWithRecovery(confirmed));
    if (getState().draft.id !== confirmed.id) {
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

/** Ends the draft that became `request`. Returns the outcome, or null if that draft has already ended. */
export const finishSubmittedDraft =
  (request: Request): AppThunk<DraftOutcome['kind'] | null> =>
  (dispatch, getState) => {
    const { draft } = getState();
    if (draft.id !== request.id) {
      return null;
    }
    const kind = hasSameContent(draft, request) ? 'submitted' : 'superseded';
    dispatch(finishDraft(kind));
    return kind;
  };
