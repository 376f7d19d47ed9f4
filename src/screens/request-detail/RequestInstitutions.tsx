import { useTranslation } from 'react-i18next';
import { Caption, SectionTitle } from '../../components';
import {
  DeliveryRow,
  InstitutionRow,
  UnlistedNames,
} from '../../components/request';
import { useReferenceText } from '../../hooks';
import { useAppSelector } from '../../redux/hooks';
import type { Request, RequestDetail } from '../../types/api';
import { listMoveRows } from '../../utils/move';
import {
  countInstitutions,
  listCurrentInstitutions,
} from '../../utils/request';
import { NoticeRows } from './follow-up/NoticeRows';
import type { FollowUp } from './follow-up/useFollowUp';

interface RequestInstitutionsProps {
  request: RequestDetail;
  followUp: FollowUp;
}

/** The institutions of a request that is not in effect: unapproved, replaced or cancelled. */
export function RequestInstitutions({
  request,
  followUp,
}: RequestInstitutionsProps) {
  const { t } = useTranslation('request');
  const { describeCustomers } = useReferenceText();
  const isCancelled = request.status === 'approved' && request.cancelledAt;

  const rows = listCurrentInstitutions(request).map(institution => {
    const notification = request.notifications.find(
      ({ institutionId }) => institutionId === institution.id,
    );
    return notification ? (
      <DeliveryRow
        key={institution.id}
        institution={institution}
        notification={notification}
        state="superseded"
        peopleText={describeCustomers(request, institution)}
      />
    ) : (
      <InstitutionRow
        key={institution.id}
        institution={institution}
        detail={describeCustomers(request, institution)}
      />
    );
  });
  return (
    <>
      <SectionTitle title={t('detail.institutions')} />
      {isCancelled ? (
        <NoticeRows
          notices={listMoveRows(request)}
          group="cancelled"
          followUp={followUp}
        />
      ) : (
        <>
          {rows}
          <UnlistedNames request={request} />
        </>
      )}
    </>
  );
}

/** Replaces the institutions, documents and timeline when only the list's copy of `request` is on the phone. */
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
