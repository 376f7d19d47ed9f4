import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Dialog } from './Dialog';

interface DiscardGuardProps {
  hasUnsavedText: boolean;
  /** Says what leaving would lose. */
  message: string;
}

/** Asks before the screen is left by any means while `hasUnsavedText` is set. */
export function DiscardGuard({ hasUnsavedText, message }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const closeDialog = () => setBlockedAction(undefined);

  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      visible
      icon={Pencil}
      tone="warning"
      title={t('discard.title')}
      message={message}
      onClose={closeDialog}
    >
      <Button
        variant="danger"
        label={t('discard.confirm')}
        onPress={() => {
          closeDialog();
          navigation.dispatch(blockedAction);
        }}
      />
      <Button
        variant="secondary"
        label={t('discard.cancel')}
        onPress={closeDialog}
      />
    </Dialog>
  );
}
