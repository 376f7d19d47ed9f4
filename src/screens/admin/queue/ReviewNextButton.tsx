import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FieldMessage, useToast } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes';
import { useClaimNext } from '../review/useClaimNext';

/** Stays while the list has rows, even if colleagues have taken them all, so that no row moves. */
export function ReviewNextButton({ isListEmpty }: { isListEmpty: boolean }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { claimNext, isRunning, isUnresolved, errorText } = useClaimNext({
    onClaimed: requestId => navigation.navigate('ReviewRequest', { requestId }),
    onQueueEmpty: () => showToast(t('next.queueEmpty')),
  });

  // An unresolved claim may have taken the last pending request, which a retry opens.
  if (isListEmpty && !isUnresolved) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Button
        icon={Play}
        label={t('queue.reviewNext')}
        loading={isRunning}
        disabled={!isOnline}
        onPress={claimNext}
      />
      {errorText && <FieldMessage message={errorText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.sm },
});
