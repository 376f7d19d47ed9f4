import { bytesToHex } from '@noble/hashes/utils.js';
import type { Services } from '../services';
import type { PushService } from './types';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_KEY = 'push-token';

/** Receives pushes over the event stream, so they arrive only while the app is open. */
export function createWebSocketPushService({
  eventStream,
  permissions,
  random,
  secureStorage,
}: Pick<
  Services,
  'eventStream' | 'permissions' | 'random' | 'secureStorage'
>): PushService {
  // Generated ahead of `register`, so that concurrent first calls store the same token.
  const newToken = bytesToHex(random.getRandomBytes(TOKEN_BYTE_COUNT));

  return {
    async register() {
      const status = await permissions.checkPermission('notifications');
      if (status !== 'granted') {
        throw new Error(
          `register requires the notifications permission, but its status is ${status}`,
        );
      }
      const storedToken = await secureStorage.getItem(TOKEN_KEY);
      if (storedToken === null) {
        await secureStorage.setItem(TOKEN_KEY, newToken);
      }
      return storedToken ?? newToken;
    },
    onMessage: handler =>
      eventStream.subscribe(({ type, kind, requestId }) => {
        if (type === 'push' && kind && requestId) {
          handler({ kind, requestId });
        }
      }),
  };
}
