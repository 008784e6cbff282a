import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserResponse } from '@/services/api/generated';

export type SessionEndReason = 'signed_out' | 'session_expired' | 'account_disabled';

export interface SessionState {
  user: UserResponse | null;
  endReason: SessionEndReason | null;
  /** Distinguishes a late response of an earlier session from one of the current session. */
  signInCount: number;
}

const initialState: SessionState = { user: null, endReason: null, signInCount: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<UserResponse>) {
      return { user: action.payload, endReason: null, signInCount: state.signInCount + 1 };
    },
    userRefreshed(state, action: PayloadAction<UserResponse>) {
      if (state.user?.id === action.payload.id) state.user = action.payload;
    },
    sessionEnded(state, action: PayloadAction<SessionEndReason>) {
      if (!state.user) return;
      state.user = null;
      state.endReason = action.payload;
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectUserId: state => state.user?.id,
    selectSessionEndReason: state => state.endReason,
  },
});

export const { sessionStarted, userRefreshed, sessionEnded } = sessionSlice.actions;
export const { selectUser, selectUserId, selectSessionEndReason } = sessionSlice.selectors;
