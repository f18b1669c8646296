import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { TAB_ROLE } from '@/components/ui/Touchable';
import { signOut } from '@/domains/session/lifecycle';
import { buildEvent } from '@testing/factories';
import {
  pressButton,
  receiveChangeSignal,
  typeText,
  waitForReconnection,
} from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

async function launchWithFavorite() {
  const app = createTestApp();
  app.api.events = [buildEvent()];
  app.api.favoriteIds.add(app.api.events[0].id);
  await app.launch();
  return app;
}

test('an SMTP outage is reported on the sign-in screen', async () => {
  const { api, launch } = createTestApp(null);
  api.mock.onPost('/auth/link').reply(503, { code: 'mail_unavailable' });
  await launch();
  typeText('University e-mail', 'hana@example.ac.jp');

  await pressButton('Send sign-in link');

  expect(screen.getByText(/We couldn't send the mail/)).toBeOnTheScreen();
});

test('a signed-in start registers the device token', async () => {
  const { api } = await launchWithFavorite();

  expect(api.mock.history.put.map(({ url }) => url)).toEqual(['/device-tokens/device-token']);
});

test('a 401 returns to Sign-in with the reason', async () => {
  const { api } = await launchWithFavorite();
  api.outage = 401;

  await receiveChangeSignal('events');

  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
});

test('closing the website after the session has expired leads to Sign-in', async () => {
  const { api } = await launchWithFavorite();
  act(() => router.push('/website'));
  api.outage = 401;
  await receiveChangeSignal('events');

  await pressButton('Close');

  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
});

test('sign-out leaves no cache and no reminder', async () => {
  const { device } = await launchWithFavorite();
  expect(device.notifications.scheduled.size).toBeGreaterThan(0);

  await act(() => signOut(device));
  await advanceTime();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(device.notifications.scheduled.size).toBe(0);
});

test('a failure to clear reminders does not stop the rest of a sign-out', async () => {
  const { api, device } = await launchWithFavorite();
  await pressButton(/^Remove Mock interview/);
  jest.spyOn(device.notifications, 'clearAll').mockRejectedValue(new Error('unavailable'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await act(() => signOut(device));
  await advanceTime();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(api.mock.history.delete.at(-1).url).toBe('/auth/session');
});

test('an offline sign-out ends the session on the server after reconnection', async () => {
  const { api, device, session } = await launchWithFavorite();
  api.outage = 'network';
  await act(() => signOut(device));
  await advanceTime();

  api.outage = null;
  await waitForReconnection();

  expect(api.mock.history.delete).toMatchObject([
    { url: '/auth/session', headers: { Authorization: `Bearer ${session.sessionToken}` } },
  ]);
});

test.each([
  ['student', 4],
  ['advisor', 5],
  ['staff', 5],
] as const)('role=%s has %d tabs', async (role, expectedTabCount) => {
  await createTestApp({ role }).launch();

  expect(
    screen.getAllByRole(TAB_ROLE, { name: /^(Events|My schedule|Reports|Advice|Staff)$/ }),
  ).toHaveLength(expectedTabCount);
});

test('a request that the role no longer allows removes the Staff tab', async () => {
  const { api, session, launch } = createTestApp({ role: 'staff' });
  await launch();
  session.user = { ...session.user, role: 'student' };
  api.mock.onGet('/console/events').reply(403, { code: 'forbidden' });

  act(() => router.push('/console/events'));
  await advanceTime();

  expect(screen).toHavePathname('/');
  expect(screen.queryByText('Staff')).toBeNull();
});

test('the code of an earlier mail can be entered without a new mail', async () => {
  const { api, launch } = createTestApp(null);
  await launch();
  typeText('University e-mail', 'hana@example.ac.jp');

  await pressButton('I already have a code');

  expect(screen.getByLabelText('8-digit code')).toBeOnTheScreen();
  expect(api.mock.history.post).toEqual([]);
});
