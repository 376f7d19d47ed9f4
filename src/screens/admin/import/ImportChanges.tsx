import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Card,
  EmptyState,
  SectionTitle,
  SuccessMark,
  Typography,
} from '../../../components';
import { InstitutionRow } from '../../../components/request';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { ImportChange, ImportResult } from '../../../types/api';
import { MisdirectedNoticesBanner } from '../institutions/MisdirectedNoticesBanner';

interface ImportChangesProps {
  result: ImportResult;
  /** Once applied, only the changed email addresses are listed, each with its links to revoke. */
  isApplied: boolean;
}

export function ImportChanges({ result, isApplied }: ImportChangesProps) {
  const { t } = useTranslation(['admin', 'request']);
  const { formatNumber } = useFormatters();
  const changes = isApplied
    ? result.changes.filter(({ previousEmail }) => previousEmail)
    : result.changes;
  const hasChanges = result.changes.length > 0;
  useAnnouncement(isApplied ? t('import.done') : undefined);

  function renderChange(change: ImportChange) {
    const { action, category, email, previousEmail, institutionId } = change;
    const emailText = previousEmail
      ? t('import.emailChange', { email, previousEmail })
      : email;
    return (
      <View style={styles.change}>
        <InstitutionRow
          institution={change}
          detail={
            action === 'update'
              ? `${t(`request:category.${category}`)} · ${emailText}`
              : emailText
          }
          badge={
            !isApplied && (
              <Badge
                label={t(`import.actions.${action}`)}
                icon={action === 'create' ? Plus : Pencil}
                tone={action === 'create' ? 'success' : 'info'}
              />
            )
          }
        />
        {isApplied && institutionId && (
          <MisdirectedNoticesBanner
            key={institutionId}
            institution={{ ...change, id: institutionId }}
          />
        )}
      </View>
    );
  }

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
      {!isApplied && hasChanges && (
        <Typography color="secondary">{t('import.previewHint')}</Typography>
      )}
      {!isApplied && !hasChanges && (
        <EmptyState
          icon={CheckCheck}
          title={t('import.noChanges.title')}
          message={t('import.noChanges.message')}
        />
      )}
      {isApplied && changes.length > 0 && (
        <SectionTitle title={t('import.changedEmails')} />
      )}
    </View>
  );

  return (
    <FlashList
      data={changes}
      keyExtractor={change => String(change.row)}
      renderItem={({ item }) => renderChange(item)}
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
  change: { gap: spacing.sm, paddingTop: spacing.md },
});
