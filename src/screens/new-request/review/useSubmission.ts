import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  useErrorText,
  useIsOnline,
  useServerCall,
  useServices,
} from '../../../hooks';
import { selectUnlistedNames } from '../../../redux/draft/draft-slice';
import {
  getFieldErrors,
  submitDraft,
  type SubmitFailure,
} from '../../../redux/draft/submit-thunk';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import type { FieldErrorCode } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { findFieldError, userMessageSchema } from '../../../utils/schemas';
import { useHousehold } from '../household/useHousehold';

/** `useServerCall` passes any object with a `code` through as its `error`, so that is one of these. */
type Failure = SubmitFailure | { code: 'offline' };

/** The codes whose text makes sense away from its field. */
const SELF_EXPLANATORY_CODES: FieldErrorCode[] = [
  'too_early',
  'too_late',
  'inactive',
  'missing',
];

/** `hasValidationError` is true while the Review step shows something that the server would reject. */
export function useSubmission(hasValidationError: boolean) {
  const { t } = useTranslation('newRequest');
  const navigation = useNavigation();
  const store = useAppStore();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const { getFieldErrorText } = useErrorText();
  // No `onSuccess`: the store records the outcome, and `NewRequestNavigator` then shows `OutcomeScreen`.
  const { runCall, isRunning, error, errorText, clearError } = useServerCall({
    onError: () => haptics.triggerFeedback('error'),
  });

  const serverErrors = useServerFieldErrors(getFieldErrors(error));

  // The user may change the draft on another step, so `error` is cleared when this one loses the focus.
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
    serverErrors,
    failureText: error && getFailureText(error),
  };
}

/** The server's `fieldErrors` as one message for each card of the Review step, which names the person or institution. */
function useServerFieldErrors(fieldErrors: Record<string, FieldErrorCode>) {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const { memberNames, getNameErrorText } = useHousehold();
  const institutions = useAppSelector(state => state.draft.institutions);
  const unlistedNames = useAppSelector(selectUnlistedNames);

  const getInstitutionName = (institutionId: string | undefined) =>
    institutions.find(({ id }) => id === institutionId)?.name;
  const prefixNames = (names: (string | undefined)[], message: string) =>
    joinIsolated([joinIsolated(names), message], ': ');

  const messages: {
    endDate?: string;
    household?: string;
    institutions?: string;
  } = {};
  for (const [path, code] of Object.entries(fieldErrors)) {
    const [field, key, memberField, memberKey] = path.split('.');
    const message = getFieldErrorText(code);
    if (field === 'endDate') {
      messages.endDate =
        code === 'too_early' || code === 'too_late'
          ? t(`date.end.${code}`)
          : message;
    } else if (field === 'householdMembers' && memberField === 'fullName') {
      messages.household ??= prefixNames(
        [memberNames[Number(key)]],
        getNameErrorText(code),
      );
    } else if (field === 'householdMembers') {
      messages.institutions ??= prefixNames(
        [getInstitutionName(memberKey), memberNames[Number(key)]],
        message,
      );
    } else if (field === 'householdOnlyInstitutionIds') {
      messages.institutions ??= prefixNames(
        [getInstitutionName(key)],
        t('household.customerRequired'),
      );
    } else if (field === 'customerReferences') {
      messages.institutions ??= prefixNames([getInstitutionName(key)], message);
    } else if (field === 'unlistedInstitutionNames') {
      messages.institutions ??= prefixNames(
        [unlistedNames[Number(key)]],
        message,
      );
    }
  }
  return messages;
}
