type PermissionName = 'camera' | 'notifications';

/**
 * `requestable`: a request can show the system prompt. `denied`: the user
 * refused. `unavailable`: the device lacks the feature.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'denied' | 'unavailable';

export interface PermissionService {
  /** Never prompts. Android reports a denial as `requestable`; only a request reveals it. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system allows it. Never returns `requestable`. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
