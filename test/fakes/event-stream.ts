import type { EventStream } from '../../src/services/push/types';
import type { Event } from '../../src/types/api';

export interface FakeEventStream extends EventStream {
  emitEvent(event: Event): void;
  /** Acts as the server's close status 4401. */
  endSession(): void;
  isConnected(): boolean;
}

export function createFakeEventStream(): FakeEventStream {
  const listeners = new Set<(event: Event) => void>();
  let handleSessionEnd: (() => void) | undefined;

  return {
    connect(_sessionToken, onSessionEnded) {
      handleSessionEnd = onSessionEnded;
      return () => {
        handleSessionEnd = undefined;
      };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: event => listeners.forEach(listener => listener(event)),
    endSession: () => handleSessionEnd?.(),
    isConnected: () => handleSessionEnd !== undefined,
  };
}
