import { useAccountSync } from '../hooks/useAccountSync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { usePushRegistration } from '../hooks/usePushRegistration';

/** A signed-in session's background work, in a leaf so that its updates re-render no screen. */
export function SessionEffects() {
  useAccountSync();
  useLiveUpdates();
  usePushRegistration();
  usePushNotifications();
  return null;
}
