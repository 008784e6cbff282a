import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Queue } from './types';

export interface QueueState {
  /** Always equal to the stored queue. Null while that cannot be read. */
  stored: Queue | null;
  isReplaying: boolean;
}

const initialState: QueueState = { stored: null, isReplaying: false };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueStored(state, action: PayloadAction<Queue>) {
      state.stored = action.payload;
    },
    replayingChanged(state, action: PayloadAction<boolean>) {
      state.isReplaying = action.payload;
    },
  },
});

export const { queueStored, replayingChanged } = queueSlice.actions;
