import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, ConfirmDialog, Typography } from '../../components';
import { spacing } from '../../themes';
import { useAccountDeletion } from './useAccountDeletion';

/** A successful deletion ends the session, which removes the dialog. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('profile');
  const deletion = useAccountDeletion();
  const { blockingCode } = deletion;

  // Both branches return a ConfirmDialog, so React keeps one native modal: iOS can drop a modal that replaces another.
  if (blockingCode) {
    const canWithdraw =
      blockingCode === 'deletion_blocked_pending' && deletion.canWithdraw;
    return (
      <ConfirmDialog
        visible
        icon={Clock}
        tone="warning"
        title={t('deletion.blockedTitle')}
        message={t(`deletion.blocked.${blockingCode}`)}
        isDestructive
        confirmLabel={canWithdraw ? t('deletion.withdraw') : undefined}
        onConfirm={deletion.withdrawOpenRequest}
        staysOpenOnSuccess
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      visible
      icon={Trash}
      tone="danger"
      title={t('deletion.title')}
      message={t('deletion.message')}
      isDestructive
      confirmLabel={t('deletion.confirm')}
      cancelLabel={t('deletion.cancel')}
      onConfirm={deletion.requestDeletion}
      isApplied={deletion.isLastCallApplied}
      staysOpenOnSuccess
      onClose={onClose}
    >
      {deletion.hasWithdrawn && (
        <Banner
          tone="success"
          icon={CircleCheck}
          message={t('deletion.withdrawn')}
        />
      )}
      <Card style={styles.summary}>
        {(['erased', 'kept'] as const).map(key => (
          <View key={key}>
            <Typography variant="label">{t(`deletion.${key}Title`)}</Typography>
            <Typography variant="caption" color="secondary">
              {t(`deletion.${key}`)}
            </Typography>
          </View>
        ))}
      </Card>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
