import MailCheck from 'lucide-react-native/icons/mail-check';
import Mails from 'lucide-react-native/icons/mails';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Caption,
  Card,
  ConfirmDialog,
  EmptyState,
  LinkButton,
  PagedList,
  StackScreen,
  Typography,
  useOverlayTarget,
  useToast,
} from '../../../components';
import { RequestLink } from '../../../components/request';
import { useIsOnline } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/types';
import {
  useListFailedNotificationsInfiniteQuery,
  useResendFailedNotificationsMutation,
} from '../../../redux/api';
import type { BulkResendResult, FailedNotification } from '../../../types/api';
import {
  FailedEmailActions,
  useFailedEmailCalls,
  type FailedEmailCalls,
} from './FailedEmailActions';

interface FailedEmailCardProps {
  notification: FailedNotification;
  /** How many emails to this institution have failed, this one included. */
  institutionFailureCount: number;
  calls: FailedEmailCalls;
  onResendInstitution: () => void;
}

function FailedEmailCard({
  notification,
  institutionFailureCount,
  calls,
  onResendInstitution,
}: FailedEmailCardProps) {
  const { t } = useTranslation('admin');
  const { formatInlineDateTime } = useFormatters();
  const { institutionName, institutionEmail, recipientEmail } = notification;
  const isAddressCorrected =
    recipientEmail && recipientEmail !== institutionEmail;

  return (
    <Card stripe="danger" gap="md">
      <View>
        <Typography variant="strong">{institutionName}</Typography>
        <Caption>
          {t('emails.failedAt', {
            email: recipientEmail || institutionEmail,
            time: formatInlineDateTime(notification.updatedAt),
          })}
        </Caption>
        {isAddressCorrected ? (
          <Typography variant="captionMedium" color="success">
            {t('emails.newAddress', { email: institutionEmail })}
          </Typography>
        ) : null}
      </View>
      <RequestLink
        requestId={notification.requestId}
        requesterName={notification.requesterName}
        referenceCode={notification.referenceCode}
      />
      <FailedEmailActions
        notification={notification}
        institutionName={institutionName}
        hasDocuments={notification.hasDocuments}
        calls={calls}
      >
        {institutionFailureCount > 1 && (
          <LinkButton
            icon={Mails}
            label={t('resendAll.institutionAction', {
              count: institutionFailureCount,
              name: institutionName,
            })}
            onPress={onResendInstitution}
          />
        )}
      </FailedEmailActions>
    </Card>
  );
}

/** The failed emails of one institution, or of all without `institutionId`. */
interface ResendScope {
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

function ResendAllDialog({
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

export function FailedEmailsScreen({
  navigation,
}: RootScreenProps<'FailedEmails'>) {
  const { t } = useTranslation('admin');
  const failedNotifications = useListFailedNotificationsInfiniteQuery();
  const isOnline = useIsOnline();
  const pages = failedNotifications.currentData?.pages ?? [];
  const calls = useFailedEmailCalls(pages.flatMap(page => page.items));
  const {
    target: resendScope,
    openOverlay,
    overlayProps,
  } = useOverlayTarget<ResendScope>();

  /** Counts the whole list, not only its loaded pages. */
  function countFailures(institutionId?: string) {
    return (pages[0]?.institutions ?? [])
      .filter(total => !institutionId || total.institutionId === institutionId)
      .reduce((sum, { noticeCount }) => sum + noticeCount, 0);
  }
  const failureCount = countFailures();

  function confirmResend(institutionId?: string, institutionName?: string) {
    const noticeCount = countFailures(institutionId);
    openOverlay({ institutionId, institutionName, noticeCount });
  }

  return (
    <StackScreen
      title={t('emails.title')}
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
    >
      <PagedList
        query={failedNotifications}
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
      {resendScope && (
        <ResendAllDialog
          {...overlayProps}
          scope={resendScope}
          remainingCount={countFailures(resendScope.institutionId)}
        />
      )}
    </StackScreen>
  );
}
