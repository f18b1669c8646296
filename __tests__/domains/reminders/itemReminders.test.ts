import { buildItemReminders } from '@/domains/reminders/itemReminders';
import { buildEvent } from '@testing/factories';
import { buildItem } from '@testing/scheduleFactories';

function listFireTimes(overrides, { events = [], now = '2030-01-10T09:00' } = {}) {
  const items = [buildItem({ startsAt: '2030-01-13T12:20:00+09:00', ...overrides })];
  return buildItemReminders({ items, events, reminderTime: '18:00', now: Date.parse(now) }).map(
    ({ fireAt }) => fireAt,
  );
}

test('a plan is reminded the day before at the reminder time', () => {
  expect(listFireTimes({})).toEqual([Date.parse('2030-01-12T18:00')]);
});

test('a done item has no reminder', () => {
  expect(listFireTimes({ isDone: true })).toEqual([]);
});

test('after the day-before time, a deadline is reminded two hours ahead', () => {
  expect(listFireTimes({ isDeadline: true }, { now: '2030-01-12T20:00' })).toEqual([
    Date.parse('2030-01-13T10:20'),
  ]);
});

test.each(['published', 'cancelled'] as const)(
  'an item linked to a %s event has no reminder of its own',
  (status) => {
    const event = buildEvent({ status });

    expect(listFireTimes({ eventId: event.id }, { events: [event] })).toEqual([]);
  },
);

test('an item whose event is not visible is reminded at its own time', () => {
  expect(listFireTimes({ eventId: 'withdrawn' })).toEqual([Date.parse('2030-01-12T18:00')]);
});
