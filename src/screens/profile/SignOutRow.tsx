import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconRow } from '../../components';
import { useSession } from '../../hooks';
import { selectDraft } from '../../redux/draft/draft-slice';
import { useAppSelector } from '../../redux/hooks';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const { signOut } = useSession();
  const hasDraft = useAppSelector(selectDraft) !== null;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconRow
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        visible={isOpen}
        icon={LogOut}
        tone={hasDraft ? 'warning' : 'neutral'}
        title={t(hasDraft ? 'signOut.draftTitle' : 'signOut.title')}
        message={t(hasDraft ? 'signOut.draftMessage' : 'signOut.message')}
        isDestructive={hasDraft}
        confirmLabel={t(hasDraft ? 'signOut.draftAction' : 'signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
