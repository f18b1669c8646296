import { mergeEventSync } from '@/domains/events/sync';
import { buildEvent, getFutureInstant } from '@testing/factories';

function mergeEvents(cachedEvents, sync) {
  return mergeEventSync(
    cachedEvents,
    { items: [], removedIds: [], syncedAt: '', ...sync },
    Date.now(),
  ).events;
}

test('a changed event replaces its cached version and is re-sorted', () => {
  const [first, second] = [48, 72].map((hours) =>
    buildEvent({ startsAt: getFutureInstant(hours) }),
  );
  const postponed = buildEvent({ id: first.id, startsAt: getFutureInstant(96) });

  expect(mergeEvents([first, second], { items: [postponed] })).toEqual([second, postponed]);
});

test('a removed identifier drops its event', () => {
  const event = buildEvent();

  expect(mergeEvents([event], { removedIds: [event.id] })).toEqual([]);
});

test('an event is dropped a week after its end', () => {
  const [old, recent] = [-8, -6].map((days) =>
    buildEvent({ startsAt: getFutureInstant(days * 24) }),
  );

  expect(mergeEvents([old, recent], {})).toEqual([recent]);
});
