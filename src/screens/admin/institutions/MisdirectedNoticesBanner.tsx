import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useGetMisdirectedNoticesQuery } from '../../../redux/api';
import {
  RevokeNoticesDialog,
  type NoticeRecipient,
} from './RevokeNoticesDialog';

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
