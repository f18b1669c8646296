import { onlineManager } from '@tanstack/react-query';
import { screen } from 'expo-router/testing-library';

import { buildEvent, buildReservation, getFutureInstant } from '@testing/factories';
import { pressButton, receiveChangeSignal, waitForReconnection } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

async function launchWithEvent(overrides = {}) {
  const app = createTestApp();
  const event = buildEvent(overrides);
  app.api.events = [event];
  await app.launch();
  return { ...app, event };
}

describe('favourites', () => {
  test('the star gives a haptic tick', async () => {
    const { device } = await launchWithEvent();

    await pressButton(/^Add Mock interview/);

    expect(device.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test('the star fills before the server answers', async () => {
    const { api } = await launchWithEvent();
    api.mock
      .onPut(/^\/favorites\//)
      .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [204])));

    await pressButton(/^Add Mock interview/);

    expect(screen.getByRole('button', { name: /^Remove Mock interview/ })).toBeOnTheScreen();
    await advanceTime(1000);
  });

  async function pressStarWithoutPermission() {
    const app = createTestApp();
    app.api.events = [buildEvent()];
    app.device.notifications.permission = 'denied';
    await app.launch();
    await pressButton(/^Add Mock interview/);
    return app;
  }

  test('with permission denied, the star is still saved', async () => {
    const { api } = await pressStarWithoutPermission();

    expect(api.favoriteIds.size).toBe(1);
  });

  test('with permission denied, a banner opens the system settings', async () => {
    const { device } = await pressStarWithoutPermission();

    await pressButton('Open settings');

    expect(device.notifications.openSystemSettings).toHaveBeenCalled();
  });

  test('with permission denied, a star says that no reminder is set', async () => {
    await pressStarWithoutPermission();

    expect(screen.getByText("Notifications are off, so you won't be reminded")).toBeOnTheScreen();
  });

  test('a star set offline survives a restart and syncs on reconnection', async () => {
    const { api, event, restart } = await launchWithEvent();
    api.outage = 'network';
    await pressButton(/^Add Mock interview/);
    await restart();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

    api.outage = null;
    await waitForReconnection();
    await advanceTime();

    expect([...api.favoriteIds]).toEqual([event.id]);
  });

  test('a sync that moves a favourited event moves its reminder', async () => {
    const { api, device, event } = await launchWithEvent({ reservable: false });
    await pressButton(/^Add Mock interview/);
    api.events = [
      buildEvent({ id: event.id, reservable: false, startsAt: '2099-01-13T12:20:00+09:00' }),
    ];

    await receiveChangeSignal('events');

    expect(await device.notifications.listScheduled()).toMatchObject([
      { fireAt: Date.parse('2099-01-12T18:00:00+09:00') },
    ]);
  });
});

describe('offline', () => {
  test.each(['network', 'timeout', 500, 503, 429] as const)(
    'outage=%s shows the banner',
    async (outage) => {
      const { api } = await launchWithEvent();
      api.outage = outage;

      await receiveChangeSignal('events');

      expect(screen.getByText("You're offline")).toBeOnTheScreen();
    },
  );

  test('a route that keeps failing while the health check passes causes no flicker', async () => {
    const { api } = await launchWithEvent();
    api.mock.onGet('/events').reply(500);
    await receiveChangeSignal('events');
    const onConnectivityChange = jest.fn();
    const unsubscribe = onlineManager.subscribe(onConnectivityChange);

    await advanceTime(20_000);
    unsubscribe();

    expect(onConnectivityChange).not.toHaveBeenCalled();
  });

  test('queued changes are sent while another route keeps failing', async () => {
    const { api, event } = await launchWithEvent();
    api.mock.onGet('/events').reply(500);
    await receiveChangeSignal('events');
    await pressButton(/^Add Mock interview/);

    await waitForReconnection();

    expect([...api.favoriteIds]).toEqual([event.id]);
  });

  test('cached events survive a 503 followed by a restart without network', async () => {
    const { api, restart } = await launchWithEvent();
    api.outage = 503;
    await receiveChangeSignal('events');
    api.outage = 'network';

    await restart();

    expect(screen.getByText('Mock interview')).toBeOnTheScreen();
  });

  test('a cold start shows cached events before any response arrives', async () => {
    const { api, restart } = await launchWithEvent();
    api.outage = 'noResponse';

    await restart();

    expect(screen.getByText('Mock interview')).toBeOnTheScreen();
  });

  test('a restart syncs incrementally from the stored cursor', async () => {
    const { api, restart } = await launchWithEvent();

    await restart();

    const syncRequests = api.mock.history.get.filter(({ url }) => url === '/events');
    expect(syncRequests.at(-1).params).toEqual({ updatedSince: 'cursor' });
  });
});

test('3,000 events mount only a screenful of rows', async () => {
  const app = createTestApp();
  app.api.events = Array.from({ length: 3000 }, (_, index) =>
    buildEvent({ startsAt: getFutureInstant(48 + index) }),
  );

  await app.launch();

  expect(screen.getAllByText('Mock interview').length).toBeLessThan(30);
});

test('an open event gives way to a notice when the feature is disabled', async () => {
  const { api } = await launchWithEvent();
  await pressButton(/12 left/);
  api.flags = { ...api.flags, events: false };

  await receiveChangeSignal('flags');

  expect(screen.getByText('This feature is switched off for now.')).toBeOnTheScreen();
});

test('a confirmed reservation shows in the Up next card', async () => {
  const app = createTestApp();
  app.api.events = [buildEvent()];
  app.api.reservations = [buildReservation(app.api.events[0])];

  await app.launch();

  expect(screen.getByText('Up next · Confirmed')).toBeOnTheScreen();
});

test("a draft's future deadline is not shown as closed", async () => {
  const { api, launch } = createTestApp({ role: 'staff' });
  const event = buildEvent({ status: 'draft' });
  api.mock.onGet(`/events/${event.id}`).reply(200, event);

  await launch(`/events/${event.id}`);

  expect(screen.getByText(/^Reserve by/)).toBeOnTheScreen();
});

test('a waitlisted student is promised no place after the start', async () => {
  const { api, launch } = createTestApp();
  const event = buildEvent({ startsAt: getFutureInstant(-1), endsAt: getFutureInstant(1) });
  api.events = [event];
  api.reservations = [buildReservation(event, { status: 'waitlisted', position: 1 })];

  await launch(`/events/${event.id}`);

  expect(screen.getByText(/the waitlist no longer moves/)).toBeOnTheScreen();
});
