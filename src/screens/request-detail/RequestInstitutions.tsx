import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components';
import { DeliveryRow, InstitutionRow } from '../../components/request';
import { useReferenceText } from '../../hooks/useReferenceText';
import type { RequestDetail } from '../../types/api';
import { getNoticeInstitution, listMoveNotices } from '../../utils/move';
import { listCurrentInstitutions } from '../../utils/request';

/** The institutions of a request whose notices do not stand: not yet, or no longer. */
export function RequestInstitutions({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('request');
  const { describeReference } = useReferenceText();

  function renderRows() {
    if (request.status === 'approved' && request.cancelledAt) {
      return listMoveNotices(request).map(notice => (
        <DeliveryRow
          key={notice.id}
          institution={getNoticeInstitution(notice)}
          notification={notice}
        />
      ));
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
        />
      ) : (
        <InstitutionRow
          key={institution.id}
          institution={institution}
          detail={describeReference(request, institution)}
        />
      );
    });
  }

  return (
    <>
      <SectionTitle title={t('detail.institutions')} />
      {renderRows()}
    </>
  );
}
