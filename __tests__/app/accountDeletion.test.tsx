import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { readUserItem, writeUserItem } from '@/core/sync/userStorage';
import { buildEvent } from '@testing/factories';
import { pressButton, receiveChangeSignal, waitForReconnection } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

const DRAFT_NAME = 'draft.v1';

async function launchWithLocalData() {
  const app = createTestApp();
  app.api.events = [buildEvent()];
  app.api.favoriteIds.add(app.api.events[0].id);
  await writeUserItem(app.session.user.id, DRAFT_NAME, 'unsent text');
  await app.launch('/settings/delete-account');
  return app;
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete permanently');
}

test('deletion leaves no data and no reminder on the phone', async () => {
  const { api, device } = await launchWithLocalData();
  api.mock.onDelete('/me').reply(204);

  await confirmDeletion();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await device.secureStorage.getItem('session.v1')).toBeNull();
  expect(device.notifications.scheduled.size).toBe(0);
});

test('a 401 that overtakes the response is not reported as an expired session', async () => {
  const { api } = await launchWithLocalData();
  api.mock.onDelete('/me').reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [204])));
  await confirmDeletion();
  api.outage = 401;

  await receiveChangeSignal('events');
  await advanceTime(1000);

  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Please sign in again')).not.toBeOnTheScreen();
});

test('after a lost response, the next 401 removes the data from the phone', async () => {
  const { api } = await launchWithLocalData();
  api.mock.onDelete('/me').timeout();
  await confirmDeletion();
  api.mock.onGet('/me').reply(401, { code: 'unauthorized' });

  await waitForReconnection();
  await advanceTime();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an expired session deletes nothing and asks to sign in', async () => {
  const { api, session } = await launchWithLocalData();
  api.mock.onDelete('/me').reply(401, { code: 'unauthorized' });

  await confirmDeletion();

  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
  expect(await readUserItem(session.user.id, DRAFT_NAME)).toBe('unsent text');
});

test('the last staff user is told why the deletion is refused', async () => {
  const { api } = await launchWithLocalData();
  api.mock.onDelete('/me').reply(409, { code: 'last_staff' });

  await confirmDeletion();

  expect(screen.getByText(/needs at least one staff member/)).toBeOnTheScreen();
});
