import { createSlice } from '@reduxjs/toolkit';
import type { AddressFormat, Institution, Operator } from '../types/api';
import { referenceApi } from './api';

interface ReferenceCacheState {
  institutions?: Institution[];
  addressFormats?: AddressFormat[];
  operator?: Operator;
}

const initialState: ReferenceCacheState = {};
const { listInstitutions, listAddressFormats, getOperator } =
  referenceApi.endpoints;

/** What the form and Help need offline. The lists are large, so they are persisted apart from the requests. */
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
      })
      .addMatcher(getOperator.matchFulfilled, (state, action) => {
        state.operator = action.payload;
      }),
});
