import type { AuditEvent } from '../../types/api';

export interface TimelineEntry {
  /** The latest event of the entry. */
  event: AuditEvent;
  eventCount: number;
}

/** Merges consecutive `email_sent` events, since one approval causes up to 20. */
export function listTimelineEntries(
  auditEvents: AuditEvent[],
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const event of auditEvents) {
    const previous = entries.at(-1);
    if (
      previous?.event.action === 'email_sent' &&
      event.action === 'email_sent'
    ) {
      previous.event = event;
      previous.eventCount += 1;
    } else {
      entries.push({ event, eventCount: 1 });
    }
  }
  return entries;
}
