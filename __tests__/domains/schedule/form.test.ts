import {
  applyFormValues,
  createDraftItem,
  getFormValues,
  itemFormSchema,
  switchDefaultTimes,
} from '@/domains/schedule/form';
import { buildItem } from '@testing/scheduleFactories';

const NOW = Date.parse('2030-01-10T09:20');

test.each([
  ['a plan today starts at the next full hour', false, '2030-01-10T00:00', '2030-01-10T10:00'],
  ['a plan on another day starts at 10:00', false, '2030-01-12T00:00', '2030-01-12T10:00'],
  ['a deadline is due at 23:59', true, '2030-01-12T00:00', '2030-01-12T23:59'],
])('by default, %s', (_description, isDeadline, day, expectedStart) => {
  const item = createDraftItem(isDeadline, Date.parse(day), NOW);

  expect(Date.parse(item.startsAt)).toBe(Date.parse(expectedStart));
});

test('an empty title and an end before the start are reported together', () => {
  const values = getFormValues(buildItem({ title: '', endsAt: '2020-01-01T00:00:00Z' }));

  const { error } = itemFormSchema.safeParse(values);

  expect(error.issues.map(({ path }) => path[0])).toEqual(['title', 'endsAt']);
});

test('a plan that becomes a deadline ends at its start', () => {
  const item = buildItem();

  const deadline = applyFormValues(item, { ...getFormValues(item), isDeadline: true });

  expect(deadline.endsAt).toBe(item.startsAt);
});

test.each([
  ['with the default time becomes a deadline at 23:59', '2030-01-12T10:00', '2030-01-12T23:59'],
  ['with a chosen time keeps it as a deadline', '2030-01-12T12:00', '2030-01-12T12:00'],
])('a plan %s', (_description, start, expectedStart) => {
  const values = getFormValues(buildItem({ startsAt: new Date(start).toISOString() }));

  const { startsAt } = switchDefaultTimes(values, true, NOW);

  expect(Date.parse(startsAt)).toBe(Date.parse(expectedStart));
});
