import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { Typography } from '../typography/Typography';

interface TabHeaderProps {
  title: string;
  /** A short line above the title. */
  subtitle?: string;
  right?: ReactNode;
}

export function TabHeader({ title, subtitle, right }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {subtitle ? (
          <Typography
            variant="caption"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Typography>
        ) : null}
        <Typography variant="title">{title}</Typography>
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  text: { flex: 1 },
});
