import { fireEvent, screen } from 'expo-router/testing-library';

import type { PermissionStatus } from '@/core/device/types';
import { pressButton } from '@testing/interactions';
import { advanceTime } from '@testing/renderApp';
import { createRosterApp } from '@testing/rosterApp';
import { buildRosterEntry } from '@testing/rosterFactories';

async function openScanner(outcome = 'checked_in', permission: PermissionStatus = 'granted') {
  const entry = buildRosterEntry();
  const app = createRosterApp([entry]);
  app.device.camera.permission = permission;
  app.api.mock.onPost(`${app.apiPath}/check-ins`).reply(200, { outcome, entry, otherEvent: null });
  await app.openScreen('scan');
  await advanceTime();
  return app;
}

async function scanCode(text = 'shirube:ticket:1') {
  fireEvent(screen.getByTestId('qr-scanner'), 'scan', text);
  await advanceTime();
}

test.each([
  ['checked_in', 'Checked in', 'success'],
  ['already_checked_in', 'Already in', 'warning'],
  ['waitlisted', 'Waitlisted', 'warning'],
  ['cancelled', 'Cancelled', 'error'],
  ['other_event', 'Another event', 'error'],
  ['not_a_ticket', 'Not a ticket', 'error'],
])('outcome %s shows "%s" with %s feedback', async (outcome, title, feedback) => {
  const { device } = await openScanner(outcome);

  await scanCode();

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(device.haptics.playResult.mock.calls).toEqual([[feedback]]);
});

test('each ticket held in view is sent once', async () => {
  const { api } = await openScanner();

  for (const text of ['first', 'first', 'second', 'second']) await scanCode(text);

  const sentTexts = api.mock.history.post.map(({ data }) => JSON.parse(data).scannedText);
  expect(sentTexts).toEqual(['first', 'second']);
});

test('a scan that failed in an outage can be retried without the ticket', async () => {
  const { api } = await openScanner();
  api.outage = 'network';
  await scanCode();
  api.outage = null;

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Checked in' })).toBeOnTheScreen();
});

test('granting the permission starts the camera', async () => {
  await openScanner('checked_in', 'undetermined');

  await pressButton('Allow camera');

  expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
});

test('a denied permission leads to the system settings', async () => {
  const { device } = await openScanner('checked_in', 'denied');

  await pressButton('Open settings');

  expect(device.camera.openSystemSettings).toHaveBeenCalled();
});

test('a camera that fails to start is reported', async () => {
  await openScanner();

  fireEvent(screen.getByTestId('qr-scanner'), 'error');

  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
});
