import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { setISODay } from 'date-fns/setISODay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type CSSProperties } from 'react';
import type { DatePickerProps } from '../../src/services/date-picker/types';
import { toCalendarDate, toLocalNoon } from '../../src/utils/calendar-date';

const isoWeekdays = [1, 2, 3, 4, 5, 6, 7];

export function InlineCalendar({
  value,
  minimumDate,
  maximumDate,
  locale,
  colorScheme,
  accentColor,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  const [monthStart, setMonthStart] = useState(() =>
    startOfMonth(toLocalNoon(value)),
  );
  const monthEnd = endOfMonth(monthStart);
  const theme = { colorScheme, '--accent': accentColor } as CSSProperties;

  return (
    <div
      className="calendar"
      role="group"
      aria-label={accessibilityLabel}
      style={theme}
    >
      <strong>
        {monthStart.toLocaleDateString(locale, {
          month: 'long',
          year: 'numeric',
        })}
      </strong>
      <button
        aria-label="Previous month"
        disabled={toCalendarDate(monthStart) <= minimumDate}
        onClick={() => setMonthStart(addMonths(monthStart, -1))}
      >
        ‹
      </button>
      <button
        aria-label="Next month"
        disabled={toCalendarDate(monthEnd) >= maximumDate}
        onClick={() => setMonthStart(addMonths(monthStart, 1))}
      >
        ›
      </button>
      {isoWeekdays.map(weekday => (
        <small key={weekday} aria-hidden>
          {setISODay(monthStart, weekday).toLocaleDateString(locale, {
            weekday: 'short',
          })}
        </small>
      ))}
      {eachDayOfInterval({ start: monthStart, end: monthEnd }).map(day => {
        const date = toCalendarDate(day);
        return (
          <button
            key={date}
            value={date}
            aria-label={day.toLocaleDateString(locale, { dateStyle: 'full' })}
            aria-pressed={date === value}
            disabled={date < minimumDate || date > maximumDate}
            style={{ gridColumn: getISODay(day) }}
            onClick={() => onChange(date)}
          >
            {day.getDate()}
          </button>
        );
      })}
    </div>
  );
}
