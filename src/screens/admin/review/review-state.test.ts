import { getReviewState } from './review-state';

test.each([
  ['pending', 'requester', null, 'unassigned'],
  ['in_review', 'requester', 'admin', 'assignedToMe'],
  ['in_review', 'requester', 'otherAdmin', 'assignedToOther'],
  ['pending', 'admin', null, 'ownRequest'],
  ['in_review', 'admin', 'otherAdmin', 'ownRequest'],
  ['withdrawn', 'requester', null, 'withdrawn'],
  ['approved', 'requester', 'admin', 'decided'],
  ['rejected', 'admin', 'otherAdmin', 'decided'],
] as const)(
  '%s, from %s and assigned to %s, is %s',
  (status, userId, assignedAdminId, expectedState) => {
    expect(getReviewState({ status, userId, assignedAdminId }, 'admin')).toBe(
      expectedState,
    );
  },
);
