import fc from 'fast-check';

import { findEntriesOverlapping, findOverlappingEntries } from '@/domains/schedule/overlaps';
import { buildEvent, HOUR_MS } from '@testing/factories';
import { buildEntries, buildItem } from '@testing/scheduleFactories';

function getRange(startHour: number, endHour: number) {
  const [startsAt, endsAt] = [startHour, endHour].map((hour) =>
    new Date(hour * HOUR_MS).toISOString(),
  );
  return { startsAt, endsAt };
}

test('the single pass finds the same entries as comparing all pairs', () => {
  const itemArbitrary = fc
    .tuple(fc.nat(30), fc.nat(8))
    .map(([startHour, hourCount]) => buildItem(getRange(startHour, startHour + hourCount)));

  fc.assert(
    fc.property(fc.array(itemArbitrary), (items) => {
      const entries = buildEntries({ items });
      const expected = entries.filter((entry) =>
        findEntriesOverlapping(entries, entry).some((other) => other !== entry),
      );
      expect(findOverlappingEntries(entries)).toEqual(new Set(expected));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['a plan inside another', getRange(11, 12), 2],
  ['a plan that starts when another ends', getRange(13, 14), 0],
  ['a deadline during a plan', { ...getRange(11, 11), isDeadline: true }, 0],
  ['a done plan', { ...getRange(11, 12), isDone: true }, 0],
])('%s', (_description, overrides, expectedCount) => {
  const entries = buildEntries({ items: [buildItem(getRange(10, 13)), buildItem(overrides)] });

  expect(findOverlappingEntries(entries).size).toBe(expectedCount);
});

test.each([{ status: 'cancelled' }, { allDay: true }] as const)(
  'an event with %j overlaps nothing',
  (overrides) => {
    const event = buildEvent({ ...getRange(0, 24), ...overrides });
    const items = [buildItem(getRange(10, 13))];

    const entries = buildEntries({ items, events: [event], favoriteIds: new Set([event.id]) });

    expect(findOverlappingEntries(entries).size).toBe(0);
  },
);
