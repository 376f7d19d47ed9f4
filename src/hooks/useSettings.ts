import { languages, type Language } from '../i18n';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  settingsChanged,
  type LanguagePreference,
} from '../redux/settings-slice';
import type { ThemePreference } from '../themes';
import { useServices } from './useServices';

export function useSettings() {
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const { themePreference, languagePreference } = useAppSelector(
    state => state.settings,
  );
  const languageCode =
    languagePreference === 'system'
      ? locale.getDeviceLocale().languageCode
      : languagePreference;
  const language: Language =
    languages.find(code => code === languageCode) ?? 'en';

  return {
    themePreference,
    languagePreference,
    language,
    setThemePreference: (preference: ThemePreference) =>
      dispatch(settingsChanged({ themePreference: preference })),
    setLanguagePreference: (preference: LanguagePreference) =>
      dispatch(settingsChanged({ languagePreference: preference })),
  };
}
