import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Card, Typography } from '../../../components';
import { statusAppearances } from '../../../components/request';
import { useSignedInUser } from '../../../hooks/useSession';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { QueueItem } from '../../../types/api';
import { listMoveBadges, type LabelledBadge } from '../move-badges';
import { getWaitingTime } from './waiting-time';

interface QueueRowProps {
  item: QueueItem;
  currentTime: number;
  /** Set among search results, where no tab states the status. */
  showsStatus: boolean;
}

export function QueueRow({ item, currentTime, showsStatus }: QueueRowProps) {
  const { t } = useTranslation(['admin', 'request']);
  const navigation = useNavigation();
  const { id: adminId } = useSignedInUser();
  const {
    formatDateTime,
    formatInlineDateTime,
    formatDuration,
    formatLongDuration,
  } = useFormatters();
  const { status, assignedAdminId, assignedAdminName } = item;
  const requesterName = item.requesterDeleted
    ? t('review.deletedUser')
    : item.requesterName;
  const waitingTime = getWaitingTime(item, currentTime);
  const appearance = statusAppearances[status];

  /** Search results are sorted by submission, and the decided tabs by decision. */
  function describeSortTime(): string {
    if (showsStatus) {
      return t('queue.time.submitted', {
        time: formatInlineDateTime(item.submittedAt),
      });
    }
    if (item.decidedAt && (status === 'approved' || status === 'rejected')) {
      return t(`queue.time.${status}`, {
        time: formatInlineDateTime(item.decidedAt),
      });
    }
    return formatDateTime(item.submittedAt);
  }

  const facts = [
    describeSortTime(),
    t('request:institutionCount', { count: item.institutionCount }),
  ];

  const badges: LabelledBadge[] = [];
  if (showsStatus) {
    badges.push({ label: t(`request:status.${status}`), ...appearance });
  }
  if (waitingTime?.isOverdue) {
    badges.push({
      label: t('queue.overdue'),
      icon: ClockAlert,
      tone: 'danger',
    });
  }
  badges.push(...listMoveBadges(item, t));
  if (item.version > 1) {
    badges.push({
      label: t('queue.resubmitted'),
      icon: RotateCcw,
      tone: 'info',
    });
  }
  if (status === 'in_review') {
    const isMine = assignedAdminId === adminId;
    badges.push({
      label: isMine
        ? t('queue.assignedToMe')
        : t('queue.assignedTo', { name: assignedAdminName }),
      icon: UserRound,
      tone: isMine ? 'success' : 'neutral',
    });
  }
  if (item.userId === adminId) {
    badges.push({
      label: t('queue.ownRequest'),
      icon: UserRound,
      tone: 'neutral',
    });
  }

  const labelParts = [
    requesterName,
    item.requesterEmail,
    ...facts,
    ...(waitingTime
      ? [
          t('queue.waiting', {
            duration: formatLongDuration(waitingTime.durationMs),
          }),
        ]
      : []),
    ...badges.map(badge => badge.label),
  ];

  return (
    <Card
      stripe={waitingTime?.isOverdue ? 'danger' : appearance.tone}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('ReviewRequest', { requestId: item.id })
      }
      style={styles.card}
    >
      <Avatar name={requesterName} size={42} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography variant="strong" numberOfLines={2} style={styles.text}>
            {requesterName}
          </Typography>
          {waitingTime && (
            <Typography
              variant="captionMedium"
              color={waitingTime.isOverdue ? 'danger' : 'secondary'}
            >
              {formatDuration(waitingTime.durationMs)}
            </Typography>
          )}
        </View>
        {item.requesterEmail ? (
          <Typography variant="caption">{item.requesterEmail}</Typography>
        ) : null}
        <Typography variant="caption" color="secondary">
          {facts.join(' · ')}
        </Typography>
        {showsStatus && (
          <Typography variant="caption" color="secondary">
            {item.referenceCode}
          </Typography>
        )}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 6 },
});
