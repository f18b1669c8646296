import { createElement } from 'react';
import { View } from 'react-native';

import type {
  DeviceAdapters,
  LocalNotification,
  NotificationTarget,
  PermissionStatus,
  PickedFile,
  QrScannerProps,
} from '@/core/device/types';

/** Renders nothing visible; a test finds it by its props and fires their events. */
function PropsView(props: object) {
  return createElement(View, props);
}

export function createFakeNotifications() {
  const fake = {
    permission: 'granted' as PermissionStatus,
    scheduled: new Map<string, LocalNotification>(),
    /** The tap that starts the app. */
    initialTap: null as NotificationTarget | null,
    /** Simulates a tap on a notification. */
    emitTap: (_target: NotificationTarget) => {},

    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async (): Promise<PermissionStatus> => fake.permission),
    openSystemSettings: jest.fn(),
    listScheduled: async () => [...fake.scheduled.values()],
    schedule: jest.fn(
      async (notification: LocalNotification): Promise<void> =>
        void fake.scheduled.set(notification.id, notification),
    ),
    cancel: async (id: string) => void fake.scheduled.delete(id),
    clearAll: async () => fake.scheduled.clear(),
    getPushToken: async () => ({ token: 'device-token', platform: 'ios' as const }),
    subscribeToTaps(listener: (target: NotificationTarget) => void) {
      fake.emitTap = listener;
      if (fake.initialTap) listener(fake.initialTap);
      fake.initialTap = null;
      return () => {};
    },
  };
  return fake;
}

function createFakeCamera() {
  const fake = {
    permission: 'granted' as PermissionStatus,

    getPermission: async () => fake.permission,
    requestPermission: jest.fn(
      async (): Promise<PermissionStatus> => (fake.permission = 'granted'),
    ),
    openSystemSettings: jest.fn(),
    /** A test fires `scan` and `error` events at this element. */
    QrScanner: (props: QrScannerProps) => createElement(View, { testID: 'qr-scanner', ...props }),
  };
  return fake;
}

export function createFakeDevice() {
  const secureItems = new Map<string, string>();
  return {
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    notifications: createFakeNotifications(),
    haptics: { playSelection: jest.fn(), playResult: jest.fn() },
    screenReader: {
      announceMessage: jest.fn(),
      getTimeoutMs: jest.fn(async (defaultMs: number) => defaultMs),
    },
    camera: createFakeCamera(),
    files: {
      pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
      shareFile: jest.fn(),
      deleteTemporaryFiles: jest.fn(),
    },
    dateTimePicker: { presentation: 'inline', Picker: PropsView },
    WebView: PropsView,
    shareText: jest.fn(),
  } satisfies DeviceAdapters;
}
