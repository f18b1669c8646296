import { screen } from 'expo-router/testing-library';

import { pressButton } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

const LINK_PATH = '/sign-in/verify?token=secret';

async function openLinkDuringOutage() {
  const { api, session, launch } = createTestApp(null);
  api.mock.onPost('/auth/verify').reply(200, session);
  api.outage = 'network';
  await launch(LINK_PATH);
  return api;
}

test.each([
  [LINK_PATH, 401],
  ['/sign-in/verify', 422],
  [`${LINK_PATH}&token=other`, 422],
])('%s refused with status=%d returns to Sign-in with the reason', async (path, status) => {
  const { api, launch } = createTestApp(null);
  api.mock.onPost('/auth/verify').reply(status);

  await launch(path);
  await advanceTime();

  expect(screen.getByText('This link has expired')).toBeOnTheScreen();
});

test('a link opened while signed in shows Events and is not consumed', async () => {
  const { api, launch } = createTestApp();

  await launch(LINK_PATH);

  expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen();
  expect(api.mock.history.post).toEqual([]);
});

test('a retry after an outage signs in', async () => {
  const api = await openLinkDuringOutage();
  api.outage = null;

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen();
});

test('the outage screen leads back to Sign-in', async () => {
  await openLinkDuringOutage();

  await pressButton('Back to sign-in');

  expect(screen.getByLabelText('University e-mail')).toBeOnTheScreen();
});
