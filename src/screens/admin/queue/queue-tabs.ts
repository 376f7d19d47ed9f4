import type { QueueCounts, RequestStatus } from '../../../types/api';

export const countKeysByStatus = {
  pending: 'pending',
  in_review: 'inReview',
  approved: 'approved',
  rejected: 'rejected',
} as const satisfies Partial<Record<RequestStatus, keyof QueueCounts>>;

/** A status that has a tab. It is also the tab's route name. */
export type QueueStatus = keyof typeof countKeysByStatus;

export const queueStatuses = Object.keys(countKeysByStatus) as QueueStatus[];
