import { createSlice } from '@reduxjs/toolkit';
import type { AddressFormat, Institution } from '../types/api';
import { referenceApi } from './api';

interface ReferenceCacheState {
  institutions?: Institution[];
  addressFormats?: AddressFormat[];
}

const initialState: ReferenceCacheState = {};
const { listInstitutions, listAddressFormats } = referenceApi.endpoints;

/** The lists that the form needs offline. They are large, so they are persisted apart from the requests. */
export const referenceCacheSlice = createSlice({
  name: 'referenceCache',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(listInstitutions.matchFulfilled, (state, action) => {
        state.institutions = action.payload;
      })
      .addMatcher(listAddressFormats.matchFulfilled, (state, action) => {
        state.addressFormats = action.payload;
      }),
});
