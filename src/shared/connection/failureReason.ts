import type { RouterFailureReason } from '@/services/api';
import { hasErrorCode } from '@/services/api/errors';

/** Returns the `reason` of a `router_unreachable` error, or undefined for any other error. */
export function getFailureReason(error: unknown): RouterFailureReason | undefined {
  if (!hasErrorCode(error, 'router_unreachable')) return undefined;
  return error.details.reason as RouterFailureReason;
}
