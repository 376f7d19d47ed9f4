import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionService, PermissionStatus } from './types';

const statusByLibraryStatus: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function getCameraPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

export const nativePermissions: PermissionService = {
  async checkPermission(name) {
    const status =
      name === 'camera'
        ? await check(getCameraPermission())
        : (await checkNotifications()).status;
    return statusByLibraryStatus[status];
  },

  async requestPermission(name) {
    const status =
      name === 'camera'
        ? await request(getCameraPermission())
        : (await requestNotifications(['alert', 'sound'])).status;
    // Android answers a first denial with `denied`, and only a second with `blocked`.
    return status === 'denied' ? 'denied' : statusByLibraryStatus[status];
  },

  openSettings: () => openSettings('application'),
};
