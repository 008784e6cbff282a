import type { ErrorResponse } from './generated';

/** Failures that the app detects itself. `invalid_response` is an answer that is not Sambung's. */
export type TransportErrorCode = 'network_error' | 'timeout' | 'invalid_response';
export type ErrorCode = ErrorResponse['code'] | TransportErrorCode;

export interface ApiError {
  /** The HTTP status of the server's refusal, or null for a transport error. */
  status: number | null;
  code: ErrorCode;
  fieldErrors: Record<string, string>;
  /** Further members of the response, such as `reason` or `retryAfterSec`. */
  details: Record<string, string | number>;
}

export function createTransportError(code: TransportErrorCode): ApiError {
  return { status: null, code, fieldErrors: {}, details: {} };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'fieldErrors' in error;
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return isApiError(error) && error.code === code;
}

export function isTransportError(error: unknown): boolean {
  return isApiError(error) && error.status === null;
}
