import { execFileSync } from 'node:child_process';
import rangeCases from '../../testdata/effective-dates.json';
import { findRangeError } from './calendar-date';

/** Jest cannot change the time zone of its own process, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone: string, expression: string): unknown {
  const modulePath = JSON.stringify(require.resolve('./calendar-date'));
  const script = `const dates = require(${modulePath}); JSON.stringify(${expression})`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', script],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

describe('toLocalNoon', () => {
  test.each([
    ['Pacific/Kiritimati', '2027-02-01'],
    ['Pacific/Pago_Pago', '2027-02-01'],
    ['America/Santiago', '2026-09-06'],
  ])('in %s converts back to %s', (timeZone, date) => {
    expect(
      evaluateInTimeZone(
        timeZone,
        `dates.toCalendarDate(dates.toLocalNoon('${date}'))`,
      ),
    ).toBe(date);
  });
});

describe('getEffectiveDateRange', () => {
  test.each(rangeCases)(
    'counts local days in $timeZone at $now',
    ({ now, timeZone, earliest, latest }) => {
      expect(
        evaluateInTimeZone(
          timeZone,
          `dates.getEffectiveDateRange(new Date('${now}'))`,
        ),
      ).toEqual({ earliest, latest });
    },
  );
});

test.each([
  ['2026-10-11', 'too_early'],
  ['2026-10-12', undefined],
  ['2027-07-09', undefined],
  ['2027-07-10', 'too_late'],
])('gives %s the range error %s', (date, expected) => {
  const range = { earliest: '2026-10-12', latest: '2027-07-09' };
  expect(findRangeError(date, range)).toBe(expected);
});
