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

  function resolveLanguage(preference: LanguagePreference): Language {
    const languageCode =
      preference === 'system'
        ? locale.getDeviceLocale().languageCode
        : preference;
    return languages.find(code => code === languageCode) ?? 'en';
  }

  return {
    themePreference,
    languagePreference,
    language: resolveLanguage(languagePreference),
    resolveLanguage,
    setThemePreference: (preference: ThemePreference) =>
      dispatch(settingsChanged({ themePreference: preference })),
    setLanguagePreference: (preference: LanguagePreference) =>
      dispatch(settingsChanged({ languagePreference: preference })),
  };
}
