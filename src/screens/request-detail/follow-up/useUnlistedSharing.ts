import { useErrorText } from '../../../hooks/useErrorText';
import { useServerCall } from '../../../hooks/useServerCall';
import { useShareUnlistedNoticeMutation } from '../../../redux/api';
import type { SharedNotice } from '../../../types/api';
import { useShareSheet } from '../useShareSheet';

/** Fetches an unlisted notice with its link, and opens the share sheet with it. */
export function useUnlistedSharing() {
  const { getErrorText } = useErrorText();
  const openShareSheet = useShareSheet();
  const [shareUnlistedNotice, { originalArgs: noticeId }] =
    useShareUnlistedNoticeMutation();
  const { runCall, isRunning, error, clearError } = useServerCall<SharedNotice>(
    {
      onSuccess(notice) {
        if (notice) {
          openShareSheet(notice.subject, notice.message);
        }
      },
    },
  );

  return {
    shareNotice: (id: string) => runCall(() => shareUnlistedNotice(id)),
    /** The notice that `isRunning` and `errorText` concern. */
    noticeId,
    isRunning,
    // A lost response is an ordinary failure: nothing was shared, and a retry returns the same link.
    errorText: error && getErrorText(error),
    clearError,
  };
}
