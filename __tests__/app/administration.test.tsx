import { fireEvent, screen } from 'expo-router/testing-library';

import type { Feed } from '@/domains/feeds/queries';
import { buildEvent, buildSession, getFutureInstant } from '@testing/factories';
import { buildImportResult } from '@testing/feedFactories';
import { pressButton, readStorageText, typeText } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

describe('members', () => {
  async function launchMembers() {
    const app = createTestApp({ role: 'staff', displayName: 'Yuko Tanaka' });
    const advisor = buildSession({ role: 'advisor', displayName: 'Mariko Ueda' }).user;
    app.api.mock.onGet('/members').reply(200, { items: [advisor, app.session.user] });
    await app.launch('/console/members');
    return app;
  }

  async function saveOwnRole(roleName: string) {
    await pressButton(/Yuko Tanaka/);
    fireEvent.press(screen.getByRole('radio', { name: roleName }));
    await pressButton('Save role');
  }

  test('a truncated search says so', async () => {
    const { api, session } = await launchMembers();
    api.mock.onGet('/members/search').reply(200, { items: [session.user], hasMore: true });

    typeText('Name, e-mail or student no.', 'a');
    await advanceTime(1000);
    await advanceTime();

    expect(screen.getByText(/type more to narrow/)).toBeOnTheScreen();
  });

  test('typing sends one search, after the last character', async () => {
    const { api } = await launchMembers();

    for (const text of ['u', 'ue', 'ueda']) {
      typeText('Name, e-mail or student no.', text);
      await advanceTime();
    }
    await advanceTime(1000);

    const searches = api.mock.history.get.filter(({ url }) => url === '/members/search');
    expect(searches.map(({ params }) => params.query)).toEqual(['ueda']);
  });

  test('members are never written to storage', async () => {
    await launchMembers();

    expect(screen.getByText('Mariko Ueda')).toBeOnTheScreen();
    expect(await readStorageText()).not.toContain('Mariko Ueda');
  });

  test('demoting the last staff user shows the reason', async () => {
    const { api } = await launchMembers();
    api.mock.onPut(/\/role$/).reply(409, { code: 'last_staff' });

    await saveOwnRole('Advisor');

    expect(screen.getByText(/needs at least one staff member/)).toBeOnTheScreen();
  });

  test('a staff user who becomes an advisor returns to the Staff tab', async () => {
    const { api, session } = await launchMembers();
    api.mock.onPut(/\/role$/).reply(() => {
      session.user = { ...session.user, role: 'advisor' };
      return [200, session.user];
    });

    await saveOwnRole('Advisor');
    await advanceTime();

    expect(screen).toHavePathname('/staff');
  });
});

describe('features', () => {
  test('a declined confirmation leaves the feature enabled', async () => {
    const { api, launch } = createTestApp({ role: 'staff' });
    await launch('/console/features');

    fireEvent.press(screen.getByRole('switch', { name: 'Reports' }));
    await pressButton('Cancel');

    expect(api.mock.history.put.map(({ url }) => url)).not.toContain('/flags/reports');
  });

  test('enabling a feature needs no confirmation', async () => {
    const { api, launch } = createTestApp({ role: 'staff' });
    api.mock.onPut('/flags/reports', { enabled: true }).reply(200, { ...api.flags });
    api.flags.reports = false;
    await launch('/console/features');

    fireEvent.press(screen.getByRole('switch', { name: 'Reports' }));
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Reports' })).toBeChecked();
  });
});

describe('feeds', () => {
  async function launchFeeds() {
    const app = createTestApp({ role: 'staff' });
    const feed: Feed = {
      id: 'feed-id',
      url: 'https://career.test/events.ics',
      title: 'Co-op calendar',
      hostBody: 'coop',
      isRefreshing: false,
      nextPollAt: getFutureInstant(1),
      importedAt: null,
      lastResult: null,
    };
    const missingEvents = [{ feedId: feed.id, event: buildEvent() }];
    app.api.mock.onGet('/feeds').reply(() => [200, { items: [feed] }]);
    app.api.mock.onGet('/feeds/missing-events').reply(() => [200, { items: missingEvents }]);
    app.api.mock.onPost('/feeds/feed-id/refresh').reply(() => {
      feed.isRefreshing = true;
      return [202, feed];
    });
    app.api.mock.onPost(/\/change-preview$/).reply(200, { notifiedCount: 8, promotedCount: 0 });
    await app.launch('/console/feeds');
    return { ...app, feed, missingEvents };
  }

  test('Refresh now polls until the result arrives', async () => {
    const { feed } = await launchFeeds();
    await pressButton('Refresh now');
    await advanceTime(2000);
    Object.assign(feed, {
      isRefreshing: false,
      lastResult: buildImportResult({ createdCount: 2 }),
    });

    await advanceTime(2000);

    expect(screen.getByText('2 new')).toBeOnTheScreen();
  });

  test('idle feeds are not polled', async () => {
    const { api } = await launchFeeds();
    api.mock.resetHistory();

    await advanceTime(10_000);

    expect(api.mock.history.get.map(({ url }) => url)).not.toContain('/feeds');
  });

  test('cancelling a missing event says how many students are told', async () => {
    await launchFeeds();

    await pressButton('Cancel event');

    expect(screen.getByText('8 students will be told')).toBeOnTheScreen();
  });

  test('cancelling a missing event sends the reason', async () => {
    const { api } = await launchFeeds();
    api.mock.onPost(/\/decision$/).reply(200);
    await pressButton('Cancel event');
    typeText('Reason, shown to students', ' The hall is closed. ');

    await pressButton('Confirm cancellation');

    const request = api.mock.history.post.find(({ url }) => url?.endsWith('/decision'));
    expect(JSON.parse(request?.data)).toEqual({
      decision: 'cancel',
      cancelReason: 'The hall is closed.',
    });
  });

  test('a typed reason survives closing the sheet', async () => {
    await launchFeeds();
    await pressButton('Cancel event');
    typeText('Reason, shown to students', 'The hall is closed.');

    await pressButton("Don't cancel");
    await pressButton('Cancel event');

    expect(screen.getByLabelText('Reason, shown to students')).toHaveDisplayValue(
      'The hall is closed.',
    );
  });

  test('a decision that someone else made first is explained', async () => {
    const { api, missingEvents } = await launchFeeds();
    api.mock.onPost(/\/decision$/).reply(409, { code: 'decision_not_pending' });
    await pressButton('Keep');
    missingEvents.pop();

    await pressButton('Keep it published');

    expect(screen.getByText('This event no longer needs a decision.')).toBeOnTheScreen();
  });
});
