import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  Caption,
  Column,
  IconDisc,
  Touchable,
  Typography,
} from '../../components';
import { spacing, useTheme } from '../../themes';

interface MoveActionRowProps {
  icon: LucideIcon;
  label: string;
  description: string;
  onPress: () => void;
  isDestructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function MoveActionRow({
  icon,
  label,
  description,
  onPress,
  isDestructive = false,
  loading = false,
  disabled = false,
}: MoveActionRowProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={loading}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      <IconDisc icon={icon} tone={isDestructive ? 'danger' : 'success'} />
      <Column fill>
        <Typography
          variant="medium"
          color={isDestructive ? 'danger' : 'primary'}
        >
          {label}
        </Typography>
        <Caption>{description}</Caption>
      </Column>
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.secondaryText} />
      ) : (
        <ChevronRight size={18} color={colors.secondaryText} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  disabled: { opacity: 0.45 },
});
