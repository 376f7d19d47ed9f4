import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Badge, Column, InputLockContext } from '../../../components';
import {
  DeactivatedBadge,
  InstitutionRow,
  UnlistedNames,
} from '../../../components/request';
import { useReferenceText } from '../../../hooks';
import type { Institution, RequestDetail } from '../../../types/api';
import { listCurrentInstitutions } from '../../../utils/request';
import { useFailedEmailCalls } from '../emails/FailedEmailActions';
import { NoticeRow } from '../emails/NoticeRow';

export function ReviewInstitutions({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');
  const calls = useFailedEmailCalls(request.notifications);
  const { describeCustomers } = useReferenceText();

  function renderInstitution(institution: Institution) {
    const notification = request.notifications.find(
      ({ institutionId }) => institutionId === institution.id,
    );
    return notification ? (
      <NoticeRow
        key={institution.id}
        request={request}
        institution={institution}
        notification={notification}
        calls={calls}
      />
    ) : (
      <InstitutionRow
        key={institution.id}
        institution={institution}
        detail={describeCustomers(request, institution)}
        badge={
          <>
            {request.review?.repeatedInstitutionIds?.includes(
              institution.id,
            ) && (
              <Badge
                label={t('review.alreadyTold')}
                icon={Repeat}
                tone="warning"
              />
            )}
            {!institution.active && <DeactivatedBadge />}
          </>
        }
      />
    );
  }

  // `calls` tracks one call, so a second one would be reported with the first one's result.
  return (
    <InputLockContext value={calls.isRunning}>
      <Column gap={request.notifications.length > 0 ? 'lg' : 'md'}>
        {listCurrentInstitutions(request).map(renderInstitution)}
        <UnlistedNames request={request} />
      </Column>
    </InputLockContext>
  );
}
