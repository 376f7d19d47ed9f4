import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { languages } from '../../../i18n/languages';
import type { Institution } from '../../../types/api';
import { createSearchIndex } from '../../../utils/search';

/** Indexes each institution's name, its keywords, and the words for its category in every language. */
export function useInstitutionIndex(institutions: Institution[]) {
  const { t } = useTranslation('newRequest');

  return useMemo(() => {
    const categoryKeywords = languages.map(lng =>
      t('institutions.categoryKeywords', { lng, returnObjects: true }),
    );
    return createSearchIndex(
      institutions,
      ({ name }) => name,
      ({ category, keywords = [] }) => [
        ...keywords,
        ...categoryKeywords.map(byCategory => byCategory[category]),
      ],
    );
  }, [institutions, t]);
}
