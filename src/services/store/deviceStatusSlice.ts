import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState: { isOnline: true, isForeground: true, companyDate: '' },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    companyDateChanged(state, action: PayloadAction<string>) {
      state.companyDate = action.payload;
    },
  },
  selectors: {
    selectCompanyDate: state => state.companyDate,
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
  },
});

export const { companyDateChanged, connectivityChanged, foregroundChanged } =
  deviceStatusSlice.actions;
export const { selectCompanyDate, selectIsOnline, selectIsForeground } =
  deviceStatusSlice.selectors;
