import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useCountMisdirectedNoticesQuery } from '../../../redux/api';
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
  const { currentData, error, refetch } = useCountMisdirectedNoticesQuery(
    institution.id,
    { refetchOnMountOrArgChange: true },
  );

  if (error) {
    return (
      <Banner
        icon={RotateCw}
        tone="warning"
        message={t('revoke.checkFailed')}
        onPress={refetch}
      />
    );
  }
  if (!currentData?.noticeCount) {
    return null;
  }
  return (
    <>
      <Banner
        icon={Unlink}
        tone="warning"
        message={t('revoke.banner', { count: currentData.noticeCount })}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <RevokeNoticesDialog
          institution={institution}
          noticeCount={currentData.noticeCount}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
