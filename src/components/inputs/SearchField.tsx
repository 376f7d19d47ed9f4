import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes, useTheme } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { getBoxColors, getThemedInputProps, inputStyles } from './input-styles';

/** Above this font scale a label no longer fits the field. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface SearchFieldProps {
  /** Also the placeholder, unless the text is large. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  maxLength,
  autoFocus,
  style,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputStyles.box,
        inputStyles.row,
        styles.box,
        getBoxColors(theme, { isFocused }),
        style,
      ]}
    >
      <Search size={20} color={theme.colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={
          fontScale > MAX_LABEL_FONT_SCALE ? t('actions.search') : label
        }
        value={value}
        maxLength={maxLength}
        autoFocus={autoFocus}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        {...getThemedInputProps(theme)}
        style={[inputStyles.text, styles.input, { color: theme.colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          label={t('actions.clearSearch')}
          color={theme.colors.secondaryText}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
  },
});
