import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { createRootReducer } from './rootReducer';
import type { ThunkExtra } from './thunkExtra';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;

export interface StoreApi {
  dispatch: AppDispatch;
  getState: () => RootState;
  extra: ThunkExtra;
}
