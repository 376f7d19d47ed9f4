import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Document,
  Institution,
  Request,
  RequestDetail,
} from '../../types/api';
import { normalizeName } from '../../utils/text';
import type { RootState } from '../store';
import {
  blankDraft,
  MAX_INSTITUTION_COUNT,
  type AddressName,
  type AddressValues,
  type Draft,
  type DraftDocument,
  type DraftStep,
  type FileError,
} from './draft';
import {
  assignCustomers,
  createMember,
  type CustomersByInstitution,
  type DraftMember,
} from './household';

/** One person at one institution. `memberIndex` is null for the requester. */
interface CustomerKey {
  institutionId: string;
  memberIndex: number | null;
}

function setIncluded(ids: string[], id: string, isIncluded: boolean) {
  const otherIds = ids.filter(other => other !== id);
  return isIncluded ? [...otherIds, id] : otherIds;
}

/** Returns the part of `draft` that holds the `customerReferences` of that person. */
export function getReferenceOwner(
  draft: Draft,
  memberIndex: number | null,
): Draft | DraftMember | undefined {
  return memberIndex === null ? draft : draft.householdMembers[memberIndex];
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState: blankDraft,
  reducers: {
    draftReplaced: (_draft, action: PayloadAction<Draft>) => action.payload,
    stepOpened(draft, action: PayloadAction<DraftStep>) {
      draft.step = action.payload;
    },
    /** Unlike `addressChanged`, this does not count as an edit. */
    currentAddressPrefilled(draft, action: PayloadAction<AddressValues>) {
      draft.currentAddress = action.payload;
    },
    addressChanged(
      draft,
      {
        payload,
      }: PayloadAction<{ name: AddressName; values: Partial<AddressValues> }>,
    ) {
      Object.assign(draft[payload.name], payload.values);
    },
    fieldChanged(
      draft,
      action: PayloadAction<
        Partial<Pick<Draft, 'effectiveDate' | 'endDate' | 'userMessage'>>
      >,
    ) {
      Object.assign(draft, action.payload);
    },
    /** Adds institutions up to the limit, each with its first customers. */
    institutionsSelected(
      draft,
      {
        payload: { institutions, earlierCustomers = {} },
      }: PayloadAction<{
        institutions: Institution[];
        earlierCustomers?: CustomersByInstitution;
      }>,
    ) {
      const additions = institutions
        .filter(
          ({ id }) => !draft.institutions.some(selected => selected.id === id),
        )
        .slice(0, MAX_INSTITUTION_COUNT - draft.institutions.length);
      for (const institution of additions) {
        draft.institutions.push(institution);
        assignCustomers(draft, institution, earlierCustomers[institution.id]);
      }
    },
    institutionDeselected(draft, action: PayloadAction<string>) {
      draft.institutions = draft.institutions.filter(
        ({ id }) => id !== action.payload,
      );
    },
    customerChanged(
      draft,
      {
        payload: { institutionId, memberIndex, isCustomer },
      }: PayloadAction<CustomerKey & { isCustomer: boolean }>,
    ) {
      if (memberIndex === null) {
        draft.householdOnlyInstitutionIds = setIncluded(
          draft.householdOnlyInstitutionIds,
          institutionId,
          !isCustomer,
        );
      } else {
        const member = draft.householdMembers[memberIndex];
        member.institutionIds = setIncluded(
          member.institutionIds,
          institutionId,
          isCustomer,
        );
      }
    },
    customerReferenceChanged(
      draft,
      { payload }: PayloadAction<CustomerKey & { text: string }>,
    ) {
      const owner = getReferenceOwner(draft, payload.memberIndex);
      if (owner) {
        owner.customerReferences[payload.institutionId] = payload.text;
      }
    },
    /** Does not count as an edit, and never replaces a household that is already set. */
    householdPrefilled(draft, action: PayloadAction<DraftMember[]>) {
      if (!draft.isHouseholdSet) {
        draft.householdMembers = action.payload;
        draft.isHouseholdSet = true;
      }
    },
    memberAdded(draft) {
      draft.householdMembers.push(createMember(''));
      draft.isHouseholdSet = true;
    },
    memberRenamed(
      draft,
      { payload }: PayloadAction<{ index: number; fullName: string }>,
    ) {
      draft.householdMembers[payload.index].fullName = payload.fullName;
      draft.isAuthorityDeclared = false;
    },
    memberRemoved(draft, action: PayloadAction<number>) {
      draft.householdMembers.splice(action.payload, 1);
    },
    /** Removes each member who has neither a name nor an institution. */
    blankMembersRemoved(draft) {
      draft.householdMembers = draft.householdMembers.filter(
        ({ fullName, institutionIds }) =>
          normalizeName(fullName) !== '' || institutionIds.length > 0,
      );
    },
    authorityDeclarationChanged(draft, action: PayloadAction<boolean>) {
      draft.isAuthorityDeclared = action.payload;
    },
    unlistedInstitutionAdded(draft, action: PayloadAction<string>) {
      draft.unlistedInstitutionNames = setIncluded(
        draft.unlistedInstitutionNames,
        action.payload,
        true,
      );
    },
    unlistedInstitutionRemoved(draft, action: PayloadAction<string>) {
      draft.unlistedInstitutionNames = setIncluded(
        draft.unlistedInstitutionNames,
        action.payload,
        false,
      );
    },
    documentAdded(draft, action: PayloadAction<DraftDocument>) {
      draft.documents.push(action.payload);
    },
    documentRemoved(draft, action: PayloadAction<string>) {
      draft.documents = draft.documents.filter(
        ({ key }) => key !== action.payload,
      );
    },
    documentReplaced(
      draft,
      { payload }: PayloadAction<{ key: string; document: DraftDocument }>,
    ) {
      draft.documents = draft.documents.map(document =>
        document.key === payload.key ? payload.document : document,
      );
    },
    fileErrorAdded(draft, action: PayloadAction<FileError>) {
      draft.fileErrors.push(action.payload);
    },
    fileErrorDismissed(draft, action: PayloadAction<string>) {
      draft.fileErrors = draft.fileErrors.filter(
        ({ key }) => key !== action.payload,
      );
    },
    fileErrorsCleared(draft) {
      draft.fileErrors = [];
    },
    /** `uploaded` is null when the server has cleaned the document up. */
    serverDocumentChanged(
      draft,
      { payload }: PayloadAction<{ key: string; uploaded: Document | null }>,
    ) {
      const document = draft.documents.find(({ key }) => key === payload.key);
      if (document) {
        document.uploaded = payload.uploaded;
        delete document.replaced;
      }
    },
    previewFinished(draft, { payload }: PayloadAction<Document>) {
      for (const { uploaded } of draft.documents) {
        if (uploaded?.id === payload.id) {
          uploaded.previewStatus = payload.previewStatus;
        }
      }
    },
    /** The payload is the key of the document that differs from the new address. */
    addressConfirmed(draft, action: PayloadAction<string>) {
      const document = draft.documents.find(
        ({ key }) => key === action.payload,
      );
      if (document) {
        document.confirmedAddress = draft.newAddress;
      }
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isUserEdit, draft => {
      draft.isEdited = true;
    });
  },
  selectors: {
    /** The draft that the user can continue or discard, if there is one. */
    selectDraft: (draft): Draft | null => (draft.isEdited ? draft : null),
    selectIsCorrection: draft => draft.moveLink?.kind === 'correction',
    selectIsExtension: draft => draft.moveLink?.kind === 'extension',
    selectHasHousehold: draft => draft.householdMembers.length > 0,
    selectUnlistedNames: draft => draft.unlistedInstitutionNames,
  },
});

