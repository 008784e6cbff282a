import type { AppThunk } from './types';

/** Resolves to null when there is no token, or while the secure store is locked. */
export function readToken(): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, { tokens }) => tokens.getToken().catch(() => null);
}
