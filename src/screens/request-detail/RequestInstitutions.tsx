import { StyleSheet, View } from 'react-native';
import { DeliveryRow, InstitutionRow } from '../../components/request';
import { useReferenceText } from '../../hooks/useReferenceText';
import { spacing } from '../../themes';
import type { Institution, RequestDetail } from '../../types/api';
import { listCurrentInstitutions } from '../../utils/request';
import { DeliveryAdvice } from './DeliveryAdvice';

export function RequestInstitutions({ request }: { request: RequestDetail }) {
  const { describeReference } = useReferenceText();

  function renderInstitution(institution: Institution) {
    const notification = request.notifications.find(
      ({ institutionId }) => institutionId === institution.id,
    );
    const referenceText = describeReference(request, institution);
    if (notification) {
      return (
        <View key={institution.id} style={styles.list}>
          <DeliveryRow institution={institution} notification={notification} />
          <DeliveryAdvice
            notification={notification}
            referenceText={referenceText}
          />
        </View>
      );
    }
    return (
      <InstitutionRow
        key={institution.id}
        institution={institution}
        detail={referenceText}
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
