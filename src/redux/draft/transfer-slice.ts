import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/api/api-error';
import { draftReplaced } from './draft-slice';

export type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; error: ApiError };

export const SERVER_REFUSAL_CODES = [
  'file_empty',
  'file_too_large',
  'file_type_unsupported',
  'file_damaged',
  'file_password_protected',
  'image_too_large',
] as const;

/** Why a file is not in the draft. Sending it again would not help. */
export interface FileRefusal {
  code: (typeof SERVER_REFUSAL_CODES)[number] | 'duplicate' | 'unreadable';
  fileName: string;
  sizeBytes: number;
}

export interface DraftOutcome {
  /** `superseded`: the server already has a submission in the draft's place. */
  kind: 'submitted' | 'superseded';
  requestId: string;
}

interface TransferState {
  /** By document key. A document that is uploaded, or waits for a connection, has no entry. */
  uploads: Partial<Record<string, UploadState>>;
  refusal: FileRefusal | null;
  outcome: DraftOutcome | null;
}

const initialState: TransferState = {
  uploads: {},
  refusal: null,
  outcome: null,
};

/** The draft's exchanges with the server. Not persisted, since none continues after a restart. */
export const transferSlice = createSlice({
  name: 'draftTransfer',
  initialState,
  reducers: {
    uploadChanged(
      state,
      { payload }: PayloadAction<{ key: string; upload?: UploadState }>,
    ) {
      state.uploads[payload.key] = payload.upload;
    },
    refusalChanged(state, action: PayloadAction<FileRefusal | null>) {
      state.refusal = action.payload;
    },
    outcomeReached(state, action: PayloadAction<DraftOutcome>) {
      state.outcome = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(draftReplaced, () => initialState),
});

export const { uploadChanged, refusalChanged, outcomeReached } =
  transferSlice.actions;
