import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Row,
  SkeletonCards,
  StackScreen,
  useToast,
} from '../../../components';
import { useErrorText, useServices } from '../../../hooks';
import { useGetOverviewQuery, type OverviewPeriod } from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { shareOverview } from '../../../redux/share-thunks';
import type { Overview } from '../../../types/api';
import { AnswerRates } from './AnswerRates';
import { DailyChart } from './DailyChart';
import { KeyFigures } from './KeyFigures';
import { RejectionReasons } from './RejectionReasons';
import { RequestedNames } from './RequestedNames';

const DAY_COUNTS: OverviewPeriod['days'][] = [7, 30];

function hasActivity(overview: Overview): boolean {
  const { submittedCount, approvedCount, rejectedCount, noticeCount } =
    overview;
  return submittedCount + approvedCount + rejectedCount + noticeCount > 0;
}

export function OverviewScreen() {
  const { t } = useTranslation('overview');
  const { locale } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { getErrorText } = useErrorText();
  const [days, setDays] = useState<OverviewPeriod['days']>(30);
  const period = { days, timeZone: locale.getTimeZone() };
  const query = useGetOverviewQuery(period, {
    refetchOnMountOrArgChange: true,
  });
  const overview = query.currentData;

  const shareFile = () =>
    dispatch(shareOverview(period)).catch(error =>
      showToast(getErrorText(error), 'danger'),
    );

  function renderContent() {
    if (!overview) {
      return (
        <QueryPlaceholder query={query}>
          <SkeletonCards heights={[96, 200, 48, 48, 48]} />
        </QueryPlaceholder>
      );
    }
    if (!hasActivity(overview)) {
      return (
        <EmptyState
          icon={ChartColumn}
          title={t('empty.title', { days })}
          message={t('empty.message')}
        />
      );
    }
    return (
      <>
        <KeyFigures overview={overview} />
        <DailyChart
          key={days}
          days={overview.requestsPerDay}
          totalCount={overview.submittedCount}
        />
        <AnswerRates overview={overview} />
        <RequestedNames names={overview.unlistedNames} />
        <RejectionReasons reasons={overview.rejectionReasons} />
      </>
    );
  }

  return (
    <StackScreen
      title={t('title')}
      query={query}
      headerRight={
        overview && (
          <IconButton icon={Download} label={t('share')} onPress={shareFile} />
        )
      }
    >
      <Row wrap gap="sm" rowGap={0} role="radiogroup" aria-label={t('period')}>
        {DAY_COUNTS.map(dayCount => (
          <Chip
            key={dayCount}
            label={t('days', { days: dayCount })}
            selected={dayCount === days}
            onPress={() => setDays(dayCount)}
          />
        ))}
      </Row>
      {renderContent()}
    </StackScreen>
  );
}
