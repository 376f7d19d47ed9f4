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
import { createFakeKeyValueStorage, createFakeSecureStorage } from './storage';

/** The parts that differ between the browser and Jest. */
interface FakePlatform {
  apiUrl: string;
  device: FakeDevice;
  storageBackend: KeyValueStore;
  fileStore: FileStore;
  fetchFile: FetchFile;
  chooseFile: ChooseFile;
  views: Pick<Services, 'PdfView' | 'SignInWebView' | 'DatePicker'>;
}

export function composeFakeServices(platform: FakePlatform): Services {
  const { device, storageBackend, fileStore } = platform;
  return {
    config: { apiUrl: platform.apiUrl },
    secureStorage: createFakeSecureStorage(storageBackend),
    keyValueStorage: createFakeKeyValueStorage(storageBackend),
    pickers: createFakePickers(device, fileStore, platform.chooseFile),
    files: createFakeFiles(device, fileStore, platform.fetchFile),
    network: createFakeNetwork(device),
    permissions: createFakePermissions(device),
    notifications: createFakeNotifications(device),
    locale: { getDeviceLocale: () => device.getState().locale },
    share: createFakeShare(device),
    haptics: {
      triggerFeedback: lastHapticFeedback =>
        device.setState({ lastHapticFeedback }),
    },
    random: {
      getRandomBytes: byteCount =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
    },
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
