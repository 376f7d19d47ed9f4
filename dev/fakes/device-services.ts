import type { NetworkMonitor } from '../../src/services/network/types';
import type { LocalNotificationService } from '../../src/services/notifications/types';
import type { PermissionService } from '../../src/services/permissions/types';
import type { ShareService } from '../../src/services/share/types';
import type { FakeDevice, SharedContent } from './device';

export function createFakeNetwork(device: FakeDevice): NetworkMonitor {
  return {
    subscribe(listener) {
      let reportedIsOnline = device.getState().isOnline;
      listener(reportedIsOnline);
      return device.subscribe(() => {
        if (device.getState().isOnline !== reportedIsOnline) {
          reportedIsOnline = !reportedIsOnline;
          listener(reportedIsOnline);
        }
      });
    },
  };
}

export function createFakePermissions(device: FakeDevice): PermissionService {
  return {
    checkPermission: async name => device.getState()[`${name}Permission`],
    async requestPermission(name) {
      const key = `${name}Permission` as const;
      if (device.getState()[key] === 'requestable') {
        device.setState({ [key]: device.getState().promptResult });
      }
      return device.getState()[key];
    },
    async openSettings() {
      device.setState({
        settingsOpenCount: device.getState().settingsOpenCount + 1,
      });
    },
  };
}

export function createFakeNotifications(
  device: FakeDevice,
): LocalNotificationService {
  return {
    async showNotification(notification) {
      const state = device.getState();
      if (state.failNotifications) {
        throw new Error('showNotification failed: failNotifications is set');
      }
      // Like the operating system, drop the notification without an error.
      if (state.notificationsPermission !== 'granted') {
        return;
      }
      const otherNotifications = state.notifications.filter(
        ({ requestId }) => requestId !== notification.requestId,
      );
      device.setState({ notifications: [notification, ...otherNotifications] });
    },
    async clearNotifications() {
      device.setState({ notifications: [] });
    },
    subscribeToTaps(listener) {
      function deliverTap() {
        const { tappedRequestId } = device.getState();
        if (tappedRequestId !== null) {
          device.setState({ tappedRequestId: null });
          listener(tappedRequestId);
        }
      }
      deliverTap();
      return device.subscribe(deliverTap);
    },
  };
}

export function createFakeShare(device: FakeDevice): ShareService {
  async function recordContent(content: SharedContent) {
    const { failSharing, sharedContents } = device.getState();
    if (failSharing) {
      throw new Error('Sharing failed: failSharing is set');
    }
    device.setState({ sharedContents: [content, ...sharedContents] });
  }

  return { shareText: recordContent, shareFile: recordContent };
}
