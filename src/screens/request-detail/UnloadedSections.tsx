import { useTranslation } from 'react-i18next';
import { SectionTitle, Typography } from '../../components';
import { InstitutionRow } from '../../components/request';
import { useAppSelector } from '../../redux/hooks';
import type { Request } from '../../types/api';

/** Stands in for the institutions, documents and timeline when only the list's copy of `request` is on the phone. */
export function UnloadedSections({ request }: { request: Request }) {
  const { t } = useTranslation('request');
  const cachedInstitutions = useAppSelector(
    state => state.referenceCache.institutions,
  );
  const { institutionIds, customerReferences } = request;

  return (
    <>
      <SectionTitle
        title={t('institutionCount', { count: institutionIds.length })}
      />
      {cachedInstitutions
        ?.filter(({ id }) => institutionIds.includes(id))
        .map(institution => (
          <InstitutionRow
            key={institution.id}
            institution={institution}
            detail={customerReferences?.[institution.id]}
          />
        ))}
      <Typography variant="caption" color="secondary">
        {t('detail.unloaded')}
      </Typography>
    </>
  );
}
