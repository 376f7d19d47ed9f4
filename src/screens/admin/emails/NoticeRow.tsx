import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Caption,
  Card,
  Chevron,
  Column,
  Touchable,
  useOverlayTarget,
} from '../../../components';
import {
  DeliveryRow,
  getDelivery,
  INSTITUTION_TEXT_INSET,
} from '../../../components/request';
import { useReferenceText } from '../../../hooks';
import type {
  Institution,
  Notification,
  RequestDetail,
} from '../../../types/api';
import {
  FailedEmailActions,
  type FailedEmailCalls,
} from './FailedEmailActions';
import { NoticeActionDialog, type NoticeAction } from './NoticeActionDialog';
import { isClosedNotice, NoticeDetails } from './NoticeDetails';

interface NoticeRowProps {
  request: RequestDetail;
  institution: Institution;
  notification: Notification;
  calls: FailedEmailCalls;
}

/** One institution's notice as an admin sees it. A tap unfolds its emails and actions. */
export function NoticeRow({
  request,
  institution,
  notification,
  calls,
}: NoticeRowProps) {
  const { t } = useTranslation(['admin', 'request']);

  const { describeCustomers, describeNoticeCustomers } = useReferenceText();
  const [isExpanded, setIsExpanded] = useState(false);
  const { target, openOverlay, overlayProps } = useOverlayTarget<{
    action: NoticeAction;
    notification: Notification;
  }>();
  const { recipientEmail, institutionNote, failureCause } = notification;
  const { state } = getDelivery(notification);
  const isEditable = !request.review?.requesterDeleted;

  /** A reissue or a correction can state other references than the request does. */
  function describeSentCustomers() {
    const sentNotice = request.moveNotifications?.find(
      ({ id }) => id === notification.id,
    );
    return (
      (sentNotice && describeNoticeCustomers(sentNotice)) ??
      describeCustomers(request, institution)
    );
  }

  const notes = [
    !isExpanded &&
      recipientEmail &&
      t('notice.recipient', { email: recipientEmail }),
    !isExpanded &&
      state === 'retrying' &&
      failureCause &&
      t(`notice.causes.${failureCause}`),
    describeSentCustomers(),
    notification.kind === 'reissue' && t('notice.reissued'),
    institutionNote && t('request:advice.note', { note: institutionNote }),
  ].filter(Boolean);

  const confirmAction = (action: NoticeAction) =>
    openOverlay({ action, notification });

  return (
    <Column gap="xs">
      <Touchable
        role="button"
        aria-label={t('notice.details', {
          name: institution.name,
          state: t(`request:delivery.${state}.label`),
        })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <DeliveryRow
          institution={institution}
          notification={notification}
          right={<Chevron isExpanded={isExpanded} />}
        />
      </Touchable>
      {notes.length > 0 && (
        <Caption selectable style={styles.notes}>
          {notes.join('\n')}
        </Caption>
      )}
      {isExpanded && (
        <NoticeDetails
          notification={notification}
          institutionName={institution.name}
          documents={request.documents}
          onAction={isEditable ? confirmAction : undefined}
        />
      )}
      {notification.status === 'failed' &&
        !isClosedNotice(notification) &&
        isEditable && (
          <Card>
            <FailedEmailActions
              notification={notification}
              institutionName={institution.name}
              hasDocuments={request.documents.length > 0}
              calls={calls}
            />
          </Card>
        )}
      {target && (
        <NoticeActionDialog
          {...target}
          {...overlayProps}
          currentNotification={notification}
          institutionName={institution.name}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notes: { paddingLeft: INSTITUTION_TEXT_INSET },
});
