import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import { spacing } from '../../themes';
import type { AccessEntry, RequestDetail } from '../../types/api';
import { Chevron } from '../badges/Icon';
import { IconDisc } from '../badges/IconDisc';
import { TouchableRow } from '../buttons/Touchable';
import { Caption } from '../typography/Caption';
import { Typography } from '../typography/Typography';
import { MARKER_SIZE } from './timeline-entries';

/** The admins' reads of a request as one row, which expands to list them, newest first. */
export function AccessLog({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');
  const { documents, review } = request;
  const { formatDateTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const reads = (review?.accessLog ?? [])
    .filter(({ action }) => action !== 'fraud_report_dismissed')
    .reverse();
  if (reads.length === 0) {
    return null;
  }

  const getActorName = ({ actorName }: AccessEntry) =>
    actorName ?? t('review.deletedUser');

  function getFileName({ documentId = '' }: AccessEntry): string {
    return (
      documents.find(({ id }) => id === documentId)?.fileName ??
      review?.removedFileNames[documentId] ??
      t('review.access.erasedDocument')
    );
  }

  const summary = t('review.access.summary', {
    count: new Set(reads.map(({ actorId }) => actorId)).size,
    name: getActorName(reads[0]),
  });

  return (
    <View style={styles.container}>
      <TouchableRow
        gap="md"
        role="button"
        aria-label={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <IconDisc size={MARKER_SIZE} icon={Eye} tone="neutral" />
        <Typography fill>{summary}</Typography>
        <Chevron isExpanded={isExpanded} />
      </TouchableRow>
      {isExpanded &&
        reads.map(read => (
          <View key={read.id} accessible style={styles.read}>
            <Typography>
              {t(`review.access.${read.action}`, { name: getFileName(read) })}
            </Typography>
            <Caption>
              {`${getActorName(read)} · ${formatDateTime(read.at)}`}
            </Caption>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm, gap: spacing.sm },
  read: { paddingLeft: MARKER_SIZE + spacing.md },
});
