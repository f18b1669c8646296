import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildEvent, getFutureInstant } from '@testing/factories';
import {
  countVisibleTexts,
  pressButton,
  receiveChangeSignal,
  refetchQueries,
  typeText,
} from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';
import { createItem, deleteItem, launchSchedule, renameItem } from '@testing/scheduleApp';
import { buildItem } from '@testing/scheduleFactories';

const FAR_START = '2099-01-13T12:20:00+09:00';
const FAR_REMINDER = { fireAt: Date.parse('2099-01-12T18:00:00+09:00') };

describe('agenda', () => {
  test('1,000 items mount only a screenful of rows', async () => {
    await launchSchedule(
      Array.from({ length: 1000 }, (_, index) => buildItem({ startsAt: getFutureInstant(index) })),
    );

    expect(countVisibleTexts('First interview')).toBeGreaterThan(0);
    expect(countVisibleTexts('First interview')).toBeLessThan(30);
  });

  test('the previous week shows a past event', async () => {
    const app = createTestApp();
    app.api.pastEvents = [buildEvent({ startsAt: getFutureInstant(-72) })];
    app.api.favoriteIds.add(app.api.pastEvents[0].id);
    await app.launch('/schedule');

    await pressButton('Previous week');

    expect(screen.getByText('Mock interview')).toBeOnTheScreen();
  });

  test('two plans at the same time are flagged', async () => {
    await launchSchedule([buildItem({ startsAt: FAR_START }), buildItem({ startsAt: FAR_START })]);

    expect(screen.getByText('2 plans overlap')).toBeOnTheScreen();
  });

  test('an overdue deadline stays until it is marked done', async () => {
    await launchSchedule([buildItem({ isDeadline: true, startsAt: getFutureInstant(-72) })]);
    expect(screen.getByText('Overdue')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Done: First interview' }));
    await advanceTime();

    expect(screen.queryByText('Overdue')).toBeNull();
  });

  test('an outage before the first load is not shown as an empty agenda', async () => {
    const app = createTestApp();
    app.api.mock.onGet('/schedule-items').reply(503);

    await app.launch('/schedule');

    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test.each([
    ['Title', '　', 'This is required.'],
    ['Memo', 'あ'.repeat(2001), 'Use 2,000 characters or fewer.'],
  ])('an invalid %s is reported and kept', async (label, text, expectedMessage) => {
    await launchSchedule([], '/schedule-items/new');
    typeText('Title', 'Web test');
    typeText(label, text);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('Save is disabled for a new item at the item limit', async () => {
    await launchSchedule(
      Array.from({ length: 2000 }, () => buildItem()),
      '/schedule-items/new',
    );

    expect(screen.getByText(/holds up to 2,000 plans/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a company already used is suggested', async () => {
    await launchSchedule([buildItem({ company: 'Aoba Bank' })], '/schedule-items/new');
    typeText('Company', 'ａｏｂａ');

    await pressButton('Aoba Bank');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Aoba Bank');
  });

  test('Undo restores a deleted item', async () => {
    const item = buildItem({ memo: 'Bring a transcript' });
    const { api } = await launchSchedule([item]);
    await deleteItem('First interview');

    await pressButton('Undo');

    expect([...api.scheduleItems.values()]).toEqual([item]);
  });

  test('Undo restores the title of a renamed item', async () => {
    await launchSchedule([buildItem()]);
    await renameItem('First interview', 'Lunch');

    await pressButton('Undo');

    expect(screen.getByText('First interview')).toBeOnTheScreen();
  });

  test('deleting an edited item does not ask about the edits', async () => {
    await launchSchedule([buildItem()]);
    await pressButton(/First interview/);
    typeText('Title', 'Lunch');

    await pressButton('Delete');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });

  test('a change from another device is merged with the typed text', async () => {
    const item = buildItem();
    const { api } = await launchSchedule([item], `/schedule-items/${item.id}`);
    typeText('Title', 'Lunch');
    api.scheduleItems.set(item.id, { ...item, place: 'Online' });
    await refetchQueries();

    await pressButton('Save');

    expect(api.scheduleItems.get(item.id)).toMatchObject({ title: 'Lunch', place: 'Online' });
  });

  test('leaving still asks after a change from another device', async () => {
    const item = buildItem();
    const { api } = await launchSchedule([item]);
    await pressButton(/First interview/);
    typeText('Title', 'Lunch');
    api.scheduleItems.set(item.id, { ...item, place: 'Online' });
    await refetchQueries();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('typed text survives a deletion on another device', async () => {
    const item = buildItem();
    const { api } = await launchSchedule([item], `/schedule-items/${item.id}`);
    typeText('Title', 'Lunch');
    api.scheduleItems.clear();

    await refetchQueries();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lunch');
  });
});

describe('reminders', () => {
  test('a new item asks for the notification permission', async () => {
    const { device } = await launchSchedule();
    device.notifications.permission = 'undetermined';

    await createItem('Web test');

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['disabled', (api) => (api.flags.events = false)],
    ['not loaded', (api) => api.mock.onGet('/events').reply(503)],
  ])('an item is reminded while events are %s', async (_state, configureApi) => {
    const { api, device, launch } = createTestApp();
    const item = buildItem({ startsAt: FAR_START });
    api.scheduleItems.set(item.id, item);
    configureApi(api);

    await launch('/schedule');

    expect(await device.notifications.listScheduled()).toMatchObject([FAR_REMINDER]);
  });

  test('a pending reminder is kept while the items are not loaded', async () => {
    const { api, device, launch } = createTestApp();
    await device.notifications.schedule({ ...FAR_REMINDER, id: 'schedule-item:1' });
    api.mock.onGet('/schedule-items').reply(503);

    await launch('/schedule');

    expect(await device.notifications.listScheduled()).toMatchObject([FAR_REMINDER]);
  });

  test('a deleted item loses its reminder', async () => {
    const { device } = await launchSchedule([buildItem()]);
    expect(device.notifications.scheduled.size).toBe(1);

    await deleteItem('First interview');

    expect(device.notifications.scheduled.size).toBe(0);
  });

  test('a tap on a reminder opens its item', async () => {
    const { device } = await launchSchedule([buildItem()]);
    const [{ target }] = await device.notifications.listScheduled();

    act(() => device.notifications.emitTap(target));
    await advanceTime();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('First interview');
  });
});

describe('event detail', () => {
  async function launchEventDetail(items = []) {
    const app = createTestApp();
    const event = buildEvent({ startsAt: FAR_START, reservable: false });
    app.api.events = [event];
    for (const item of items) app.api.scheduleItems.set(item.id, item);
    await app.launch(`/events/${event.id}`);
    return { ...app, event };
  }

  test('an overlapping plan is named', async () => {
    await launchEventDetail([buildItem({ startsAt: FAR_START })]);

    expect(screen.getByText('12:20–13:20 · First interview')).toBeOnTheScreen();
  });

  test('an added event gets the reminder of the event only', async () => {
    const { device, event } = await launchEventDetail();

    await pressButton('Add to my schedule');

    expect(await device.notifications.listScheduled()).toMatchObject([
      { ...FAR_REMINDER, target: { eventId: event.id } },
    ]);
  });

  test('the schedule flag removes Add to my schedule', async () => {
    const { api } = await launchEventDetail();
    api.flags = { ...api.flags, schedule: false };

    await receiveChangeSignal('flags');

    expect(screen.queryByText('Add to my schedule')).toBeNull();
  });
});

test('an item whose event has been unpublished says so', async () => {
  await launchSchedule([buildItem({ eventId: 'unpublished' })]);

  expect(screen.getByText('Event removed')).toBeOnTheScreen();
});

test('a second item linked to a published event is not marked as removed', async () => {
  const { api, launch } = createTestApp();
  const event = buildEvent();
  api.events = [event];
  for (const item of [buildItem({ eventId: event.id }), buildItem({ eventId: event.id })])
    api.scheduleItems.set(item.id, item);

  await launch('/schedule');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.queryByText('Event removed')).toBeNull();
});
