import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Card,
  LinkButton,
  Row,
  Typography,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { Delivery, Document, Notification } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { ServerReply } from './FailedEmailActions';
import type { NoticeAction } from './NoticeActionDialog';

/** Reports whether the notice can no longer be resent: it is superseded, or its move is cancelled and it is not the cancellation. */
export function isClosedNotice({
  isSuperseded,
  isCancelled,
  kind,
}: Notification): boolean {
  return Boolean(isSuperseded || (isCancelled && kind !== 'cancellation'));
}

interface DeliveryEntryProps {
  delivery: Delivery;
  documents: Document[];
}

function DeliveryEntry({ delivery, documents }: DeliveryEntryProps) {
  const { t } = useTranslation(['admin', 'request']);
  const { formatInlineDateTime } = useFormatters();
  const { status, attempts, failureCause, recipientEmail } = delivery;
  const fileNames = joinIsolated(documents.map(({ fileName }) => fileName));
  const attachmentText = fileNames
    ? t('notice.attached', { names: fileNames })
    : t('request:erased.attachments');

  return (
    <View>
      <Typography variant="captionMedium" selectable>
        {recipientEmail ?? t('notice.noRecipient')}
      </Typography>
      <Caption>
        {delivery.kind === 'reminder' && `${t('notice.reminder')} · `}
        {t(`notice.status.${status}`, {
          time: formatInlineDateTime(delivery.sentAt ?? delivery.createdAt),
          count: attempts,
        })}
      </Caption>
      <Caption>
        {delivery.attachDocuments
          ? attachmentText
          : t('notice.nothingAttached')}
      </Caption>
      {failureCause && status !== 'sent' ? (
        <>
          <Caption color={status === 'failed' ? 'danger' : 'warning'}>
            {t(`notice.causes.${failureCause}`)}
          </Caption>
          <ServerReply reply={delivery.lastError} />
        </>
      ) : null}
    </View>
  );
}

interface NoticeDetailsProps {
  notification: Notification;
  institutionName: string;
  documents: Document[];
  /** Undefined when the notice can no longer be changed. */
  onAction: ((action: NoticeAction) => void) | undefined;
}

/** Every email of one notice, the latest first, and the ways to resend or revoke it. */
export function NoticeDetails({
  notification,
  institutionName,
  documents,
  onAction,
}: NoticeDetailsProps) {
  const { t } = useTranslation('admin');
  const { deliveries = [], status, attempts, failureCause } = notification;
  // FailedEmailActions resends a failed notice. A queued notice without `attempts` is still being sent.
  const canResend =
    !isClosedNotice(notification) &&
    (status === 'sent' || (status === 'queued' && attempts > 0));
  const canRevoke =
    notification.kind !== 'cancellation' &&
    failureCause !== 'link_revoked' &&
    failureCause !== 'bounced';

  const renderAction = (action: NoticeAction) => (
    <LinkButton
      icon={action === 'resend' ? Send : Unlink}
      tone={action === 'resend' ? 'success' : 'danger'}
      label={t(`notice.${action}.action`)}
      subject={institutionName}
      onPress={() => onAction?.(action)}
    />
  );

  return (
    <Card gap="md">
      {[...deliveries].reverse().map(delivery => (
        <DeliveryEntry
          key={delivery.id}
          delivery={delivery}
          documents={documents}
        />
      ))}
      {status === 'sent' &&
        !notification.isBounceTracked &&
        !notification.institutionResponse &&
        !isClosedNotice(notification) && (
          <Caption>{t('notice.bouncesNotRead')}</Caption>
        )}
      {onAction && (canResend || canRevoke) && (
        <Row wrap gap="xl" rowGap={0} style={styles.actions}>
          {canResend && renderAction('resend')}
          {canRevoke && renderAction('revoke')}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: -spacing.sm },
});
