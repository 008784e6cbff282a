import type { RouterFailureReason } from '@/services/api';
import { hasErrorCode } from '@/services/api/errors';

/** Returns the `reason` of a `router_unreachable` error, or undefined for any other error. */
export function getFailureReason(error: unknown): RouterFailureReason | undefined {
  if (!hasErrorCode(error, 'router_unreachable')) return undefined;
  return error.details.reason as RouterFailureReason;
}

/** Returns an error whose message has the translated `reason`. Any other error is unchanged. */
export function explainRouterError(error: unknown): unknown {
  const reason = getFailureReason(error);
  if (!reason) return error;
  // i18next writes to the `details` of a nested translation, and those of `error` are frozen.
  const details = { reason };
  return { status: 504, code: 'router_unreachable_explained', fieldErrors: {}, details };
}

/** Like `request.unwrap()`, but rejects with the result of `explainRouterError`. */
export async function unwrapRouterCall<Data>(request: { unwrap: () => Promise<Data> }) {
  try {
    return await request.unwrap();
  } catch (error) {
    throw explainRouterError(error);
  }
}

/** Returns `query` with the result of `explainRouterError` as its error. */
export function explainRouterQuery<Query extends { error?: unknown }>(query: Query): Query {
  return { ...query, error: explainRouterError(query.error) };
}
