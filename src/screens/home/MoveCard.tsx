import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Typography } from '../../components';
import {
  InstitutionRow,
  MoveProgress,
  StatusBadge,
  useProblemText,
  useProgressCounts,
} from '../../components/request';
import { useAddressText } from '../../hooks/useAddressText';
import { usePeopleText } from '../../hooks/usePeopleText';
import { useRequestDetail } from '../../hooks/useRequests';
import { useFormatters } from '../../i18n';
import { spacing, useTheme } from '../../themes';
import type { Request } from '../../types/api';
import { joinIsolated } from '../../utils/bidi';
import { toLocalNoon } from '../../utils/calendar-date';
import {
  getNoticeInstitution,
  groupByProgress,
  isUnlisted,
  listMoveRows,
} from '../../utils/move';
import { useRequestLabel } from './useRequestLabel';

const MAX_PROBLEM_COUNT = 3;

interface MoveCardProps {
  request: Request;
  onPress: () => void;
}

/** An approved request with the progress of its whole move. */
export function MoveCard({ request, onPress }: MoveCardProps) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { request: detail } = useRequestDetail(request.id);
  const notices = detail?.status === 'approved' ? listMoveRows(detail) : [];
  const needsYou = groupByProgress(notices).needs_you;
  const countTexts = useProgressCounts(notices).map(({ text }) => text);
  const describeProblem = useProblemText();
  const householdText = usePeopleText().describeHousehold(request);
  const endDateText =
    request.endDate && t('card.endDate', { date: formatDate(request.endDate) });
  const label = joinIsolated(
    [useRequestLabel(request), householdText, endDateText, ...countTexts],
    '. ',
  );
  const [street, ...locality] = useAddressText().listAddressParts(
    request.newAddress,
  );

  function describeDate(): string {
    const dayCount = differenceInCalendarDays(
      toLocalNoon(request.effectiveDate),
      new Date(),
    );
    if (dayCount < 0) {
      return t('card.moved', { date: formatDate(request.effectiveDate) });
    }
    return dayCount === 0
      ? t('card.movingToday')
      : t('card.movingIn', { count: dayCount });
  }

  return (
    <Card stripe="success" label={label} onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <StatusBadge status="approved" />
        <Typography variant="caption" color="secondary">
          {describeDate()}
        </Typography>
      </View>
      <View>
        <Typography variant="heading" role="none">
          {street}
        </Typography>
        <Typography variant="caption" color="secondary">
          {joinIsolated([locality.join(', '), householdText], ' · ')}
        </Typography>
        {endDateText ? (
          <Typography variant="caption" color="secondary">
            {endDateText}
          </Typography>
        ) : null}
      </View>
      <MoveProgress notices={notices} />
      {needsYou.length > 0 && (
        <View style={styles.problems}>
          <Divider />
          {needsYou.slice(0, MAX_PROBLEM_COUNT).map(notice => (
            <InstitutionRow
              key={notice.id}
              institution={
                isUnlisted(notice)
                  ? { name: notice.institutionName }
                  : getNoticeInstitution(notice)
              }
              detail={describeProblem(notice)}
              right={<ChevronRight size={18} color={colors.secondaryText} />}
            />
          ))}
          {needsYou.length > MAX_PROBLEM_COUNT && (
            <Typography variant="label" color="warning">
              {t('card.moreProblems', {
                number: needsYou.length - MAX_PROBLEM_COUNT,
              })}
            </Typography>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  problems: { gap: spacing.sm },
});
