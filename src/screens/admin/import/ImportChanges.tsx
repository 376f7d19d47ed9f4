import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  SectionTitle,
  SuccessMark,
  Typography,
} from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { ImportResult } from '../../../types/api';
import { IgnoredContentBanner } from './IgnoredContentBanner';
import { listPreviewEntries, type ImportEntry } from './import-entries';
import { ImportEntryRow } from './ImportEntryRow';

interface ImportChangesProps {
  result: ImportResult;
  /** Once applied, only the changed email addresses are listed, each with its links to revoke. */
  isApplied: boolean;
}

export function ImportChanges({ result, isApplied }: ImportChangesProps) {
  const { t } = useTranslation('admin');
  const { formatNumber } = useFormatters();
  const entries: ImportEntry[] = isApplied
    ? result.changes.filter(({ previousEmail }) => previousEmail)
    : listPreviewEntries(result);
  const hasChanges = result.changes.length > 0;
  useAnnouncement(isApplied ? t('import.done') : undefined);

  const header = (
    <View style={styles.header}>
      {isApplied && (
        <View style={styles.success}>
          <SuccessMark />
          <Typography variant="heading" align="center">
            {t('import.done')}
          </Typography>
        </View>
      )}
      <Card style={styles.counts}>
        {(['createdCount', 'updatedCount', 'unchangedCount'] as const).map(
          key => (
            <View key={key} accessible style={styles.count}>
              <Typography variant="heading" role="none">
                {formatNumber(result[key])}
              </Typography>
              <Typography variant="caption" color="secondary">
                {t(`import.counts.${key}`)}
              </Typography>
            </View>
          ),
        )}
      </Card>
      {!isApplied && <IgnoredContentBanner result={result} />}
      {!isApplied && hasChanges && (
        <Typography color="secondary">{t('import.previewHint')}</Typography>
      )}
      {!isApplied && !hasChanges && entries.length > 0 && (
        <Typography color="secondary">
          {t('import.noChanges.message')}
        </Typography>
      )}
      {!isApplied && entries.length === 0 && (
        <EmptyState
          icon={CheckCheck}
          title={t('import.noChanges.title')}
          message={t('import.noChanges.message')}
        />
      )}
      {isApplied && entries.length > 0 && (
        <SectionTitle title={t('import.changedEmails')} />
      )}
    </View>
  );

  return (
    <FlashList
      // Its rows have no controls, so a keyboard needs the list itself to scroll.
      tabIndex={0}
      data={entries}
      keyExtractor={entry => String(entry.row)}
      renderItem={({ item }) => (
        <ImportEntryRow entry={item} isApplied={isApplied} />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.sm },
  success: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
