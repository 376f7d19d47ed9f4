import { execFileSync } from 'node:child_process';
import rangeCases from '../../testdata/effective-dates.json';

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
