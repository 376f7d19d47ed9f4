import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useErrorText, useServerCall } from '../../../hooks';
import {
  useSetNoticeSortedMutation,
  useShareUnlistedNoticeMutation,
} from '../../../redux/api';
import type { MoveNotification, SharedNotice } from '../../../types/api';
import type { MoveRow } from '../../../utils/move';
import { useShareSheet } from '../useShareSheet';

export type FollowUp = ReturnType<typeof useFollowUp>;

/** The calls that mark, reissue and share a notice. The screen holds their state, since a success remounts the notice's row in another section. */
export function useFollowUp(requestId: string, notices: MoveRow[]) {
  const { t } = useTranslation('request');
  const showToast = useToast();
  const [setNoticeSorted, { originalArgs: change }] =
    useSetNoticeSortedMutation();
  const sharing = useUnlistedSharing();
  const [reissueTarget, setReissueTarget] = useState<MoveNotification>();
  const [isDoneShown, setIsDoneShown] = useState(false);
  const changedNotice = notices.find(({ id }) => id === change?.row.id);

  const { runCall, isRunning, errorText } = useServerCall({
    isApplied:
      changedNotice && Boolean(changedNotice.sortedAt) === change?.isSorted,
    onSuccess() {
      showToast(t(change?.isSorted ? 'sorted.done' : 'sorted.undone'));
      // Keeps the row's Undo in view.
      setIsDoneShown(true);
    },
  });

  function setSorted(row: MoveRow, isSorted: boolean) {
    sharing.clearError();
    return runCall(() => setNoticeSorted({ requestId, row, isSorted }));
  }

  return {
    setSorted,
    isRunning,
    /** The notice that `isRunning` and `errorText` concern. */
    changedNoticeId: change?.row.id,
    errorText,
    sharing,
    reissueTarget,
    setReissueTarget,
    isDoneShown,
    toggleDone: () => setIsDoneShown(!isDoneShown),
  };
}

/** Fetches an unlisted notice with its link, and opens the share sheet with it. */
function useUnlistedSharing() {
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
