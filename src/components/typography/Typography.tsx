import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  getTextColor,
  typography,
  useTheme,
  type TextColor,
  type TypographyVariant,
} from '../../themes';

const HEADING_VARIANTS: TypographyVariant[] = ['display', 'title', 'heading'];

interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
  /** Takes the space that its siblings in a row leave. */
  fill?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'primary',
  // Explicit, so that a right-to-left address lines up with the text around it.
  align = 'left',
  fill,
  style,
  ...textProps
}: TypographyProps) {
  const theme = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);

  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      // Large type scales less, so that one long word still fits a narrow phone.
      maxFontSizeMultiplier={isHeading ? 1.5 : undefined}
      style={[
        styles.text,
        fill && styles.fill,
        typography[variant],
        { color: getTextColor(theme, color), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a long word wrap inside a row instead of widening it.
  text: { minWidth: 0 },
  fill: { flex: 1 },
});
