import type { Event, User } from '../types/api';
import {
  baseApi,
  createRequestTag,
  institutionTags,
  refreshQueueItems,
  tagTypes,
  type TagType,
} from './api';
import type { AppThunk } from './store';

export const COALESCING_WINDOW_MS = 500;

type Tag = TagType | ReturnType<typeof createRequestTag>;

function listEventTags(event: Event, user: User): readonly Tag[] {
  switch (event.type) {
    // Any event may have been missed before this connection.
    case 'ready':
      return tagTypes;
    case 'push':
    case 'request_changed': {
      const requestTag = event.requestId
        ? createRequestTag(event.requestId)
        : 'Request';
      const isOwnRequest = user.role !== 'admin' || event.userId === user.id;
      return isOwnRequest && !event.isDetailOnly
        ? [requestTag, 'RequestList']
        : [requestTag];
    }
    case 'document_changed':
      return ['DraftDocuments'];
    case 'institutions_changed':
      return institutionTags;
    case 'user_changed':
      return ['User'];
    default:
      return [];
  }
}

function listQueueRequestIds(events: Event[]): string[] {
  const requestIds = events.flatMap(({ type, requestId, isDetailOnly }) =>
    type === 'request_changed' && requestId && !isDetailOnly ? [requestId] : [],
  );
  return [...new Set(requestIds)];
}

/** Refetches what `events` have made stale. */
export const applyEvents =
  (events: Event[]): AppThunk =>
  (dispatch, getState) => {
    const { user } = getState().session;
    if (user === null) {
      return;
    }
    dispatch(
      baseApi.util.invalidateTags(
        events.flatMap(event => listEventTags(event, user)),
      ),
    );
    const requestIds = listQueueRequestIds(events);
    if (user.role === 'admin' && requestIds.length > 0) {
      dispatch(refreshQueueItems(requestIds));
    }
  };

/** Passes the first event on at once, and those that follow at most once per window. */
export function createEventBatcher(onBatch: (events: Event[]) => void) {
  let pendingEvents: Event[] = [];
  let windowTimer: ReturnType<typeof setTimeout> | undefined;

  function flushEvents() {
    windowTimer = undefined;
    if (pendingEvents.length > 0) {
      onBatch(pendingEvents);
      pendingEvents = [];
      windowTimer = setTimeout(flushEvents, COALESCING_WINDOW_MS);
    }
  }

  return {
    addEvent(event: Event) {
      pendingEvents.push(event);
      if (windowTimer === undefined) {
        flushEvents();
      }
    },
    cancel: () => clearTimeout(windowTimer),
  };
}
