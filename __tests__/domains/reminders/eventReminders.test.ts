import { buildEventReminders } from '@/domains/reminders/eventReminders';
import { buildEvent, buildReservation } from '@testing/factories';

// The reservation deadline is 24 hours before the start.
const EVENT = buildEvent({ startsAt: '2030-01-13T12:20:00+09:00' });

function listFireTimes({
  event = EVENT,
  reservation = null,
  isFavorite = true,
  now = '2030-01-10T09:00',
} = {}) {
  const reminders = buildEventReminders({
    events: [event],
    favoriteIds: new Set(isFavorite ? [event.id] : []),
    reservations: new Map(reservation ? [[event.id, reservation]] : []),
    linkedEventIds: new Set(),
    reminderTime: '18:00',
    now: Date.parse(now),
  });
  return reminders.map(({ fireAt }) => fireAt).sort((left, right) => left - right);
}

test('a favourite is reminded the day before at the reminder time', () => {
  const event = { ...EVENT, reservable: false };

  expect(listFireTimes({ event })).toEqual([Date.parse('2030-01-12T18:00')]);
});

test('a reservable favourite is also reminded before its deadline', () => {
  expect(listFireTimes()).toEqual([Date.parse('2030-01-11T18:00'), Date.parse('2030-01-12T18:00')]);
});

test('after its day-before time, the deadline reminder fires two hours ahead', () => {
  const [deadlineFireTime] = listFireTimes({ now: '2030-01-11T20:00' });

  expect(deadlineFireTime).toBe(Date.parse('2030-01-12T10:20'));
});

test('a confirmed reservation gets the day-before reminder only', () => {
  const fireTimes = listFireTimes({ reservation: buildReservation(EVENT), isFavorite: false });

  expect(fireTimes).toEqual([Date.parse('2030-01-12T18:00')]);
});

test('a reminder time that has passed schedules nothing', () => {
  expect(listFireTimes({ now: '2030-01-12T18:01' })).toEqual([]);
});

test('a cancelled event has no reminder', () => {
  expect(listFireTimes({ event: { ...EVENT, status: 'cancelled' } })).toEqual([]);
});
