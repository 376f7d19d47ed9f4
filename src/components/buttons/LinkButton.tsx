import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { fonts, sizes, spacing, useTheme, type Tone } from '../../themes';
import { Typography } from '../typography/Typography';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

interface LinkButtonProps extends ButtonAction {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function LinkButton({
  label,
  onPress,
  icon: Icon,
  'aria-label': accessibleLabel = label,
  tone = 'success',
  style,
}: LinkButtonProps) {
  const { tones } = useTheme();
  const handlePress = useExclusivePress(onPress, false);

  return (
    <Touchable
      role="button"
      aria-label={accessibleLabel}
      onPress={handlePress}
      style={[styles.link, style]}
    >
      {Icon && <Icon size={17} color={tones[tone].text} />}
      <Typography color={tone} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, fontFamily: fonts.medium },
});
