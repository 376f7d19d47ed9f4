import type { Event } from '../types/api';
import {
  baseApi,
  createRequestTag,
  institutionTags,
  requestListTags,
  tagTypes,
} from './api';
import type { AppDispatch } from './store';

export const COALESCING_WINDOW_MS = 500;

type Tag = (typeof tagTypes)[number] | ReturnType<typeof createRequestTag>;

export function listEventTags({ type, requestId }: Event): readonly Tag[] {
  switch (type) {
    // Any event may have been missed before this connection.
    case 'ready':
      return tagTypes;
    case 'push':
    case 'request_changed':
      return [
        ...requestListTags,
        requestId ? createRequestTag(requestId) : 'Request',
      ];
    case 'institutions_changed':
      return institutionTags;
    case 'user_changed':
      return ['User'];
    default:
      return [];
  }
}

/** Invalidates the first tags at once, and those that follow at most once per window. */
export function createTagInvalidator(dispatch: AppDispatch) {
  let pendingTags: Tag[] = [];
  let windowTimer: ReturnType<typeof setTimeout> | undefined;

  function flushTags() {
    windowTimer = undefined;
    if (pendingTags.length > 0) {
      dispatch(baseApi.util.invalidateTags(pendingTags));
      pendingTags = [];
      windowTimer = setTimeout(flushTags, COALESCING_WINDOW_MS);
    }
  }

  return {
    invalidateTags(tags: readonly Tag[]) {
      pendingTags.push(...tags);
      if (windowTimer === undefined) {
        flushTags();
      }
    },
    cancel: () => clearTimeout(windowTimer),
  };
}
