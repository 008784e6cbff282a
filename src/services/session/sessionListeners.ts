import { api } from '@/services/api';
import { reportFailure } from '@/services/store/reportFailure';
import type { StartAppListening } from '@/services/store/types';

import { sessionEnded, userRefreshed } from './sessionSlice';

export function addSessionListeners(startListening: StartAppListening): void {
  startListening({
    matcher: api.endpoints.getSession.matchFulfilled,
    effect: ({ payload: { user } }, { dispatch, getState }) => {
      // The cache may hold records that the new role cannot read. It is reset first, because a reset
      // also drops the subscriptions that `userRefreshed` starts.
      if (user.role !== getState().session.user?.role) dispatch(api.util.resetApiState());
      dispatch(userRefreshed(user));
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(api.util.resetApiState());
      await Promise.all([extra.tokens.deleteToken(), extra.device.files.clearCache?.()]).catch(
        reportFailure(extra.device),
      );
    },
  });
}
