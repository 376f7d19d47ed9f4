import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Maps the field's error code to the text that the user sees. */
  translateError: (code: string) => string;
}

/**
 * Subscribes to one form field, so a keystroke re-renders only this component.
 * The form's `setFocus(name)` focuses it.
 */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  translateError,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message;

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      error={errorCode ? translateError(errorCode) : error}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
