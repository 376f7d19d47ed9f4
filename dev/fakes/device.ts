import type { PushMessage } from '../../src/services/push/types';
import type {
  DeviceLocale,
  HapticFeedback,
  LocalNotification,
  PermissionStatus,
} from '../../src/services/services';

export type SharedContent =
  { subject: string; text: string } | { name: string; uri: string };

/** The switches that the fakes obey, and the calls that they record. Serializable as JSON. */
export interface DeviceState {
  isOnline: boolean;
  /** These two take effect in the preview's proxy only. */
  isNetworkSlow: boolean;
  dropResponses: boolean;
  locale: DeviceLocale;
  /** A `requestable` permission becomes `promptResult` when the app requests it. */
  cameraPermission: PermissionStatus;
  photosPermission: 'granted' | 'denied';
  notificationsPermission: PermissionStatus;
  promptResult: 'granted' | 'denied';
  failNotifications: boolean;
  failPushRegistration: boolean;
  failPickers: boolean;
  failSharing: boolean;

  pushToken: string | null;
  pushMessages: PushMessage[];
  notifications: LocalNotification[];
  /** A tap that no listener has received yet. */
  tappedRequestId: string | null;
  sharedContents: SharedContent[];
  lastHapticFeedback: HapticFeedback | null;
  settingsOpenCount: number;
  isSplashScreenVisible: boolean;
  colorScheme: 'light' | 'dark' | 'system';
}

const defaultDeviceState: DeviceState = {
  isOnline: true,
  isNetworkSlow: false,
  dropResponses: false,
  locale: { languageCode: 'en', regionCode: 'GB' },
  cameraPermission: 'requestable',
  photosPermission: 'granted',
  notificationsPermission: 'granted',
  promptResult: 'granted',
  failNotifications: false,
  failPushRegistration: false,
  failPickers: false,
  failSharing: false,
  pushToken: null,
  pushMessages: [],
  notifications: [],
  tappedRequestId: null,
  sharedContents: [],
  lastHapticFeedback: null,
  settingsOpenCount: 0,
  isSplashScreenVisible: true,
  colorScheme: 'system',
};

export interface FakeDevice {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  subscribe(listener: () => void): () => void;
  tapNotification(requestId: string): void;
}

export function createFakeDevice(
  initialState: Partial<DeviceState> = {},
): FakeDevice {
  let state = { ...defaultDeviceState, ...initialState };
  const listeners = new Set<() => void>();

  function setState(changes: Partial<DeviceState>) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  return {
    getState: () => state,
    setState,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    tapNotification(requestId) {
      setState({
        tappedRequestId: requestId,
        notifications: state.notifications.filter(
          notification => notification.requestId !== requestId,
        ),
      });
    },
  };
}
