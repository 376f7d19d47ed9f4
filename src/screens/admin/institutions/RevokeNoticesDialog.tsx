import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, ConfirmDialog, useToast } from '../../../components';
import {
  useCountMisdirectedNoticesQuery,
  useRevokeMisdirectedNoticesMutation,
} from '../../../redux/api';
import type { AdminInstitution } from '../../../types/api';

export type NoticeRecipient = Pick<AdminInstitution, 'id' | 'name' | 'email'>;

interface RevokeNoticesDialogProps {
  institution: NoticeRecipient;
  noticeCount: number;
  onClose: () => void;
}

export function RevokeNoticesDialog({
  institution,
  noticeCount,
  onClose,
}: RevokeNoticesDialogProps) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const [resend, setResend] = useState(true);
  const [revokeNotices] = useRevokeMisdirectedNoticesMutation();
  const { data: remaining } = useCountMisdirectedNoticesQuery(institution.id);

  return (
    <ConfirmDialog
      visible
      confirmLabel={t(resend ? 'revoke.confirmWithResend' : 'revoke.confirm')}
      cancelLabel={t('revoke.later')}
      onConfirm={() => revokeNotices({ id: institution.id, resend })}
      isApplied={remaining?.noticeCount === 0}
      onSuccess={() =>
        showToast(
          t(resend ? 'revoke.resent' : 'revoke.revoked', {
            count: noticeCount,
          }),
        )
      }
      onClose={onClose}
      icon={Unlink}
      tone="warning"
      title={t('revoke.title', { count: noticeCount })}
      message={t('revoke.message', {
        count: noticeCount,
        name: institution.name,
      })}
    >
      <Checkbox
        label={t('revoke.resend', { email: institution.email })}
        checked={resend}
        onChange={setResend}
      />
    </ConfirmDialog>
  );
}
