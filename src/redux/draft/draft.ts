import type { FileService, LocalFile } from '../../services/files/types';
import type { Address, Document, Institution } from '../../types/api';
import type { AddressField } from '../../utils/address';
import type { DraftHousehold } from './household';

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
  /** Kept until the user dismisses them, picks another file or taps Next. */
  fileErrors: FileError[];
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
  fileErrors: [],
  userMessage: '',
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
