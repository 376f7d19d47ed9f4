import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, TabHeader } from '../../../components';
import { useCurrentTime, useSignedInUser } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useGetQueueCountsQuery } from '../../../redux/api';
import { spacing } from '../../../themes';
import { QueueTabBar, type QueueStatus } from './QueueTabBar';

interface QueueHeaderProps {
  selectedStatus: QueueStatus | undefined;
  onSelect: (status: QueueStatus) => void;
}

export function QueueHeader({ selectedStatus, onSelect }: QueueHeaderProps) {
  const { t } = useTranslation(['admin', 'home', 'overview']);
  const navigation = useNavigation();
  const { fullName } = useSignedInUser();
  const { formatLongDuration } = useFormatters();
  const currentTime = useCurrentTime();
  const { data: counts } = useGetQueueCountsQuery();

  const subtitle = counts?.oldestPendingAt
    ? t('queue.oldest', {
        duration: formatLongDuration(
          currentTime - Date.parse(counts.oldestPendingAt),
        ),
      })
    : t('home:greeting', { name: fullName.split(' ')[0] });

  return (
    <View>
      <TabHeader
        title={t('queue.title')}
        subtitle={subtitle}
        right={
          <View style={styles.actions}>
            <IconButton
              icon={Search}
              label={t('queue.searchTitle')}
              onPress={() => navigation.navigate('QueueSearch')}
            />
            <IconButton
              icon={ChartColumn}
              label={t('overview:title')}
              onPress={() => navigation.navigate('Overview')}
            />
          </View>
        }
      />
      <QueueTabBar
        counts={counts}
        selectedStatus={selectedStatus}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the last icon, not its touch target, with the gutter.
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});
