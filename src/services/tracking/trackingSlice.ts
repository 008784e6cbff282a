import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationPingCreate } from '@/services/api';
import type { LocationAccess } from '@/services/device/location';
import { sessionStarted } from '@/services/session/sessionSlice';

/** Over 16 hours at the shortest interval, and about 300,000 characters of JSON. */
export const MAX_BUFFERED_PING_COUNT = 2_000;

export interface TrackingGap {
  startAt: string;
  endAt: string;
}

/** Every time in it is on the phone's clock. */
export interface SamplingState {
  /** The nominal timestamp of the last ping, from which the next one is due. */
  lastPingTime: number | null;
  /** When the last position of any accuracy was taken. */
  lastPositionAt: string | null;
  /** The last gap that the user has not dismissed. */
  gap: TrackingGap | null;
}

export interface TrackingState extends SamplingState {
  /** The owner of `pings`, which survive a sign-out until another user signs in. */
  userId: string | null;
  /** Oldest first. */
  pings: LocationPingCreate[];
  access: LocationAccess | null;
  hasStartFailed: boolean;
}

interface Samples extends SamplingState {
  userId: string;
  pings: LocationPingCreate[];
}

const initialSampling: SamplingState = { lastPingTime: null, lastPositionAt: null, gap: null };
const initialState: TrackingState = {
  ...initialSampling,
  userId: null,
  pings: [],
  access: null,
  hasStartFailed: false,
};

/** Persisted under its own key, so that tracking data never delays a write of the queue. */
export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    accessChanged(state, action: PayloadAction<LocationAccess>) {
      state.access = action.payload;
      // A pause that a permission explains is not a gap.
      state.lastPositionAt = null;
    },
    positionsSampled(state, { payload }: PayloadAction<Samples>) {
      const pings = [...state.pings, ...payload.pings].slice(-MAX_BUFFERED_PING_COUNT);
      return { ...state, ...payload, pings };
    },
    /** The payload lists the `at` of each ping to remove. */
    pingsSettled(state, action: PayloadAction<string[]>) {
      const settledTimes = new Set(action.payload);
      state.pings = state.pings.filter(ping => !settledTimes.has(ping.at));
    },
    trackingStartSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStartFailed = action.payload.hasFailed;
    },
    trackingStopped(state) {
      Object.assign(state, initialSampling, { hasStartFailed: false });
    },
    gapDismissed(state) {
      state.gap = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, (state, action) =>
      state.userId === action.payload.id ? state : { ...initialState, access: state.access },
    ),
  selectors: {
    selectLocationAccess: state => state.access,
    selectBufferedPings: state => state.pings,
    selectTrackingGap: state => state.gap,
    selectHasStartFailed: state => state.hasStartFailed,
  },
});

export const {
  accessChanged,
  gapDismissed,
  pingsSettled,
  positionsSampled,
  trackingStartSettled,
  trackingStopped,
} = trackingSlice.actions;
export const {
  selectBufferedPings,
  selectHasStartFailed,
  selectLocationAccess,
  selectTrackingGap,
} = trackingSlice.selectors;