export const {
  draftReplaced,
  stepOpened,
  currentAddressPrefilled,
  addressChanged,
  fieldChanged,
  institutionsSelected,
  institutionDeselected,
  customerChanged,
  customerReferenceChanged,
  householdPrefilled,
  memberAdded,
  memberRenamed,
  memberRemoved,
  blankMembersRemoved,
  authorityDeclarationChanged,
  unlistedInstitutionAdded,
  unlistedInstitutionRemoved,
  documentAdded,
  documentRemoved,
  documentReplaced,
  fileErrorAdded,
  fileErrorDismissed,
  fileErrorsCleared,
  serverDocumentChanged,
  previewFinished,
  addressConfirmed,
} = draftSlice.actions;

export const {
  selectDraft,
  selectIsCorrection,
  selectIsExtension,
  selectHasHousehold,
  selectUnlistedNames,
} = draftSlice.selectors;

function isUserEdit(action: unknown): boolean {
  return isAnyOf(
    addressChanged,
    fieldChanged,
    institutionsSelected,
    institutionDeselected,
    customerChanged,
    customerReferenceChanged,
    memberRenamed,
    memberRemoved,
    unlistedInstitutionAdded,
    unlistedInstitutionRemoved,
    documentAdded,
    documentRemoved,
  )(action);
}

/** The detail of the approved request that the draft corrects or extends. The open form keeps it current. */
export function selectLinkedDetail({
  draft,
  requestCache,
}: RootState): RequestDetail | undefined {
  return requestCache.details.find(
    ({ id }) => id === draft.moveLink?.requestId,
  );
}

/** Falls back to the list's copy, since the cache keeps only the latest details. */
export function selectLinkedRequest(state: RootState): Request | undefined {
  const { draft, requestCache } = state;
  return (
    selectLinkedDetail(state) ??
    requestCache.list?.find(({ id }) => id === draft.moveLink?.requestId)
  );
}
