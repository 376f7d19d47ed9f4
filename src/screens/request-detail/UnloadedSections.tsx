import { useTranslation } from 'react-i18next';
import { Caption, SectionTitle } from '../../components';
import { InstitutionRow, UnlistedNames } from '../../components/request';
import { useReferenceText } from '../../hooks/useReferenceText';
import { useAppSelector } from '../../redux/hooks';
import type { Request } from '../../types/api';
import { countInstitutions } from '../../utils/request';

/** Stands in for the institutions, documents and timeline when only the list's copy of `request` is on the phone. */
export function UnloadedSections({ request }: { request: Request }) {
  const { t } = useTranslation('request');
  const cachedInstitutions = useAppSelector(
    state => state.referenceCache.institutions,
  );
  const { describeCustomers } = useReferenceText();

  return (
    <>
      <SectionTitle
        title={t('institutionCount', { count: countInstitutions(request) })}
      />
      {cachedInstitutions
        ?.filter(({ id }) => request.institutionIds.includes(id))
        .map(institution => (
          <InstitutionRow
            key={institution.id}
            institution={institution}
            detail={describeCustomers(request, institution)}
          />
        ))}
      <UnlistedNames request={request} />
      <Caption>{t('detail.unloaded')}</Caption>
    </>
  );
}
