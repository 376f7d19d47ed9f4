import type { FileService, LocalFile } from '../../services/files/types';
import type {
  Address,
  Document,
  Institution,
  RejectReason,
  Request,
  RequestContent,
  RequestDetail,
  Submission,
} from '../../types/api';
import type { AddressField } from '../../utils/address';
import { listCurrentInstitutions } from '../../utils/request';
import {
  createMembers,
  createMoveMembers,
  restrictHousehold,
  type DraftHousehold,
} from './household';

export const MAX_INSTITUTION_COUNT = 20;
export const MAX_MEMBER_COUNT = 7;
export const MAX_UNLISTED_COUNT = 10;
export const MAX_DOCUMENT_COUNT = 3;
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;

const DRAFT_STEPS = [
  'CurrentAddress',
  'NewAddress',
  'ChooseInstitutions',
  'Documents',
  'Review',
] as const;

export type DraftStep = (typeof DRAFT_STEPS)[number];
export type AddressName = 'currentAddress' | 'newAddress';
export type AddressValues = Record<AddressField, string>;

export interface DraftDocument {
  /** Identifies the entry on this device, before and after the server assigns an id. */
  key: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** The draft's own copy. Null for a document that came from an earlier request. */
  relativePath: string | null;
  /** Null until the server has the file. */
  uploaded: Document | null;
  /** The photo that this one is a retake of, kept until the server has accepted the retake. */
  replaced?: DraftDocument;
  /** The `newAddress` that the user confirmed although this document differs from it. */
  confirmedAddress?: AddressValues;
}

export const SERVER_FILE_ERROR_CODES = [
  'file_empty',
  'file_too_large',
  'file_type_unsupported',
  'file_damaged',
  'file_password_protected',
  'image_too_large',
] as const;

/** Why a file is not in the draft. A retry with the same file would fail again. */
export interface FileError extends Pick<
  DraftDocument,
  'key' | 'fileName' | 'sizeBytes'
> {
  code:
    | (typeof SERVER_FILE_ERROR_CODES)[number]
    | 'duplicate'
    | 'unreadable'
    | 'erased';
  isRetake: boolean;
}

export type DraftOrigin =
  | { kind: 'new' }
  | { kind: 'moveBack' }
  | { kind: 'resubmission'; expectedVersion: number; adminNote: string | null }
  | { kind: 'copy'; sourceRequestId: string };

/** The approved request that a draft corrects, or extends to more institutions. */
export interface MoveLink {
  kind: 'extension' | 'correction';
  requestId: string;
}

/** Persisted: a stored draft takes a new top-level field from `blankDraft`, and any other change needs a migration. */
export interface Draft extends DraftHousehold {
  /** The id of the request that the draft becomes. */
  id: string;
  origin: DraftOrigin;
  /** Null for a draft that starts a move. */
  moveLink: MoveLink | null;
  /** False while the draft holds nothing that the user entered, so replacing it loses nothing. */
  isEdited: boolean;
  /** The step at which the form reopens. */
  step: DraftStep;
  currentAddress: AddressValues;
  newAddress: AddressValues;
  effectiveDate: string;
  /** Empty for a permanent move. */
  endDate: string;
  /** Whole records, so that one that is deactivated meanwhile can still be named. */
  institutions: Institution[];
  unlistedInstitutionNames: string[];
  /** While this is false, the institutions step takes `householdMembers` from the newest request. */
  isHouseholdSet: boolean;
  /** The requester has declared that they may act for the current `householdMembers`. */
  isAuthorityDeclared: boolean;
  /** Retention had erased the documents of the request that the draft started from. */
  isProofErased: boolean;
  documents: DraftDocument[];
  /** Kept until the user dismisses them, picks another file or taps Next. The name is a stored key. */
  refusals: FileError[];
  userMessage: string;
}

export const blankAddress: AddressValues = {
  country: '',
  line1: '',
  line2: '',
  city: '',
  region: '',
  postalCode: '',
};

export const blankDraft: Draft = {
  id: '',
  origin: { kind: 'new' },
  moveLink: null,
  isEdited: false,
  step: 'CurrentAddress',
  currentAddress: blankAddress,
  newAddress: blankAddress,
  effectiveDate: '',
  endDate: '',
  institutions: [],
  customerReferences: {},
  unlistedInstitutionNames: [],
  householdMembers: [],
  householdOnlyInstitutionIds: [],
  isHouseholdSet: false,
  isAuthorityDeclared: false,
  isProofErased: false,
  documents: [],
  refusals: [],
  userMessage: '',
};

const stepsByRejectReason: Record<RejectReason, DraftStep> = {
  address_mismatch: 'NewAddress',
  invalid_document: 'Documents',
  needs_more_info: 'Documents',
  other: 'Review',
};

const linkedSteps = {
  extension: ['ChooseInstitutions', 'Review'],
  correction: ['NewAddress', 'Review'],
} as const;

const linkedStepsWithDocuments = {
  extension: ['ChooseInstitutions', 'Documents', 'Review'],
  correction: ['NewAddress', 'Documents', 'Review'],
} as const;

/** The steps that Next leads through. Returns the same array for the same kind of draft, so a selector may call it. */
export function getDraftSteps({
  moveLink,
  origin,
  isProofErased,
}: Draft): readonly DraftStep[] {
  if (moveLink === null) {
    return DRAFT_STEPS;
  }
  return origin.kind === 'resubmission' || isProofErased
    ? linkedStepsWithDocuments[moveLink.kind]
    : linkedSteps[moveLink.kind];
}

export function toAddressValues(address: Address): AddressValues {
  return { ...address, line2: address.line2 ?? '' };
}

/** Returns the draft's own copy of `document`, with the type that the server detected if it has. */
export function getLocalFile(
  { relativePath, fileName, mimeType, uploaded }: DraftDocument,
  files: FileService,
): LocalFile | null {
  return relativePath === null
    ? null
    : {
        uri: files.getFileUri(relativePath),
        name: fileName,
        mimeType: uploaded?.mimeType ?? mimeType,
      };
}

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
    step: linkedSteps[kind][0],
    isProofErased: copiedDocuments.length === 0,
    documents: copiedDocuments.map(toDraftDocument),
  };
}

/** Reverses the temporary move of `source`, from its end date. The caller selects the institutions. */
export function createMoveBackDraft(id: string, source: Request): Draft {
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

export function toSubmission(draft: Draft): Submission {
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
