import type { ComponentType } from 'react';
import type { DeviceType } from '../types/api';
import type { AppearanceService } from './appearance/types';
import type { AppConfig } from './config/types';
import type { DatePickerProps } from './date-picker/types';
import type { FileService } from './files/types';
import type { HapticService } from './haptics/types';
import type { LocaleService } from './locale/types';
import type { NetworkMonitor } from './network/types';
import type { LocalNotificationService } from './notifications/types';
import type { PdfViewProps } from './pdf/types';
import type { PermissionService } from './permissions/types';
import type { PickerService } from './pickers/types';
import type { EventStream, PushService } from './push/types';
import type { RandomService } from './random/types';
import type { ShareService } from './share/types';
import type { SignInWebViewProps } from './sign-in/types';
import type { SplashScreenService } from './splash-screen/types';
import type { KeyValueStorage, SecureStorage } from './storage/types';

/**
 * Everything that needs a native module. The entry point passes an
 * implementation to `App`, so no other code imports such a module.
 */
export interface Services {
  config: AppConfig;
  deviceType: DeviceType;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  pickers: PickerService;
  files: FileService;
  network: NetworkMonitor;
  permissions: PermissionService;
  notifications: LocalNotificationService;
  eventStream: EventStream;
  push: PushService;
  locale: LocaleService;
  appearance: AppearanceService;
  share: ShareService;
  haptics: HapticService;
  random: RandomService;
  splashScreen: SplashScreenService;
  PdfView: ComponentType<PdfViewProps>;
  SignInWebView: ComponentType<SignInWebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
