import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useErrorText } from '../../../hooks';
import type { FieldErrorCode } from '../../../types/api';
import {
  adminNoteSchema,
  findFieldError,
  MAX_MESSAGE_LENGTH,
  MIN_ADMIN_NOTE_LENGTH,
} from '../../../utils/schemas';

/** Validates the note that `action` requires. Its error is shown only after `validateNote`. */
export function useAdminNote(action: 'reject' | 'recall', note: string) {
  const { t } = useTranslation('admin');
  const { getFieldErrorText } = useErrorText();
  const fieldRef = useRef<TextInput>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const errorCode = findFieldError(adminNoteSchema, note);

  function getNoteErrorText(code: FieldErrorCode) {
    return code === 'required' || code === 'too_short'
      ? t(`${action}.noteTooShort`, { minLength: MIN_ADMIN_NOTE_LENGTH })
      : getFieldErrorText(code);
  }

  return {
    /** Props of the note's `TextField`. */
    noteFieldProps: {
      ref: fieldRef,
      multiline: true,
      value: note,
      characterLimit: MAX_MESSAGE_LENGTH,
      error:
        isErrorShown && errorCode ? getNoteErrorText(errorCode) : undefined,
    },
    /** Reports whether the note is valid, and focuses its field otherwise. */
    validateNote(): boolean {
      setIsErrorShown(true);
      if (errorCode) {
        fieldRef.current?.focus();
      }
      return !errorCode;
    },
    hideNoteError: () => setIsErrorShown(false),
  };
}
