import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The fraction sent of each running upload, from 0 to 1, by upload ID. */
const initialState: Record<string, number> = {};

export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState,
  reducers: {
    uploadProgressed(state, { payload }: PayloadAction<{ uploadId: string; fraction: number }>) {
      state[payload.uploadId] = payload.fraction;
    },
    uploadEnded(state, { payload: uploadId }: PayloadAction<string>) {
      delete state[uploadId];
    },
  },
  selectors: {
    selectUploadedFraction: (state, uploadId: string) => state[uploadId] ?? 0,
  },
});

export const { uploadProgressed, uploadEnded } = uploadProgressSlice.actions;
export const { selectUploadedFraction } = uploadProgressSlice.selectors;
