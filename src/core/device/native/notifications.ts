import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { LocalNotification, NotificationAdapter } from '../types';
import { toPermissionStatus } from './permissionStatus';

const CHANNEL_ID = 'default';
const PUSH_TOKEN_TIMEOUT_MS = 5_000;

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: Platform.OS === 'android',
    shouldSetBadge: false,
  }),
});

/** Android needs the channel before the permission prompt, a token or a notification. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** iOS leaves the request pending for as long as it cannot reach APNs. */
function requestDeviceToken(): Promise<Notifications.DevicePushToken> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no push token within timeout=${PUSH_TOKEN_TIMEOUT_MS} ms`)),
      PUSH_TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const notifications: NotificationAdapter = {
  async getPermission() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }): LocalNotification => {
      const { fireAt, ...target } = content.data ?? {};
      const [title, body] = [content.title ?? '', content.body ?? ''];
      return { id: identifier, fireAt: Number(fireAt), title, body, target };
    });
  },

  async schedule({ id, fireAt, title, body, target }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS reports a date trigger back as a relative interval, so the data carries the instant.
      content: { title, body, data: { ...target, fireAt } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  async getPushToken() {
    await createChannel();
    try {
      const { data } = await requestDeviceToken();
      return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    } catch {
      // Expo Go on Android, and builds without push credentials, have no token.
      return null;
    }
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // Otherwise the same tap is reported again to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    const coldStartResponse = Notifications.getLastNotificationResponse();
    if (coldStartResponse) handleResponse(coldStartResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
