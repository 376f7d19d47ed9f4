import { useEffect, useState } from 'react';
import { useForegroundCount } from '../../../hooks/useForegroundCount';
import { useServices } from '../../../hooks/useServices';
import type { PermissionStatus } from '../../../services/permissions/types';

/** Checks again on each return to the foreground, since the user may have been to the settings. */
export function useCameraPermission() {
  const { permissions } = useServices();
  const foregroundCount = useForegroundCount();
  const [status, setStatus] = useState<PermissionStatus>('requestable');

  useEffect(() => {
    permissions.checkPermission('camera').then(
      checkedStatus => {
        // Android also reports a refusal as requestable, which must not undo a known refusal.
        if (checkedStatus !== 'requestable') {
          setStatus(checkedStatus);
        }
      },
      // The camera stays on offer, and opening it reports the failure.
      () => {},
    );
  }, [foregroundCount, permissions]);

  return [status, setStatus] as const;
}
