import { groupEntriesByDay } from '@/domains/schedule/agenda';
import { buildEvent, buildReservation } from '@testing/factories';
import { buildEntries, buildItem } from '@testing/scheduleFactories';

function listSectionDays(entries, firstDate: string) {
  return groupEntriesByDay(entries, Date.parse(`${firstDate}T00:00`))
    .filter((item) => item.type === 'header')
    .map((header) => new Date(header.key).getDate());
}

function buildEntriesOnDays(...daysOfJanuary: number[]) {
  const items = daysOfJanuary.map((day) =>
    buildItem({ startsAt: new Date(2030, 0, day, 10).toISOString() }),
  );
  return buildEntries({ items });
}

test('an event that is reserved, favourited and linked is listed once', () => {
  const event = buildEvent();

  const entries = buildEntries({
    events: [event],
    items: [buildItem({ eventId: event.id })],
    favoriteIds: new Set([event.id]),
    reservations: new Map([[event.id, buildReservation(event)]]),
  });

  expect(entries).toHaveLength(1);
});

test('an event that is not reserved, favourited or linked is not listed', () => {
  expect(buildEntries({ events: [buildEvent()] })).toEqual([]);
});

test('a linked item shows the title, time and venue of its event', () => {
  const event = buildEvent({ startsAt: '2030-01-13T12:20:00+09:00' });

  const entries = buildEntries({ events: [event], items: [buildItem({ eventId: event.id })] });

  expect(entries).toMatchObject([
    { title: event.title, startsAt: Date.parse(event.startsAt), place: event.venue },
  ]);
});

test('an item whose event is not visible shows its own fields', () => {
  const item = buildItem({ eventId: 'withdrawn', place: 'Room 2' });

  expect(buildEntries({ items: [item] })).toMatchObject([{ title: item.title, place: 'Room 2' }]);
});

test('a day before the selected one has no section', () => {
  expect(listSectionDays(buildEntriesOnDays(9, 12), '2030-01-10')).toEqual([12]);
});

test('sections are in order of their days', () => {
  expect(listSectionDays(buildEntriesOnDays(15, 12), '2030-01-10')).toEqual([12, 15]);
});

test('a plan in progress is listed once, under the selected day', () => {
  const item = buildItem({ startsAt: '2030-01-08T09:00+09:00', endsAt: '2030-01-12T17:00+09:00' });

  expect(listSectionDays(buildEntries({ items: [item] }), '2030-01-10')).toEqual([10]);
});

test('a plan that ends at midnight is not on the next day', () => {
  const item = buildItem({ startsAt: '2030-01-09T23:00+09:00' });

  expect(listSectionDays(buildEntries({ items: [item] }), '2030-01-10')).toEqual([]);
});

test('an all-day event keeps its date when the campus is in another time zone', () => {
  const range = { startsAt: '2030-01-13T00:00+12:00', endsAt: '2030-01-14T00:00+12:00' };
  const event = buildEvent({ ...range, allDay: true });

  const entries = buildEntries({ events: [event], favoriteIds: new Set([event.id]) });

  expect(listSectionDays(entries, '2030-01-10')).toEqual([13]);
});
