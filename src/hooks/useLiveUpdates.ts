import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../redux/hooks';
import { applyEvents, createEventBatcher } from '../redux/live-updates';
import { useSessionController } from '../redux/StoreProvider';
import { useForegroundCount } from './useForegroundCount';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Some networks block WebSockets, so after this long the app refetches without the socket's `ready`. */
const READY_TIMEOUT_MS = 2000;

/** Refetches the queries that the server's events make stale. */
export function useLiveUpdates() {
  const dispatch = useAppDispatch();
  const { eventStream } = useServices();
  const { getScope, expireSession } = useSessionController();
  const sessionToken = getScope()?.session?.token;
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();
  const isFirstRun = useRef(true);

  // A socket can die unnoticed in the background, so each return to the foreground replaces it.
  useEffect(() => {
    const isResuming = !isFirstRun.current;
    isFirstRun.current = false;
    if (!isOnline || sessionToken === undefined) {
      return;
    }
    const { addEvent, cancel } = createEventBatcher(events =>
      dispatch(applyEvents(events)),
    );
    const readyTimer = isResuming
      ? setTimeout(() => addEvent({ type: 'ready' }), READY_TIMEOUT_MS)
      : undefined;
    const unsubscribe = eventStream.subscribe(event => {
      clearTimeout(readyTimer);
      addEvent(event);
    });
    const disconnect = eventStream.connect(sessionToken, expireSession);
    return () => {
      disconnect();
      unsubscribe();
      clearTimeout(readyTimer);
      cancel();
    };
  }, [
    dispatch,
    eventStream,
    expireSession,
    foregroundCount,
    isOnline,
    sessionToken,
  ]);
}
