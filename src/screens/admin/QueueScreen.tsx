import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProfileButton, Screen, TabHeader } from '../../components';
import { useSignedInUser } from '../../hooks/useSession';
import { useFormatters } from '../../i18n';
import type { TabScreenProps } from '../../navigation/types';
import { useGetQueueCountsQuery } from '../../redux/api';
import { spacing } from '../../themes';
import {
  DebouncedSearchField,
  type DebouncedSearchFieldRef,
} from './DebouncedSearchField';
import { queueStatuses, type QueueStatus } from './queue/queue-tabs';
import { QueueList } from './queue/QueueList';
import { QueueTabBar } from './queue/QueueTabBar';
import { useCurrentTime } from './useCurrentTime';

const Tab = createBottomTabNavigator<Record<QueueStatus, undefined>>();

export function QueueScreen({ navigation }: TabScreenProps<'Queue'>) {
  const { t } = useTranslation(['admin', 'home']);
  const { fullName } = useSignedInUser();
  const { formatLongDuration } = useFormatters();
  const currentTime = useCurrentTime();
  const { data: counts } = useGetQueueCountsQuery();
  const [query, setQuery] = useState<string>();
  const searchFieldRef = useRef<DebouncedSearchFieldRef>(null);

  const subtitle = counts?.oldestPendingAt
    ? t('queue.oldest', {
        duration: formatLongDuration(
          currentTime - Date.parse(counts.oldestPendingAt),
        ),
      })
    : t('home:greeting', { name: fullName.split(' ')[0] });

  function renderTabBar({
    state,
    navigation: tabNavigation,
  }: BottomTabBarProps) {
    return (
      <View>
        <QueueTabBar
          counts={counts}
          selectedStatus={query ? undefined : state.routeNames[state.index]}
          onSelect={status => {
            searchFieldRef.current?.clearText();
            tabNavigation.navigate(status);
          }}
        />
        <DebouncedSearchField
          ref={searchFieldRef}
          label={t('queue.search')}
          onQueryChange={setQuery}
          style={styles.search}
        />
      </View>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader
          title={t('queue.title')}
          subtitle={subtitle}
          right={
            <ProfileButton
              name={fullName}
              onPress={() => navigation.navigate('Profile')}
            />
          }
        />
      }
    >
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        {queueStatuses.map(status => (
          <Tab.Screen key={status} name={status}>
            {() => <QueueList status={status} searchQuery={query} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.gutter,
  },
});
