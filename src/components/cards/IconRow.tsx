import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getTextColor, spacing, useTheme, type TextColor } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { useExclusivePress } from '../buttons/useExclusivePress';
import { Typography } from '../typography/Typography';

interface IconRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  onPress: () => unknown;
  tone?: TextColor;
  loading?: boolean;
}

export function IconRow({
  icon: Icon,
  label,
  value,
  onPress,
  tone = 'primary',
  loading = false,
}: IconRowProps) {
  const theme = useTheme();
  const handlePress = useExclusivePress(onPress, loading);

  return (
    <Touchable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={loading}
      onPress={handlePress}
      style={styles.row}
    >
      <Icon size={20} color={getTextColor(theme, tone)} />
      <View style={styles.text}>
        <Typography variant="regular" color={tone}>
          {label}
        </Typography>
        {value ? <Typography color="secondary">{value}</Typography> : null}
      </View>
      {loading ? (
        <ActivityIndicator aria-hidden color={theme.colors.secondaryText} />
      ) : (
        <ChevronRight size={18} color={theme.colors.secondaryText} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
