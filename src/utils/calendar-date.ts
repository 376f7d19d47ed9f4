import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

/** A day in the form `YYYY-MM-DD`. It has no time zone, and its text order is its time order. */
export type CalendarDate = string;

export interface CalendarDateRange {
  earliest: CalendarDate;
  latest: CalendarDate;
}

export const MAX_DAYS_IN_PAST = 90;
const MAX_DAYS_AHEAD = 180;
const MAX_TEMPORARY_YEARS = 2;
const NOON = 12;

/** Returns the day on which `instant` falls in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns local noon of `date`, since a daylight-saving change can skip the hours around midnight. */
export function toLocalNoon(date: CalendarDate): Date {
  return setHours(parseISO(date), NOON);
}

/** Returns the inclusive bounds of an effective date that is chosen at `now`. */
export function getEffectiveDateRange(now: Date): CalendarDateRange {
  const today = toLocalNoon(toCalendarDate(now));
  return {
    earliest: toCalendarDate(addDays(today, -MAX_DAYS_IN_PAST)),
    latest: toCalendarDate(addDays(today, MAX_DAYS_AHEAD)),
  };
}

/** Returns the inclusive bounds of the end date of a temporary move that starts on `effectiveDate`. */
export function getEndDateRange(
  effectiveDate: CalendarDate,
): CalendarDateRange {
  const start = toLocalNoon(effectiveDate);
  return {
    earliest: toCalendarDate(addDays(start, 1)),
    latest: toCalendarDate(addYears(start, MAX_TEMPORARY_YEARS)),
  };
}

export function findRangeError(date: CalendarDate, range: CalendarDateRange) {
  if (date < range.earliest) {
    return 'too_early';
  }
  return date > range.latest ? 'too_late' : undefined;
}
