import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useSignedInUser } from '../hooks';
import { InstitutionsScreen } from '../screens/admin/institutions/InstitutionsScreen';
import { QueueScreen } from '../screens/admin/queue/QueueScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SessionEffects } from './SessionEffects';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const isAdmin = useSignedInUser().role === 'admin';

  return (
    <>
      <SessionEffects />
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        {isAdmin && (
          <>
            <Tab.Screen name="Queue" component={QueueScreen} />
            <Tab.Screen name="Institutions" component={InstitutionsScreen} />
          </>
        )}
        <Tab.Screen name="Requests" component={HomeScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </>
  );
}
