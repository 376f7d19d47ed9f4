import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconRow } from '../../components';
import { usePushPermission } from '../../hooks';

export function NotificationsRow() {
  const { t } = useTranslation(['profile', 'common']);
  const { isGranted, enablePush } = usePushPermission();
  const [isOpen, setIsOpen] = useState(false);
  const state = isGranted ? 'on' : 'off';

  return (
    <>
      <IconRow
        icon={Bell}
        label={t('notifications.title')}
        value={t(`notifications.${state}`)}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        visible={isOpen}
        icon={isGranted ? Bell : BellOff}
        tone={isGranted ? 'success' : 'neutral'}
        title={t(`notifications.${state}Title`)}
        message={t(`notifications.${state}Message`)}
        confirmLabel={t(
          isGranted ? 'common:actions.openSettings' : 'notifications.turnOn',
        )}
        cancelLabel={t('common:actions.close')}
        onConfirm={enablePush}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
