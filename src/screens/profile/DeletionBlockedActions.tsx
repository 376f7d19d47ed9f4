import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldMessage } from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import { useRequestList } from '../../hooks/useRequests';
import { useWithdrawRequestMutation } from '../../redux/api';

export const blockingCodes = [
  'deletion_blocked_pending',
  'deletion_blocked_in_review',
  'deletion_blocked_emails_queued',
  'last_admin',
] as const;

interface DeletionBlockedActionsProps {
  code: (typeof blockingCodes)[number];
  onWithdrawn: () => void;
  onClose: () => void;
}

export function DeletionBlockedActions({
  code,
  onWithdrawn,
  onClose,
}: DeletionBlockedActionsProps) {
  const { t } = useTranslation(['profile', 'common']);
  const { getErrorText } = useErrorText();
  const { openRequest, refetch } = useRequestList();
  const [withdrawRequest, { isLoading, error }] = useWithdrawRequestMutation();

  // The cached list may predate the request that blocks the deletion.
  useEffect(() => {
    refetch();
  }, [refetch]);

  async function withdrawOpenRequest(requestId: string) {
    const result = await withdrawRequest(requestId);
    if (!result.error) {
      onWithdrawn();
    }
  }

  return (
    <>
      {error && <FieldMessage message={getErrorText(error)} />}
      {code === 'deletion_blocked_pending' &&
        openRequest?.status === 'pending' && (
          <Button
            variant="danger"
            label={t('deletion.withdraw')}
            loading={isLoading}
            onPress={() => withdrawOpenRequest(openRequest.id)}
          />
        )}
      <Button
        variant="secondary"
        label={t('common:actions.close')}
        onPress={onClose}
      />
    </>
  );
}
