import type { RequestDetail } from '../../../types/api';

/** What a request means to the admin who is looking at it. */
export type ReviewState =
  | 'unassigned'
  | 'assignedToMe'
  | 'assignedToOther'
  | 'ownRequest'
  | 'withdrawn'
  | 'decided';

export function getReviewState(
  {
    status,
    userId,
    assignedAdminId,
  }: Pick<RequestDetail, 'status' | 'userId' | 'assignedAdminId'>,
  adminId: string,
): ReviewState {
  if (status === 'approved' || status === 'rejected') {
    return 'decided';
  }
  if (status === 'withdrawn') {
    return 'withdrawn';
  }
  if (userId === adminId) {
    return 'ownRequest';
  }
  if (status === 'pending') {
    return 'unassigned';
  }
  return assignedAdminId === adminId ? 'assignedToMe' : 'assignedToOther';
}

export function findRecallEvent({ auditEvents }: RequestDetail) {
  return auditEvents.find(({ action }) => action === 'recalled');
}
