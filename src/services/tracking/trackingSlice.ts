import { createSlice } from '@reduxjs/toolkit';

/** Persisted under its own key, so that tracking data never delays a write of the queue. */
export const trackingSlice = createSlice({ name: 'tracking', initialState: {}, reducers: {} });
