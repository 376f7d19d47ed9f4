import type { TFunction } from 'i18next';
import type { Notification, Request } from '../../types/api';

type Translate = TFunction<'request'>;

function describeDelivery(notifications: Notification[], t: Translate): string {
  const total = notifications.length;
  const confirmedCount = notifications.filter(
    ({ institutionResponse }) => institutionResponse === 'updated',
  ).length;
  const failedCount = notifications.filter(
    ({ status, isSuperseded }) => status === 'failed' && !isSuperseded,
  ).length;
  const answerCount = notifications.filter(
    ({ institutionResponse }) => institutionResponse !== null,
  ).length;

  if (confirmedCount > 0) {
    return confirmedCount === total
      ? t('summary.approved.allConfirmed', { count: total })
      : t('summary.approved.confirmed', { count: confirmedCount, total });
  }
  if (answerCount > 0) {
    return t('summary.approved.needsContact', { count: answerCount });
  }
  if (failedCount > 0) {
    return t('summary.approved.failed', { count: failedCount });
  }
  if (notifications.some(({ status }) => status === 'queued')) {
    return t('summary.approved.sending');
  }
  const sentCount = notifications.filter(
    ({ status }) => status === 'sent',
  ).length;
  return sentCount > 0
    ? t('summary.approved.allSent', { count: sentCount })
    : t('delivery.superseded.detail');
}

export function summarizeStatus(
  {
    status,
    rejectReason,
    notifications,
  }: Request & { notifications?: Notification[] },
  t: Translate,
): { title: string; message: string } {
  switch (status) {
    case 'approved':
      return {
        title: t('status.approved'),
        message: notifications
          ? describeDelivery(notifications, t)
          : t('summary.approved.unloaded'),
      };
    case 'rejected':
      return {
        title: t(
          rejectReason === 'needs_more_info'
            ? 'summary.rejected.needsMoreTitle'
            : 'summary.rejected.title',
        ),
        message: t('summary.rejected.message', {
          reason: t(`rejectReason.${rejectReason ?? 'other'}`),
        }),
      };
    case 'withdrawn':
      return { title: t('status.withdrawn'), message: t('summary.withdrawn') };
    case 'in_review':
      return { title: t('status.in_review'), message: t('summary.inReview') };
    default:
      return { title: t('status.pending'), message: t('summary.pending') };
  }
}
