import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../themes';

interface ChipRowProps extends PropsWithChildren {
  label: string;
}

/** A row of exclusive chips that scrolls through the side margins of its parent. */
export function ChipRow({ label, children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
