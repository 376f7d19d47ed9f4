import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Checkbox,
  ConfirmDialog,
  RadioRow,
  useToast,
} from '../../../components';
import {
  useGetMisdirectedNoticesQuery,
  useRevokeMisdirectedNoticesMutation,
} from '../../../redux/api';
import type { AdminInstitution, NoticeCount } from '../../../types/api';

type NoticeRecipient = Pick<AdminInstitution, 'id' | 'name' | 'email'>;

/** Shown for as long as a working link is at one of the institution's earlier email addresses. */
export function MisdirectedNoticesBanner({
  institution,
}: {
  institution: NoticeRecipient;
}) {
  const { t } = useTranslation('admin');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { currentData, error, refetch } = useGetMisdirectedNoticesQuery(
    institution.id,
    { refetchOnMountOrArgChange: true },
  );

  return (
    <>
      {error ? (
        <Banner
          icon={RotateCw}
          tone="warning"
          message={t('revoke.checkFailed')}
          onPress={refetch}
        />
      ) : null}
      {!error && currentData?.noticeCount ? (
        <Banner
          icon={Unlink}
          tone="warning"
          message={t('revoke.banner', { count: currentData.noticeCount })}
          onPress={() => setIsDialogOpen(true)}
        />
      ) : null}
      <RevokeNoticesDialog
        visible={isDialogOpen && Boolean(currentData?.noticeCount)}
        institution={institution}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

interface RevokeNoticesDialogProps {
  visible: boolean;
  institution: NoticeRecipient;
  onClose: () => void;
}

/** Revokes the links at one earlier address. The admin has to choose it, since revoking discards its answers. */
export function RevokeNoticesDialog({
  visible,
  institution,
  onClose,
}: RevokeNoticesDialogProps) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const [chosenEmail, setChosenEmail] = useState<string>();
  const [resend, setResend] = useState(true);
  const [revokedEmail, setRevokedEmail] = useState<string>();
  const [revokeNotices] = useRevokeMisdirectedNoticesMutation();
  const recipients =
    useGetMisdirectedNoticesQuery(institution.id).currentData?.recipients ?? [];
  const findRecipient = (email?: string) =>
    recipients.find(({ recipientEmail }) => recipientEmail === email);
  // The only recipient is preselected if it has no responses that revoking would discard.
  // With `chosenEmail` set nothing is, so another admin's revocation cannot change the selection.
  const isPreselected =
    chosenEmail === undefined &&
    recipients.length === 1 &&
    recipients[0].responseCount === 0;
  const selectedEmail = (
    isPreselected ? recipients[0] : findRecipient(chosenEmail)
  )?.recipientEmail;

  function revokeSelectedLinks() {
    setRevokedEmail(selectedEmail);
    return revokeNotices({
      id: institution.id,
      recipientEmail: selectedEmail,
      resend,
    });
  }

  function reportResult(result: NoticeCount | undefined) {
    const doneKey = resend ? 'revoke.resent' : 'revoke.revoked';
    showToast(
      t(result?.noticeCount === 0 ? 'revoke.nothing' : doneKey, {
        email: revokedEmail,
      }),
    );
  }

  return (
    <ConfirmDialog
      visible={visible}
      icon={Unlink}
      tone="warning"
      title={t('revoke.title')}
      message={t('revoke.message', { name: institution.name })}
      isDestructive
      confirmLabel={
        selectedEmail &&
        t(resend ? 'revoke.confirmWithResend' : 'revoke.confirm')
      }
      cancelLabel={t('revoke.keep')}
      onConfirm={revokeSelectedLinks}
      isApplied={!findRecipient(revokedEmail)}
      onSuccess={reportResult}
      onClose={onClose}
    >
      <View>
        {recipients.map(({ recipientEmail, noticeCount, responseCount }) => (
          <RadioRow
            key={recipientEmail}
            label={recipientEmail}
            description={[
              t('revoke.noticeCount', { count: noticeCount }),
              t('revoke.responseCount', { count: responseCount }),
            ].join(' · ')}
            selected={recipientEmail === selectedEmail}
            onPress={() => setChosenEmail(recipientEmail)}
          />
        ))}
      </View>
      {selectedEmail ? (
        <Checkbox
          label={t('revoke.resend', { email: institution.email })}
          checked={resend}
          onChange={setResend}
        />
      ) : null}
    </ConfirmDialog>
  );
}
