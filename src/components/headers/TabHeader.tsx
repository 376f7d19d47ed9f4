import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { Column, Row } from '../layout/Flex';
import { Caption } from '../typography/Caption';
import { Typography } from '../typography/Typography';

interface TabHeaderProps {
  title: string;
  /** A short line above the title. */
  subtitle: string;
  right?: ReactNode;
}

export function TabHeader({ title, subtitle, right }: TabHeaderProps) {
  return (
    <Row gap="md" style={styles.header}>
      <Column fill>
        <Caption numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Caption>
        <Typography variant="title">{title}</Typography>
      </Column>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,

    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
