import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { useSetNoticeSortedMutation } from '../../../redux/api';
import type { MoveNotification } from '../../../types/api';

interface SortedChange {
  noticeId: string;
  isSorted: boolean;
}

export type FollowUp = ReturnType<typeof useFollowUp>;

/** The state of "I've sorted it" and "Fix and resend". The screen holds it, since a row moves to another section as they succeed. */
export function useFollowUp(requestId: string, notices: MoveNotification[]) {
  const { t } = useTranslation('request');
  const showToast = useToast();
  const [setNoticeSorted] = useSetNoticeSortedMutation();
  const [change, setChange] = useState<SortedChange>();
  const [reissueTarget, setReissueTarget] = useState<MoveNotification>();
  const [isDoneShown, setIsDoneShown] = useState(false);
  const changedNotice = notices.find(({ id }) => id === change?.noticeId);

  const { runCall, isRunning, errorText } = useServerCall({
    isApplied:
      changedNotice && Boolean(changedNotice.sortedAt) === change?.isSorted,
    onSuccess() {
      showToast(t(change?.isSorted ? 'sorted.done' : 'sorted.undone'));
      // Keeps the row's Undo in view.
      setIsDoneShown(true);
    },
  });

  function setSorted({ id: noticeId }: MoveNotification, isSorted: boolean) {
    setChange({ noticeId, isSorted });
    return runCall(() => setNoticeSorted({ requestId, noticeId, isSorted }));
  }

  return {
    setSorted,
    isRunning,
    /** The notice that `isRunning` and `errorText` concern. */
    changedNoticeId: change?.noticeId,
    errorText,
    reissueTarget,
    setReissueTarget,
    isDoneShown,
    toggleDone: () => setIsDoneShown(!isDoneShown),
  };
}
