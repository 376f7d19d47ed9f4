import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useGetUserQuery } from '../redux/api';

/** A signed-in session's background work, in a leaf so that its updates re-render no screen. */
export function SessionEffects() {
  useGetUserQuery();
  useLiveUpdates();
  usePushRegistration();
  usePushNotifications();
  return null;
}
