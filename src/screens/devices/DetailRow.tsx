import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Caption, Typography } from '../../components';
import { spacing, useTheme } from '../../themes';

/** Below this window width, divided by the font scale, `children` go under the text. */
const MIN_INLINE_WIDTH = 300;

interface DetailRowProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  detail: string;
}

/** A row of a `RowGroup` that ends with `children`, a badge or a link. */
export function DetailRow({
  icon: Icon,
  title,
  detail,
  children,
}: DetailRowProps) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;

  return (
    <View style={styles.row}>
      <Icon size={20} color={colors.text} />
      <View style={[styles.content, isInline && styles.inline]}>
        <View style={isInline && styles.content}>
          <Typography variant="regular">{title}</Typography>
          <Caption>{detail}</Caption>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, rowGap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
