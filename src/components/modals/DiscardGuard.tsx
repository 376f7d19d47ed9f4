import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsInputLocked } from '../layout/input-lock';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedText: boolean;
  /** Says what leaving would lose. */
  message: string;
  /** Set while a lost call may have saved the text, which `message` would deny. */
  isUnconfirmed: boolean;
}

/** Asks before the screen is left by any means while `hasUnsavedText` is set. Render it inside the `Screen`. */
export function DiscardGuard({
  hasUnsavedText,
  message,
  isUnconfirmed,
}: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLocked = useIsInputLocked();

  usePreventRemove(hasUnsavedText && !isLocked, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <ConfirmDialog
      visible={blockedAction !== undefined}
      icon={Pencil}
      tone="warning"
      title={t('discard.title')}
      message={isUnconfirmed ? t('discard.unconfirmed') : message}
      isDestructive
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
