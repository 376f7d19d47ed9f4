import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Card,
  Chevron,
  Column,
  Touchable,
  Typography,
} from '../../../components';
import {
  DeliveryBadge,
  DeliveryRow,
  getDelivery,
  getProblem,
  INSTITUTION_TEXT_INSET,
  InstitutionRow,
  useProblemText,
} from '../../../components/request';
import { usePeopleText, useReferenceText } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { MoveNotification, UnlistedNotice } from '../../../types/api';
import {
  getNoticeInstitution,
  isUnlisted,
  type MoveRow,
} from '../../../utils/move';
import { NoticeActions, type NoticeProps } from './NoticeActions';
import type { FollowUp } from './useFollowUp';

const rowsByGroup = {
  needs_you: NeedsYouCard,
  waiting: WaitingRow,
  done: DoneRow,
  closed: ClosedRow,
  cancelled: NoticeDelivery,
};

interface NoticeRowsProps {
  notices: MoveRow[];
  group: keyof typeof rowsByGroup;
  followUp: FollowUp;
}

export function NoticeRows({ notices, group, followUp }: NoticeRowsProps) {
  const ListedRow = rowsByGroup[group];
  return notices.map(notice =>
    isUnlisted(notice) ? (
      <UnlistedNoticeRow key={notice.id} notice={notice} followUp={followUp} />
    ) : (
      <ListedRow key={notice.id} notice={notice} followUp={followUp} />
    ),
  );
}

function NoticeDelivery({
  notice,
  state,
  right,
}: { notice: MoveNotification } & Pick<
  ComponentProps<typeof DeliveryRow>,
  'state' | 'right'
>) {
  const { describeNoticePeople } = usePeopleText();
  return (
    <DeliveryRow
      institution={getNoticeInstitution(notice)}
      notification={notice}
      peopleText={describeNoticePeople(notice)}
      state={state}
      right={right}
    />
  );
}

function NeedsYouCard({ notice, followUp }: NoticeProps) {
  const { t } = useTranslation('request');
  const customersText = useReferenceText().describeNoticeCustomers(notice);
  const getProblemText = useProblemText();
  const problem = getProblem(notice);
  // For `customer_not_found`, the reissue button replaces the advice until `reissuesLeft` is 0.
  const needsAdvice =
    problem !== 'customer_not_found' || notice.reissuesLeft === 0;

  return (
    <Card tone="warning" gap="md">
      <InstitutionRow
        institution={getNoticeInstitution(notice)}
        detail={[getProblemText(notice), customersText]
          .filter(Boolean)
          .join('\n')}
      />
      {(notice.institutionNote || needsAdvice) && (
        <Column gap="xs">
          {notice.institutionNote ? (
            <Typography selectable>
              {t('followUp.note', { note: notice.institutionNote })}
            </Typography>
          ) : null}
          {needsAdvice && <Caption>{t(`advice.${problem}`)}</Caption>}
        </Column>
      )}
      <NoticeActions notice={notice} followUp={followUp} />
    </Card>
  );
}

/** Few people act on a notice that has no answer yet, so its actions are collapsed. */
function WaitingRow({ notice, followUp }: NoticeProps) {
  const { t } = useTranslation('request');
  const customersText = useReferenceText().describeNoticeCustomers(notice);
  const peopleText = usePeopleText().describeNoticePeople(notice);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Column gap="xs">
      <Touchable
        role="button"
        aria-label={[
          notice.institutionName,
          peopleText,
          t(`delivery.${getDelivery(notice).state}.label`),
        ]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <NoticeDelivery
          notice={notice}
          right={<Chevron isExpanded={isExpanded} />}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {customersText && (
            <Typography variant="caption" selectable>
              {customersText}
            </Typography>
          )}
          <NoticeActions notice={notice} followUp={followUp} />
        </View>
      )}
    </Column>
  );
}

function DoneRow({ notice, followUp }: NoticeProps) {
  const { t } = useTranslation('request');
  const customersText = useReferenceText().describeNoticeCustomers(notice);
  const canUndo =
    getDelivery(notice).state === 'sorted' && !notice.isSuperseded;

  return (
    <View>
      <DeliveryRow
        institution={getNoticeInstitution(notice)}
        notification={notice}
      />
      {(customersText || notice.institutionNote || canUndo) && (
        <View style={styles.paddedDetails}>
          {customersText && <Caption selectable>{customersText}</Caption>}
          {notice.institutionNote ? (
            <Typography variant="caption" selectable>
              {t('followUp.note', { note: notice.institutionNote })}
            </Typography>
          ) : null}
          {canUndo && <NoticeActions notice={notice} followUp={followUp} />}
        </View>
      )}
    </View>
  );
}

/** A notice that a later move has replaced. */
function ClosedRow({ notice }: NoticeProps) {
  return <NoticeDelivery notice={notice} state="superseded" />;
}

/** Never says "Sent": `sharedAt` records only that a link was issued. */
function UnlistedNoticeRow({ notice, followUp }: NoticeProps<UnlistedNotice>) {
  const { t } = useTranslation('request');
  const { formatInlineDateTime } = useFormatters();
  const getProblemText = useProblemText();
  const { progress, isCancelled, isCorrected, sharedAt, sortedAt } = notice;
  const institution = { name: notice.institutionName };
  const actions = <NoticeActions notice={notice} followUp={followUp} />;

  if (progress === 'needs_you') {
    return (
      <Card tone="warning" gap="md">
        <InstitutionRow
          institution={institution}
          detail={getProblemText(notice)}
        />
        <Caption>
          {t(
            isCorrected && sharedAt
              ? 'unlisted.correctedAdvice'
              : 'unlisted.advice',
          )}
        </Caption>
        {actions}
      </Card>
    );
  }

  function getDisplayState() {
    if (isCancelled) {
      const detail = t(
        sharedAt ? 'unlisted.cancelled' : 'unlisted.cancelledWithoutLink',
      );
      return { state: 'cancelled', detail } as const;
    }
    const state = sortedAt ? 'sorted' : 'superseded';
    const time = sortedAt ? formatInlineDateTime(sortedAt) : '';
    return { state, detail: t(`delivery.${state}.detail`, { time }) } as const;
  }
  const { state, detail } = getDisplayState();
  const hasActions = Boolean(isCancelled ? sharedAt : sortedAt);

  return (
    <View>
      <InstitutionRow
        institution={institution}
        detail={detail}
        badge={<DeliveryBadge state={state} />}
      />
      {hasActions && <View style={styles.paddedDetails}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingLeft: INSTITUTION_TEXT_INSET },
  paddedDetails: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: INSTITUTION_TEXT_INSET,
  },
});
