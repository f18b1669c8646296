import { screen } from 'expo-router/testing-library';

import type { ConsoleEvent } from '@/domains/staffEvents/queries';
import { buildEvent, getFutureInstant } from '@testing/factories';
import { pressButton, receiveChangeSignal, typeText } from '@testing/interactions';
import { createTestApp } from '@testing/renderApp';

const COUNTS = { confirmed: 3, attended: 5, noShow: 0, waitlisted: 0, cancelled: 0 };

async function openList(overrides: Partial<ConsoleEvent> = {}, group = 'upcoming') {
  const { api, launch } = createTestApp({ role: 'staff' });
  const event = { ...buildEvent(overrides), counts: COUNTS, isDeletable: false, ...overrides };
  api.mock
    .onGet('/console/events')
    .reply(({ params }) => [200, { items: params.group === group ? [event] : [], nextPage: null }]);
  api.mock.onGet(`/events/${event.id}`).reply(() => [200, event]);
  await launch(`/console/events?group=${group}`);
  return { api, event };
}

async function openEvent(overrides: Partial<ConsoleEvent> = {}) {
  const context = await openList(overrides, overrides.status === 'draft' ? 'drafts' : 'upcoming');
  await pressButton(/Mock interview/);
  return context;
}

test('the list of past events shows the attendance', async () => {
  await openList({ startsAt: getFutureInstant(-48) }, 'past');

  expect(screen.getByText('5 / 8 attended')).toBeOnTheScreen();
});

test('a live update refreshes the list', async () => {
  const { event } = await openList();

  event.occupiedCount = 9;
  await receiveChangeSignal('events');

  expect(screen.getByText('9 / 20 reserved')).toBeOnTheScreen();
});

test('a listed draft opens without waiting for the network', async () => {
  const { api } = await openList({ status: 'draft' }, 'drafts');
  api.outage = 'noResponse';

  await pressButton(/Mock interview/);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

test('a draft that was published before cannot be deleted', async () => {
  await openEvent({ status: 'draft', isDeletable: false });

  expect(screen.queryByRole('button', { name: 'Delete draft' })).toBeNull();
});

test('publishing after the deadline warns that nobody can reserve', async () => {
  await openEvent({ status: 'draft', startsAt: getFutureInstant(2) });

  await pressButton('Publish');

  expect(screen.getByText(/deadline has passed/)).toBeOnTheScreen();
});

test('a cancellation without a reason is not sent', async () => {
  const { api, event } = await openEvent();
  api.mock
    .onPost(`/events/${event.id}/change-preview`)
    .reply(200, { notifiedCount: 8, promotedCount: 0 });
  await pressButton('Cancel event');
  typeText('Reason, shown to students', '　');

  await pressButton('Confirm cancellation');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(api.mock.history.patch).toEqual([]);
});

test('a cancellation waits for the number of students that it notifies', async () => {
  const { api } = await openEvent();
  api.outage = 'noResponse';

  await pressButton('Cancel event');

  expect(screen.getByRole('button', { name: 'Confirm cancellation' })).toBeDisabled();
});

test('reinstating a cancelled event says how many students are told', async () => {
  const { api, event } = await openEvent({ status: 'cancelled' });
  api.mock
    .onPost(`/events/${event.id}/change-preview`, { status: 'published' })
    .reply(200, { notifiedCount: 8, promotedCount: 0 });

  await pressButton('Reinstate event');

  expect(screen.getByText('8 students will be told')).toBeOnTheScreen();
});

test('an event with a reservation cannot be unpublished', async () => {
  await openEvent({ occupiedCount: 1 });

  expect(screen.queryByRole('button', { name: 'Unpublish' })).toBeNull();
});

test('unpublishing is refused with the reason when a student has just reserved', async () => {
  const { api, event } = await openEvent({ occupiedCount: 0 });
  api.mock.onPatch(`/events/${event.id}`).reply(409, { code: 'event_has_reservations' });
  await pressButton('Unpublish');

  await pressButton('Move to drafts');

  expect(screen.getByText(/^Students have reserved this event/)).toBeOnTheScreen();
});

test('the cancellation sheet closes once the event turns out to be cancelled', async () => {
  const { event } = await openEvent();
  await pressButton('Cancel event');

  event.status = 'cancelled';
  await receiveChangeSignal('events');

  expect(screen.queryByText('Cancel this event?')).toBeNull();
});
