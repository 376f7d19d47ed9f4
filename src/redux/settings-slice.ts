import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n';
import type { ThemePreference } from '../themes';

export type LanguagePreference = Language | 'system';

interface SettingsState {
  themePreference: ThemePreference;
  languagePreference: LanguagePreference;
  /** The outcome of the system prompt. Android does not report a refusal afterwards. */
  isPushDenied: boolean;
  isPushTipDismissed: boolean;
}

const initialState: SettingsState = {
  themePreference: 'system',
  languagePreference: 'system',
  isPushDenied: false,
  isPushTipDismissed: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<SettingsState>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
