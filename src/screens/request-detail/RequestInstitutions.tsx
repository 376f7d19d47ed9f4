import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components';
import {
  DeliveryRow,
  InstitutionRow,
  UnlistedNames,
} from '../../components/request';
import { usePeopleText } from '../../hooks/usePeopleText';
import { useReferenceText } from '../../hooks/useReferenceText';
import type { RequestDetail } from '../../types/api';
import {
  getNoticeInstitution,
  isUnlisted,
  listMoveRows,
} from '../../utils/move';
import { listCurrentInstitutions } from '../../utils/request';
import { UnlistedNoticeRow } from './follow-up/UnlistedNoticeRow';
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
