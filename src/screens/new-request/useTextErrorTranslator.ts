import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import type { FieldErrorCode } from '../../types/api';

/** Returns the translator for the errors of a text field that takes `maxLength` characters. */
export function useTextErrorTranslator(maxLength: number) {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();

  return (code: string): string =>
    code === 'too_long'
      ? t('tooLong', { limit: maxLength })
      : getFieldErrorText(code as FieldErrorCode);
}
