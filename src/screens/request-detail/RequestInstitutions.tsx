import { useTranslation } from 'react-i18next';
import { Caption, SectionTitle } from '../../components';
import {
  DeliveryRow,
  InstitutionRow,
  UnlistedNames,
} from '../../components/request';
import { usePeopleText } from '../../hooks/usePeopleText';
import { useReferenceText } from '../../hooks/useReferenceText';
import { useAppSelector } from '../../redux/hooks';
import type { Request, RequestDetail } from '../../types/api';
import {
  getNoticeInstitution,
  isUnlisted,
  listMoveRows,
} from '../../utils/move';
import {
  countInstitutions,
  listCurrentInstitutions,
} from '../../utils/request';
import { UnlistedNoticeRow } from './follow-up/NoticeRows';
import type { FollowUp } from './follow-up/useFollowUp';

interface RequestInstitutionsProps {
  request: RequestDetail;
  followUp: FollowUp;
}

/** The institutions of a request whose notices do not stand: not yet, or no longer. */
export function RequestInstitutions({
  request,
  followUp,
}: RequestInstitutionsProps) {
  const { t } = useTranslation('request');
  const { describeCustomers } = useReferenceText();
  const { describeNoticePeople } = usePeopleText();
  const isCancelled = request.status === 'approved' && request.cancelledAt;

  function renderRows() {
    if (isCancelled) {
      return listMoveRows(request).map(notice =>
        isUnlisted(notice) ? (
          <UnlistedNoticeRow
            key={notice.id}
            notice={notice}
            followUp={followUp}
          />
        ) : (
          <DeliveryRow
            key={notice.id}
            institution={getNoticeInstitution(notice)}
            notification={notice}
            peopleText={describeNoticePeople(notice)}
          />
        ),
      );
    }
    return listCurrentInstitutions(request).map(institution => {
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
  }

  return (
    <>
      <SectionTitle title={t('detail.institutions')} />
      {renderRows()}
      {!isCancelled && <UnlistedNames request={request} />}
    </>
  );
}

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
