import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { FailedEmailsScreen } from '../screens/admin/FailedEmailsScreen';
import { ImportInstitutionsScreen } from '../screens/admin/ImportInstitutionsScreen';
import { InstitutionFormScreen } from '../screens/admin/InstitutionFormScreen';
import { ReviewRequestScreen } from '../screens/admin/ReviewRequestScreen';
import { CompleteProfileScreen } from '../screens/auth/CompleteProfileScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { DocumentViewerScreen } from '../screens/document-viewer/DocumentViewerScreen';
import { NewRequestNavigator } from '../screens/new-request/NewRequestNavigator';
import { DataUseScreen } from '../screens/profile/DataUseScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { RequestDetailScreen } from '../screens/request-detail/RequestDetailScreen';
import { useReducedMotion } from '../themes';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Only the routes that the session allows exist, so a change of session or role leaves the others. */
export function RootNavigator() {
  const { splashScreen } = useServices();
  const { user } = useSession();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const hasProfile = Boolean(user?.fullName && user.phone);
  const taskAnimation = isMotionReduced ? 'fade' : 'slide_from_bottom';

  return (
    <NavigationContainer
      theme={theme}
      onReady={() => splashScreen.hideSplashScreen()}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {user === null && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ animation: taskAnimation }}
            />
          </>
        )}
        {user !== null && !hasProfile && (
          <Stack.Screen
            name="CompleteProfile"
            component={CompleteProfileScreen}
          />
        )}
        {hasProfile && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="NewRequest"
              component={NewRequestNavigator}
              options={{ animation: taskAnimation, gestureEnabled: false }}
            />
            <Stack.Screen
              name="RequestDetail"
              component={RequestDetailScreen}
            />
            <Stack.Screen
              name="DocumentViewer"
              component={DocumentViewerScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="DataUse" component={DataUseScreen} />
          </>
        )}
        {hasProfile && user?.role === 'admin' && (
          <>
            <Stack.Screen
              name="ReviewRequest"
              component={ReviewRequestScreen}
            />
            <Stack.Screen name="FailedEmails" component={FailedEmailsScreen} />
            <Stack.Screen
              name="InstitutionForm"
              component={InstitutionFormScreen}
            />
            <Stack.Screen
              name="ImportInstitutions"
              component={ImportInstitutionsScreen}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
