import { combineReducers } from '@reduxjs/toolkit';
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

export function createRootReducer(storages: Storages) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    claim: claimSlice.reducer,
    network: networkSlice.reducer,
    settings: persistSlice('settings', storages.device, settingsSlice.reducer),
    signIn: persistSlice('signIn', storages.device, signInSlice.reducer),
    session: persistSlice('session', storages.user, sessionSlice.reducer, {
      whitelist: ['user'],
    }),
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
