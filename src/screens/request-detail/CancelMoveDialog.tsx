import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, useToast } from '../../components';
import { useCancelMoveMutation } from '../../redux/api';
import type { Request } from '../../types/api';

interface CancelMoveDialogProps {
  request: Request;
  visible: boolean;
  onClose: () => void;
}

export function CancelMoveDialog({
  request,
  visible,
  onClose,
}: CancelMoveDialogProps) {
  const { t } = useTranslation('request');
  const showToast = useToast();
  const [cancelMove] = useCancelMoveMutation();
  const isCancelled = request.cancelledAt !== undefined;

  return (
    <ConfirmDialog
      visible={visible && !isCancelled}
      icon={Ban}
      tone="danger"
      title={t('cancel.title')}
      message={t('cancel.message')}
      isDestructive
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      onConfirm={() => cancelMove(request.id)}
      isApplied={isCancelled}
      onSuccess={() => showToast(t('cancel.done'))}
      onClose={onClose}
    />
  );
}
