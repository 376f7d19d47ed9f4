import { useTranslation } from 'react-i18next';
import { Caption, Divider } from '../../../components';
import { MoveChanges, type MoveChange } from '../../../components/request';
import { selectLinkedDetail } from '../../../redux/draft/linked-request';
import { useAppSelector } from '../../../redux/hooks';
import { joinIsolated } from '../../../utils/bidi';
import { listMoveNotices } from '../../../utils/move';
import { ReviewCard } from './ReviewCard';

interface CorrectionCardProps {
  changes: MoveChange[];
  error: string | undefined;
}

/** What a correction changes, and who is told of it. */
export function CorrectionCard({ changes, error }: CorrectionCardProps) {
  const { t } = useTranslation('newRequest');
  const corrected = useAppSelector(selectLinkedDetail);
  const names = (corrected ? listMoveNotices(corrected) : []).map(
    notice => notice.institutionName,
  );

  return (
    <ReviewCard error={error}>
      <MoveChanges changes={changes} />
      {changes.length > 0 && names.length > 0 && (
        <>
          <Divider />
          <Caption>
            {t('correction.recipients', { names: joinIsolated(names) })}
          </Caption>
        </>
      )}
    </ReviewCard>
  );
}
