import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Typography } from '../../../components';
import { spacing, useTheme } from '../../../themes';
import { institutionCategories } from '../institutions/institution-schema';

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
              <Typography
                key={cell}
                variant="caption"
                color="secondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.cell}
              >
                {cell}
              </Typography>
            ))}
          </View>
        ))}
      </Card>
      <Typography variant="caption" color="secondary">
        {t('import.intro.rules', {
          categories: institutionCategories.join(', '),
        })}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', padding: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, gap: 6 },
  heading: { paddingBottom: 6, paddingRight: spacing.sm, borderBottomWidth: 1 },
  cell: { paddingRight: spacing.sm },
});
