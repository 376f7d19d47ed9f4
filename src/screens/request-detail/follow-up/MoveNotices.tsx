import { useTranslation } from 'react-i18next';
import { FieldMessage, SectionTitle } from '../../../components';
import { useAppSelector } from '../../../redux/hooks';
import type { Request } from '../../../types/api';
import { groupByProgress, type MoveRow } from '../../../utils/move';
import { useIsCurrentMove } from '../useIsCurrentMove';
import { NoticeRows } from './NoticeRows';
import type { FollowUp } from './useFollowUp';

interface MoveNoticesProps {
  request: Request;
  notices: MoveRow[];
  followUp: FollowUp;
}

/** The notices of a move in effect, grouped by progress. The done group is collapsed while any notice is unfinished. */
export function MoveNotices({ request, notices, followUp }: MoveNoticesProps) {
  const { t } = useTranslation('request');
  const isCurrentMove = useIsCurrentMove(request);
  const hasCancelledMove = useAppSelector(state =>
    state.requestCache.list?.some(({ cancelledAt }) => cancelledAt),
  );
  const groups = groupByProgress(notices);
  const { needs_you: needsYou, waiting, done, closed } = groups;
  const canCollapse = needsYou.length + waiting.length > 0;
  const toggleKey = followUp.isDoneShown ? 'hide' : 'show';
  const toggleAction = {
    label: t(`followUp.${toggleKey}`),
    'aria-label': t(`followUp.${toggleKey}Label`),
    onPress: followUp.toggleDone,
  };

  const renderRows = (group: keyof typeof groups) => (
    <NoticeRows notices={groups[group]} group={group} followUp={followUp} />
  );

  return (
    <>
      {needsYou.length > 0 && <SectionTitle title={t('followUp.needsYou')} />}
      {renderRows('needs_you')}

      {waiting.length > 0 && <SectionTitle title={t('followUp.waiting')} />}
      {renderRows('waiting')}

      {done.length > 0 && (
        <SectionTitle
          title={t('followUp.done', { number: done.length })}
          action={canCollapse ? toggleAction : undefined}
        />
      )}
      {(followUp.isDoneShown || !canCollapse) && renderRows('done')}

      {closed.length > 0 && <SectionTitle title={t('followUp.closed')} />}
      {closed.length > 0 && isCurrentMove && hasCancelledMove && (
        <FieldMessage
          tone="warning"
          message={t('followUp.laterMoveCancelled')}
        />
      )}
      {renderRows('closed')}
    </>
  );
}
