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
  const first = buildEvent({ startsAt: getFutureInstant(48) });
  const second = buildEvent({ startsAt: getFutureInstant(72) });
  const postponed = buildEvent({ id: first.id, startsAt: getFutureInstant(96) });

  expect(mergeEvents([first, second], { items: [postponed] })).toEqual([second, postponed]);
});

test('a removed identifier drops its event', () => {
  const event = buildEvent();

  expect(mergeEvents([event], { removedIds: [event.id] })).toEqual([]);
});

test('an event is dropped a week after its end', () => {
  const expired = buildEvent({ startsAt: getFutureInstant(-8 * 24) });
  const retained = buildEvent({ startsAt: getFutureInstant(-6 * 24) });

  expect(mergeEvents([expired, retained], {})).toEqual([retained]);
});
