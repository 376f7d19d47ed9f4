import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Caption, Card } from '../../../components';
import {
  deliveryAppearances,
  INSTITUTION_TEXT_INSET,
  InstitutionRow,
  useProblemText,
} from '../../../components/request';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { UnlistedNotice } from '../../../types/api';
import { NoticeActions, type NoticeProps } from './NoticeActions';

/** Never says "Sent": `sharedAt` records only that a link was issued. */
export function UnlistedNoticeRow({
  notice,
  followUp,
}: NoticeProps<UnlistedNotice>) {
  const { t } = useTranslation('request');
  const { formatInlineDateTime } = useFormatters();
  const describeProblem = useProblemText();
  const { progress, isCancelled, isCorrected, sharedAt, sortedAt } = notice;
  const institution = { name: notice.institutionName };
  const actions = <NoticeActions notice={notice} followUp={followUp} />;

  if (progress === 'needs_you') {
    return (
      <Card tone="warning" gap="md">
        <InstitutionRow
          institution={institution}
          detail={describeProblem(notice)}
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
  actions: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: INSTITUTION_TEXT_INSET,
  },
});
