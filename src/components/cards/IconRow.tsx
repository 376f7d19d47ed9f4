import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { spacing, type TextColor } from '../../themes';
import { Chevron, Icon } from '../badges/Icon';
import { TouchableRow } from '../buttons/Touchable';
import { useExclusivePress } from '../buttons/useExclusivePress';
import { Spinner } from '../feedback/Spinner';
import { Row } from '../layout/Flex';
import { Typography } from '../typography/Typography';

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

  return (
    <TouchableRow
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isPending}
      onPress={handlePress}
      style={styles.row}
    >
      <Icon icon={icon} color={tone} />
      <Row
        fill
        wrap
        gap="sm"
        rowGap={0}
        justify="space-between"
        style={styles.text}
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
  text: { paddingLeft: spacing.md, paddingRight: spacing.xs },
});
