import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, useToast } from '../../../components';
import { useResendFailedNotificationsMutation } from '../../../redux/api';
import type { BulkResendResult } from '../../../types/api';

/** The failed emails of one institution, or of all without `institutionId`. */
export interface ResendScope {
  institutionId?: string;
  institutionName?: string;
  noticeCount: number;
}

interface ResendAllDialogProps {
  visible: boolean;
  scope: ResendScope;
  /** How many of the scope's emails are in the failed list now. */
  remainingCount: number;
  onClose: () => void;
}

export function ResendAllDialog({
  visible,
  scope,
  remainingCount,
  onClose,
}: ResendAllDialogProps) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const [resendFailed] = useResendFailedNotificationsMutation();
  const { institutionId, institutionName, noticeCount } = scope;

  function reportResult(result: BulkResendResult | undefined) {
    const count = result?.noticeCount ?? 0;
    if (result?.skippedCount) {
      showToast(
        t('resendAll.skipped', {
          count: result.skippedCount,
          resentCount: count,
        }),
        'warning',
      );
    } else {
      showToast(
        count > 0 ? t('resendAll.done', { count }) : t('resendAll.nothing'),
      );
    }
  }

  return (
    <ConfirmDialog
      visible={visible}
      icon={Send}
      title={t('resendAll.title', { count: noticeCount })}
      message={
        institutionName
          ? t('resendAll.institutionMessage', { name: institutionName })
          : t('resendAll.message')
      }
      confirmLabel={t('resendAll.confirm')}
      onConfirm={() => resendFailed({ institutionId })}
      isApplied={remainingCount === 0}
      onSuccess={reportResult}
      onClose={onClose}
    />
  );
}
