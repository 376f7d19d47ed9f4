import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, Column, IconDisc, Row, Typography } from '../../components';
import { statusAppearances } from '../../components/request';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Request } from '../../types/api';

function summarizeStatus(
  { status, rejectReason }: Request,
  t: TFunction<'request'>,
): { title: string; message: string } {
  switch (status) {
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

/** For a request that is not approved. */
export function StatusSummary({ request }: { request: Request }) {
  const { t } = useTranslation('request');
  const { title, message } = summarizeStatus(request, t);
  useAnnouncement(`${title}. ${message}`);

  return (
    <Row gap="md" style={styles.summary}>
      <IconDisc size={52} {...statusAppearances[request.status]} />
      <Column fill>
        <Typography variant="heading">{title}</Typography>
        <Typography color="secondary">{message}</Typography>
        <Caption selectable>{request.referenceCode}</Caption>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 2 },
});
