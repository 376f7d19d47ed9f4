import type {
  Document,
  RejectReason,
  Request,
  RequestDetail,
} from '../../types/api';
import { listCurrentInstitutions } from '../../utils/request';
import { createUuid } from '../../utils/uuid';
import type { AppThunk } from '../store';
import { copyDocuments, replaceDraft } from './document-thunks';
import {
  blankDraft,
  getDraftSteps,
  MAX_MEMBER_COUNT,
  MAX_UNLISTED_COUNT,
  toAddressValues,
  type Draft,
  type DraftDocument,
  type DraftStep,
  type MoveLink,
} from './draft';
import { institutionsSelected } from './draft-slice';
import {
  collectMoveCustomers,
  createMembers,
  createMoveMembers,
} from './household';

const stepsByRejectReason: Record<RejectReason, DraftStep> = {
  address_mismatch: 'NewAddress',
  invalid_document: 'Documents',
  needs_more_info: 'Documents',
  other: 'Review',
};

function toDraftDocument(document: Document): DraftDocument {
  return {
    key: document.id,
    fileName: document.fileName,
    mimeType: document.mimeType,
    sizeBytes: document.sizeBytes,
    relativePath: null,
    uploaded: document,
  };
}

function createDraftOfSameMove(request: RequestDetail): Draft {
  return {
    ...blankDraft,
    currentAddress: toAddressValues(request.currentAddress),
    newAddress: toAddressValues(request.newAddress),
    effectiveDate: request.effectiveDate,
    endDate: request.endDate ?? '',
    householdMembers: createMoveMembers(request).slice(0, MAX_MEMBER_COUNT),
    isHouseholdSet: true,
    // The user made the declaration for these members when they submitted `request`.
    isAuthorityDeclared: true,
  };
}

function getMoveLink({
  correctsRequestId,
  extendsRequestId,
}: Request): MoveLink | null {
  if (correctsRequestId) {
    return { kind: 'correction', requestId: correctsRequestId };
  }
  return extendsRequestId
    ? { kind: 'extension', requestId: extendsRequestId }
    : null;
}

/** Opens at the step for `rejectReason`, or at Documents if the draft lacks that step or would skip its erased proof. */
export function createResubmissionDraft(request: RequestDetail): Draft {
  const moveLink = getMoveLink(request);
  const draft: Draft = {
    ...createDraftOfSameMove(request),
    id: request.id,
    origin: {
      kind: 'resubmission',
      expectedVersion: request.version,
      adminNote: request.adminNote,
    },
    moveLink,
    // The server chooses a correction's institutions, customers and references.
    ...(moveLink?.kind !== 'correction' && {
      institutions: listCurrentInstitutions(request),
      customerReferences: request.customerReferences ?? {},
      householdMembers: (request.householdMembers ?? []).map(member => ({
        ...member,
        customerReferences: member.customerReferences ?? {},
      })),
      householdOnlyInstitutionIds: request.householdOnlyInstitutionIds ?? [],
      unlistedInstitutionNames: request.unlistedInstitutionNames ?? [],
    }),
    isProofErased: request.documents.length === 0,
    documents: request.documents.map(toDraftDocument),
    userMessage: request.userMessage ?? '',
  };
  const step = stepsByRejectReason[request.rejectReason ?? 'other'];
  const skipsMissingProof = step === 'Review' && draft.isProofErased;
  return {
    ...draft,
    step:
      getDraftSteps(draft).includes(step) && !skipsMissingProof
        ? step
        : 'Documents',
  };
}

export function createLinkedDraft(
  id: string,
  kind: MoveLink['kind'],
  source: RequestDetail,
  copiedDocuments: Document[],
): Draft {
  return {
    ...createDraftOfSameMove(source),
    id,
    origin: { kind: 'copy', sourceRequestId: source.id },
    moveLink: { kind, requestId: source.id },
    step: kind === 'extension' ? 'ChooseInstitutions' : 'NewAddress',
    isProofErased: copiedDocuments.length === 0,
    documents: copiedDocuments.map(toDraftDocument),
  };
}

/** Reverses the temporary move of `source`, from its end date. The caller selects the institutions. */
function createMoveBackDraft(id: string, source: Request): Draft {
  return {
    ...blankDraft,
    id,
    origin: { kind: 'moveBack' },
    step: 'NewAddress',
    currentAddress: toAddressValues(source.newAddress),
    newAddress: toAddressValues(source.currentAddress),
    effectiveDate: source.endDate ?? '',
    unlistedInstitutionNames: source.unlistedInstitutionNames ?? [],
    householdMembers: createMembers(source),
    isHouseholdSet: true,
  };
}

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

/** Rejects with an `ApiError`, and then leaves the current draft as it is. */
export const startLinkedDraft =
  (kind: MoveLink['kind'], source: RequestDetail): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const id = createUuid(services.random);
    const { items } = await dispatch(copyDocuments(source.id, id)).unwrap();
    dispatch(replaceDraft(createLinkedDraft(id, kind, source, items)));
  };
