import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isAccessError } from '../services/api/api-error';
import type { LastApprovedRequest, Request, RequestDetail } from '../types/api';
import { moveApi } from './api';

export const MAX_CACHED_DETAIL_COUNT = 30;

interface RequestCacheState {
  list?: Request[];
  /** Most recently received first. */
  details: RequestDetail[];
  lastApproved?: LastApprovedRequest;
}

const initialState: RequestCacheState = { details: [] };
const { endpoints } = moveApi;

const isDetailReceived = isAnyOf(
  endpoints.getRequest.matchFulfilled,
  endpoints.submitRequest.matchFulfilled,
  endpoints.resubmitRequest.matchFulfilled,
  endpoints.withdrawRequest.matchFulfilled,
  endpoints.cancelMove.matchFulfilled,
);

/**
 * The user's own requests, for offline use. RTK Query's cache cannot serve
 * this purpose: it evicts an entry that is unused or invalidated.
 */
export const requestCacheSlice = createSlice({
  name: 'requestCache',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(endpoints.listRequests.matchFulfilled, (state, action) => {
        state.list = action.payload.pages.flatMap(page => page.items);
      })
      .addMatcher(
        endpoints.getLastApprovedRequest.matchFulfilled,
        (state, action) => {
          state.lastApproved = action.payload;
        },
      )
      .addMatcher(isDetailReceived, (state, { payload: detail }) => {
        const others = state.details.filter(({ id }) => id !== detail.id);
        state.details = [detail, ...others].slice(0, MAX_CACHED_DETAIL_COUNT);
      })
      .addMatcher(endpoints.getRequest.matchRejected, (state, action) => {
        if (isAccessError(action.payload)) {
          const requestId = action.meta.arg.originalArgs;
          state.details = state.details.filter(({ id }) => id !== requestId);
        }
      }),
});
