import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import * as eventFacts from '@/components/events/EventFacts';
import { buildEvent } from '@testing/factories';
import { pressButton } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('an unknown route', () => {
  test('says that the page does not exist', async () => {
    await createTestApp().launch('/unknown');

    expect(screen.getByText("This page doesn't exist")).toBeOnTheScreen();
  });

  test.each([
    ['signed in', {}, 'Events'],
    ['signed out', null, /Your job hunt/],
  ])('leads to the first screen when %s', async (_state, user, expectedHeading) => {
    await createTestApp(user).launch('/unknown');

    await pressButton('Go to the start');

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('opened in a running app returns to the existing tabs', async () => {
    await createTestApp().launch();
    act(() => router.push('/unknown'));

    await pressButton('Go to the start');

    expect(router.canGoBack()).toBe(false);
  });
});

describe('a render error', () => {
  async function openFailingScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(eventFacts, 'EventFacts').mockImplementation(() => {
      throw new Error('render failed');
    });
    const { api, launch } = createTestApp();
    api.events = [buildEvent()];
    await launch();
    await pressButton(/12 left/);
  }

  test('shows the error screen', async () => {
    await openFailingScreen();

    expect(screen.getByText('Your reservations and plans are safe.')).toBeOnTheScreen();
  });

  test('that persists does not trap the user on the error screen', async () => {
    await openFailingScreen();

    await pressButton('Try again');
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen();
  });
});
