import { act, fireEvent, screen } from 'expo-router/testing-library';

import { startSession } from '@/domains/session/lifecycle';
import { buildSession } from '@testing/factories';
import {
  countVisibleTexts,
  pressButton,
  receiveChangeSignal,
  refetchQueries,
  waitForReconnection,
} from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';
import { createItem, deleteItem, launchSchedule, renameItem } from '@testing/scheduleApp';
import { buildItem } from '@testing/scheduleFactories';

function listServerTitles(api) {
  return [...api.scheduleItems.values()].map((item) => item.title);
}

function listItemWrites(api) {
  return api.mock.history.filter(({ url }) => url.startsWith('/schedule-items/'));
}

async function launchOffline(items = []) {
  const app = await launchSchedule(items);
  app.api.outage = 'network';
  return app;
}

test('an item created offline shows at once with a mark', async () => {
  await launchOffline();

  await createItem('Web test');

  expect(screen.getByRole('button', { name: /Web test/ })).toHaveTextContent(/Waiting to sync/);
});

test('changes replay in the order in which they were made', async () => {
  const [renamed, deleted] = [buildItem({ title: 'Briefing' }), buildItem({ title: 'Lunch' })];
  const { api } = await launchOffline([renamed, deleted]);
  await deleteItem('Lunch');
  await renameItem('Briefing', 'Online briefing');

  api.outage = null;
  await waitForReconnection();

  expect(listItemWrites(api)).toMatchObject([
    { method: 'delete', url: `/schedule-items/${deleted.id}` },
    { method: 'put', url: `/schedule-items/${renamed.id}` },
  ]);
});

test('a change queued before the app is killed is sent once', async () => {
  const { api, restart } = await launchOffline();
  await createItem('Web test');

  api.outage = null;
  await restart('/schedule');
  await restart('/schedule');

  expect(listItemWrites(api)).toHaveLength(1);
  expect(listServerTitles(api)).toEqual(['Web test']);
});

test('a change that the server applied before the app was killed creates one item', async () => {
  const { api, restart } = await launchSchedule();
  api.isDroppingResponses = true;
  await createItem('Web test');

  api.isDroppingResponses = false;
  await restart('/schedule');

  expect(listServerTitles(api)).toEqual(['Web test']);
  expect(countVisibleTexts('Web test')).toBe(1);
});

test('creating, editing and deleting offline leaves nothing', async () => {
  const { api } = await launchOffline();
  await createItem('Web test');
  await renameItem('Web test', 'Aptitude test');
  await deleteItem('Aptitude test');

  api.outage = null;
  await waitForReconnection();

  expect(api.scheduleItems.size).toBe(0);
  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
});

test('a refetch hides no queued change', async () => {
  const { api } = await launchOffline([
    buildItem({ title: 'Briefing' }),
    buildItem({ title: 'Lunch' }),
  ]);
  await createItem('Web test');
  await renameItem('Briefing', 'Seminar');
  await deleteItem('Lunch');

  // The replay stays paused until the next health check.
  api.outage = null;
  await refetchQueries();

  expect(listServerTitles(api)).toEqual(['Briefing', 'Lunch']);
  expect(['Web test', 'Seminar', 'Lunch'].map(countVisibleTexts)).toEqual([1, 1, 0]);
});

