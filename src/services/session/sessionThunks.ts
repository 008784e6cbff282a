import { api, type LoginRequest } from '@/services/api';
import { sendRequest } from '@/services/api/http';
import type { AppThunk } from '@/services/store/types';

import { sessionEnded, sessionStarted } from './sessionSlice';

/** Rejects with the server's `ApiError`. The call is untracked, to keep the token out of Redux. */
export function signIn(credentials: LoginRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens }) => {
    const { token, user } = await dispatch(
      api.endpoints.logIn.initiate({ loginRequest: credentials }, { track: false }),
    ).unwrap();
    await tokens.setToken(token);
    dispatch(sessionStarted(user));
  };
}

/** Signs out at once. Offline, the server's session is left to expire. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, tokens }) => {
    const token = await tokens.getToken().catch(() => null);
    dispatch(sessionEnded('signed_out'));
    const connection = { fetch: device.fetch, serverUrl: getState().preferences.serverUrl, token };
    await sendRequest(connection, { url: '/auth/logout', method: 'POST' });
  };
}
