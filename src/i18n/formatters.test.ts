import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';

const english = createFormatters('en', createI18n('en').t);
const spanish = createFormatters('es', createI18n('es').t);
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const MEGABYTE = 1024 * 1024;

describe('calendar dates', () => {
  test('spells the month in English', () => {
    expect(english.formatDate('2027-02-01')).toBe('1 Feb 2027');
    expect(english.formatLongDate('2027-02-01')).toBe('Mon, 1 February 2027');
  });

  test('spells the month in Spanish', () => {
    expect(spanish.formatDate('2027-02-01')).toBe('1 feb 2027');
    expect(spanish.formatLongDate('2027-02-01')).toBe(
      'lun, 1 de febrero de 2027',
    );
  });
});

describe('formatDateTime', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 1, 10, 12) }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['Today, 9:12', new Date(2027, 1, 10, 9, 12)],
    ['Yesterday, 23:59', new Date(2027, 1, 9, 23, 59)],
    ['8 Feb, 7:30', new Date(2027, 1, 8, 7, 30)],
    ['31 Dec 2026, 18:05', new Date(2026, 11, 31, 18, 5)],
  ])('shows %s in local time', (expected, instant) => {
    expect(english.formatDateTime(instant.toISOString())).toBe(expected);
  });
});

describe('formatDuration', () => {
  test.each([
    ['1 min', -5000],
    ['59 min', HOUR - 1],
    ['26 h', 26 * HOUR + 40 * MINUTE],
    ['3 d', 72 * HOUR],
  ])('shows %s for %d ms', (expected, milliseconds) => {
    expect(english.formatDuration(milliseconds)).toBe(expected);
  });
});

describe('formatFileSize', () => {
  test.each([
    ['1 KB', 12],
    ['2.0 MB', 2 * MEGABYTE],
    ['10.0 MB', 10 * MEGABYTE],
    ['10.1 MB', 10 * MEGABYTE + 1],
  ])('shows %s for %d bytes', (expected, byteCount) => {
    expect(english.formatFileSize(byteCount)).toBe(expected);
  });

  test('uses a decimal comma in Spanish', () => {
    expect(spanish.formatFileSize(2.5 * MEGABYTE)).toBe('2,5 MB');
  });
});
