import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  refreshPushPermission,
  registerPushToken,
  requestPushPermission,
} from '../redux/push-thunks';
import { useForegroundCount } from './useForegroundCount';
import { useIsOnline } from './useIsOnline';
import { useRequestList } from './useRequests';
import { useSignedInUser } from './useSession';

/** Prompts once there is something to be notified of: an open request, or an admin's queue. */
export function usePushRegistration() {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(state => state.settings.pushPermission);
  const { role } = useSignedInUser();
  const { openRequest } = useRequestList();
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();
  const isRegistered = useRef(false);
  const shouldPrompt =
    permission === 'undecided' &&
    (role === 'admin' || openRequest !== undefined);

  useEffect(() => {
    dispatch(refreshPushPermission());
  }, [dispatch, foregroundCount]);

  useEffect(() => {
    if (shouldPrompt) {
      dispatch(requestPushPermission());
    }
  }, [dispatch, shouldPrompt]);

  useEffect(() => {
    if (permission === 'granted' && isOnline && !isRegistered.current) {
      dispatch(registerPushToken()).then(hasSucceeded => {
        isRegistered.current ||= hasSucceeded;
      });
    }
  }, [dispatch, foregroundCount, isOnline, permission]);
}
