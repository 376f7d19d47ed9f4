import { useIsFocused } from '@react-navigation/native';
import { useServerCall, useServices } from '../../../hooks';
import { useClaimNextRequestMutation } from '../../../redux/api';
import { claimResolved, claimStarted } from '../../../redux/claim-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import type { RequestDetail } from '../../../types/api';
import { createUuid } from '../../../utils/uuid';

interface ClaimNextOptions {
  /** Not called if the screen has lost the focus. The next `claimNext` then returns the same request. */
  onClaimed: (requestId: string) => void;
  onQueueEmpty?: () => void;
}

/** Claims the next pending request. A claim keeps its idempotency key until the admin has seen its result. */
export function useClaimNext({ onClaimed, onQueueEmpty }: ClaimNextOptions) {
  const { random } = useServices();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const unresolvedClaimId = useAppSelector(
    state => state.claim.unresolvedClaimId,
  );
  const [claimNextRequest, { isSuccess }] = useClaimNextRequestMutation();
  const { runCall, isRunning, error, errorText } = useServerCall<RequestDetail>(
    {
      isOpen: isFocused,
      onSuccess(request) {
        if (request && isFocused) {
          dispatch(claimResolved());
          onClaimed(request.id);
        }
      },
      onError({ code }) {
        if (code === 'queue_empty') {
          dispatch(claimResolved());
          onQueueEmpty?.();
        }
      },
    },
  );
  const wasQueueEmpty = error?.code === 'queue_empty';

  function claimNext() {
    const claimId = unresolvedClaimId ?? createUuid(random);
    dispatch(claimStarted(claimId));
    return runCall(() => claimNextRequest(claimId));
  }

  return {
    claimNext,
    isRunning,
    isSuccess,
    isUnresolved: unresolvedClaimId !== null,
    wasQueueEmpty,
    errorText: wasQueueEmpty ? undefined : errorText,
  };
}
