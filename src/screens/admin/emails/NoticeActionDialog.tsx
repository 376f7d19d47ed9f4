import { skipToken } from '@reduxjs/toolkit/query';
import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, FieldMessage } from '../../../components';
import {
  useGetInstitutionQuery,
  useResendNotificationMutation,
  useRevokeNotificationMutation,
} from '../../../redux/api';
import type { Notification } from '../../../types/api';

export type NoticeAction = 'resend' | 'revoke';

interface NoticeActionDialogProps {
  visible: boolean;
  action: NoticeAction;
  /** The notice as it was when the admin chose the action. */
  notification: Notification;
  currentNotification: Notification;
  institutionName: string;
  onClose: () => void;
}

/** Confirms resending or revoking one notice that has not failed. */
export function NoticeActionDialog({
  visible,
  action,
  notification,
  currentNotification,
  institutionName,
  onClose,
}: NoticeActionDialogProps) {
  const { t } = useTranslation('admin');

  const [resendNotification] = useResendNotificationMutation();
  const [revokeNotification] = useRevokeNotificationMutation();
  const isResend = action === 'resend';
  const { currentData: institution } = useGetInstitutionQuery(
    visible && isResend ? notification.institutionId : skipToken,
  );
  const { recipientEmail, institutionResponse } = notification;
  const hasNewAddress =
    institution !== undefined && institution.email !== recipientEmail;
  const isApplied = isResend
    ? currentNotification.deliveryId !== notification.deliveryId
    : currentNotification.failureCause === 'link_revoked';
  // If a resend kept `recipientEmail`, the link is the same, so the current delivery is revoked.
  // Otherwise the outdated `deliveryId` is sent, and the server rejects the revocation.
  const revocationTarget =
    currentNotification.recipientEmail === recipientEmail
      ? currentNotification
      : notification;

  // `isApplied` is also set by another admin's resend or revocation, which leaves nothing to confirm.
  useEffect(() => {
    if (isApplied) {
      onClose();
    }
  }, [isApplied, onClose]);

  return (
    <ConfirmDialog
      visible={visible}
      icon={isResend ? Send : Unlink}
      tone={isResend ? 'success' : 'danger'}
      title={t(`notice.${action}.title`, { name: institutionName })}
      message={t(`notice.${action}.message`)}

      confirmLabel={t(`notice.${action}.confirm`)}
      onConfirm={() =>
        isResend
          ? resendNotification({ notification })
          : revokeNotification({ notification: revocationTarget })
      }
      isApplied={isApplied}
      successMessage={t(isResend ? 'emails.resending' : 'notice.revoke.done', {
        name: institutionName,
      })}
      onClose={onClose}
    >
      {isResend && hasNewAddress && (
        <FieldMessage
          tone="warning"
          message={t('notice.newAddress', { email: institution.email })}
        />
      )}
      {institutionResponse && (!isResend || hasNewAddress) && (
        <FieldMessage tone="warning" message={t('notice.responseDiscarded')} />
      )}
    </ConfirmDialog>
  );
}
