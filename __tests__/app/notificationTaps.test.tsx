import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { FakeWebSocket } from '@testing/FakeWebSocket';
import { buildEvent } from '@testing/factories';
import { pressButton } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';
import { buildOwnReport } from '@testing/reportFactories';

function createAppWithEvent() {
  const app = createTestApp();
  const event = buildEvent();
  app.api.events = [event];

  async function tapNotification(eventId = event.id) {
    act(() => app.device.notifications.emitTap({ eventId }));
    await advanceTime();
  }

  return { ...app, event, tapNotification };
}

test('a tap opens its event', async () => {
  const { launch, tapNotification } = createAppWithEvent();
  await launch();

  await tapNotification();

  expect(screen.getByText('12 places left')).toBeOnTheScreen();
});

test('a tap that starts the app opens its event', async () => {
  const { device, event, launch } = createAppWithEvent();
  device.notifications.initialTap = { eventId: event.id };

  await launch();

  expect(screen.getByText('12 places left')).toBeOnTheScreen();
});

test('a tap for a deleted event says that it was removed', async () => {
  const { api, launch, tapNotification } = createAppWithEvent();
  api.mock.onGet('/events/deleted').reply(404, { code: 'event_not_found' });
  await launch();

  await tapNotification('deleted');

  expect(screen.getByText('This event has been removed.')).toBeOnTheScreen();
});

test('an open sheet does not cover the event that a tap opens', async () => {
  const { launch, tapNotification } = createAppWithEvent();
  await launch();
  await pressButton('Create');

  await tapNotification();

  expect(screen.queryByText('Add a plan', { includeHiddenElements: true })).toBeNull();
});

test('a tap while the website is open starts no second live connection', async () => {
  const { launch, tapNotification } = createAppWithEvent();
  await launch();
  act(() => router.push('/website'));

  await tapNotification();

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('a tap for a returned report opens it with the reason', async () => {
  const { api, device, launch } = createTestApp({ role: 'offer_holder' });
  const report = buildOwnReport({ status: 'rejected', rejectReason: 'Please add detail.' });
  api.mock.onGet('/me/reports').reply(200, { items: [report] });
  device.notifications.initialTap = { reportId: report.id };

  await launch();

  expect(screen.getByText('Please add detail.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit report' })).toBeOnTheScreen();
});
