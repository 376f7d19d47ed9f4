import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n';
import type { ThemePreference } from '../themes';

export type LanguagePreference = Language | 'system';

interface SettingsState {
  themePreference: ThemePreference;
  languagePreference: LanguagePreference;
  /** Persisted, since Android reports a denial only as the result of the prompt. */
  pushPermission: 'undecided' | 'granted' | 'denied';
  isPushTipDismissed: boolean;
}

const initialState: SettingsState = {
  themePreference: 'system',
  languagePreference: 'system',
  pushPermission: 'undecided',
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
