import { fireEvent, screen } from 'expo-router/testing-library';

import { DOUBLE_TAP_MS } from '@/components/ui/Footer';
import { buildEvent, buildReservation } from '@testing/factories';
import {
  pressButton,
  receiveChangeSignal,
  typeText,
  waitForReconnection,
} from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

async function openForm() {
  const { api, launch } = createTestApp();
  const event = buildEvent();
  api.events = [event];
  await launch(`/events/${event.id}/reserve`);
  return { api, event, reservationRoute: api.mock.onPost(`/events/${event.id}/reservation`) };
}

test('the form is prefilled from the profile', async () => {
  await openForm();

  const labels = ['Name', 'Student number', 'Faculty'];
  expect(labels.map((label) => screen.getByLabelText(label).props.value)).toEqual([
    'Hana Sato',
    '24E10582',
    'Economics',
  ]);
});

test('a double tap sends one request', async () => {
  const { api, event, reservationRoute } = await openForm();
  reservationRoute.reply(201, buildReservation(event));

  await advanceTime(DOUBLE_TAP_MS);

  const button = screen.getByRole('button', { name: 'Confirm' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(api.mock.history.post).toHaveLength(1);
});

test('a retry that meets the earlier reservation ends on Confirmed', async () => {
  const { api, event, reservationRoute } = await openForm();
  api.reservations = [buildReservation(event)];
  reservationRoute.reply(409, { code: 'already_reserved' });

  await pressButton('Confirm');

  expect(screen.getByRole('heading', { name: 'Confirmed' })).toBeOnTheScreen();
});

test.each([
  [{ status: 'cancelled' }, 'This event is cancelled.'],
  [{ reserveDeadline: '2020-01-01T00:00:00Z' }, 'Reservations have closed.'],
] as const)('the change %j disables Confirm and says why', async (change, expectedReason) => {
  const { api, event } = await openForm();
  api.events = [{ ...event, ...change }];

  await receiveChangeSignal('events');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('the result withdraws its ticket when the event is cancelled', async () => {
  const { api, event, reservationRoute } = await openForm();
  reservationRoute.reply(201, buildReservation(event));
  await pressButton('Confirm');
  api.events = [{ ...event, status: 'cancelled' }];

  await receiveChangeSignal('events');

  expect(screen.getByText('No ticket for this event')).toBeOnTheScreen();
});

test('a refusal shows its reason', async () => {
  const { reservationRoute } = await openForm();
  reservationRoute.reply(409, { code: 'reservation_closed' });

  await pressButton('Confirm');

  expect(screen.getByText('Reservations have closed.')).toBeOnTheScreen();
});

test('a 422 shows under its field and keeps the typed text', async () => {
  const { reservationRoute } = await openForm();
  const fieldErrors = [{ field: 'note', code: 'forbidden_character' }];
  reservationRoute.reply(422, { code: 'invalid_fields', fieldErrors });
  typeText('Note to the host', 'Late\u0007');

  await pressButton('Confirm');

  expect(screen.getByText("This contains a character that can't be saved.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Note to the host')).toHaveDisplayValue('Late\u0007');
});

test('a note of 201 characters is reported and not sent', async () => {
  const { api } = await openForm();
  typeText('Note to the host', '𠮷'.repeat(201));

  await pressButton('Confirm');

  expect(screen.getByText('201 / 200')).toBeOnTheScreen();
  expect(api.mock.history.post).toEqual([]);
});

test('a phone number typed in full-width characters is sent normalized', async () => {
  const { api, event, reservationRoute } = await openForm();
  reservationRoute.reply(201, buildReservation(event));
  typeText('Contact phone', '０９０ー１２３４ー５６７８');

  await pressButton('Confirm');

  expect(JSON.parse(api.mock.history.post[0].data).contactPhone).toBe('090-1234-5678');
});

test('the note stays while events are disabled', async () => {
  const { api } = await openForm();
  typeText('Note to the host', 'I use a wheelchair.');
  api.flags = { ...api.flags, events: false };

  await receiveChangeSignal('flags');

  expect(screen.getByLabelText('Note to the host')).toHaveDisplayValue('I use a wheelchair.');
});

test('an outage error asks for a retry once the connection is back', async () => {
  const { api } = await openForm();
  api.outage = 'timeout';
  await pressButton('Confirm');
  api.outage = null;

  await waitForReconnection();

  expect(screen.getByText(/^The connection dropped, but it is back/)).toBeOnTheScreen();
});
