import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Typography } from '../../../components';
import {
  INSTITUTION_TEXT_INSET,
  InstitutionRow,
} from '../../../components/request';
import { spacing } from '../../../themes';
import { DeactivatedBadge } from '../DeactivatedBadge';
import { MisdirectedNoticesBanner } from '../institutions/MisdirectedNoticesBanner';
import type { ImportEntry } from './import-entries';

interface ImportEntryRowProps {
  entry: ImportEntry;
  isApplied: boolean;
}

export function ImportEntryRow({ entry, isApplied }: ImportEntryRowProps) {
  const { t } = useTranslation(['admin', 'request']);
  const { action, category, email, institutionId } = entry;
  const { previousEmail, previousName, similarName, isDeactivated } = entry;
  const emailText = previousEmail
    ? t('import.emailChange', { email, previousEmail })
    : email;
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
    <View style={styles.entry}>
      <InstitutionRow
        institution={entry}
        detail={
          action === 'update'
            ? `${t(`request:category.${category}`)} · ${emailText}`
            : emailText
        }
        badge={!isApplied && badge}
      />
      {previousName ? (
        <Typography variant="caption" color="secondary" style={styles.note}>
          {t('import.notes.previousName', { previousName })}
        </Typography>
      ) : null}
      {similarName ? (
        <Typography variant="captionMedium" color="warning" style={styles.note}>
          {t('import.notes.similarName', { similarName })}
        </Typography>
      ) : null}
      {isDeactivated && (
        <Typography variant="captionMedium" color="warning" style={styles.note}>
          {t('import.notes.deactivated')}
        </Typography>
      )}
      {isApplied && institutionId && (
        <MisdirectedNoticesBanner
          key={institutionId}
          institution={{ ...entry, id: institutionId }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm, paddingTop: spacing.md },
  note: { marginLeft: INSTITUTION_TEXT_INSET, marginTop: -spacing.xs },
});
