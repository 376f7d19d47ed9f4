import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/api/api-error';
import { draftReplaced } from './draft-slice';

type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; error: ApiError };

export interface DraftOutcome {
  /** `superseded`: the server already has a request with the draft's id and other content. */
  kind: 'submitted' | 'superseded';
  requestId: string;
}

interface TransferState {
  /** By document key. A document that is uploaded, or waits for a connection, has no entry. */
  uploads: Partial<Record<string, UploadState>>;
  outcome: DraftOutcome | null;
}

const initialState: TransferState = { uploads: {}, outcome: null };

/** Upload progress and the outcome of the submission. Not persisted, since no call continues after a restart. */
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
    outcomeReached(state, action: PayloadAction<DraftOutcome>) {
      state.outcome = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(draftReplaced, () => initialState),
});

export const { uploadChanged, outcomeReached } = transferSlice.actions;
