import { useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  type View,
} from 'react-native';
import { spacing, typography, useTheme } from '../../themes';
import { countCodePoints, normalizeParagraphs } from '../../utils/text';
import { useFocusedFieldReporter } from '../layout/FormScrollView';
import { useIsInputLocked } from '../layout/input-lock';
import { Caption } from '../typography/Caption';
import { FieldLayout, type FieldProps } from './FieldLayout';
import { getBoxColors, getThemedInputProps, inputStyles } from './input-styles';

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
  /** Outlines the field. Set it only if the caller shows the error message itself. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const length = countCodePoints(normalizeParagraphs(text));

  return (
    <Caption color={length > limit ? 'danger' : 'secondary'}>
      {t('field.counter', { length, limit })}
    </Caption>
  );
}

export function TextField({
  label,
  optional,
  error,
  hint,
  containerStyle,
  characterLimit,
  isInvalid = Boolean(error),
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const fieldRef = useRef<View>(null);
  const reportFocusedField = useFocusedFieldReporter();
  const [isFocused, setIsFocused] = useState(false);
  const isLocked = useIsInputLocked();

  return (
    <FieldLayout
      ref={fieldRef}
      label={label}
      optional={optional}
      error={error}
      hint={hint}
      containerStyle={containerStyle}
      counter={
        characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value} limit={characterLimit} />
        )
      }
    >
      <TextInput
        aria-label={label}
        readOnly={isLocked}
        accessibilityHint={error ?? hint}
        // The keyboard stays open while Return moves to the next field.
        submitBehavior={
          inputProps.returnKeyType === 'next' ? 'submit' : undefined
        }
        {...getThemedInputProps(theme)}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          reportFocusedField(fieldRef.current);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          reportFocusedField(null);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          inputStyles.text,
          inputProps.multiline && styles.multiline,
          getBoxColors(theme, { isFocused, isInvalid }),
          { color: theme.colors.text },
          style,
        ]}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 104,
    maxHeight: 180,
    paddingTop: spacing.md,
    lineHeight: typography.regular.lineHeight,
    textAlignVertical: 'top',
  },
});
