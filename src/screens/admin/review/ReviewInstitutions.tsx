import { StyleSheet, View } from 'react-native';
import { InstitutionRow } from '../../../components/request';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { spacing } from '../../../themes';
import type { Institution, RequestDetail } from '../../../types/api';
import { listCurrentInstitutions } from '../../../utils/request';
import { DeactivatedBadge } from '../DeactivatedBadge';
import { NoticeRow } from '../emails/NoticeRow';
import { useFailedEmailCalls } from '../emails/useFailedEmailCalls';

export function ReviewInstitutions({ request }: { request: RequestDetail }) {
  const calls = useFailedEmailCalls(request.notifications);
  const { describeReference } = useReferenceText();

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
        detail={describeReference(request, institution)}
        badge={!institution.active && <DeactivatedBadge />}
      />
    );
  }

  return (
    <View style={styles.list}>
      {listCurrentInstitutions(request).map(renderInstitution)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
