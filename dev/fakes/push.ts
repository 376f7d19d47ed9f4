import type { PushService } from '../../src/services/push/types';
import type { FakeDevice } from './device';

/**
 * Records the tokens and messages of `delegate`, and fails on request. A denial
 * is simulated by the device's `notificationsPermission`.
 */
export function createFakePushService(
  device: FakeDevice,
  delegate: PushService,
): PushService {
  return {
    async register() {
      if (device.getState().failPushRegistration) {
        throw new Error('register failed: failPushRegistration is set');
      }
      const pushToken = await delegate.register();
      device.setState({ pushToken });
      return pushToken;
    },
    onMessage: handler =>
      delegate.onMessage(message => {
        device.setState({
          pushMessages: [message, ...device.getState().pushMessages],
        });
        handler(message);
      }),
  };
}
