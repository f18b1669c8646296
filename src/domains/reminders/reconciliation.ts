import type { LocalNotification, NotificationAdapter } from '@/core/device/types';
import { createSerializer } from '@/core/sync/serialize';

// iOS keeps only 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;

export interface Reminder extends Omit<LocalNotification, 'title' | 'body'> {
  /** Deferred, because formatting is slow and only the nearest reminders are scheduled. */
  formatText(): Pick<LocalNotification, 'title' | 'body'>;
}

const runExclusively = createSerializer();

function getSignature({ id, fireAt, title, body }: LocalNotification): string {
  return JSON.stringify([id, fireAt, title, body]);
}

function findMissing(notifications: LocalNotification[], others: LocalNotification[]) {
  const otherSignatures = new Set(others.map(getSignature));
  return notifications.filter((notification) => !otherSignatures.has(getSignature(notification)));
}

/**
 * Makes the device's pending notifications equal to the nearest of `reminders`. A pending one for
 * which `isSourceUnloaded` is true is kept, since its absence from `reminders` proves nothing.
 */
export function reconcileReminders(
  adapter: NotificationAdapter,
  reminders: Reminder[],
  isSourceUnloaded: (pending: LocalNotification) => boolean = () => false,
): Promise<void> {
  return runExclusively(async () => {
    const now = Date.now();
    // Android's inexact alarms can be late; one that is already due must still fire.
    const pending = (await adapter.listScheduled()).filter(({ fireAt }) => fireAt > now);
    const retained = pending
      .filter(isSourceUnloaded)
      .map(({ title, body, ...fields }) => ({ ...fields, formatText: () => ({ title, body }) }));
    const candidates = [...retained, ...reminders];
    const expected = [...new Map(candidates.map((reminder) => [reminder.id, reminder])).values()]
      .filter((reminder) => reminder.fireAt > now)
      .sort((left, right) => left.fireAt - right.fireAt)
      .slice(0, MAX_SCHEDULED_COUNT)
      .map(({ formatText, ...fields }) => ({ ...fields, ...formatText() }));
    for (const obsolete of findMissing(pending, expected)) await adapter.cancel(obsolete.id);
    for (const missing of findMissing(expected, pending)) await adapter.schedule(missing);
  });
}

export function clearReminders(adapter: NotificationAdapter): Promise<void> {
  return runExclusively(() => adapter.clearAll());
}
