import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components';
import { DeliveryRow } from '../../../components/request';
import type { MoveNotification } from '../../../types/api';
import { getNoticeInstitution, groupByProgress } from '../../../utils/move';
import { DoneRow } from './DoneRow';
import { NeedsYouCard } from './NeedsYouCard';
import type { FollowUp } from './useFollowUp';
import { WaitingRow } from './WaitingRow';

interface MoveNoticesProps {
  notices: MoveNotification[];
  followUp: FollowUp;
}

/** Every institution of a move that stands: what needs the requester first, and what is done folded. */
export function MoveNotices({ notices, followUp }: MoveNoticesProps) {
  const { t } = useTranslation('request');
  const {
    needs_you: needsYou,
    waiting,
    done,
    closed,
  } = groupByProgress(notices);
  const canFold = needsYou.length + waiting.length > 0;
  const foldKey = followUp.isDoneShown ? 'hide' : 'show';
  const foldAction = {
    label: t(`followUp.${foldKey}`),
    'aria-label': t(`followUp.${foldKey}Label`),
    onPress: followUp.toggleDone,
  };

  return (
    <>
      {needsYou.length > 0 && <SectionTitle title={t('followUp.needsYou')} />}
      {needsYou.map(notice => (
        <NeedsYouCard key={notice.id} notice={notice} followUp={followUp} />
      ))}

      {waiting.length > 0 && <SectionTitle title={t('followUp.waiting')} />}
      {waiting.map(notice => (
        <WaitingRow key={notice.id} notice={notice} followUp={followUp} />
      ))}

      {done.length > 0 && (
        <SectionTitle
          title={t('followUp.done', { number: done.length })}
          action={canFold ? foldAction : undefined}
        />
      )}
      {(followUp.isDoneShown || !canFold) &&
        done.map(notice => (
          <DoneRow key={notice.id} notice={notice} followUp={followUp} />
        ))}

      {closed.length > 0 && <SectionTitle title={t('followUp.closed')} />}
      {closed.map(notice => (
        <DeliveryRow
          key={notice.id}
          institution={getNoticeInstitution(notice)}
          notification={notice}
          state="superseded"
        />
      ))}
    </>
  );
}
