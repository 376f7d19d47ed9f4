import { useEffect, useEffectEvent } from 'react';
import { finishSubmittedDraft } from '../redux/draft/submit-thunk';
import type { DraftOutcome } from '../redux/draft/transfer-slice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { useRequestList } from './useRequests';

/**
 * Ends the draft once the user's list shows its request, as it does after a lost response.
 * Otherwise the user could rewrite the draft for another move, and lose that work when the server
 * rejects its id. Returns true until the draft has been removed.
 */
export function useSubmittedDraft(
  onFinish?: (kind: DraftOutcome['kind']) => void,
): boolean {
  const dispatch = useAppDispatch();
  const { requests } = useRequestList();
  const submittedRequest = useAppSelector(({ draft: { id, origin } }) => {
    const baseVersion =
      origin.kind === 'resubmission' ? origin.expectedVersion : 0;
    return requests?.find(
      request => request.id === id && request.version > baseVersion,
    );
  });

  const reportFinish = useEffectEvent(onFinish ?? (() => {}));
  useEffect(() => {
    const kind =
      submittedRequest && dispatch(finishSubmittedDraft(submittedRequest));
    if (kind) {
      reportFinish(kind);
    }
  }, [dispatch, submittedRequest]);

  return submittedRequest !== undefined;
}
