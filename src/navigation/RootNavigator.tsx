import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useServices, useSession } from '../hooks';
import { useAppStore } from '../redux/hooks';
import { findResumableAttempt } from '../redux/sign-in-slice';
import type { RootState } from '../redux/store';
import { FailedEmailsScreen } from '../screens/admin/emails/FailedEmailsScreen';
import { FraudReportsScreen } from '../screens/admin/fraud/FraudReportsScreen';
import { ImportInstitutionsScreen } from '../screens/admin/import/ImportInstitutionsScreen';
import { InstitutionFormScreen } from '../screens/admin/institutions/InstitutionFormScreen';
import { OverviewScreen } from '../screens/admin/overview/OverviewScreen';
import { QueueSearchScreen } from '../screens/admin/queue/QueueSearchScreen';
import { ReviewRequestScreen } from '../screens/admin/review/ReviewRequestScreen';
import { CompleteProfileScreen } from '../screens/auth/CompleteProfileScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ChangeEmailScreen } from '../screens/devices/ChangeEmailScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { DocumentViewerScreen } from '../screens/document-viewer/DocumentViewerScreen';
import { NewRequestNavigator } from '../screens/new-request/NewRequestNavigator';
import { DataUseScreen } from '../screens/profile/DataUseScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { RequestDetailScreen } from '../screens/request-detail/RequestDetailScreen';
import { useReducedMotion, useTheme } from '../themes';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

/** Colours the navigators' own views, which show during transitions. */
function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.background,
      },
    }),
    [scheme, colors],
  );
}

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Reopens the sign-in page if the app ended during an attempt. */
function getInitialState({
  session,
  signIn,
}: RootState): InitialState | undefined {
  const attempt = findResumableAttempt(signIn);
  return session.user === null && attempt !== null
    ? {
        routes: [
          { name: 'Welcome' },
          { name: 'SignIn', params: { mode: attempt.mode } },
        ],
      }
    : undefined;
}

/** Only the routes that the session allows exist, so a change of session or role leaves the others. */
export function RootNavigator() {
  const { splashScreen } = useServices();
  const { user } = useSession();
  const store = useAppStore();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const hasProfile = Boolean(user?.fullName && user.phone);
  const taskAnimation = isMotionReduced ? 'fade' : 'slide_from_bottom';

  return (
    <NavigationContainer
      theme={theme}
      initialState={getInitialState(store.getState())}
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
              // From iOS 26 a swipe anywhere goes back by default, which would take over panning a zoomed document.
              options={{ animation: 'fade', fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Devices" component={DevicesScreen} />
            <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
            <Stack.Screen name="DataUse" component={DataUseScreen} />
          </>
        )}
        {hasProfile && user?.role === 'admin' && (
          <>
            <Stack.Screen
              name="ReviewRequest"
              component={ReviewRequestScreen}
            />
            <Stack.Screen name="QueueSearch" component={QueueSearchScreen} />
            <Stack.Screen name="Overview" component={OverviewScreen} />
            <Stack.Screen name="FailedEmails" component={FailedEmailsScreen} />
            <Stack.Screen name="FraudReports" component={FraudReportsScreen} />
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
