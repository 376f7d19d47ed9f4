import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Typography } from '../../../components';
import {
  DeliveryRow,
  InstitutionRow,
  INSTITUTION_TEXT_INSET,
} from '../../../components/request';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { spacing } from '../../../themes';
import type { Institution, RequestDetail } from '../../../types/api';
import { listCurrentInstitutions } from '../../../utils/request';
import { DeactivatedBadge } from '../DeactivatedBadge';
import { FailedEmailActions } from '../emails/FailedEmailActions';

export function ReviewInstitutions({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(['admin', 'request']);
  const { describeReference } = useReferenceText();

  function renderInstitution(institution: Institution) {
    const notification = request.notifications.find(
      ({ institutionId }) => institutionId === institution.id,
    );
    const referenceText = describeReference(request, institution);

    if (!notification) {
      return (
        <InstitutionRow
          key={institution.id}
          institution={institution}
          detail={referenceText}
          badge={!institution.active && <DeactivatedBadge />}
        />
      );
    }
    const notes = [
      referenceText,
      notification.institutionNote &&
        t('request:advice.note', { note: notification.institutionNote }),
    ].filter(Boolean);
    return (
      <View key={institution.id} style={styles.delivery}>
        <DeliveryRow institution={institution} notification={notification} />
        {notes.length > 0 && (
          <Typography
            variant="caption"
            color="secondary"
            selectable
            style={styles.notes}
          >
            {notes.join('\n')}
          </Typography>
        )}
        {notification.status === 'failed' &&
          !request.review?.requesterDeleted && (
            <Card>
              <FailedEmailActions
                notification={notification}
                institutionName={institution.name}
              />
            </Card>
          )}
      </View>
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
  delivery: { gap: spacing.xs },
  notes: { paddingLeft: INSTITUTION_TEXT_INSET },
});
