import { NativeDatePicker } from './date-picker/NativeDatePicker';
import { nativeAppearance } from './device/native-appearance';
import { readNativeConfig } from './device/native-config';
import { readNativeDeviceType } from './device/native-device';
import { nativeHaptics } from './device/native-haptics';
import { nativeLocale } from './device/native-locale';
import { createNativeNetworkMonitor } from './device/native-network';
import { createNativeNotifications } from './device/native-notifications';
import { nativePermissions } from './device/native-permissions';
import { nativeRandom } from './device/native-random';
import { nativeShare } from './device/native-share';
import { nativeSplashScreen } from './device/native-splash-screen';
import { createNativeFiles } from './files/native-files';
import { NativePdfView } from './pdf/NativePdfView';
import {
  pickDocument,
  pickSpreadsheet,
} from './pickers/native-document-picker';
import { capturePhoto, pickPhoto } from './pickers/native-photo-picker';
import { createWebSocketEventStream } from './push/websocket-event-stream';
import { createWebSocketPushService } from './push/websocket-push-service';
import type { Services } from './services';
import { NativeSignInWebView } from './sign-in/NativeSignInWebView';
import { createNativeKeyValueStorage } from './storage/native-key-value-storage';
import { createNativeSecureStorage } from './storage/native-secure-storage';

export function createNativeServices(): Services {
  const config = readNativeConfig(__DEV__);
  const secureStorage = createNativeSecureStorage();
  const eventStream = createWebSocketEventStream(config);

  return {
    config,
    deviceType: readNativeDeviceType(),
    secureStorage,
    keyValueStorage: createNativeKeyValueStorage(secureStorage),
    pickers: { pickDocument, pickPhoto, capturePhoto, pickSpreadsheet },
    files: createNativeFiles(),
    network: createNativeNetworkMonitor(),
    permissions: nativePermissions,
    notifications: createNativeNotifications(),
    eventStream,
    push: createWebSocketPushService({
      eventStream,
      permissions: nativePermissions,
      random: nativeRandom,
      secureStorage,
    }),
    locale: nativeLocale,
    appearance: nativeAppearance,
    share: nativeShare,
    haptics: nativeHaptics,
    random: nativeRandom,
    splashScreen: nativeSplashScreen,
    PdfView: NativePdfView,
    SignInWebView: NativeSignInWebView,
    DatePicker: NativeDatePicker,
  };
}
