import { useEffect, useRef } from 'react';
import { tagTypes } from '../redux/api';
import { useAppDispatch } from '../redux/hooks';
import { useSessionController } from '../redux/StoreProvider';
import { createTagInvalidator, listEventTags } from '../redux/tag-invalidation';
import { useForegroundCount } from './useForegroundCount';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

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
    const { invalidateTags, cancel } = createTagInvalidator(dispatch);
    if (isResuming) {
      // Does not wait for `ready`, since some networks block WebSockets.
      invalidateTags(tagTypes);
    }
    const unsubscribe = eventStream.subscribe(event =>
      invalidateTags(listEventTags(event)),
    );
    const disconnect = eventStream.connect(sessionToken, expireSession);
    return () => {
      disconnect();
      unsubscribe();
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
