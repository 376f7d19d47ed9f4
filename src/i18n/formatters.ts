import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Language } from './languages';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;
/** A duration of this length or more is printed in days. */
const MAX_DURATION_HOURS = 72;

const dateFormats = {
  en: { locale: enUS, longDatePattern: 'EEE, d MMMM yyyy' },
  es: { locale: es, longDatePattern: "EEE, d 'de' MMMM 'de' yyyy" },
};

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function splitDuration(milliseconds: number) {
  const minutes = Math.max(1, Math.floor(milliseconds / millisecondsInMinute));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) {
    return { unit: 'minutes', count: minutes } as const;
  }
  if (hours < MAX_DURATION_HOURS) {
    return { unit: 'hours', count: hours } as const;
  }
  return { unit: 'days', count: Math.floor(hours / 24) } as const;
}

/** Rounds with `round` to the unit in which the duration is printed. The formatters alone round down. */
export function roundDuration(
  milliseconds: number,
  round: (value: number) => number,
): number {
  const unitLength = {
    minutes: millisecondsInMinute,
    hours: millisecondsInHour,
    days: millisecondsInDay,
  }[splitDuration(milliseconds).unit];
  return round(milliseconds / unitLength) * unitLength;
}

/**
 * A `date` parameter is a calendar date (YYYY-MM-DD) or an ISO 8601 instant.
 * parseISO reads a calendar date into local fields, so its day is the same in
 * every time zone. An instant is shown in the phone's time zone.
 */
export function createFormatters(language: Language, t: TFunction) {
  const { locale, longDatePattern } = dateFormats[language];

  function formatPattern(date: string, pattern: string): string {
    return format(parseISO(date), pattern, { locale });
  }

  function formatTime(instant: string): string {
    return formatPattern(instant, 'H:mm');
  }

  /** For use inside a sentence: "today, 9:12". */
  function formatInlineDateTime(instant: string): string {
    const date = parseISO(instant);
    if (isToday(date)) {
      return t('dateTime.today', { time: formatTime(instant) });
    }
    if (isYesterday(date)) {
      return t('dateTime.yesterday', { time: formatTime(instant) });
    }
    return formatPattern(
      instant,
      isThisYear(date) ? 'd MMM, H:mm' : 'd MMM yyyy, H:mm',
    );
  }

  function formatDurationAs(
    length: 'short' | 'long',
    milliseconds: number,
  ): string {
    const { unit, count } = splitDuration(milliseconds);
    return t(`duration.${length}.${unit}`, { count });
  }

  /** Rounds up, so that a file over a limit never reads as equal to it. */
  function formatFileSize(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    if (kilobytes < 1000) {
      return `${kilobytes} KB`;
    }
    const megabytes = Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE) / 10;
    return `${megabytes.toLocaleString(language, { minimumFractionDigits: 1 })} MB`;
  }

  return {
    formatInlineDateTime,
    formatFileSize,
    formatDateTime: (instant: string) =>
      capitalizeText(formatInlineDateTime(instant)),
    formatDate: (date: string) => formatPattern(date, 'd MMM yyyy'),
    formatLongDate: (date: string) => formatPattern(date, longDatePattern),
    formatDateParts: (date: string) => ({
      day: formatPattern(date, 'dd'),
      month: formatPattern(date, 'MMM'),
      year: formatPattern(date, 'yyyy'),
    }),
    formatDuration: (milliseconds: number) =>
      formatDurationAs('short', milliseconds),
    formatLongDuration: (milliseconds: number) =>
      formatDurationAs('long', milliseconds),
    formatNumber: (value: number) => value.toLocaleString(language),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
