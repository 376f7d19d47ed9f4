import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, type TextColor } from '../../themes';
import { Chevron, Icon } from '../badges/Icon';
import { TouchableRow } from '../buttons/Touchable';
import { useExclusivePress } from '../buttons/useExclusivePress';
import { Spinner } from '../feedback/Spinner';
import { Row } from '../layout/Flex';
import { Typography } from '../typography/Typography';

/** In points, at a font scale of 1. In a narrower window, a long word of the label needs the icon's space. */
const MIN_WINDOW_WIDTH_FOR_ICON = 175;

interface IconRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  /** A spinner replaces the chevron while a returned promise is pending. */
  onPress: () => unknown;
  tone?: TextColor;
}

export function IconRow({
  icon,
  label,
  value,
  onPress,
  tone = 'primary',
}: IconRowProps) {
  const { handlePress, isPending } = useExclusivePress(onPress);
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICON;

  return (
    <TouchableRow
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isPending}
      onPress={handlePress}
      style={styles.row}
    >
      {hasIcon && <Icon icon={icon} color={tone} />}
      <Row
        fill
        wrap
        gap="sm"
        rowGap={0}
        justify="space-between"
        style={[styles.text, hasIcon && styles.textAfterIcon]}
      >
        <Typography variant="regular" color={tone}>
          {label}
        </Typography>
        {value ? <Typography color="secondary">{value}</Typography> : null}
      </Row>
      {isPending ? <Spinner aria-hidden /> : <Chevron />}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: spacing.sm },
  text: { paddingRight: spacing.xs },
  textAfterIcon: { paddingLeft: spacing.md },
});
