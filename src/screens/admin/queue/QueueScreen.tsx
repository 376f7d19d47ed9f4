import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../../components';
import { queueStatuses, type QueueStatus } from './QueueTabBar';
import { QueueHeader } from './QueueHeader';
import { QueueList } from './QueueList';

/** Below this window height, divided by the font scale, a fixed header would leave too little room for rows. */
const MIN_HEIGHT_FOR_FIXED_HEADER = 500;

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
  const { height, fontScale } = useWindowDimensions();
  const isHeaderFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_HEADER;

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
