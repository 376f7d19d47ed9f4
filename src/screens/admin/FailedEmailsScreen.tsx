import MailCheck from 'lucide-react-native/icons/mail-check';
import Mails from 'lucide-react-native/icons/mails';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  StackHeader,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { useListFailedNotificationsInfiniteQuery } from '../../redux/api';
import { spacing } from '../../themes';
import { FailedEmailCard } from './emails/FailedEmailCard';
import { ResendAllDialog, type ResendScope } from './emails/ResendAllDialog';
import { useFailedEmailCalls } from './emails/useFailedEmailCalls';

export function FailedEmailsScreen({
  navigation,
}: RootScreenProps<'FailedEmails'>) {
  const { t } = useTranslation('admin');
  const insets = useSafeAreaInsets();
  const failedNotifications = useListFailedNotificationsInfiniteQuery();
  const isOnline = useIsOnline();
  const pages = failedNotifications.currentData?.pages ?? [];
  const calls = useFailedEmailCalls(pages.flatMap(page => page.items));
  const [resendScope, setResendScope] = useState<ResendScope>({
    noticeCount: 0,
  });
  const [isConfirming, setIsConfirming] = useState(false);

  /** Counts the whole list, not only its loaded pages. */
  function countFailures(institutionId?: string) {
    return (pages[0]?.institutions ?? [])
      .filter(total => !institutionId || total.institutionId === institutionId)
      .reduce((sum, { noticeCount }) => sum + noticeCount, 0);
  }
  const failureCount = countFailures();

  function confirmResend(institutionId?: string, institutionName?: string) {
    setResendScope({
      institutionId,
      institutionName,
      noticeCount: countFailures(institutionId),
    });
    setIsConfirming(true);
  }

  return (
    <Screen
      scrollable={false}
      isLocked={calls.isRunning}
      footer={
        failureCount > 1 && (
          <Button
            icon={Mails}
            label={t('resendAll.action', { count: failureCount })}
            disabled={!isOnline}
            onPress={() => confirmResend()}
          />
        )
      }
      header={
        <StackHeader title={t('emails.title')} onBack={navigation.goBack} />
      }
    >
      <PagedList
        query={failedNotifications}
        paddingBottom={insets.bottom + spacing.xl}
        renderItem={item => (
          <FailedEmailCard
            notification={item}
            institutionFailureCount={countFailures(item.institutionId)}
            calls={calls}
            onResendInstitution={() =>
              confirmResend(item.institutionId, item.institutionName)
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={MailCheck}
            title={t('emails.empty.title')}
            message={t('emails.empty.message')}
            action={{
              label: t('next.backToQueue'),
              onPress: navigation.goBack,
            }}
          />
        }
      />
      <ResendAllDialog
        visible={isConfirming}
        scope={resendScope}
        remainingCount={countFailures(resendScope.institutionId)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
