import { DeliveryRow } from '../../../components/request';
import { usePeopleText } from '../../../hooks/usePeopleText';
import { getNoticeInstitution } from '../../../utils/move';
import type { NoticeProps } from './NoticeActions';

/** A notice that a later move has replaced. */
export function ClosedRow({ notice }: NoticeProps) {
  const { describeNoticePeople } = usePeopleText();
  return (
    <DeliveryRow
      institution={getNoticeInstitution(notice)}
      notification={notice}
      state="superseded"
      peopleText={describeNoticePeople(notice)}
    />
  );
}
