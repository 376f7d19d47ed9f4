import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, IconRow } from '../../components';
import { useSession } from '../../hooks/useSession';
import { selectDraft } from '../../redux/draft/draft-slice';
import { useAppSelector } from '../../redux/hooks';

export function SignOutRow() {
  const { t } = useTranslation(['profile', 'common']);
  const { signOut } = useSession();
  const hasDraft = useAppSelector(selectDraft) !== null;
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <IconRow
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        icon={LogOut}
        tone={hasDraft ? 'warning' : 'neutral'}
        title={t(hasDraft ? 'signOut.draftTitle' : 'signOut.title')}
        message={t(hasDraft ? 'signOut.draftMessage' : 'signOut.message')}
        onClose={closeDialog}
      >
        <Button
          variant={hasDraft ? 'danger' : 'primary'}
          label={t(hasDraft ? 'signOut.draftAction' : 'signOut.action')}
          onPress={signOut}
        />
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={closeDialog}
        />
      </Dialog>
    </>
  );
}
