import { useTranslation } from 'react-i18next';
import type { Institution } from '../../../types/api';

/** The institution's own name for a customer reference, or the usual one in its category. */
export function useReferenceLabel(institution: Institution): string {
  const { t } = useTranslation('newRequest');
  return (
    institution.referenceLabel ??
    t(`institutions.reference.defaults.${institution.category}`)
  );
}
