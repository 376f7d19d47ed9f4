import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, FieldMessage } from '../../components';
import { usePeopleText } from '../../hooks';
import { useCancelMoveMutation } from '../../redux/api';
import type { Request, UnlistedNotice } from '../../types/api';

interface CancelMoveDialogProps {
  request: Request;
  unlistedNotices: UnlistedNotice[];
  visible: boolean;
  onClose: () => void;
}

export function CancelMoveDialog({
  request,
  unlistedNotices,
  visible,
  onClose,
}: CancelMoveDialogProps) {
  const { t } = useTranslation('request');
  const [cancelMove] = useCancelMoveMutation();
  const { formatNames } = usePeopleText();
  const unlistedNames = unlistedNotices
    .filter(({ sharedAt, sortedAt }) => sharedAt || sortedAt)
    .map(({ institutionName }) => institutionName);
  const isCancelled = request.cancelledAt !== undefined;

  return (
    <ConfirmDialog
      visible={visible && !isCancelled}
      icon={Ban}
      tone="danger"
      title={t('cancel.title')}
      message={t('cancel.message')}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      onConfirm={() => cancelMove(request.id)}
      isApplied={isCancelled}
      successMessage={t('cancel.done')}
      onClose={onClose}
    >
      {unlistedNames.length > 0 && (
        <FieldMessage
          tone="warning"
          message={t('cancel.unlisted', { names: formatNames(unlistedNames) })}
        />
      )}
    </ConfirmDialog>
  );
}
