import { api } from '@/services/api';
import type { StartAppListening } from '@/services/store/types';

import { sessionEnded, userRefreshed } from './sessionSlice';

export function addSessionListeners(startListening: StartAppListening): void {
  startListening({
    matcher: api.endpoints.getSession.matchFulfilled,
    effect: (action, { dispatch }) => {
      dispatch(userRefreshed(action.payload.user));
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(api.util.resetApiState());
      await extra.tokens.deleteToken();
    },
  });
}
