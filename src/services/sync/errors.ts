import type { ApiError, ErrorCode } from '@/services/api/errors';

export type QueueErrorCode =
  | 'action_already_sent'
  | 'earlier_action_not_sent'
  | 'photo_missing'
  | 'queue_full'
  | 'queue_unreadable'
  | 'queue_write_failed'
  | 'stopped_by_user'
  | 'unknown';

export type ActionErrorCode = ErrorCode | QueueErrorCode;

/** Has the shape of an `ApiError`, so that screens show both in the same way. */
export type ActionError = Omit<ApiError, 'code'> & { code: ActionErrorCode };

/** These say nothing about the action itself: the same request can succeed later. */
const TEMPORARY_CLIENT_STATUSES = [401, 408, 429];

export function createQueueError(code: QueueErrorCode): ActionError {
  return { status: null, code, fieldErrors: {}, details: {} };
}

/** Returns an action's last error in the form that `getErrorMessage` takes. */
export function getActionError(action: {
  errorCode: ActionErrorCode | null;
  errorDetails?: ActionError['details'];
}): ActionError | null {
  const { errorCode: code, errorDetails: details = {} } = action;
  return code && { status: null, code, fieldErrors: {}, details };
}

/** True for a business refusal, which no further attempt would change. */
export function isRefusal({ status, code }: ActionError): boolean {
  if (code === 'photo_missing') return true;
  if (status === null || code === 'account_disabled') return false;
  return status >= 400 && status < 500 && !TEMPORARY_CLIENT_STATUSES.includes(status);
}
