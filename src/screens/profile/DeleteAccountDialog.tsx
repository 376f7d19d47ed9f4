import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Caption,
  Card,
  ConfirmDialog,
  Typography,
} from '../../components';
import { useRequestList, useSession } from '../../hooks';
import { useWithdrawRequestMutation } from '../../redux/api';
import { toApiError } from '../../services/api/api-error';

const blockingCodes = [
  'deletion_blocked_pending',
  'deletion_blocked_in_review',
  'deletion_blocked_emails_queued',
  'last_admin',
] as const;

type BlockingCode = (typeof blockingCodes)[number];

/** A deletion, the reason for which the server blocks it, and the withdrawal that can unblock it. */
function useAccountDeletion() {
  const { deleteAccount } = useSession();
  const { requests, openRequest, error: listError, refetch } = useRequestList();
  const [withdrawRequest, withdrawal] = useWithdrawRequestMutation();
  const [errorCode, setErrorCode] = useState<BlockingCode>();
  const hasWithdrawn =
    withdrawal.isSuccess ||
    requests?.find(({ id }) => id === withdrawal.originalArgs)?.status ===
      'withdrawn';

  /** Replaces an `errorCode` that names the open request with the code for that request's status in the list. */
  function findBlockingCode(): BlockingCode | undefined {
    const isBlockedByRequest =
      errorCode === 'deletion_blocked_pending' ||
      errorCode === 'deletion_blocked_in_review';
    if (!isBlockedByRequest || withdrawal.isLoading) {
      return errorCode;
    }
    if (hasWithdrawn) {
      return undefined;
    }
    if (openRequest === undefined) {
      return listError ? errorCode : undefined;
    }
    return openRequest.status === 'pending'
      ? 'deletion_blocked_pending'
      : 'deletion_blocked_in_review';
  }

  /** Resolves after a blocked deletion too, which sets `blockingCode`. */
  async function requestDeletion() {
    setErrorCode(undefined);
    withdrawal.reset();
    try {
      await deleteAccount();
    } catch (error) {
      const code = blockingCodes.find(
        value => value === toApiError(error).code,
      );
      if (code === undefined) {
        throw error;
      }
      // The cached list may predate the request that blocks the deletion.
      await refetch();
      setErrorCode(code);
    }
  }

  return {
    requestDeletion,
    blockingCode: findBlockingCode(),
    withdrawOpenRequest: async () =>
      openRequest && withdrawRequest(openRequest.id),
    canWithdraw: withdrawal.isLoading || openRequest?.status === 'pending',
    hasWithdrawn,
  };
}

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
      confirmLabel={t('deletion.confirm')}
      cancelLabel={t('deletion.cancel')}
      onConfirm={deletion.requestDeletion}
      // Only a withdrawal can be confirmed after a lost response, since a deletion ends the session.
      isApplied={deletion.hasWithdrawn}
      staysOpenOnSuccess
      onClose={onClose}
    >
      {deletion.hasWithdrawn && (
        <Banner
          tone="success"

          message={t('deletion.withdrawn')}
        />
      )}
      <Card gap="md">
        {(['erased', 'kept'] as const).map(key => (
          <View key={key}>
            <Typography variant="label">{t(`deletion.${key}Title`)}</Typography>
            <Caption>{t(`deletion.${key}`)}</Caption>
          </View>
        ))}
      </Card>
    </ConfirmDialog>
  );
}
