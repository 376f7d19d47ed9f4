import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import {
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
  const store = useAppStore();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const { getErrorText, getFieldErrorText } = useErrorText();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  // A failure no longer describes a draft that the user has left this step to change.
  useFocusEffect(useCallback(() => () => setFailure(undefined), []));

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

  async function submitRequest() {
    Keyboard.dismiss();
    setFailure(undefined);
    setIsSubmitting(true);
    const result = await attemptSubmission();
    setIsSubmitting(false);
    setFailure(result);
    if (result) {
      haptics.triggerFeedback('error');
    }
  }

  function getFailureText(cause: Failure): string | undefined {
    if (cause.code === 'offline') {
      return isOnline ? undefined : t('review.offline');
    }
    if (cause.code === 'upload_incomplete') {
      return t('validation.uploadIncomplete');
    }
    const fieldCode = Object.values(cause.fieldErrors ?? {}).find(code =>
      SELF_EXPLANATORY_CODES.includes(code),
    );
    return fieldCode ? getFieldErrorText(fieldCode) : getErrorText(cause);
  }

  return {
    submitRequest,
    isSubmitting,
    failureText: failure && getFailureText(failure),
  };
}
