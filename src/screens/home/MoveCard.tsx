import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Caption,
  Card,
  Chevron,
  Column,
  Divider,
  Row,
  Typography,
} from '../../components';
import {
  InstitutionRow,
  MoveProgress,
  StatusBadge,
  useProblemText,
  useProgressCounts,
} from '../../components/request';
import { useAddressText, usePeopleText, useRequestDetail } from '../../hooks';
import { useFormatters } from '../../i18n';
import { joinIsolated } from '../../utils/bidi';
import { toLocalNoon } from '../../utils/calendar-date';
import {
  getNoticeInstitution,
  groupByProgress,
  listMoveRows,
} from '../../utils/move';
import { useRequestLabel, type RequestCardProps } from './useRequestLabel';

const MAX_PROBLEM_COUNT = 3;

/** An approved request with the progress of its whole move. */
export function MoveCard({ request, onPress }: RequestCardProps) {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const { request: detail } = useRequestDetail(request.id);
  const notices = detail?.status === 'approved' ? listMoveRows(detail) : [];
  const needsYou = groupByProgress(notices).needs_you;
  const countTexts = useProgressCounts(notices).map(({ text }) => text);
  const getProblemText = useProblemText();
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
    <Card stripe="success" label={label} onPress={onPress} gap="md">
      <Row wrap gap="sm" justify="space-between">
        <StatusBadge status="approved" />
        <Caption>{describeDate()}</Caption>
      </Row>
      <View>
        <Typography variant="heading" role="none">
          {street}
        </Typography>
        <Caption>
          {joinIsolated([locality.join(', '), householdText], ' · ')}
        </Caption>
        {endDateText ? <Caption>{endDateText}</Caption> : null}
      </View>
      <MoveProgress notices={notices} />
      {needsYou.length > 0 && (
        <Column gap="sm">
          <Divider />
          {needsYou.slice(0, MAX_PROBLEM_COUNT).map(notice => (
            <InstitutionRow
              key={notice.id}
              institution={getNoticeInstitution(notice)}
              detail={getProblemText(notice)}
              right={<Chevron />}
            />
          ))}
          {needsYou.length > MAX_PROBLEM_COUNT && (
            <Typography variant="label" color="warning">
              {t('card.moreProblems', {
                number: needsYou.length - MAX_PROBLEM_COUNT,
              })}
            </Typography>
          )}
        </Column>
      )}
    </Card>
  );
}
