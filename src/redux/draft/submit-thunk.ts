import {
  toApiError,
  type ApiError,
  type ApiErrorCode,
} from '../../services/api/api-error';
import type { Request, RequestContent, Submission } from '../../types/api';
import { isSameAddress } from '../../utils/address';
import { listCustomers, type Customer } from '../../utils/household';
import { isInEffect, isSameMove } from '../../utils/move';
import {
  normalizeLine,
  normalizeName,
  normalizeParagraphs,
} from '../../utils/text';
import { baseApi, requestApi } from '../api';
import type { AppThunk } from '../store';
import { finishDraft, uploadDraftDocuments } from './document-thunks';
import type { Draft, DraftDocument } from './draft';
import { serverDocumentChanged } from './draft-slice';
import type { DraftHousehold } from './household';
import type { DraftOutcome } from './transfer-slice';

/** `upload_incomplete`: a document is not on the server, and its upload state or `FileError` gives the cause. */
export type SubmitFailure = ApiError | { code: 'upload_incomplete' };

const SUPERSEDED_CODES: string[] = [
  'already_submitted',
  'invalid_status',
  'version_mismatch',
] satisfies ApiErrorCode[];

function pickReferences(
  references: Record<string, string>,
  institutionIds: string[],
) {
  return Object.fromEntries(
    Object.entries(references).filter(([id]) => institutionIds.includes(id)),
  );
}

/** Keeps a person's reference only for those of `selectedIds` of which they are a customer. */
function restrictHousehold(
  household: DraftHousehold,
  selectedIds: string[],
): DraftHousehold {
  const isHouseholdOnly = (id: string) =>
    household.householdOnlyInstitutionIds.includes(id);
  return {
    customerReferences: pickReferences(
      household.customerReferences,
      selectedIds.filter(id => !isHouseholdOnly(id)),
    ),
    householdOnlyInstitutionIds: selectedIds.filter(isHouseholdOnly),
    householdMembers: household.householdMembers.map(member => {
      const institutionIds = selectedIds.filter(id =>
        member.institutionIds.includes(id),
      );
      return {
        fullName: member.fullName,
        institutionIds,
        customerReferences: pickReferences(
          member.customerReferences,
          institutionIds,
        ),
      };
    }),
  };
}

/** Omits the customers and references of an institution that is no longer selected. */
export function toRequestContent(draft: Draft): RequestContent {
  const institutionIds = draft.institutions.map(({ id }) => id);
  return {
    currentAddress: draft.currentAddress,
    newAddress: draft.newAddress,
    effectiveDate: draft.effectiveDate,
    ...(draft.endDate !== '' && { endDate: draft.endDate }),
    institutionIds,
    ...restrictHousehold(draft, institutionIds),
    unlistedInstitutionNames: draft.unlistedInstitutionNames,
    documentIds: draft.documents.flatMap(({ uploaded }) => uploaded?.id ?? []),
    userMessage: draft.userMessage,
  };
}

function toSubmission(draft: Draft): Submission {
  const { id, moveLink } = draft;
  return {
    id,
    ...toRequestContent(draft),
    ...(moveLink?.kind === 'correction' && {
      correctsRequestId: moveLink.requestId,
    }),
    ...(moveLink?.kind === 'extension' && {
      extendsRequestId: moveLink.requestId,
    }),
  };
}

function joinKeys(documents: DraftDocument[]): string {
  return documents.map(({ key }) => key).join();
}

/** Waits for the uploads, and sends `confirmed`, the draft at the time of the tap, with the uploaded document ids. */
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

/**
 * Submits the draft and records its outcome. Resolves to a failure that the user can act on,
 * which leaves the draft in place.
 */
