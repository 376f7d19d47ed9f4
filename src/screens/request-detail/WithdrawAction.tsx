import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ConfirmDialog } from '../../components';
import { useIsOnline } from '../../hooks';
import { useWithdrawRequestMutation } from '../../redux/api';
import { toApiError } from '../../services/api/api-error';
import { spacing } from '../../themes';
import type { Request } from '../../types/api';
import { isOpenStatus } from '../../utils/request';

/** Mounted in every status, so that an open dialog can explain a review that starts meanwhile. */
export function WithdrawAction({ request }: { request: Request }) {
  const { t } = useTranslation('request');
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawRequest, { error, reset }] = useWithdrawRequestMutation();
  const isPending = request.status === 'pending';
  const isWithdrawn = request.status === 'withdrawn';
  const isInReview =
    !isWithdrawn && (!isPending || toApiError(error).code === 'invalid_status');

  // Closes the dialog of a request that was decided, or withdrawn on another device.
  if (isConfirming && !isOpenStatus(request.status)) {
    setIsConfirming(false);
  }

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      {isPending && (
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('withdraw.action')}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        icon={Undo2}
        tone={isInReview ? 'info' : 'danger'}
        title={t(isInReview ? 'withdraw.tooLateTitle' : 'withdraw.title')}
        message={t(isInReview ? 'withdraw.tooLate' : 'withdraw.message')}
        confirmLabel={isInReview ? undefined : t('withdraw.confirm')}
        cancelLabel={isInReview ? undefined : t('withdraw.keep')}
        onConfirm={() => withdrawRequest(request.id)}
        isApplied={isWithdrawn}
        successMessage={t('withdraw.done')}
        onClose={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
