import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The server keeps an attempt for an hour after its last email. */
export const ATTEMPT_LIFETIME_MS = 60 * 60 * 1000;

export type SignInMode = 'sign-in' | 'create-account';

export interface AuthorizationAttempt {
  mode: SignInMode;
  url: string;
  redirectUrl: string;
  state: string;
  /** Leaves the device only with the authorization code. */
  codeVerifier: string;
  startedAtMs: number;
}

interface SignInState {
  /** Persisted, since the system may end the app while the user reads the emailed code. */
  attempt: AuthorizationAttempt | null;
}

const initialState: SignInState = { attempt: null };

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    attemptStarted: (state, action: PayloadAction<AuthorizationAttempt>) => {
      state.attempt = action.payload;
    },
    attemptEnded: state => {
      state.attempt = null;
    },
  },
});

export const { attemptStarted, attemptEnded } = signInSlice.actions;

export function findResumableAttempt({
  attempt,
}: SignInState): AuthorizationAttempt | null {
  return attempt && Date.now() - attempt.startedAtMs < ATTEMPT_LIFETIME_MS
    ? attempt
    : null;
}
