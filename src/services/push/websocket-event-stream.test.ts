import type { Event } from '../../types/api';
import { createWebSocketEventStream } from './websocket-event-stream';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn(() => this.onclose?.({ code: 1000 }));

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function connectStream() {
  const stream = createWebSocketEventStream({ apiUrl: 'https://api.test' });
  const onSessionEnded = jest.fn();
  return {
    stream,
    onSessionEnded,
    disconnect: stream.connect('secret-token', onSessionEnded),
  };
}

const receiveEvent = (event: Event) =>
  sockets.at(-1)!.onmessage!({ data: JSON.stringify(event) });

/** Drops the connection, and returns the delay until the next attempt. */
function measureRetryDelayMs(): number {
  const startTime = Date.now();
  sockets.at(-1)!.onclose!({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token in the first frame, not in the URL', () => {
  connectStream();
  sockets[0].onopen!();
  expect(sockets[0].url).toBe('wss://api.test/events');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret-token"}']]);
});

test('passes each event to its subscribers', () => {
  const listener = jest.fn();
  connectStream().stream.subscribe(listener);
  receiveEvent({ type: 'ready' });
  expect(listener).toHaveBeenCalledWith({ type: 'ready' });
});

test('doubles the retry delay up to 30 seconds', () => {
  connectStream();
  expect(Array.from({ length: 7 }, measureRetryDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('resets the retry delay after a successful connection', () => {
  connectStream();
  measureRetryDelayMs();
  receiveEvent({ type: 'ready' });
  expect(measureRetryDelayMs()).toBe(1000);
});

test('ends the session on status 4401 without reconnecting', () => {
  const { onSessionEnded } = connectStream();
  sockets[0].onclose!({ code: 4401 });
  jest.runAllTimers();
  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('cancels a scheduled retry on disconnect', () => {
  const { disconnect } = connectStream();
  sockets[0].onclose!({ code: 1006 });
  disconnect();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
