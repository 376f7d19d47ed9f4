import type { AuditAction, AuditEvent } from '../../types/api';

export interface TimelineEntry {
  /** The latest event of the entry. */
  event: AuditEvent;
  eventCount: number;
}

const MERGED_ACTIONS: AuditAction[] = ['email_sent', 'cancellation_sent'];

/** Merges consecutive sent emails of one kind, since an approval or a cancellation causes one per institution. */
export function listTimelineEntries(
  auditEvents: AuditEvent[],
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const event of auditEvents) {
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
