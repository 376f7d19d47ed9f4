import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Caption,
  Card,
  Column,
  Touchable,
  Typography,
} from '../../../components';
import {
  deliveryAppearances,
  DeliveryRow,
  getDelivery,
  getProblem,
  INSTITUTION_TEXT_INSET,
  InstitutionRow,
  useProblemText,
} from '../../../components/request';
import { usePeopleText } from '../../../hooks/usePeopleText';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { useFormatters } from '../../../i18n';
import { spacing, useTheme } from '../../../themes';
import type { UnlistedNotice } from '../../../types/api';
import { getNoticeInstitution } from '../../../utils/move';
import { NoticeActions, type NoticeProps } from './NoticeActions';

export function NeedsYouCard({ notice, followUp }: NoticeProps) {
  const { t } = useTranslation('request');
  const customersText = useReferenceText().describeNoticeCustomers(notice);
  const getProblemText = useProblemText();
  const problem = getProblem(notice);
  // "Fix and resend" is the advice for as long as it is offered.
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

/** Few people act on a notice that has no answer yet, so its actions are folded. */
export function WaitingRow({ notice, followUp }: NoticeProps) {
  const { t } = useTranslation('request');
  const { colors } = useTheme();
  const customersText = useReferenceText().describeNoticeCustomers(notice);
  const peopleText = usePeopleText().describeNoticePeople(notice);
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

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
        <DeliveryRow
          institution={getNoticeInstitution(notice)}
          notification={notice}
          peopleText={peopleText}
          right={<Chevron size={18} color={colors.secondaryText} />}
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

export function DoneRow({ notice, followUp }: NoticeProps) {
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
        <View style={styles.doneDetails}>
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

/** Never says "Sent": `sharedAt` records only that a link was issued. */
export function UnlistedNoticeRow({
  notice,
  followUp,
}: NoticeProps<UnlistedNotice>) {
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

  function describeState() {
    if (isCancelled) {
      const detail = t(
        sharedAt ? 'unlisted.cancelled' : 'unlisted.cancelledWithoutLink',
      );
      return {
        state: 'cancelled',
        detail,
        hasActions: Boolean(sharedAt),
      } as const;
    }
    if (sortedAt) {
      const detail = t('delivery.sorted.detail', {
        time: formatInlineDateTime(sortedAt),
      });
      return { state: 'sorted', detail, hasActions: true } as const;
    }
    const detail = t('delivery.superseded.detail');
    return { state: 'superseded', detail, hasActions: false } as const;
  }
  const { state, detail, hasActions } = describeState();

  return (
    <View>
      <InstitutionRow
        institution={institution}
        detail={detail}
        badge={
          <Badge
            label={t(`delivery.${state}.label`)}
            {...deliveryAppearances[state]}
          />
        }
      />
      {hasActions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingLeft: INSTITUTION_TEXT_INSET },
  doneDetails: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: INSTITUTION_TEXT_INSET,
  },
  actions: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: INSTITUTION_TEXT_INSET,
  },
});
