import { execFileSync } from 'node:child_process';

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
  it.each([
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
  it.each([
    ['Pacific/Kiritimati', '2027-01-10T10:30Z', '2026-10-13', '2027-07-10'],
    ['Pacific/Pago_Pago', '2027-01-10T10:30Z', '2026-10-11', '2027-07-08'],
    // 23:30 in winter: both bounds fall in summer time.
    ['Europe/London', '2027-01-10T23:30Z', '2026-10-12', '2027-07-09'],
  ])('counts local days in %s at %s', (timeZone, now, earliest, latest) => {
    expect(
      evaluateInTimeZone(
        timeZone,
        `dates.getEffectiveDateRange(new Date('${now}'))`,
      ),
    ).toEqual({ earliest, latest });
  });
});
