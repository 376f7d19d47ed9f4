import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { requestPushPermission } from '../redux/push-thunks';
import { useServices } from './useServices';

export function usePushPermission() {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const permission = useAppSelector(state => state.settings.pushPermission);

  return {
    isGranted: permission === 'granted',
    isDenied: permission === 'denied',
    /** Shows the system prompt, or the system settings once the user has answered it. */
    enablePush: (): Promise<void> =>
      permission === 'undecided'
        ? dispatch(requestPushPermission())
        : permissions.openSettings(),
  };
}
