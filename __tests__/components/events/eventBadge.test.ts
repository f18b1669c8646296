import { getEventBadge } from '@/components/events/eventBadge';
import { buildEvent, buildReservation, getFutureInstant } from '@testing/factories';

test.each([
  [{ remainingCapacity: 12 }, '12 left'],
  [{ remainingCapacity: 0 }, 'Full'],
  [{ capacity: null, remainingCapacity: null }, 'Open'],
  [{ remainingCapacity: 0, reserveDeadline: getFutureInstant(-1) }, 'Closed'],
  [{ status: 'cancelled' }, 'Cancelled'],
  [{ reservable: false }, undefined],
])('event %j has the badge %s', (overrides, expectedLabel) => {
  expect(getEventBadge(buildEvent(overrides), undefined, Date.now())?.label).toBe(expectedLabel);
});

test('the waitlist position replaces the capacity', () => {
  const event = buildEvent({ remainingCapacity: 0 });
  const reservation = buildReservation(event, { status: 'waitlisted', position: 3 });

  expect(getEventBadge(event, reservation, Date.now()).label).toBe('Waitlist #3');
});
