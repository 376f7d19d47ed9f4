import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../types/api';
import { accountApi } from './api';

export type SessionEndReason = 'expired' | 'signedOut' | 'deleted';

interface SessionState {
  /** Null in a signed-out store. It never becomes null in a signed-in store. */
  user: User | null;
  /** Why the previous session ended, if it did since the app started. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { user: null, endReason: null };
const { getUser, updateUser, confirmEmailChange } = accountApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionInitialized: (_state, action: PayloadAction<SessionState>) =>
      action.payload,
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(
        getUser.matchFulfilled,
        updateUser.matchFulfilled,
        confirmEmailChange.matchFulfilled,
      ),
      (state, action) => {
        state.user = action.payload;
      },
    ),
});

export const { sessionInitialized } = sessionSlice.actions;
