import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '@/core/device/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mockedLibrary = jest.mocked(Notifications);
// The adapter registers it on import.
const [[foregroundHandler]] = mockedLibrary.setNotificationHandler.mock.calls;
const REMINDER = {
  id: 'event:1',
  fireAt: 1900000000000,
  title: 'Title',
  body: 'Body',
  target: { eventId: '1' },
};

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test('a reminder uses a date trigger on the default channel', async () => {
  await notifications.schedule(REMINDER);

  expect(mockedLibrary.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'event:1',
    trigger: { type: 'date', date: REMINDER.fireAt, channelId: 'default' },
  });
});

test('a scheduled reminder is listed as it was given', async () => {
  await notifications.schedule(REMINDER);
  mockedLibrary.getAllScheduledNotificationsAsync.mockResolvedValue(
    mockedLibrary.scheduleNotificationAsync.mock.calls[0],
  );

  expect(await notifications.listScheduled()).toEqual([REMINDER]);
});

test('on Android alone, the channel is created before the permission prompt', async () => {
  let channelCountAtPrompt;
  mockedLibrary.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = mockedLibrary.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await notifications.requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a device that cannot receive pushes has no token', async () => {
  mockedLibrary.getDevicePushTokenAsync.mockRejectedValue(new Error('unavailable in Expo Go'));

  expect(await notifications.getPushToken()).toBeNull();
});

test('a token request that times out resolves to null', async () => {
  jest.useFakeTimers();
  mockedLibrary.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const request = notifications.getPushToken();
  await jest.runAllTimersAsync();

  expect(await request).toBeNull();
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('status=denied with canAskAgain=%s is %s', async (canAskAgain, expectedStatus) => {
  mockedLibrary.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain,
  });

  expect(await notifications.getPermission()).toBe(expectedStatus);
});

describe('the tap that started the app', () => {
  beforeEach(() => {
    const response = { notification: { request: { content: { data: { eventId: '1' } } } } };
    mockedLibrary.getLastNotificationResponse.mockReturnValue(response);
  });

  test('is reported to a new subscriber', () => {
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith({ eventId: '1' });
  });

  test('is cleared once it has been reported', () => {
    notifications.subscribeToTaps(jest.fn());

    expect(mockedLibrary.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test('in the foreground only Android plays a sound, without which it shows no banner', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: Platform.OS === 'android',
  });
});
