import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionStatus, Services } from '../services';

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

export const nativePermissions: Services['permissions'] = {
  async checkPermission(name) {
    const status =
      name === 'camera'
        ? await check(getCameraPermission())
        : (await checkNotifications()).status;
    return statusByLibraryStatus[status];
  },

  async requestPushAuthorization() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return statusByLibraryStatus[status] === 'granted';
  },

  openSettings: () => openSettings('application'),
};
