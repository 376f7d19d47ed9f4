import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import {
  Chip,
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  useToast,
} from '../../../components';
import { StaleDataBanner } from '../../../components/request';
import { useErrorText } from '../../../hooks/useErrorText';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useServices } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/types';
import { useGetOverviewQuery, type OverviewPeriod } from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { shareOverview } from '../../../redux/share-thunks';
import { radii, sizes, spacing, useTheme } from '../../../themes';
import type { Overview } from '../../../types/api';
import { AnswerRates } from './AnswerRates';
import { DailyChart } from './DailyChart';
import { KeyFigures } from './KeyFigures';
import { RejectionReasons } from './RejectionReasons';
import { RequestedNames } from './RequestedNames';

function ShareOverviewButton({ period }: { period: OverviewPeriod }) {
  const { t } = useTranslation(['overview', 'common']);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { getErrorText } = useErrorText();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile() {
    setIsSharing(true);
    try {
      await dispatch(shareOverview(period));
    } catch (error) {
      showToast(getErrorText(error), 'danger');
    }
    setIsSharing(false);
  }

  return isSharing ? (
    <ActivityIndicator
      aria-label={t('common:loading')}
      color={colors.secondaryText}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon={Download} label={t('share')} onPress={shareFile} />
  );
}

const DAY_COUNTS: OverviewPeriod['days'][] = [7, 30];

function hasActivity(overview: Overview): boolean {
  const { submittedCount, approvedCount, rejectedCount, noticeCount } =
    overview;
  return submittedCount + approvedCount + rejectedCount + noticeCount > 0;
}

export function OverviewScreen({ navigation }: RootScreenProps<'Overview'>) {
  const { t } = useTranslation('overview');
  const { locale } = useServices();
  const { getErrorText } = useErrorText();
  const [days, setDays] = useState<OverviewPeriod['days']>(30);
  const period = { days, timeZone: locale.getTimeZone() };
  const {
    currentData: overview,
    error,
    isFetching,
    refetch,
  } = useGetOverviewQuery(period, { refetchOnMountOrArgChange: true });
  const refreshControlProps = usePullToRefresh(refetch);

  function renderContent() {
    if (!overview) {
      return error && !isFetching ? (
        <ErrorState message={getErrorText(error)} onRetry={refetch} />
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          {[96, 200, 48, 48, 48].map((height, index) => (
            <Skeleton key={index} height={height} radius={radii.card} />
          ))}
        </SkeletonGroup>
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
    <Screen
      refreshControl={<RefreshControl {...refreshControlProps} />}
      header={
        <>
          <StackHeader
            title={t('title')}
            onBack={navigation.goBack}
            right={overview && <ShareOverviewButton period={period} />}
          />
          {overview && <StaleDataBanner error={error} onRetry={refetch} />}
        </>
      }
    >
      <View role="radiogroup" aria-label={t('period')} style={styles.periods}>
        {DAY_COUNTS.map(dayCount => (
          <Chip
            key={dayCount}
            label={t('days', { days: dayCount })}
            selected={dayCount === days}
            onPress={() => setDays(dayCount)}
          />
        ))}
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  periods: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  skeleton: { gap: spacing.md },
});
