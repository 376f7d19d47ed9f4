import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Dialog,
  FieldMessage,
  Typography,
} from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import { useSession } from '../../hooks/useSession';
import { toApiError, type ApiError } from '../../services/api/api-error';
import { spacing } from '../../themes';
import {
  blockingCodes,
  DeletionBlockedActions,
} from './DeletionBlockedActions';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('profile');
  const { getErrorText } = useErrorText();
  const { deleteAccount } = useSession();
  const [isDeleting, setIsDeleting] = useState(false);
  const [hasWithdrawn, setHasWithdrawn] = useState(false);
  const [error, setError] = useState<ApiError>();
  const blockingCode = blockingCodes.find(code => code === error?.code);

  async function confirmDeletion() {
    setIsDeleting(true);
    setError(undefined);
    try {
      await deleteAccount();
    } catch (cause) {
      setError(toApiError(cause));
      setIsDeleting(false);
    }
  }

  /** A deletion that has been sent cannot be cancelled, so the dialog stays until it ends. */
  function closeUnlessDeleting() {
    if (!isDeleting) {
      onClose();
    }
  }

  // Both branches return a Dialog, so React keeps one native modal: iOS can drop a modal that replaces another.
  if (blockingCode) {
    return (
      <Dialog
        visible
        icon={Clock}
        tone="warning"
        title={t('deletion.blockedTitle')}
        message={t(`deletion.blocked.${blockingCode}`)}
        onClose={onClose}
      >
        <DeletionBlockedActions
          code={blockingCode}
          onClose={onClose}
          onWithdrawn={() => {
            setHasWithdrawn(true);
            setError(undefined);
          }}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      visible
      icon={Trash}
      tone="danger"
      title={t('deletion.title')}
      message={t('deletion.message')}
      onClose={closeUnlessDeleting}
    >
      {hasWithdrawn && (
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
      {error && <FieldMessage message={getErrorText(error)} />}
      <Button
        variant="danger"
        label={t('deletion.confirm')}
        loading={isDeleting}
        onPress={confirmDeletion}
      />
      <Button
        variant="secondary"
        label={t('deletion.cancel')}
        disabled={isDeleting}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
