import { useState } from 'react';
import { useRequestList } from '../../hooks/useRequests';
import { useSession } from '../../hooks/useSession';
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
export function useAccountDeletion() {
  const { deleteAccount } = useSession();
  const { requests, openRequest, error: listError, refetch } = useRequestList();
  const [withdrawRequest, withdrawal] = useWithdrawRequestMutation();
  const [refusalCode, setRefusalCode] = useState<BlockingCode>();
  const hasWithdrawn =
    withdrawal.isSuccess ||
    requests?.find(({ id }) => id === withdrawal.originalArgs)?.status ===
      'withdrawn';

  /** A block by a request follows that request's current status, if the list has it. */
  function findBlockingCode(): BlockingCode | undefined {
    const isBlockedByRequest =
      refusalCode === 'deletion_blocked_pending' ||
      refusalCode === 'deletion_blocked_in_review';
    if (!isBlockedByRequest || withdrawal.isLoading) {
      return refusalCode;
    }
    if (hasWithdrawn) {
      return undefined;
    }
    if (openRequest === undefined) {
      return listError ? refusalCode : undefined;
    }
    return openRequest.status === 'pending'
      ? 'deletion_blocked_pending'
      : 'deletion_blocked_in_review';
  }

  /** Resolves after a blocked deletion too, which sets `blockingCode`. */
  async function requestDeletion() {
    setRefusalCode(undefined);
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
      setRefusalCode(code);
    }
  }

  return {
    requestDeletion,
    blockingCode: findBlockingCode(),
    withdrawOpenRequest: async () =>
      openRequest && withdrawRequest(openRequest.id),
    canWithdraw: withdrawal.isLoading || openRequest?.status === 'pending',
    hasWithdrawn,
    /** Only a withdrawal can be: an applied deletion ends the session. */
    isLastCallApplied: hasWithdrawn,
  };
}
