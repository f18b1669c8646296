import { getCountdown } from '@/domains/schedule/deadlines';

const NOW = Date.parse('2030-01-10T09:00');

test.each([
  ['2030-01-19T12:00', { unit: 'days', count: 9, isUrgent: false }],
  ['2030-01-13T23:59', { unit: 'days', count: 3, isUrgent: true }],
  ['2030-01-11T08:30', { unit: 'hours', count: 23 }],
  ['2030-01-10T09:00:20', { unit: 'minutes', count: 1 }],
  ['2030-01-10T09:00', { unit: 'overdue', progress: 1 }],
  ['2030-03-01T09:00', { unit: 'days', progress: 0 }],
])('dueAt=%s counts down as %j', (dueAt, expected) => {
  expect(getCountdown(Date.parse(dueAt), NOW)).toMatchObject(expected);
});
