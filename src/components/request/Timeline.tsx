import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import Replace from 'lucide-react-native/icons/replace';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import { spacing, useTheme, type Tone } from '../../themes';
import type { RequestDetail } from '../../types/api';
import { IconDisc } from '../badges/IconDisc';
import { Column, Row, useWrappingStyle } from '../layout/Flex';
import { Caption } from '../typography/Caption';
import { Typography } from '../typography/Typography';
import { AccessLog } from './AccessLog';
import {
  listTimelineEntries,
  MARKER_SIZE,
  type TimelineEntry,
  type TimelineEvent,
} from './timeline-entries';

const MIN_LABEL_WIDTH = 120;

type Marker = { icon: LucideIcon; tone: Tone | 'accent' };

const defaultMarker: Marker = { icon: Check, tone: 'accent' };
const markersByAction: Partial<Record<TimelineEvent['action'], Marker>> = {
  rejected: { icon: X, tone: 'danger' },
  email_failed: { icon: X, tone: 'danger' },
  withdrawn: { icon: Undo2, tone: 'neutral' },
  released: { icon: Undo2, tone: 'neutral' },
  replaced: { icon: Replace, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'neutral' },
  recalled: { icon: Ban, tone: 'neutral' },
  cancellation_sent: { icon: Ban, tone: 'neutral' },
  fraud_report_dismissed: { icon: Check, tone: 'neutral' },
  documents_erased: { icon: FileX, tone: 'neutral' },
  notice_revoked: { icon: Undo2, tone: 'neutral' },
};

export function Timeline({ request }: { request: RequestDetail }) {
  const { auditEvents, institutions, review } = request;
  const { t } = useTranslation(['request', 'admin']);
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const labelStyle = useWrappingStyle(MIN_LABEL_WIDTH);
  const entries = listTimelineEntries(auditEvents, review?.accessLog);

  function getLabel({ event, eventCount }: TimelineEntry): string {
    if (eventCount > 1) {
      return t(
        event.action === 'email_sent'
          ? 'timeline.emailsSent'
          : 'timeline.cancellationsSent',
        { count: eventCount },
      );
    }
    const institution = institutions.find(
      ({ id }) => id === event.institutionId,
    );
    if (event.action === 'fraud_report_dismissed') {
      return t(`admin:review.access.${event.action}`, {
        name: institution?.name,
      });
    }
    if (event.isDiscarded) {
      return t('timeline.discarded', { institution: institution?.name });
    }
    const isConfirmation = event.institutionResponse === 'updated';
    return t(`timeline.${isConfirmation ? 'confirmed' : event.action}`, {
      institution: institution?.name,
      version: event.version,
    });
  }

  /** Only an admin's view has `review`, so a requester never sees who acted. */
  function describeActor({
    actorId,
    actorName,
    action,
  }: TimelineEvent): string | undefined {
    if (!review) {
      return undefined;
    }
    if (actorId === null) {
      return action === 'released'
        ? t('admin:review.automatically')
        : undefined;
    }
    return t('admin:review.actor', {
      name:
        actorName ??
        review.actorNames[actorId] ??
        t('admin:review.deletedUser'),
    });
  }

  return (
    <View>
      {entries.map((entry, index) => {
        const isLast = index === entries.length - 1;
        const actorText = describeActor(entry.event);
        return (
          <Row key={entry.event.id} accessible gap="md" align="stretch">
            <Column align="center">
              <IconDisc
                size={MARKER_SIZE}
                {...(markersByAction[entry.event.action] ?? defaultMarker)}
              />
              {!isLast && (
                <View
                  style={[styles.connector, { backgroundColor: colors.accent }]}
                />
              )}
            </Column>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <Typography style={labelStyle}>{getLabel(entry)}</Typography>
              <Caption>{formatDateTime(entry.event.at)}</Caption>
              {actorText && (
                <Caption style={styles.fullWidth}>{actorText}</Caption>
              )}
              {entry.event.action === 'released' && entry.event.note ? (
                <Typography variant="caption" style={styles.fullWidth}>
                  {entry.event.note}
                </Typography>
              ) : null}
            </View>
          </Row>
        );
      })}
      <AccessLog request={request} />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  spaced: { paddingBottom: 14 },
  fullWidth: { width: '100%' },
});
