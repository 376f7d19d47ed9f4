import type { Error as ErrorBody, ErrorCode } from '../../types/api';

/** Failures for which no response arrived. */
type TransportErrorCode = 'network' | 'timeout' | 'cancelled';

export type ApiErrorCode = ErrorCode | TransportErrorCode;

/** A plain object, so that it can be kept in the store. */
export interface ApiError extends Pick<ErrorBody, 'fieldErrors' | 'rowErrors'> {
  code: ApiErrorCode;
  /** The HTTP status, if a response arrived. */
  status?: number;
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

const errorCodesByStatus: Partial<Record<number, ErrorCode>> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  413: 'body_too_large',
  429: 'rate_limited',
};

function hasErrorCode(value: unknown): value is { code: unknown } {
  return typeof value === 'object' && value !== null && 'code' in value;
}

/** Uses `status` alone when `body` is not the API's error object, as from a proxy. */
export function createResponseError(status: number, body?: unknown): ApiError {
  if (status >= 500) {
    return { code: 'internal', status };
  }
  if (!hasErrorCode(body)) {
    return { code: errorCodesByStatus[status] ?? 'internal', status };
  }
  const { code, fieldErrors, rowErrors } = body as ErrorBody;
  return { code, status, fieldErrors, rowErrors };
}

/** Narrows a caught value or a query's `error`. Any other exception becomes `internal`. */
export function toApiError(error: unknown): ApiError {
  return hasErrorCode(error) && !('message' in error)
    ? (error as ApiError)
    : { code: 'internal' };
}

export function isConnectionError(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'network' || code === 'timeout';
}

/** The server may have applied the call: no response arrived, or the server or a proxy failed. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isConnectionError(error) || (toApiError(error).status ?? 0) >= 500;
}

/** The resource does not exist or belongs to another user, so a retry cannot succeed. */
export function isAccessError(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'forbidden' || code === 'not_found';
}
