import type {
  MoveMembership,
  MoveNotification,
  NoticePerson,
  Notification,
  Progress,
  Request,
  RequestDetail,
  UnlistedNotice,
} from '../types/api';

export type MoveFields = Pick<
  Request,
  'currentAddress' | 'newAddress' | 'effectiveDate' | 'endDate'
>;

/** One institution of an approved move. */
export type MoveRow = MoveNotification | UnlistedNotice;

export function isUnlisted(row: MoveRow): row is UnlistedNotice {
  return !('institutionId' in row);
}

/** A request that an earlier release cached has no `moveId`. */
export function isSameMove(first: Request, second: Request): boolean {
  return (first.moveId ?? first.id) === (second.moveId ?? second.id);
}

/** Reports whether `request` is approved, and neither replaced nor cancelled. */
export function isInEffect({
  status,
  cancelledAt,
  replacedByRequestId,
}: Request): boolean {
  return status === 'approved' && !cancelledAt && !replacedByRequestId;
}

function inferProgress({
  institutionResponse,
  status,
}: Notification): Progress {
  if (institutionResponse === 'updated') {
    return 'done';
  }
  return institutionResponse || status === 'failed' ? 'needs_you' : 'waiting';
}

/** The current notice to each institution of the move. A detail that an earlier release cached has only its own notices. */
export function listMoveNotices(request: RequestDetail): MoveNotification[] {
  return (
    request.moveNotifications ??
    request.institutions.flatMap(({ id, name, category, referenceLabel }) =>
      request.notifications
        .filter(({ institutionId }) => institutionId === id)
        .map(notification => ({
          ...notification,
          institutionName: name,
          institutionCategory: category,
          customerReference: request.customerReferences?.[id] ?? null,
          referenceLabel: referenceLabel ?? '',
          progress: inferProgress(notification),
          reissuesLeft: 0,
        })),
    )
  );
}

export function listMoveRows(request: RequestDetail): MoveRow[] {
  return [...listMoveNotices(request), ...(request.unlistedNotices ?? [])];
}

/** The requester is first, if named. A notice that an earlier release cached names only the requester, with an empty `fullName`. */
export function listNoticePeople({
  people,
  customerReference,
}: MoveNotification): NoticePerson[] {
  return people?.length
    ? people
    : [{ fullName: '', isRequester: true, customerReference }];
}

export function listNoticeMemberNames(notice: MoveNotification): string[] {
  return listNoticePeople(notice)
    .filter(({ isRequester }) => !isRequester)
    .map(({ fullName }) => fullName);
}

export function groupByProgress(
  notices: MoveRow[],
): Record<Progress, MoveRow[]> {
  const filterNotices = (progress: Progress) =>
    notices.filter(notice => notice.progress === progress);
  return {
    needs_you: filterNotices('needs_you'),
    waiting: filterNotices('waiting'),
    done: filterNotices('done'),
    closed: filterNotices('closed'),
  };
}

/** The notices that a correction or a cancellation of the move would follow. */
export function listOpenNotices(request: RequestDetail): MoveNotification[] {
  return listMoveNotices(request).filter(
    ({ progress }) => progress !== 'closed',
  );
}

export function getNoticeInstitution(row: MoveRow) {
  const category = isUnlisted(row) ? undefined : row.institutionCategory;
  return { name: row.institutionName, category };
}

/** Returns what has ended the effect of `request`, if anything has. */
export function getMoveEnding({
  isRecalled,
  cancelledAt,
  replacedByRequestId,
}: MoveMembership) {
  if (cancelledAt) {
    return isRecalled ? 'recalled' : 'cancelled';
  }
  return replacedByRequestId ? 'replaced' : undefined;
}
