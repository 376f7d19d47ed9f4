import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, Screen, StackHeader } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useListFailedNotificationsInfiniteQuery } from '../../redux/api';
import { spacing } from '../../themes';
import { FailedEmailCard } from './emails/FailedEmailCard';
import { PagedList } from './PagedList';

export function FailedEmailsScreen({
  navigation,
}: RootScreenProps<'FailedEmails'>) {
  const { t } = useTranslation('admin');
  const insets = useSafeAreaInsets();
  const failedNotifications = useListFailedNotificationsInfiniteQuery();

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader title={t('emails.title')} onBack={navigation.goBack} />
      }
    >
      <PagedList
        query={failedNotifications}

        paddingBottom={insets.bottom + spacing.xl}
        // The key stops a recycled row from showing another email's Resend error.
        renderItem={item => (
          <FailedEmailCard key={item.id} notification={item} />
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
    </Screen>
  );
}
