import { reconcileReminders } from '@/domains/reminders/reconciliation';
import { HOUR_MS } from '@testing/factories';
import { createFakeNotifications } from '@testing/fakeDevice';

const NOW = Date.now();
const TEXT = { title: 'Title', body: 'Body' };

function buildReminder(hoursAhead: number) {
  const id = `reminder-${hoursAhead}`;
  return { id, fireAt: NOW + hoursAhead * HOUR_MS, formatText: () => TEXT, target: {} };
}

test('of 100 reminders, the nearest 60 are scheduled', async () => {
  const adapter = createFakeNotifications();
  const reminders = Array.from({ length: 100 }, (_, index) => buildReminder(index + 1));

  await reconcileReminders(adapter, [...reminders].reverse());

  expect([...adapter.scheduled.keys()]).toEqual(reminders.slice(0, 60).map(({ id }) => id));
});

test('an unchanged reminder is not scheduled again', async () => {
  const adapter = createFakeNotifications();

  await reconcileReminders(adapter, [buildReminder(1)]);
  await reconcileReminders(adapter, [buildReminder(1)]);

  expect(adapter.schedule).toHaveBeenCalledTimes(1);
});

test('of two concurrent reconciliations, the later one decides the result', async () => {
  const adapter = createFakeNotifications();

  await Promise.all([
    reconcileReminders(adapter, [buildReminder(1)]),
    reconcileReminders(adapter, []),
  ]);

  expect(await adapter.listScheduled()).toEqual([]);
});

test('a reminder that is due but not yet delivered is kept', async () => {
  const adapter = createFakeNotifications();
  await adapter.schedule({ id: 'due', fireAt: NOW - 1, ...TEXT, target: {} });

  await reconcileReminders(adapter, []);

  expect(await adapter.listScheduled()).toHaveLength(1);
});
