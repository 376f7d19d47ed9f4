import type { ComponentType } from 'react';
import type { DeviceType } from '../types/api';
import type { DatePickerProps } from './date-picker/types';
import type { FileService, LocalFile } from './files/types';
import type { PdfViewProps } from './pdf/types';
import type { PickerService } from './pickers/types';
import type { EventStream, PushService } from './push/types';
import type { SignInWebViewProps } from './sign-in/types';
import type { KeyValueStorage, SecureStorage } from './storage/types';

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface DeviceLocale {
  /** ISO 639 code of the preferred language, such as `es`. */
  languageCode: string;
  /** ISO 3166-1 alpha-2 code of the device's region, such as `MX`. */
  regionCode: string;
}

export interface LocalNotification {
  /** The request that a tap opens. A later notification for the same request replaces this one. */
  requestId: string;
  title: string;
  body: string;
  /** Translated name of the Android notification channel, shown in the system settings. */
  channelName: string;
}

/** `requestable`: a request can show the system prompt. `unavailable`: the device lacks the feature. */
export type PermissionStatus =
  'granted' | 'requestable' | 'denied' | 'unavailable';

/**
 * Everything that needs a native module. The entry point passes an
 * implementation to `App`, so no other code imports such a module.
 * Each `subscribe` method returns the function that unsubscribes.
 */
export interface Services {
  /** `apiUrl` is the server's origin, without a trailing slash. */
  config: { apiUrl: string };
  deviceType: DeviceType;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  pickers: PickerService;
  files: FileService;
  eventStream: EventStream;
  push: PushService;
  network: {
    /** Reports the current state, then each change. */
    subscribe(listener: (isOnline: boolean) => void): () => void;
  };
  permissions: {
    /** Never prompts. Android reports a denial as `requestable`; only a request reveals it. */
    checkPermission(
      name: 'camera' | 'notifications',
    ): Promise<PermissionStatus>;
    /** Prompts if the system allows it, and resolves to whether it is granted. */
    requestPushAuthorization(): Promise<boolean>;
    openSettings(): Promise<void>;
  };
  notifications: {
    showNotification(notification: LocalNotification): Promise<void>;
    clearNotifications(): Promise<void>;
    /** Also reports a tap that launched the app, or arrived before any listener subscribed. */
    subscribeToTaps(listener: (requestId: string) => void): () => void;
  };
  locale: {
    getDeviceLocale(): DeviceLocale;
    /** Returns an IANA name, such as `Europe/Madrid`. */
    getTimeZone(): string;
  };
  appearance: {
    /** Applies the app's theme to what the system draws: dialogs, the keyboard and the sign-in page. */
    setColorScheme(colorScheme: 'light' | 'dark' | 'system'): void;
  };
  /** The system share sheet. Dismissing it resolves; a failure rejects. */
  share: {
    shareText(content: { subject: string; text: string }): Promise<void>;
    /** The recipient sees the file name in `uri`, so download it under a readable `cacheFileName`. */
    shareFile(file: LocalFile): Promise<void>;
  };
  haptics: { triggerFeedback(feedback: HapticFeedback): void };
  /** A cryptographically secure generator. */
  random: { getRandomBytes(byteCount: number): Uint8Array };
  splashScreen: { hideSplashScreen(): Promise<void> };
  PdfView: ComponentType<PdfViewProps>;
  SignInWebView: ComponentType<SignInWebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
