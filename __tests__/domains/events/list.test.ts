import { EMPTY_FILTER, filterEvents, groupEventsByWeek } from '@/domains/events/list';
import { buildEvent } from '@testing/factories';

const WEDNESDAY = Date.parse('2030-01-09T09:00');
const EVENTS = [
  buildEvent({ id: 'ended', startsAt: '2030-01-08T10:00' }),
  buildEvent({ id: 'closed', startsAt: '2030-01-09T15:00' }),
  buildEvent({ id: 'full', startsAt: '2030-01-13T15:00', remainingCapacity: 0 }),
  buildEvent({
    id: 'faculty',
    startsAt: '2030-01-14T15:00',
    hostBody: 'faculty_office',
    reservable: false,
  }),
];

test.each([
  [{}, ['closed', 'full', 'faculty']],
  [{ hostBody: 'faculty_office' }, ['faculty']],
  [{ isReservableOnly: true }, ['full']],
  [{ isFavoritesOnly: true }, ['closed']],
  [{ isFavoritesOnly: true, isReservableOnly: true }, []],
])('filter %j lists %j', (filter, expectedIds) => {
  const events = filterEvents(
    EVENTS,
    { ...EMPTY_FILTER, ...filter },
    new Set(['closed']),
    WEDNESDAY,
  );

  expect(events.map(({ id }) => id)).toEqual(expectedIds);
});

test('weeks start on Monday', () => {
  const headers = groupEventsByWeek(EVENTS, WEDNESDAY).filter(({ type }) => type === 'header');

  expect(headers).toMatchObject([
    { key: Date.parse('2030-01-07T00:00'), rowCount: 3 },
    { key: Date.parse('2030-01-14T00:00'), rowCount: 1 },
  ]);
});
