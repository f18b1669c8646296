/** Records reminders and the permission in localStorage, where they can be inspected and set. */
import type { LocalNotification, NotificationAdapter, PermissionStatus } from '@/core/device/types';

const PERMISSION_KEY = 'dev.notificationPermission';
const SCHEDULED_KEY = 'dev.scheduledNotifications';

function readScheduled(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULED_KEY) ?? '[]');
}

function writeScheduled(scheduled: LocalNotification[]): void {
  localStorage.setItem(SCHEDULED_KEY, JSON.stringify(scheduled));
}

async function readPermission(): Promise<PermissionStatus> {
  return (localStorage.getItem(PERMISSION_KEY) as PermissionStatus | null) ?? 'granted';
}

async function grantPermission(): Promise<PermissionStatus> {
  localStorage.removeItem(PERMISSION_KEY);
  return 'granted';
}

export const notifications: NotificationAdapter = {
  getPermission: readPermission,
  requestPermission: grantPermission,
  openSystemSettings: async () => void (await grantPermission()),
  listScheduled: async () => readScheduled(),
  schedule: async (notification) =>
    writeScheduled([...readScheduled().filter(({ id }) => id !== notification.id), notification]),
  cancel: async (cancelledId) =>
    writeScheduled(readScheduled().filter(({ id }) => id !== cancelledId)),
  clearAll: async () => writeScheduled([]),
  getPushToken: async () => null,
  subscribeToTaps: () => () => undefined,
};