describe('a refused item', () => {
  async function launchWithRefusal(refusalCode = 'schedule_item_limit_reached') {
    const item = buildItem({ title: 'Briefing' });
    const app = await launchSchedule([item]);
    app.api.refusalCodes.set(item.id, refusalCode);
    return app;
  }

  test('stays visible with the reason after a restart', async () => {
    const { restart } = await launchWithRefusal();
    await renameItem('Briefing', 'Seminar');

    await restart('/schedule');

    expect(screen.getByRole('button', { name: /Seminar/ })).toHaveTextContent(/up to 2,000 plans/);
  });

  test('does not block the queue', async () => {
    const { api } = await launchWithRefusal();
    await renameItem('Briefing', 'Seminar');

    await createItem('Web test');

    expect(listServerTitles(api)).toEqual(['Briefing', 'Web test']);
  });

  test('is sent again when it is saved again', async () => {
    const { api } = await launchWithRefusal();
    await renameItem('Briefing', 'Seminar');
    api.refusalCodes.clear();

    await pressButton('Review');
    await pressButton('Save');

    expect(listServerTitles(api)).toEqual(['Seminar']);
  });

  test('reappears if its deletion is refused', async () => {
    await launchWithRefusal('forbidden');

    await deleteItem('Briefing');

    expect(screen.getByRole('button', { name: /Briefing/ })).toHaveTextContent(/Not synced/);
  });

  test('is sent when the disabled feature is enabled again', async () => {
    const { api } = await launchWithRefusal('feature_disabled');
    await renameItem('Briefing', 'Seminar');
    api.flags = { ...api.flags, schedule: false };
    await receiveChangeSignal('flags');

    api.refusalCodes.clear();
    api.flags = { ...api.flags, schedule: true };
    await receiveChangeSignal('flags');
    await advanceTime();

    expect(listServerTitles(api)).toEqual(['Seminar']);
  });
});

describe('after the session expires with a change queued', () => {
  async function expireWithQueuedChange() {
    const app = await launchSchedule();
    app.api.outage = 401;
    await createItem('Web test');
    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    app.api.outage = null;
    return app;
  }

  test('the change is sent when the same user signs in', async () => {
    const { api, device, session } = await expireWithQueuedChange();

    await act(() => startSession(device, buildSession(session.user)));
    await advanceTime();

    expect(listServerTitles(api)).toEqual(['Web test']);
  });

  test('the change is neither sent nor shown for another user', async () => {
    const { api, device, restart } = await expireWithQueuedChange();
    const otherSession = buildSession();
    api.mock.onGet('/me').reply(200, otherSession.user);

    await act(() => startSession(device, otherSession));
    await restart('/schedule');

    expect(listItemWrites(api)).toEqual([]);
    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });
});

test('signing out with an unsent change warns that it will be lost', async () => {
  await launchOffline();
  await createItem('Web test');

  await pressButton('Settings');
  await pressButton(/^Sign out/);

  expect(screen.getByText(/1 change hasn't synced yet/)).toBeOnTheScreen();
});

describe('the fields that a change writes', () => {
  function readChangedFields(api: ReturnType<typeof createTestApp>['api']) {
    const request = api.mock.history.put.findLast(({ url }) => url.startsWith('/schedule-items/'));
    return JSON.parse(request.data).changedFields;
  }

  test('are the edited ones', async () => {
    const { api } = await launchSchedule([buildItem({ title: 'Interview' })]);

    await renameItem('Interview', 'Final interview');

    expect(readChangedFields(api)).toEqual(['title']);
  });

  test('include those of an earlier change that is still queued', async () => {
    const { api } = await launchSchedule([buildItem({ title: 'Interview' })]);
    api.outage = 'network';
    await renameItem('Interview', 'Final interview');
    fireEvent.press(screen.getByRole('checkbox', { name: /^Done: Final interview/ }));
    api.outage = null;

    await waitForReconnection();

    expect(readChangedFields(api)).toEqual(['title', 'isDone']);
  });

  test('are none after an offline deletion was undone', async () => {
    const { api } = await launchSchedule([buildItem({ title: 'Interview' })]);
    api.outage = 'network';
    await deleteItem('Interview');
    await pressButton('Undo');
    api.outage = null;

    await waitForReconnection();

    expect(readChangedFields(api)).toEqual([]);
  });

  test('are all of them while the creation is still queued', async () => {
    const { api } = await launchSchedule();
    api.outage = 'network';
    await createItem('Interview');
    await renameItem('Interview', 'Final interview');
    api.outage = null;

    await waitForReconnection();

    expect(readChangedFields(api)).toBeUndefined();
  });
});
