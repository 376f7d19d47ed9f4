import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../redux/hooks';
import { useServices } from './useServices';

/** Shows each push as a local notification, and opens the request of a tapped one. */
export function usePushNotifications() {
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
