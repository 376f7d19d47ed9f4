import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, IconRow } from '../../components';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../hooks/useServices';

export function NotificationsRow() {
  const { t } = useTranslation(['profile', 'common']);
  const { permissions } = useServices();
  const { isGranted, enablePush } = usePushPermission();
  const [isOpen, setIsOpen] = useState(false);
  const state = isGranted ? 'on' : 'off';
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <IconRow
        icon={Bell}
        label={t('notifications.title')}
        value={t(`notifications.${state}`)}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        icon={isGranted ? Bell : BellOff}
        tone={isGranted ? 'success' : 'neutral'}
        title={t(`notifications.${state}Title`)}
        message={t(`notifications.${state}Message`)}
        onClose={closeDialog}
      >
        {isGranted ? (
          <Button
            label={t('common:actions.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        ) : (
          <Button label={t('notifications.turnOn')} onPress={enablePush} />
        )}
        <Button
          variant="secondary"
          label={t('common:actions.close')}
          onPress={closeDialog}
        />
      </Dialog>
    </>
  );
}
