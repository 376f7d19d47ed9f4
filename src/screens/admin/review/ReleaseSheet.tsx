import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  FieldMessage,
  Typography,
  useToast,
} from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { useReleaseRequestMutation } from '../../../redux/api';

interface ReleaseSheetProps {
  requestId: string;
  visible: boolean;
  /** Whether the request is no longer assigned to this admin. */
  isApplied: boolean;
  hasUnsentNote: boolean;
  onClose: () => void;
  onReleased: () => void;
}

export function ReleaseSheet({
  requestId,
  visible,
  isApplied,
  hasUnsentNote,
  onClose,
  onReleased,
}: ReleaseSheetProps) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const [releaseRequest] = useReleaseRequestMutation();
  const { runCall, isRunning, errorText } = useServerCall({
    isApplied,
    isOpen: visible,
    onSuccess() {
      showToast(t('release.done'));
      onReleased();
    },
  });

  return (
    <BottomSheet
      visible={visible || isRunning}
      isLocked={isRunning}
      onClose={onClose}
      title={t('release.title')}
    >
      <Typography color="secondary">{t('release.message')}</Typography>
      {hasUnsentNote && (
        <FieldMessage tone="warning" message={t('reject.discard')} />
      )}
      {errorText && <FieldMessage message={errorText} />}
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('release.action')}
        loading={isRunning}
        onPress={() => runCall(() => releaseRequest(requestId))}
      />
    </BottomSheet>
  );
}
