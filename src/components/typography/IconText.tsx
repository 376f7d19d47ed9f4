import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { typography, type TextColor } from '../../themes';
import { Icon } from '../badges/Icon';
import { Column, Row, type Gap } from '../layout/Flex';
import { Typography } from './Typography';

interface IconTextProps extends ComponentProps<typeof Typography> {
  icon: LucideIcon;
  /** Defaults to `color`. */
  iconColor?: TextColor;
  gap?: Gap;
}

/** Text after an icon, which is centred on its first line. */
export function IconText({
  icon,
  variant = 'body',
  color,
  iconColor = color,
  gap = 6,
  ...textProps
}: IconTextProps) {
  const { fontScale } = useWindowDimensions();
  const height = typography[variant].lineHeight * fontScale;

  return (
    <Row gap={gap} align="flex-start" style={styles.row}>
      <Column justify="center" style={{ height }}>
        <Icon
          icon={icon}
          size={variant === 'body' ? 18 : 16}
          color={iconColor}
        />
      </Column>
      <Typography
        {...textProps}
        variant={variant}
        color={color}
        style={styles.text}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
  text: { flexShrink: 1 },
});
