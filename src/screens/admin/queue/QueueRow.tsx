import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Avatar,
  Badge,
  Caption,
  Column,
  Row,
  TouchableRow,
  Typography,
} from '../../../components';
import {
  getMoveEndBadge,
  getMoveLinkBadge,
  statusAppearances,
  type LabelledBadge,
} from '../../../components/request';
import { useSignedInUser } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { QueueItem } from '../../../types/api';
import type { QueueStatus } from './QueueTabBar';
import { getWaitingTime } from './waiting-time';

/** Above this font scale the row has no avatar, and its badge gets a line of its own. */
const MAX_COMPACT_FONT_SCALE = 1.3;

interface QueueRowProps {
  item: QueueItem;
  currentTime: number;
  /** Undefined for a search result, which also shows the email address and the reference code. */
  tabStatus?: QueueStatus;
}

/** A colleague's action changes only the badge, so the row keeps its height. */
export function QueueRow({ item, currentTime, tabStatus }: QueueRowProps) {
  const { t } = useTranslation(['admin', 'request']);
  const navigation = useNavigation();
  const { id: adminId } = useSignedInUser();
  const isCompact = useWindowDimensions().fontScale <= MAX_COMPACT_FONT_SCALE;
  const {
    formatDateTime,
    formatInlineDateTime,
    formatDuration,
    formatLongDuration,
  } = useFormatters();
  const { status, decidedAt, submittedAt } = item;
  const requesterName = item.requesterDeleted
    ? t('review.deletedUser')
    : item.requesterName;
  const waitingTime = getWaitingTime(item, currentTime);

  /** Search results are sorted by submission, and the decided tabs by decision. */
  function formatSortTime(): string {
    if (!tabStatus) {
      return t('queue.time.submitted', {
        time: formatInlineDateTime(submittedAt),
      });
    }
    if (decidedAt && (tabStatus === 'approved' || tabStatus === 'rejected')) {
      return t(`queue.time.${tabStatus}`, {
        time: formatInlineDateTime(decidedAt),
      });
    }
    return formatDateTime(submittedAt);
  }

  function getStateBadge(): LabelledBadge | undefined {
    if (status === 'in_review') {
      return item.assignedAdminId === adminId
        ? { label: t('queue.assignedToMe'), icon: UserRound, tone: 'success' }
        : {
            label: t('queue.assignedTo', { name: item.assignedAdminName }),
            icon: UserRound,
            tone: 'info',
          };
    }
    const moveEndBadge = getMoveEndBadge(item, t);
    if (moveEndBadge || status === tabStatus) {
      return moveEndBadge;
    }
    return {
      label: t(`request:status.${status}`),
      ...statusAppearances[status],
    };
  }

  const stateBadge = getStateBadge();
  const identityParts = tabStatus
    ? []
    : [item.requesterEmail, item.referenceCode].filter(Boolean);
  const summaryParts = [
    item.userId === adminId && t('queue.ownRequest'),
    getMoveLinkBadge(item, t)?.label,
    item.version > 1 && t('queue.resubmitted'),
    formatSortTime(),
    t('request:institutionCount', { count: item.institutionCount }),
  ].filter(Boolean);
  const labelParts = [
    requesterName,
    ...identityParts,
    ...summaryParts,
    waitingTime &&
      t('queue.waiting', {
        duration: formatLongDuration(waitingTime.durationMs),
      }),
    waitingTime?.isOverdue && t('queue.overdue'),
    stateBadge?.label,
  ].filter(Boolean);

  function renderState() {
    if (stateBadge) {
      return <Badge {...stateBadge} numberOfLines={1} />;
    }
    if (!waitingTime) {
      return null;
    }
    const duration = formatDuration(waitingTime.durationMs);
    return waitingTime.isOverdue ? (
      <Badge label={duration} icon={Clock} tone="danger" />
    ) : (
      <Caption style={styles.duration}>{duration}</Caption>
    );
  }

  return (
    <TouchableRow
      gap="md"
      role="button"
      aria-label={labelParts.join(', ')}
      onPress={() =>
        navigation.navigate('ReviewRequest', { requestId: item.id })
      }
      style={styles.row}
    >
      {isCompact && <Avatar name={requesterName} size={40} isTinted />}
      <Column fill>
        <View style={isCompact && styles.titleLine}>
          <Typography
            variant="medium"
            numberOfLines={isCompact ? 1 : 2}
            fill={isCompact}
          >
            {requesterName}
          </Typography>
          <View style={isCompact && styles.state}>{renderState()}</View>
        </View>
        {!tabStatus && (
          <Row wrap gap="sm" rowGap={0}>
            {identityParts.map(part => (
              <Typography key={part} variant="caption">
                {part}
              </Typography>
            ))}
          </Row>
        )}
        <Caption>{summaryParts.join(' · ')}</Caption>
      </Column>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  state: { minHeight: 24, maxWidth: '55%' },
  // These match a Badge, so the row keeps its height when one replaces the duration.
  duration: { lineHeight: 16, paddingVertical: spacing.xs },
});
