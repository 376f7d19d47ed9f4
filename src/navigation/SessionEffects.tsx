import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useForegroundCount,
  useIsOnline,
  useLiveUpdates,
  useRequestList,
  useServices,
  useSignedInUser,
} from '../hooks';
import { useGetUserQuery } from '../redux/api';
import { useAppDispatch, useAppSelector, useAppStore } from '../redux/hooks';
import {
  refreshPushPermission,
  registerPushToken,
  requestPushPermission,
} from '../redux/push-thunks';

/** Prompts once there is something to be notified of: an open request, or an admin's queue. */
function usePushRegistration() {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(state => state.settings.pushPermission);
  const { role } = useSignedInUser();
  const { openRequest } = useRequestList();
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();
  const isRegistered = useRef(false);
  const shouldPrompt =
    permission === 'undecided' &&
    (role === 'admin' || openRequest !== undefined);

  useEffect(() => {
    dispatch(refreshPushPermission());
  }, [dispatch, foregroundCount]);

  useEffect(() => {
    if (shouldPrompt) {
      dispatch(requestPushPermission());
    }
  }, [dispatch, shouldPrompt]);

  useEffect(() => {
    if (permission === 'granted' && isOnline && !isRegistered.current) {
      dispatch(registerPushToken()).then(hasSucceeded => {
        isRegistered.current ||= hasSucceeded;
      });
    }
  }, [dispatch, foregroundCount, isOnline, permission]);
}

/** Shows each push as a local notification, and opens the request of a tapped one. */
function usePushNotifications() {
  const { t } = useTranslation('request');
  const { push, notifications } = useServices();
  const navigation = useNavigation();
  const store = useAppStore();

  useEffect(
    () =>
      push.onMessage(({ kind, requestId }) => {
        notifications
          .showNotification({
            requestId,
            title: t(`push.${kind}.title`),
            body: t(`push.${kind}.body`),
            channelName: t('push.channelName'),
          })
          // The live update shows the same change in the app.
          .catch(() => undefined);
      }),
    [notifications, push, t],
  );

  useEffect(
    () =>
      notifications.subscribeToTaps(requestId => {
        const { session, requestCache } = store.getState();
        const isOwnRequest =
          session.user?.role !== 'admin' ||
          requestCache.list?.some(({ id }) => id === requestId);
        if (isOwnRequest) {
          navigation.navigate('RequestDetail', { requestId });
        } else {
          // `navigate` would replace an open review, and lose its unsent note.
          navigation.dispatch(
            StackActions.push('ReviewRequest', { requestId }),
          );
        }
      }),
    [navigation, notifications, store],
  );
}

/** A signed-in session's background work, in a leaf so that its updates re-render no screen. */
export function SessionEffects() {
  useGetUserQuery();
  useLiveUpdates();
  usePushRegistration();
  usePushNotifications();
  return null;
}
