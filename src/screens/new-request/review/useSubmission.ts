import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerCall } from '../../../hooks/useServerCall';
import { useServices } from '../../../hooks/useServices';
import {
  getFieldErrors,
  submitDraft,
  type SubmitFailure,
} from '../../../redux/draft/submit-thunk';
import { useAppStore } from '../../../redux/hooks';
import type { FieldErrorCode } from '../../../types/api';
import { findFieldError, userMessageSchema } from '../../../utils/schemas';

type Failure = SubmitFailure | { code: 'offline' };

/** The codes whose text makes sense away from its field. */
const SELF_EXPLANATORY_CODES: FieldErrorCode[] = [
  'too_early',
  'too_late',
  'inactive',
  'missing',
];

/** `hasValidationError` is true while the Review step shows something that the server would refuse. */
export function useSubmission(hasValidationError: boolean) {
  const { t } = useTranslation('newRequest');
  const navigation = useNavigation();
  const store = useAppStore();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const { getFieldErrorText } = useErrorText();
  // A success, also one that is learned late, replaces the form with its outcome.
  const { runCall, isRunning, error, errorText, clearError } = useServerCall({
    onError: () => haptics.triggerFeedback('error'),
  });

  // A failure no longer describes a draft that the user has left this step to change.
  useEffect(
    () => navigation.addListener('blur', clearError),
    [clearError, navigation],
  );

  async function attemptSubmission(): Promise<Failure | undefined> {
    const { userMessage } = store.getState().draft;
    if (!isOnline) {
      return { code: 'offline' };
    }
    if (hasValidationError || findFieldError(userMessageSchema, userMessage)) {
      return { code: 'validation_failed' };
    }
    return store.dispatch(submitDraft());
  }

  function submitRequest() {
    Keyboard.dismiss();
    return runCall(async () => ({ error: await attemptSubmission() }));
  }

  function getFailureText(cause: Failure): string | undefined {
    if (cause.code === 'offline') {
      return isOnline ? undefined : t('review.offline');
    }
    if (cause.code === 'upload_incomplete') {
      return t('validation.uploadIncomplete');
    }
    // The texts of `too_early` and `too_late` give the range of the effective date, not of `endDate`.
    const [, fieldCode] =
      Object.entries(cause.fieldErrors ?? {}).find(
        ([path, code]) =>
          path !== 'endDate' && SELF_EXPLANATORY_CODES.includes(code),
      ) ?? [];
    return fieldCode ? getFieldErrorText(fieldCode) : errorText;
  }

  return {
    submitRequest,
    isSubmitting: isRunning,
    fieldErrors: getFieldErrors(error),
    failureText: error && getFailureText(error),
  };
}
