import { nativeAppearance } from './appearance/native-appearance';
import { readNativeConfig } from './config/native-config';
import { NativeDatePicker } from './date-picker/NativeDatePicker';
import { readNativeDeviceType } from './device/native-device';
import { createNativeFiles } from './files/native-files';
import { nativeHaptics } from './haptics/native-haptics';
import { nativeLocale } from './locale/native-locale';
import { createNativeNetworkMonitor } from './network/native-network';
import { createNativeNotifications } from './notifications/native-notifications';
import { NativePdfView } from './pdf/NativePdfView';
import { nativePermissions } from './permissions/native-permissions';
import {
  pickDocument,
  pickSpreadsheet,
} from './pickers/native-document-picker';
import { capturePhoto, pickPhoto } from './pickers/native-photo-picker';
import { createWebSocketEventStream } from './push/websocket-event-stream';
import { createWebSocketPushService } from './push/websocket-push-service';
import { nativeRandom } from './random/native-random';
import type { Services } from './services';
import { nativeShare } from './share/native-share';
import { NativeSignInWebView } from './sign-in/NativeSignInWebView';
import { nativeSplashScreen } from './splash-screen/native-splash-screen';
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
