import type { Event, EventAuthentication } from '../../types/api';
import type { Services } from '../services';
import type { EventStream } from './types';

const SESSION_ENDED_CLOSE_CODE = 4401;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads out the clients of a restarted server. */
function getRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    MAX_RETRY_DELAY_MS,
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return (ceilingMs * (1 + Math.random())) / 2;
}

export function createWebSocketEventStream({
  apiUrl,
}: Services['config']): EventStream {
  const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
  const listeners = new Set<(event: Event) => void>();

  function connect(sessionToken: string, onSessionEnded: () => void) {
    const authentication: EventAuthentication = { token: sessionToken };
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let socket = openSocket();

    function openSocket(): WebSocket {
      const newSocket = new WebSocket(url);
      newSocket.onopen = () => newSocket.send(JSON.stringify(authentication));
      newSocket.onmessage = ({ data }) => {
        failureCount = 0;
        const event: Event = JSON.parse(data);
        listeners.forEach(listener => listener(event));
      };
      newSocket.onclose = ({ code }) => {
        if (code === SESSION_ENDED_CLOSE_CODE) {
          onSessionEnded();
          return;
        }
        retryTimer = setTimeout(() => {
          socket = openSocket();
        }, getRetryDelayMs(failureCount));
        failureCount += 1;
      };
      return newSocket;
    }

    return () => {
      clearTimeout(retryTimer);
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  }

  return {
    connect,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
