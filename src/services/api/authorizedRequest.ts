import type { Dispatch } from '@reduxjs/toolkit';

import { type SessionState, sessionEnded } from '@/services/session/sessionSlice';
import type { PreferencesState } from '@/services/store/preferencesSlice';
import type { ThunkExtra } from '@/services/store/thunkExtra';

import { createTransportError } from './errors';
import { type ApiRequest, type ApiResult, sendRequest } from './http';

export interface StoreAccess {
  dispatch: Dispatch;
  getState: () => { session: SessionState; preferences: PreferencesState };
  extra: ThunkExtra;
}

/** Sends `request` as the signed-in user, and ends the session if the server says it has ended. */
export async function sendAuthorizedRequest(
  { dispatch, getState, extra }: StoreAccess,
  request: ApiRequest,
): Promise<ApiResult> {
  const { session, preferences } = getState();
  let token: string | null;
  try {
    token = session.user ? await extra.tokens.getToken() : null;
  } catch {
    // A locked Keychain is temporary, like a network failure, and must not sign the user out.
    return { error: createTransportError('network_error') };
  }

  const connection = { fetch: extra.device.fetch, serverUrl: preferences.serverUrl, token };
  const result = await sendRequest(connection, request);

  const code = result.error?.code;
  const isSameSession = getState().session.signInCount === session.signInCount;
  if (
    session.user &&
    isSameSession &&
    (code === 'session_expired' || code === 'account_disabled')
  ) {
    dispatch(sessionEnded(code));
  }
  return result;
}
