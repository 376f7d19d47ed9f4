import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Checkbox,
  Dialog,
  FieldMessage,
  useToast,
} from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useRevokeMisdirectedNoticesMutation } from '../../../redux/api';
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
  const { getErrorText } = useErrorText();
  const [resend, setResend] = useState(true);
  const [revokeNotices, { error, isLoading }] =
    useRevokeMisdirectedNoticesMutation();

  async function confirmRevocation() {
    const { data } = await revokeNotices({ id: institution.id, resend });
    if (data) {
      showToast(
        t(resend ? 'revoke.resent' : 'revoke.revoked', { count: noticeCount }),
      );
      onClose();
    }
  }

  return (
    <Dialog
      visible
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
      {error && <FieldMessage message={getErrorText(error)} />}
      <Button
        label={t(resend ? 'revoke.confirmWithResend' : 'revoke.confirm')}
        loading={isLoading}
        onPress={confirmRevocation}
      />
      <Button variant="secondary" label={t('revoke.later')} onPress={onClose} />
    </Dialog>
  );
}
