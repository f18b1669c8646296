import { buildEventReminders } from '@/domains/reminders/eventReminders';
import { buildEvent, buildReservation } from '@testing/factories';

const STARTS_AT = '2030-01-13T12:20:00+09:00';

function listFireTimes({ event, reservation = null, isFavorite = true, now = '2030-01-10T09:00' }) {
  const reminders = buildEventReminders({
    events: [event],
    favoriteIds: new Set(isFavorite ? [event.id] : []),
    reservations: new Map(reservation ? [[event.id, reservation]] : []),
    linkedEventIds: new Set(),
    reminderTime: '18:00',
    now: Date.parse(now),
  });
  return reminders.map(({ fireAt }) => fireAt).sort();
}

test('a favourite is reminded the day before at the reminder time', () => {
  const event = buildEvent({ startsAt: STARTS_AT, reservable: false });

  expect(listFireTimes({ event })).toEqual([Date.parse('2030-01-12T18:00')]);
});

test('a reservable favourite is also reminded before its deadline', () => {
  const event = buildEvent({ startsAt: STARTS_AT });

  expect(listFireTimes({ event })).toEqual(
    ['2030-01-11T18:00', '2030-01-12T18:00'].map(Date.parse),
  );
});

test('after the day before the deadline, the deadline reminder comes two hours ahead', () => {
  const event = buildEvent({ startsAt: STARTS_AT });

  expect(listFireTimes({ event, now: '2030-01-11T20:00' })[0]).toBe(Date.parse('2030-01-12T10:20'));
});

test('a confirmed reservation gets the day-before reminder only', () => {
  const event = buildEvent({ startsAt: STARTS_AT });

  expect(listFireTimes({ event, reservation: buildReservation(event), isFavorite: false })).toEqual(
    [Date.parse('2030-01-12T18:00')],
  );
});

test('a reminder time that has passed schedules nothing', () => {
  const event = buildEvent({ startsAt: STARTS_AT });

  expect(listFireTimes({ event, now: '2030-01-12T18:01' })).toEqual([]);
});

test('a cancelled event has no reminder', () => {
  const event = buildEvent({ startsAt: STARTS_AT, status: 'cancelled' });

  expect(listFireTimes({ event })).toEqual([]);
});
