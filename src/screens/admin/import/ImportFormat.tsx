import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Card, EmptyState, Typography } from '../../../components';
import { spacing, useTheme } from '../../../themes';
import { institutionCategories } from '../institutions/institution-schema';

export function ImportInstructions() {
  const { t } = useTranslation('admin');

  return (
    <>
      <EmptyState
        icon={FileSpreadsheet}
        title={t('import.intro.title')}
        message={t('import.intro.message')}
        style={styles.intro}
      />
      <ImportFormat />
    </>
  );
}

// The file's own vocabulary, which is the same in every language.
const EXAMPLE_COLUMNS = [
  ['name', 'Harbour Bank', 'City Water'],
  ['category', 'bank', 'utility'],
  ['email', 'post@harbour.example', 'moves@water.example'],
];

/** An example of a valid file, and its rules. */
export function ImportFormat() {
  const { t } = useTranslation('admin');
  const { colors } = useTheme();

  return (
    <>
      <Card style={styles.table}>
        {EXAMPLE_COLUMNS.map(([heading, ...cells]) => (
          <View key={heading} style={styles.column}>
            <Typography
              variant="badge"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={[styles.heading, { borderColor: colors.border }]}
            >
              {heading}
            </Typography>
            {cells.map(cell => (
              <Caption
                key={cell}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.cell}
              >
                {cell}
              </Caption>
            ))}
          </View>
        ))}
      </Card>
      <Caption>
        {t('import.intro.rules', {
          categories: institutionCategories.join(', '),
        })}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 0 },
  table: { flexDirection: 'row', padding: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, gap: 6 },
  heading: { paddingBottom: 6, paddingRight: spacing.sm, borderBottomWidth: 1 },
  cell: { paddingRight: spacing.sm },
});
