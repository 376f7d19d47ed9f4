import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * The idempotency key of a "Next request" whose result the admin has not seen.
 * It outlives the screen, so the next attempt opens the same request even after Back.
 */
export const claimSlice = createSlice({
  name: 'claim',
  initialState: { unresolvedClaimId: null as string | null },
  reducers: {
    claimStarted: (state, action: PayloadAction<string>) => {
      state.unresolvedClaimId = action.payload;
    },
    claimResolved: state => {
      state.unresolvedClaimId = null;
    },
  },
});

export const { claimStarted, claimResolved } = claimSlice.actions;
