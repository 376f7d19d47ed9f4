import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isConnectionError,
  isOutcomeUnknown,
  toApiError,
  type ApiError,
} from '../services/api/api-error';
import { useErrorText } from './useErrorText';
import { useIsOnline } from './useIsOnline';

/** What an RTK Query mutation resolves to. */
export interface CallResult<Data = unknown> {
  data?: Data;
  error?: unknown;
}

interface ServerCallOptions<Data> {
  /**
   * Whether the server's latest data shows the call's effect. It is read only
   * after a call whose outcome is unknown, and turns that call into a success.
   */
  isApplied?: boolean;
  /** Whether the call's dialog or sheet is open. Its error is cleared when it closes, for any reason. */
  isOpen?: boolean;
  /** Runs once the screen is unlocked, so it may navigate. `data` is undefined after a lost response. */
  onSuccess?: (data: Data | undefined) => void;
  /** Runs once the screen is unlocked, so it may focus a field. */
  onError?: (error: ApiError) => void;
}

interface CallState<Data> {
  isRunning?: boolean;
  success?: { data?: Data };
  error?: ApiError;
  /** Set by a call that may have been applied. A failed retry keeps it, since the first call may still have succeeded. */
  isUnconfirmed?: boolean;
}

/**
 * Tracks a call that changes data on the server. Pass `isRunning` to `isLocked`
 * of the screen or sheet. The component must stay mounted until `onSuccess`.
 */
export function useServerCall<Data = unknown>({
  isApplied = false,
  isOpen = true,
  onSuccess,
  onError,
}: ServerCallOptions<Data> = {}) {
  const { t } = useTranslation('errors');
  const { getErrorText } = useErrorText();
  const isOnline = useIsOnline();
  const [state, setState] = useState<CallState<Data>>({});
  const { isRunning = false, isUnconfirmed = false, success, error } = state;

  if (isUnconfirmed && isApplied && !isRunning) {
    setState({ success: {} });
  } else if (error && !isOpen) {
    setState({ isUnconfirmed });
  }

  const reportOutcome = useEffectEvent(() => {
    if (success) {
      onSuccess?.(success.data);
    } else if (error) {
      onError?.(error);
    }
  });
  useEffect(() => reportOutcome(), [success, error]);

  async function runCall(send: () => Promise<CallResult<Data> | void>) {
    setState({ isRunning: true, isUnconfirmed });
    const result = await send().catch((cause: unknown) => ({
      data: undefined,
      error: cause,
    }));
    if (!result?.error) {
      setState({ success: { data: result?.data } });
      return;
    }
    const apiError = toApiError(result.error);
    setState({
      error: apiError,
      isUnconfirmed: isUnconfirmed || (isOnline && isOutcomeUnknown(apiError)),
    });
  }

  const isResponseLost = isUnconfirmed && isConnectionError(error);
  return {
    /** Return its promise from a button's `onPress`. `send` may resolve to an `error` or reject. */
    runCall,
    isRunning,
    isUnconfirmed,
    error,
    errorText:
      error && (isResponseLost ? t('responseLost') : getErrorText(error)),
    clearError: () => setState(current => ({ ...current, error: undefined })),
  };
}
