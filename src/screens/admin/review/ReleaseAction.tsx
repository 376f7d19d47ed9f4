import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  FieldMessage,
  IconButton,
  Typography,
  useToast,
} from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useReleaseRequestMutation } from '../../../redux/api';

interface ReleaseActionProps {
  requestId: string;
  hasUnsentNote: boolean;
  onReleased: () => void;
}

export function ReleaseAction({
  requestId,
  hasUnsentNote,
  onReleased,
}: ReleaseActionProps) {
  const { t } = useTranslation('admin');
  const isFocused = useIsFocused();
  const showToast = useToast();
  const { getErrorText } = useErrorText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [releaseRequest, { error, isLoading }] = useReleaseRequestMutation();

  async function confirmRelease() {
    const { data } = await releaseRequest(requestId);
    if (data) {
      showToast(t('release.done'));
      onReleased();
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('release.menu')}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isFocused && isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('release.title')}
      >
        <Typography color="secondary">{t('release.message')}</Typography>
        {hasUnsentNote && (
          <FieldMessage tone="warning" message={t('reject.discard')} />
        )}
        {error && <FieldMessage message={getErrorText(error)} />}
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('release.action')}
          loading={isLoading}
          onPress={confirmRelease}
        />
      </BottomSheet>
    </>
  );
}
