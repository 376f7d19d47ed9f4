import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Banner,
  Caption,
  Card,
  Column,
  EmptyState,
  SectionTitle,
  SuccessMark,
  Typography,
} from '../../../components';
import {
  DeactivatedBadge,
  INSTITUTION_TEXT_INSET,
  InstitutionRow,
} from '../../../components/request';
import { useAnnouncement } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { ImportChange, ImportResult, ImportRow } from '../../../types/api';
import { MisdirectedNoticesBanner } from '../institutions/RevokeNoticesDialog';

/** A row of the file that the screen lists. Without an `action`, it changes nothing. */
type ImportEntry = ImportRow &
  Partial<ImportChange> & { isDeactivated?: boolean };

const hasWarning = (entry: ImportEntry) =>
  Boolean(entry.isDeactivated || entry.similarName);

/** Rows with a warning come first, so that a long file does not hide them. */
function listPreviewEntries(result: ImportResult): ImportEntry[] {
  const entriesByRow = new Map<number, ImportEntry>(
    result.changes.map(change => [change.row, change]),
  );
  for (const deactivated of result.deactivatedRows) {
    entriesByRow.set(deactivated.row, {
      ...deactivated,
      ...entriesByRow.get(deactivated.row),
      isDeactivated: true,
    });
  }
  return [...entriesByRow.values()].sort(
    (a, b) => Number(hasWarning(b)) - Number(hasWarning(a)) || a.row - b.row,
  );
}

/** Names the columns and the sheets that the import does not read. */
function IgnoredContentBanner({ result }: { result: ImportResult }) {
  const { t } = useTranslation('admin');
  const lines = (['ignoredColumns', 'ignoredSheets'] as const)
    .filter(key => result[key].length > 0)
    .map(key =>
      t(`import.${key}`, {
        count: result[key].length,
        names: result[key].join(', '),
      }),
    );

  return lines.length > 0 ? (
    <Banner icon={EyeOff} tone="info" message={lines.join('\n')} />
  ) : null;
}

interface ImportEntryRowProps {
  entry: ImportEntry;
  isApplied: boolean;
}

function ImportEntryRow({ entry, isApplied }: ImportEntryRowProps) {
  const { t } = useTranslation(['admin', 'request']);
  const { action, category, email, institutionId } = entry;
  const { previousEmail, previousName, similarName, isDeactivated } = entry;

  const warnings = [
    similarName && t('import.notes.similarName', { similarName }),
    isDeactivated && t('import.notes.deactivated'),
  ];
  const badge = action ? (
    <Badge
      label={t(`import.actions.${action}`)}
      icon={action === 'create' ? Plus : Pencil}
      tone={action === 'create' ? 'success' : 'info'}
    />
  ) : (
    <DeactivatedBadge />
  );

  return (
    <Column gap="sm" style={styles.entry}>
      <InstitutionRow
        institution={entry}
        detail={
          action === 'update'
            ? `${t(`request:category.${category}`)} · ${email}`
            : email
        }
        badge={!isApplied && badge}
      />
      {previousEmail ? (
        <Caption style={styles.note}>
          {t('import.notes.previousEmail', { previousEmail })}
        </Caption>
      ) : null}
      {previousName ? (
        <Caption style={styles.note}>
          {t('import.notes.previousName', { previousName })}
        </Caption>
      ) : null}
      {warnings.filter(Boolean).map((warning, index) => (
        <Typography
          key={index}
          variant="captionMedium"
          color="warning"
          style={styles.note}
        >
          {warning}
        </Typography>
      ))}
      {isApplied && institutionId && (
        <MisdirectedNoticesBanner
          key={institutionId}
          institution={{ ...entry, id: institutionId }}
        />
      )}
    </Column>
  );
}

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

  useAnnouncement(isApplied ? t('import.done') : undefined);

  const header = (
    <View style={styles.header}>
      {isApplied && (
        <Column gap="md" align="center" style={styles.success}>
          <SuccessMark />
          <Typography variant="heading" align="center">
            {t('import.done')}
          </Typography>
        </Column>
      )}
      <Card style={styles.counts}>
        {(['createdCount', 'updatedCount', 'unchangedCount'] as const).map(
          key => (
            <View key={key} accessible style={styles.count}>
              <Typography variant="heading" role="none">
                {formatNumber(result[key])}
              </Typography>
              <Caption>{t(`import.counts.${key}`)}</Caption>
            </View>
          ),
        )}
      </Card>
      {!isApplied && <IgnoredContentBanner result={result} />}
      {!isApplied && entries.length > 0 && (
        <Typography color="secondary">
          {t(
            result.changes.length > 0
              ? 'import.previewHint'
              : 'import.noChanges.message',
          )}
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
  entry: { paddingTop: spacing.md },
  note: { marginLeft: INSTITUTION_TEXT_INSET, marginTop: -spacing.xs },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.sm },
  success: { paddingVertical: spacing.lg },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
