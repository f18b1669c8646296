import { moveEnd } from '@/core/dates';

test('moving the start keeps the duration', () => {
  const endsAt = moveEnd('2030-01-10T11:30Z', '2030-01-10T10:00Z', '2030-01-12T14:00Z');

  expect(endsAt).toBe('2030-01-12T15:30:00.000Z');
});

test('moving a start that was after the end leaves the end', () => {
  const endsAt = moveEnd('2030-01-10T11:30Z', '2030-01-10T12:00Z', '2030-01-10T10:00Z');

  expect(endsAt).toBe('2030-01-10T11:30Z');
});
