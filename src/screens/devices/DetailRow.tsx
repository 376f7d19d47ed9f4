import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Caption, Icon, Row, Typography } from '../../components';
import { spacing } from '../../themes';

/** Below this window width, divided by the font scale, `children` go under the text. */
const MIN_INLINE_WIDTH = 300;

interface DetailRowProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  detail: string;
}

/** A row of a `RowGroup` that ends with `children`, a badge or a link. */
export function DetailRow({ icon, title, detail, children }: DetailRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;

  return (
    <Row gap="md" style={styles.row}>
      <Icon icon={icon} />
      <View style={[styles.content, isInline && styles.inline]}>
        <View style={isInline && styles.content}>
          <Typography variant="regular">{title}</Typography>
          <Caption>{detail}</Caption>
        </View>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  content: { flex: 1, rowGap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
