import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../services/api/api-client';
import type { Services } from '../services/services';
import { baseApi } from './api';
import { claimSlice } from './claim-slice';
import { draftSlice } from './draft/draft-slice';
import { transferSlice } from './draft/transfer-slice';
import { networkSlice } from './network-slice';
import { persistSlice, type Storages } from './persistence';
import { referenceCacheSlice } from './reference-cache-slice';
import { requestCacheSlice } from './request-cache-slice';
import { sessionSlice } from './session-slice';
import { settingsSlice } from './settings-slice';
import { signInSlice } from './sign-in-slice';

/** The third argument of every thunk. */
export interface ThunkExtra {
  services: Services;
  client: ApiClient;
}

function createRootReducer(storages: Storages) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    claim: claimSlice.reducer,
    network: networkSlice.reducer,
    settings: persistSlice('settings', storages.device, settingsSlice.reducer),
    signIn: persistSlice('signIn', storages.device, signInSlice.reducer),
    session: persistSlice('session', storages.user, sessionSlice.reducer, [
      'user',
    ]),
    draft: persistSlice('draft', storages.user, draftSlice.reducer),
    draftTransfer: transferSlice.reducer,
    requestCache: persistSlice(
      'requestCache',
      storages.user,
      requestCacheSlice.reducer,
    ),
    referenceCache: persistSlice(
      'referenceCache',
      storages.user,
      referenceCacheSlice.reducer,
    ),
  });
}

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
