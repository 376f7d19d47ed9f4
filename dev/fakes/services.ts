import { createWebSocketEventStream } from '../../src/services/push/websocket-event-stream';
import { createWebSocketPushService } from '../../src/services/push/websocket-push-service';
import type { Services } from '../../src/services/services';
import type { KeyValueStore } from '../../src/services/storage/types';
import type { FakeDevice } from './device';
import {
  createFakeNetwork,
  createFakeNotifications,
  createFakePermissions,
  createFakeShare,
} from './device-services';
import { createFakeFiles, type FetchFile, type FileStore } from './files';
import { createFakePickers, type ChooseFile } from './pickers';
import { createFakePushService } from './push';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './storage';

/** The parts that differ between the browser and Jest. */
interface FakePlatform {
  apiUrl: string;
  device: FakeDevice;
  storageBackend: KeyValueStore;
  fileStore: FileStore;
  fetchFile: FetchFile;
  chooseFile: ChooseFile;
  /** Defaults to the real WebSocket client. */
  eventStream?: Services['eventStream'];
  views: Pick<Services, 'PdfView' | 'SignInWebView' | 'DatePicker'>;
}

export function composeFakeServices(platform: FakePlatform): Services {
  const { device, storageBackend, fileStore } = platform;
  const config = { apiUrl: platform.apiUrl };
  const eventStream =
    platform.eventStream ?? createWebSocketEventStream(config);
  const permissions = createFakePermissions(device);
  const secureStorage = createFakeSecureStorage(storageBackend);
  const random = {
    getRandomBytes: (byteCount: number) =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
  };
  return {
    config,
    deviceType: 'iphone',
    secureStorage,
    keyValueStorage: createFakeKeyValueStorage(storageBackend),
    pickers: createFakePickers(device, fileStore, platform.chooseFile),
    files: createFakeFiles(device, fileStore, platform.fetchFile),
    network: createFakeNetwork(device),
    permissions,
    eventStream,
    push: createFakePushService(
      device,
      createWebSocketPushService({
        eventStream,
        permissions,
        random,
        secureStorage,
      }),
    ),
    notifications: createFakeNotifications(device),
    locale: {
      getDeviceLocale: () => device.getState().locale,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    share: createFakeShare(device),
    haptics: {
      triggerFeedback: lastHapticFeedback =>
        device.setState({ lastHapticFeedback }),
    },
    random,
    appearance: {
      setColorScheme: colorScheme => device.setState({ colorScheme }),
    },
    splashScreen: {
      hideSplashScreen: async () =>
        device.setState({ isSplashScreenVisible: false }),
    },
    ...platform.views,
  };
}
