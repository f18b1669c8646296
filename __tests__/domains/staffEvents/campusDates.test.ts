import fc from 'fast-check';

import { getCampusDate, getCampusMidnight } from '@/domains/staffEvents/campusDates';

test.each([
  ['2027-03-01', 'Asia/Tokyo', '2027-02-28T15:00:00.000Z'],
  ['2027-03-01', 'America/Los_Angeles', '2027-03-01T08:00:00.000Z'],
  // Daylight saving time starts between campus midnight and UTC midnight.
  ['2027-10-03', 'Australia/Sydney', '2027-10-02T14:00:00.000Z'],
])('midnight of %s in %s is %s', (date, timeZone, expectedInstant) => {
  expect(getCampusMidnight(date, timeZone)).toBe(expectedInstant);
});

test('campus midnight is the first instant of its date', () => {
  const dayArbitrary = fc.date({
    min: new Date(2020, 0),
    max: new Date(2040, 0),
    noInvalidDate: true,
  });
  const timeZoneArbitrary = fc.constantFrom('Asia/Tokyo', 'Europe/London', 'America/New_York');

  fc.assert(
    fc.property(dayArbitrary, timeZoneArbitrary, (day, timeZone) => {
      const date = day.toISOString().slice(0, 10);
      const midnight = Date.parse(getCampusMidnight(date, timeZone));

      expect(getCampusDate(midnight, timeZone)).toBe(date);
      expect(getCampusDate(midnight - 1, timeZone)).not.toBe(date);
    }),
  );
});
