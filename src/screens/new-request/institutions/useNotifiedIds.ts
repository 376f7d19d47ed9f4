import { useMemo } from 'react';
import { selectLinkedDetail } from '../../../redux/draft/linked-request';
import { useAppSelector } from '../../../redux/hooks';
import { listOpenNotices } from '../../../utils/move';

/** The institutions that have a notice of the draft's move, or are about to get one. */
export function useNotifiedIds(): string[] {
  const linkedDetail = useAppSelector(selectLinkedDetail);
  return useMemo(
    () =>
      (linkedDetail ? listOpenNotices(linkedDetail) : [])
        .filter(({ status }) => status !== 'failed')
        .map(({ institutionId }) => institutionId),
    [linkedDetail],
  );
}