export const submitDraft =
  (): AppThunk<Promise<SubmitFailure | undefined>> =>
  async (dispatch, getState) => {
    const confirmed = getState().draft;
    let failure = await dispatch(sendDraft(confirmed));

    // The server deletes an unsubmitted document after 24 hours. Upload it again, and retry once.
    const fieldErrors = getFieldErrors(failure);
    const missingDocuments = getState().draft.documents.filter(
      ({ uploaded }) =>
        fieldErrors[`documentIds.${uploaded?.id}`] === 'missing',
    );
    if (missingDocuments.length > 0) {
      for (const { key } of missingDocuments) {
        dispatch(serverDocumentChanged({ key, uploaded: null }));
      }
      failure = await dispatch(sendDraft(confirmed));
    }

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

/**
 * A draft stored in format version 1 has no `moveLink`. If it still has the addresses and date of its source, this
 * links it as an extension; otherwise a later correction or cancellation would miss its institutions.
 * `requests` is newest first.
 */
function linkStoredCopy(draft: Draft, requests: Request[]): Draft {
  const { origin } = draft;
  if (origin.kind !== 'copy' || draft.moveLink !== null) {
    return draft;
  }
  const requestsInEffect = requests.filter(isInEffect);
  const source = requestsInEffect.find(
    ({ id }) => id === origin.sourceRequestId,
  );
  const isExtension =
    source !== undefined &&
    isSameMove(source, requestsInEffect[0]) &&
    isSameAddress(draft.currentAddress, source.currentAddress) &&
    isSameAddress(draft.newAddress, source.newAddress) &&
    draft.effectiveDate === source.effectiveDate &&
    draft.endDate === '';
  return isExtension
    ? { ...draft, moveLink: { kind: 'extension', requestId: source.id } }
    : draft;
}

function hasSameNames(typedNames: string[], storedNames: string[]): boolean {
  return (
    typedNames.length === storedNames.length &&
    typedNames.every(name => storedNames.includes(normalizeName(name)))
  );
}

/** The server adds the customers and references of earlier notices to an extension, so `storedCustomers` may be a superset. */
function hasSameCustomers(
  typedCustomers: Customer[],
  storedCustomers: Customer[],
  isExtension: boolean,
): boolean {
  const isStored = ({ memberName, reference }: Customer) =>
    storedCustomers.some(
      stored =>
        stored.memberName === (memberName && normalizeName(memberName)) &&
        (stored.reference === normalizeLine(reference) ||
          (isExtension && reference === '')),
    );
  return (
    (isExtension || typedCustomers.length === storedCustomers.length) &&
    typedCustomers.every(isStored)
  );
}

function hasSameInstitutions(draft: Draft, request: Request): boolean {
  const isExtension = draft.moveLink?.kind === 'extension';
  return (
    hasSameNames(
      draft.unlistedInstitutionNames,
      request.unlistedInstitutionNames ?? [],
    ) &&
    draft.institutions.length === request.institutionIds.length &&
    draft.institutions.every(
      ({ id }) =>
        request.institutionIds.includes(id) &&
        hasSameCustomers(
          listCustomers(draft, id),
          listCustomers(request, id),
          isExtension,
        ),
    )
  );
}

function hasSameMembers(draft: Draft, request: Request): boolean {
  return hasSameNames(
    draft.householdMembers.map(({ fullName }) => fullName),
    (request.householdMembers ?? []).map(({ fullName }) => fullName),
  );
}

/** Reports whether `request` holds what `draft` would submit, as the server normalizes it. */
export function hasSameContent(draft: Draft, request: Request): boolean {
  const documentIds = draft.documents.map(({ uploaded }) => uploaded?.id);
  return (
    isSameAddress(draft.currentAddress, request.currentAddress) &&
    isSameAddress(draft.newAddress, request.newAddress) &&
    draft.effectiveDate === request.effectiveDate &&
    draft.endDate === (request.endDate ?? '') &&
    documentIds.join() === request.documentIds.join() &&
    normalizeParagraphs(draft.userMessage) === (request.userMessage ?? '') &&
    // The server may add members to a linked request.
    (draft.moveLink !== null || hasSameMembers(draft, request)) &&
    (draft.moveLink?.kind === 'correction' ||
      hasSameInstitutions(draft, request))
  );
}
