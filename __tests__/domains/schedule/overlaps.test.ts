import fc from 'fast-check';

import { findEntriesOverlapping, findOverlappingEntries } from '@/domains/schedule/overlaps';
import { buildEvent, HOUR_MS } from '@testing/factories';
import { buildEntries, buildItem } from '@testing/scheduleFactories';

function buildRange(startHour: number, endHour: number) {
  const [startsAt, endsAt] = [startHour, endHour].map((hour) =>
    new Date(hour * HOUR_MS).toISOString(),
  );
  return { startsAt, endsAt };
}

test('the single pass finds the same entries as comparing all pairs', () => {
  const itemArbitrary = fc
    .tuple(fc.nat(30), fc.nat(8))
    .map(([startHour, hourCount]) => buildItem(buildRange(startHour, startHour + hourCount)));

  fc.assert(
    fc.property(fc.array(itemArbitrary), (items) => {
      const entries = buildEntries({ items });
      const expectedEntries = entries.filter((entry) =>
        findEntriesOverlapping(entries, entry).some((other) => other !== entry),
      );
      expect(findOverlappingEntries(entries)).toEqual(new Set(expectedEntries));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['a plan inside another marks both as overlapping', buildRange(11, 12), 2],
  ['a plan that starts when another ends does not overlap it', buildRange(13, 14), 0],
  ['a deadline during a plan does not overlap it', { ...buildRange(11, 11), isDeadline: true }, 0],
  ['a done plan inside another does not overlap it', { ...buildRange(11, 12), isDone: true }, 0],
])('%s', (_description, overrides, expectedCount) => {
  const entries = buildEntries({ items: [buildItem(buildRange(10, 13)), buildItem(overrides)] });

  expect(findOverlappingEntries(entries).size).toBe(expectedCount);
});

test.each([{ status: 'cancelled' }, { allDay: true }] as const)(
  'an event with %j overlaps nothing',
  (overrides) => {
    const event = buildEvent({ ...buildRange(0, 24), ...overrides });
    const items = [buildItem(buildRange(10, 13))];

    const entries = buildEntries({ items, events: [event], favoriteIds: new Set([event.id]) });

    expect(findOverlappingEntries(entries).size).toBe(0);
  },
);
