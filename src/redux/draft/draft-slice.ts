import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Document, Institution } from '../../types/api';
import {
  blankDraft,
  MAX_INSTITUTION_COUNT,
  type AddressName,
  type AddressValues,
  type Draft,
  type DraftDocument,
  type DraftStep,
  type FileRefusal,
} from './draft';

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
      { payload }: PayloadAction<{ name: AddressName; values: AddressValues }>,
    ) {
      draft[payload.name] = payload.values;
    },
    effectiveDateChanged(draft, action: PayloadAction<string>) {
      draft.effectiveDate = action.payload;
    },
    /** Adds institutions up to the limit. A reference that the user typed wins over an earlier one. */
    institutionsSelected(
      draft,
      {
        payload: { institutions, earlierReferences = {} },
      }: PayloadAction<{
        institutions: Institution[];
        earlierReferences?: Record<string, string>;
      }>,
    ) {
      const additions = institutions.filter(
        ({ id }) => !draft.institutions.some(selected => selected.id === id),
      );
      draft.institutions = draft.institutions
        .concat(additions)
        .slice(0, MAX_INSTITUTION_COUNT);
      draft.customerReferences = {
        ...earlierReferences,
        ...draft.customerReferences,
      };
    },
    institutionDeselected(draft, action: PayloadAction<string>) {
      draft.institutions = draft.institutions.filter(
        ({ id }) => id !== action.payload,
      );
    },
    customerReferenceChanged(
      draft,
      { payload }: PayloadAction<{ institutionId: string; text: string }>,
    ) {
      draft.customerReferences[payload.institutionId] = payload.text;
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
    fileRefused(draft, action: PayloadAction<FileRefusal>) {
      draft.refusals.push(action.payload);
    },
    refusalDismissed(draft, action: PayloadAction<string>) {
      draft.refusals = draft.refusals.filter(
        ({ key }) => key !== action.payload,
      );
    },
    refusalsCleared(draft) {
      if (draft.refusals.length > 0) {
        draft.refusals = [];
      }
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
    userMessageChanged(draft, action: PayloadAction<string>) {
      draft.userMessage = action.payload;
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
  },
});

export const {
  draftReplaced,
  stepOpened,
  currentAddressPrefilled,
  addressChanged,
  effectiveDateChanged,
  institutionsSelected,
  institutionDeselected,
  customerReferenceChanged,
  documentAdded,
  documentRemoved,
  documentReplaced,
  fileRefused,
  refusalDismissed,
  refusalsCleared,
  serverDocumentChanged,
  previewFinished,
  userMessageChanged,
} = draftSlice.actions;

export const { selectDraft } = draftSlice.selectors;

function isUserEdit(action: unknown): boolean {
  return isAnyOf(
    addressChanged,
    effectiveDateChanged,
    institutionsSelected,
    institutionDeselected,
    customerReferenceChanged,
    documentAdded,
    documentRemoved,
    userMessageChanged,
  )(action);
}
