import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './LanguageProvider';

export function useFormatters(): Formatters {
  const language = useLanguage();
  const { t } = useTranslation();
  return useMemo(() => createFormatters(language, t), [language, t]);
}
