import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../services/api/api-error';
import type { FieldErrorCode } from '../types/api';

/** The app's own text for each error code. A code from a newer server gets the generic text. */
export function useErrorText() {
  const { t } = useTranslation(['errors', 'newRequest']);
  return useMemo(
    () => ({
      /** `error` is an `ApiError` or any caught value. */
      getErrorText: (error: unknown): string =>
        t([`codes.${toApiError(error).code}`, 'codes.internal']),
      /** With `maxLength`, the text of `too_long` states it. */
      getFieldErrorText: (code: FieldErrorCode, maxLength?: number): string =>
        code === 'too_long' && maxLength
          ? t('newRequest:tooLong', { limit: maxLength })
          : t([`fields.${code}`, 'fields.invalid']),
    }),
    [t],
  );
}
