import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionStarted } from '@/services/session/sessionSlice';

const MAX_SHOWN_ID_COUNT = 100;

interface NotificationState {
  /**
   * The newest notification that a fetch has returned, or null before the session's first fetch.
   * A live message does not advance it, since older notifications may still be missing.
   */
  cursor: { afterId: string | null } | null;
  /** The latest notifications that were shown, by either route. */
  shownIds: string[];
  isPermissionDenied: boolean;
}

const initialState: NotificationState = { cursor: null, shownIds: [], isPermissionDenied: false };

export const notificationSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    cursorAdvanced(state, action: PayloadAction<string | null>) {
      state.cursor = { afterId: action.payload };
    },
    notificationsShown(state, action: PayloadAction<string[]>) {
      state.shownIds = [...state.shownIds, ...action.payload].slice(-MAX_SHOWN_ID_COUNT);
    },
    permissionChecked(state, action: PayloadAction<{ isGranted: boolean }>) {
      state.isPermissionDenied = !action.payload.isGranted;
    },
  },
  extraReducers: builder => builder.addCase(sessionStarted, () => initialState),
  selectors: { selectIsNotificationPermissionDenied: state => state.isPermissionDenied },
});

export const { cursorAdvanced, notificationsShown, permissionChecked } = notificationSlice.actions;
export const { selectIsNotificationPermissionDenied } = notificationSlice.selectors;
