import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { buildEvent } from '@testing/factories';
import { pressButton, waitForReconnection } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

const writeItems = jest.mocked(AsyncStorage.multiSet).getMockImplementation();

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.mocked(AsyncStorage.multiSet).mockImplementation(writeItems));

async function launchOfflineWithEvent() {
  const app = createTestApp();
  app.api.events = [buildEvent()];
  await app.launch();
  app.api.outage = 'network';
  return app;
}

function fillStorage() {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValue(new Error('database or disk is full'));
}

async function corruptItems(keyPrefix: string) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  await AsyncStorage.multiSet(keys.map((key) => [key, '{"truncated']));
}

test('with a corrupt cache, the app starts and sends its unsent changes', async () => {
  const { api, restart } = await launchOfflineWithEvent();
  await pressButton(/^Add Mock interview/);
  await corruptItems('cache.');
  api.outage = null;

  await restart();

  expect(screen.getByText('Mock interview')).toBeOnTheScreen();
  expect(api.favoriteIds.size).toBe(1);
});

test('a corrupt queue is reported', async () => {
  const { restart } = await launchOfflineWithEvent();
  await pressButton(/^Add Mock interview/);
  await corruptItems('user.');

  await restart();

  expect(screen.getByText(/Changes you made offline couldn't be read/)).toBeOnTheScreen();
});

test('with full storage, a change is reported as not stored', async () => {
  await launchOfflineWithEvent();
  fillStorage();

  await pressButton(/^Add Mock interview/);

  expect(screen.getByText(/Your phone's storage is full/)).toBeOnTheScreen();
});

test('with full storage, a change is still sent on reconnection', async () => {
  const { api } = await launchOfflineWithEvent();
  fillStorage();
  await pressButton(/^Add Mock interview/);

  api.outage = null;
  await waitForReconnection();
  await advanceTime();

  expect(api.favoriteIds.size).toBe(1);
});
