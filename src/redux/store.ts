import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from './api';
import type { Storages } from './persistence';
import { createRootReducer } from './root-reducer';
import type { ThunkExtra } from './thunk-extra';

export function createStore(storages: Storages, extraArgument: ThunkExtra) {
  return configureStore({
    reducer: createRootReducer(storages),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse the whole state, with thousands of institutions, on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
