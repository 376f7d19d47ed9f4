import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Dialog, FieldMessage, useToast } from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWithdrawRequestMutation } from '../../redux/api';
import { toApiError } from '../../services/api/api-error';
import { spacing } from '../../themes';
import type { RequestDetail } from '../../types/api';

/** Mounted in every status, so that an open dialog can explain a review that starts meanwhile. */
export function WithdrawAction({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(['request', 'common']);
  const { getErrorText } = useErrorText();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawRequest, { error, isLoading, reset }] =
    useWithdrawRequestMutation();
  const isPending = request.status === 'pending';
  const isTooLate = !isPending || toApiError(error).code === 'invalid_status';

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  async function confirmWithdrawal() {
    const { data } = await withdrawRequest(request.id);
    if (data) {
      closeDialog();
      showToast(t('withdraw.done'));
    }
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
      <Dialog
        visible={isConfirming && request.status !== 'withdrawn'}
        onClose={closeDialog}
        icon={Undo2}
        tone={isTooLate ? 'info' : 'danger'}
        title={t(isTooLate ? 'withdraw.tooLateTitle' : 'withdraw.title')}
        message={t(isTooLate ? 'withdraw.tooLate' : 'withdraw.message')}
      >
        {!isTooLate && (
          <>
            {error && <FieldMessage message={getErrorText(error)} />}
            <Button
              variant="danger"
              label={t('withdraw.confirm')}
              loading={isLoading}
              onPress={confirmWithdrawal}
            />
          </>
        )}
        <Button
          variant="secondary"
          label={t(isTooLate ? 'common:actions.close' : 'withdraw.keep')}
          onPress={closeDialog}
        />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
