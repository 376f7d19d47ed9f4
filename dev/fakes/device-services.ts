import type { Services } from '../../src/services/services';
import type { FakeDevice, SharedContent } from './device';

export function createFakeNetwork(device: FakeDevice): Services['network'] {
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

/** Returns whether the permission is granted. Only a `requestable` one takes `promptResult`. */
export function promptForPermission(
  device: FakeDevice,
  name: 'camera' | 'notifications',
): boolean {
  const key = `${name}Permission` as const;
  if (device.getState()[key] === 'requestable') {
    device.setState({ [key]: device.getState().promptResult });
  }
  return device.getState()[key] === 'granted';
}

export function createFakePermissions(
  device: FakeDevice,
): Services['permissions'] {
  return {
    checkPermission: async name => device.getState()[`${name}Permission`],
    requestPushAuthorization: async () =>
      promptForPermission(device, 'notifications'),
    async openSettings() {
      device.setState({
        settingsOpenCount: device.getState().settingsOpenCount + 1,
      });
    },
  };
}

export function createFakeNotifications(
  device: FakeDevice,
): Services['notifications'] {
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

export function createFakeShare(device: FakeDevice): Services['share'] {
  async function recordContent(content: SharedContent) {
    const { failSharing, sharedContents } = device.getState();
    if (failSharing) {
      throw new Error('Sharing failed: failSharing is set');
    }
    device.setState({ sharedContents: [content, ...sharedContents] });
  }

  return { shareText: recordContent, shareFile: recordContent };
}
