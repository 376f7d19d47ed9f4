import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldMessage, SectionTitle } from '../../../components';
import { useAppSelector } from '../../../redux/hooks';
import type { Request } from '../../../types/api';
import { groupByProgress, isUnlisted, type MoveRow } from '../../../utils/move';
import { useIsCurrentMove } from '../useIsCurrentMove';
import type { NoticeProps } from './NoticeActions';
import {
  ClosedRow,
  DoneRow,
  NeedsYouCard,
  UnlistedNoticeRow,
  WaitingRow,
} from './NoticeRows';
import type { FollowUp } from './useFollowUp';

interface MoveNoticesProps {
  request: Request;
  notices: MoveRow[];
  followUp: FollowUp;
}

/** Every institution of a move that stands: what needs the requester first, and what is done folded. */
export function MoveNotices({ request, notices, followUp }: MoveNoticesProps) {
  const { t } = useTranslation('request');
  const isCurrentMove = useIsCurrentMove(request);
  // Without a list, every move counts as the current one.
  const hasCancelledMove = useAppSelector(state =>
    state.requestCache.list?.some(({ cancelledAt }) => cancelledAt),
  );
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

  const renderRows = (rows: MoveRow[], ListedRow: ComponentType<NoticeProps>) =>
    rows.map(row =>
      isUnlisted(row) ? (
        <UnlistedNoticeRow key={row.id} notice={row} followUp={followUp} />
      ) : (
        <ListedRow key={row.id} notice={row} followUp={followUp} />
      ),
    );

  return (
    <>
      {needsYou.length > 0 && <SectionTitle title={t('followUp.needsYou')} />}
      {renderRows(needsYou, NeedsYouCard)}

      {waiting.length > 0 && <SectionTitle title={t('followUp.waiting')} />}
      {renderRows(waiting, WaitingRow)}

      {done.length > 0 && (
        <SectionTitle
          title={t('followUp.done', { number: done.length })}
          action={canFold ? foldAction : undefined}
        />
      )}
      {(followUp.isDoneShown || !canFold) && renderRows(done, DoneRow)}

      {closed.length > 0 && <SectionTitle title={t('followUp.closed')} />}
      {closed.length > 0 && isCurrentMove && hasCancelledMove && (
        <FieldMessage
          tone="warning"
          message={t('followUp.laterMoveCancelled')}
        />
      )}
      {renderRows(closed, ClosedRow)}
    </>
  );
}
