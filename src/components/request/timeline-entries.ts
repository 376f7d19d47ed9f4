import type { AccessEntry, AuditAction, AuditEvent } from '../../types/api';

export const MARKER_SIZE = 22;

/** An audit event, or the access log's entry for a fraud report's dismissal. */
export interface TimelineEvent extends Omit<
  AuditEvent,
  'action' | 'requestId' | 'version'
> {
  action: AuditAction | 'fraud_report_dismissed';
  version?: number;
  actorName?: string | null;
}

export interface TimelineEntry {
  /** The latest event of the entry. */
  event: TimelineEvent;
  eventCount: number;
}

const MERGED_ACTIONS: TimelineEvent['action'][] = [
  'email_sent',
  'cancellation_sent',
];

/** Keeps the order of `auditEvents`, which the server defines also for equal times. */
function insertDismissals(
  auditEvents: AuditEvent[],
  accessLog: AccessEntry[],
): TimelineEvent[] {
  const events: TimelineEvent[] = [...auditEvents];
  for (const { id, action, institutionId = null, ...entry } of accessLog) {
    if (action === 'fraud_report_dismissed') {
      const earlierCount = events.filter(
        ({ at }) => Date.parse(at) <= Date.parse(entry.at),
      ).length;
      events.splice(earlierCount, 0, {
        ...entry,
        id: String(id),
        action,
        institutionId,
        note: null,
      });
    }
  }
  return events;
}

/** Merges consecutive sent emails of one kind, since an approval or a cancellation causes one per institution. */
export function listTimelineEntries(
  auditEvents: AuditEvent[],
  accessLog: AccessEntry[] = [],
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const event of insertDismissals(auditEvents, accessLog)) {
    const previous = entries.at(-1);
    if (
      previous?.event.action === event.action &&
      MERGED_ACTIONS.includes(event.action)
    ) {
      previous.event = event;
      previous.eventCount += 1;
    } else {
      entries.push({ event, eventCount: 1 });
    }
  }
  return entries;
}
