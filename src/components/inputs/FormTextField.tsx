import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useErrorText } from '../../hooks';
import type { FieldErrorCode } from '../../types/api';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'ref' | 'error' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Replaces the generic texts of these error codes. */
  errorTexts?: Partial<Record<FieldErrorCode, string>>;
}

/**
 * Subscribes to one form field, so a keystroke re-renders only this component.
 * The form's `setFocus(name)` focuses it.
 */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorTexts,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { getFieldErrorText } = useErrorText();
  const code = fieldState.error?.message as FieldErrorCode | undefined;

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      error={code && (errorTexts?.[code] ?? getFieldErrorText(code))}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
