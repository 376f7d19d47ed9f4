import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Screen } from '../../../components';
import { useIsCompactHeight } from '../../../hooks';
import { queueStatuses, type QueueStatus } from './QueueTabBar';
import { QueueHeader } from './QueueHeader';
import { QueueList } from './QueueList';

const Tab = createBottomTabNavigator<Record<QueueStatus, undefined>>();

function renderFixedHeader({ state, navigation }: BottomTabBarProps) {
  return (
    <QueueHeader
      selectedStatus={queueStatuses[state.index]}
      onSelect={navigation.navigate}
    />
  );
}

export function QueueScreen() {
  const isHeaderFixed = !useIsCompactHeight();

  return (
    <Screen scrollable={false}>
      <Tab.Navigator
        tabBar={isHeaderFixed ? renderFixedHeader : () => null}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        {queueStatuses.map(status => (
          <Tab.Screen key={status} name={status}>
            {({ navigation }) => (
              <QueueList
                status={status}
                header={
                  !isHeaderFixed && (
                    <QueueHeader
                      selectedStatus={status}
                      onSelect={navigation.navigate}
                    />
                  )
                }
              />
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </Screen>
  );
}
