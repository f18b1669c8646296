import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { TAB_ROLE } from '@/components/ui/Touchable';
import type { Role } from '@/domains/session/store';
import type { ConsoleSummary } from '@/domains/staff/summary';
import { buildEvent } from '@testing/factories';
import { pressButton, receiveChangeSignal } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

function buildTodayEvent(attended: number) {
  const counts = { attended, confirmed: 7 - attended, noShow: 1, waitlisted: 0, cancelled: 2 };
  return { ...buildEvent({ occupiedCount: 8 }), counts, isDeletable: false };
}

function createConsoleApp(role: Role = 'staff') {
  const app = createTestApp({ role });
  const summary: ConsoleSummary = {
    todayEvents: [buildTodayEvent(3)],
    submittedReportCount: 2,
    draftEventCount: 1,
    draftMessageCount: 0,
  };
  app.api.mock.onGet('/console/summary').reply(() => [200, summary]);
  return { ...app, summary };
}

test('a live update refreshes the check-in progress', async () => {
  const { summary, launch } = createConsoleApp();
  await launch('/staff');
  summary.todayEvents = [buildTodayEvent(4)];

  await receiveChangeSignal('events');

  expect(screen.getByText('4 of 8 checked in')).toBeOnTheScreen();
});

test('an event of today opens its roster', async () => {
  const { summary, launch } = createConsoleApp();
  await launch('/staff');

  await pressButton(/^Mock interview/);

  expect(screen).toHavePathname(`/console/events/${summary.todayEvents[0].id}/roster`);
});

test('returning to the tab refetches the summary', async () => {
  const { summary, launch } = createConsoleApp();
  await launch('/staff');
  await pressButton(/^Features/);
  summary.submittedReportCount = 5;

  act(() => router.back());
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Reports waiting: 5' })).toBeOnTheScreen();
});

test('a disabled feature has neither a tile nor a row', async () => {
  const { api, summary, launch } = createConsoleApp();
  api.flags.reports = false;
  summary.submittedReportCount = null;

  await launch('/staff');

  expect(screen.getByText('Draft events')).toBeOnTheScreen();
  expect(screen.queryByText(/Reports waiting|Review queue/)).not.toBeOnTheScreen();
});

test('the rows stay usable when the summary fails to load', async () => {
  const { api, launch } = createConsoleApp();
  api.outage = 503;

  await launch('/staff');

  expect(screen.getByRole('button', { name: /^Events and rosters/ })).toBeOnTheScreen();
});

test('a revoked role removes the tab at the next refresh', async () => {
  const { api, session, launch } = createConsoleApp();
  await launch('/staff');
  session.user = { ...session.user, role: 'student' };
  api.mock.onGet('/console/summary').reply(403, { code: 'forbidden' });

  await receiveChangeSignal('events');
  await advanceTime();

  expect(screen.queryByRole(TAB_ROLE, { name: 'Staff' })).not.toBeOnTheScreen();
});

test('an advisor has no administration rows', async () => {
  await createConsoleApp('advisor').launch('/staff');

  expect(screen.getByText('Review queue')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Members|Features|Website feeds)$/)).not.toBeOnTheScreen();
});

test.each(['members', 'features', 'feeds'])(
  'an advisor who opens /console/%s lands on the Staff tab',
  async (routeName) => {
    await createConsoleApp('advisor').launch(`/console/${routeName}`);

    expect(screen).toHavePathname('/staff');
  },
);
