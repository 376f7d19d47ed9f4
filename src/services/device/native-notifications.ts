import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { Platform } from 'react-native';
import type { Services } from '../services';

const CHANNEL_ID = 'request-updates';
/** A drawable in android/app/src/main/res. */
const SMALL_ICON_NAME = 'ic_notification';

/** Call while the bundle loads: the library needs its background handler before the app mounts. */
export function createNativeNotifications(): Services['notifications'] {
  const tapListeners = new Set<(requestId: string) => void>();
  let pendingRequestId: string | null = null;

  function reportTap(notification: Notification | undefined): void {
    const requestId = notification?.data?.requestId;
    if (typeof requestId !== 'string') {
      return;
    }
    pendingRequestId = tapListeners.size === 0 ? requestId : null;
    tapListeners.forEach(listener => listener(requestId));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  // iOS delivers the tap that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification));
  }

  return {
    async showNotification({ requestId, title, body, channelName }) {
      // Creating an existing channel renames it, so the name follows the app's language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id: requestId,
        title,
        body,
        data: { requestId },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: SMALL_ICON_NAME,
          visibility: AndroidVisibility.PRIVATE,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },

    clearNotifications: () => notifee.cancelDisplayedNotifications(),

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const requestId = pendingRequestId;
      pendingRequestId = null;
      if (requestId !== null) {
        listener(requestId);
      }
      return () => {
        tapListeners.delete(listener);
      };
    },
  };
}
