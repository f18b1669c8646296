import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { HOUR_MS } from '@testing/factories';

const DAY_MS = 24 * HOUR_MS;
// The days of 2030 on which the tested time zones change their UTC offset.
const TRANSITION_DATES = ['03-10', '03-31', '04-07', '09-08', '10-06', '10-27', '11-03'];

const instantArbitrary = fc
  .tuple(fc.constantFrom(...TRANSITION_DATES), fc.integer({ min: -DAY_MS, max: 2 * DAY_MS }))
  .map(([date, offset]) => Date.parse(`2030-${date}T00:00Z`) + offset);
// Clocks skip times between 00:00 and 04:00, which then have no exact instant.
const reminderTimeArbitrary = fc
  .tuple(fc.integer({ min: 4, max: 23 }), fc.integer({ min: 0, max: 59 }))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

function formatWallClock(instant: number, timeZone: string) {
  return new Date(instant).toLocaleString('sv-SE', { timeZone });
}

test.each([
  'Asia/Tokyo',
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'America/Santiago',
])('in %s, the reminder is at the reminder time on the previous calendar day', (timeZone) => {
  const cases = fc.sample(fc.tuple(instantArbitrary, reminderTimeArbitrary), {
    seed: 1,
    numRuns: 300,
  });

  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'testing/printDayBeforeTimes.ts', JSON.stringify(cases)],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );

  const expectedTimes = cases.map(([instant, time]) => {
    const localDate = formatWallClock(instant, timeZone).slice(0, 10);
    return `${new Date(Date.parse(localDate) - DAY_MS).toISOString().slice(0, 10)} ${time}:00`;
  });
  expect(JSON.parse(output).map((fireAt) => formatWallClock(fireAt, timeZone))).toEqual(
    expectedTimes,
  );
});
