import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './create-i18n';
import type { Language } from './languages';

const LanguageContext = createContext<Language>('en');

interface LanguageProviderProps extends PropsWithChildren {
  language: Language;
}

export function LanguageProvider({
  language,
  children,
}: LanguageProviderProps) {
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}
