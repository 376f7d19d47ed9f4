import { StyleSheet, type TextInputProps } from 'react-native';
import { radii, sizes, spacing, typography, type Theme } from '../../themes';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // No line height: iOS misaligns a single-line input that has one.
  text: {
    fontFamily: typography.regular.fontFamily,
    fontSize: typography.regular.fontSize,
    paddingVertical: spacing.sm,
  },
});

export function getBoxColors(
  { colors, tones }: Theme,
  state: { isFocused?: boolean; isInvalid?: boolean },
) {
  const validBorderColor = state.isFocused ? colors.link : colors.input;
  return {
    backgroundColor: colors.input,
    borderColor: state.isInvalid ? tones.danger.text : validBorderColor,
  };
}

export function getThemedInputProps({ colors, scheme }: Theme): TextInputProps {
  return {
    keyboardAppearance: scheme,
    placeholderTextColor: colors.secondaryText,
    selectionColor: colors.accent,
    cursorColor: colors.link,
  };
}
