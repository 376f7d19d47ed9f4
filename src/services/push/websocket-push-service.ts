import { bytesToHex } from '@noble/hashes/utils.js';
import type { Services } from '../services';
import type { PushService } from './types';

const TOKEN_BYTE_COUNT = 32;

/** Receives pushes over the event stream, so they arrive only while the app is running. */
export function createWebSocketPushService({
  eventStream,
  permissions,
  random,
}: Pick<Services, 'eventStream' | 'permissions' | 'random'>): PushService {
  return {
    async register() {
      const status = await permissions.checkPermission('notifications');
      if (status !== 'granted') {
        throw new Error(
          `register requires the notifications permission, but its status is ${status}`,
        );
      }
      return bytesToHex(random.getRandomBytes(TOKEN_BYTE_COUNT));
    },
    onMessage: handler =>
      eventStream.subscribe(({ type, kind, requestId }) => {
        if (type === 'push' && kind && requestId) {
          handler({ kind, requestId });
        }
      }),
  };
}
