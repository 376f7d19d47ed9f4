import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, LinkButton, Typography } from '../../../components';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { Delivery, Document, Notification } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { isClosedNotice } from './notice-state';
import type { NoticeAction } from './NoticeActionDialog';
import { ServerReply } from './ServerReply';

function DeliveryEntry({
  delivery,
  documents,
}: {
  delivery: Delivery;
  documents: Document[];
}) {
  const { t } = useTranslation(['admin', 'request']);
  const { formatInlineDateTime } = useFormatters();
  const { status, attempts, failureCause, recipientEmail } = delivery;
  const fileNames = joinIsolated(
    documents.map(({ fileName }) => fileName),
    ', ',
  );
  const attachmentText = fileNames
    ? t('notice.attached', { names: fileNames })
    : t('request:erased.attachments');

  return (
    <View>
      <Typography variant="captionMedium" selectable>
        {recipientEmail ?? t('notice.noRecipient')}
      </Typography>
      <Typography variant="caption" color="secondary">
        {delivery.kind === 'reminder' && `${t('notice.reminder')} · `}
        {t(`notice.status.${status}`, {
          time: formatInlineDateTime(delivery.sentAt ?? delivery.createdAt),
          count: attempts,
        })}
      </Typography>
      <Typography variant="caption" color="secondary">
        {delivery.attachDocuments
          ? attachmentText
          : t('notice.nothingAttached')}
      </Typography>
      {failureCause && status !== 'sent' ? (
        <>
          <Typography
            variant="caption"
            color={status === 'failed' ? 'danger' : 'warning'}
          >
            {t(`notice.causes.${failureCause}`)}
          </Typography>
          <ServerReply lastError={delivery.lastError} />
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
  const {
    deliveries = [],
    status,
    attempts,
    failureCause,
    kind,
  } = notification;
  // A failed notice has its own Resend button, and a first attempt is still under way.
  const canResend =
    !isClosedNotice(notification) &&
    (status === 'sent' || (status === 'queued' && attempts > 0));
  const canRevoke =
    kind !== 'cancellation' &&
    failureCause !== 'link_revoked' &&
    failureCause !== 'bounced';

  const renderAction = (action: NoticeAction) => (
    <LinkButton
      icon={action === 'resend' ? Send : Unlink}
      tone={action === 'resend' ? 'success' : 'danger'}
      label={t(`notice.${action}.action`)}
      aria-label={`${t(`notice.${action}.action`)}: ${institutionName}`}
      onPress={() => onAction?.(action)}
    />
  );

  return (
    <Card style={styles.card}>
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
          <Typography variant="caption" color="secondary">
            {t('notice.bouncesNotRead')}
          </Typography>
        )}
      {onAction && (canResend || canRevoke) && (
        <View style={styles.actions}>
          {canResend && renderAction('resend')}
          {canRevoke && renderAction('revoke')}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
