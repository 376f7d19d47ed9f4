import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { fonts, sizes, type Tone } from '../../themes';
import { joinIsolated } from '../../utils/bidi';
import { Icon } from '../badges/Icon';
import { Typography } from '../typography/Typography';
import type { ButtonAction } from './Button';
import { TouchableRow } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

interface LinkButtonProps extends ButtonAction {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function LinkButton({
  label,
  onPress,
  icon,
  subject,
  'aria-label': accessibleLabel = joinIsolated([label, subject], ': '),
  tone = 'success',
  style,
}: LinkButtonProps) {
  const { handlePress } = useExclusivePress(onPress);

  return (
    <TouchableRow
      gap="sm"
      role="button"
      aria-label={accessibleLabel}
      onPress={handlePress}
      style={[styles.link, style]}
    >
      {icon && <Icon icon={icon} size={17} color={tone} />}
      <Typography color={tone} style={styles.label}>
        {label}
      </Typography>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: sizes.touchTarget },
  label: { flexShrink: 1, fontFamily: fonts.medium },
});
