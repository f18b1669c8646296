import { defineSection } from '../defineSection';

export const notifications = defineSection({
  en: {
    channelName: 'Reminders and updates',
    inbox: 'Inbox',
    inboxWithUnread: 'Inbox, {{count}} unread',
    markAllRead: 'Mark all read',
    unread: 'Unread',
    empty: {
      title: 'Nothing new',
      message: "We'll tell you here when a place opens or an event changes.",
    },
    permission: {
      title: 'Reminders are off',
      message: 'Allow notifications to be reminded the day before.',
      openSettings: 'Open settings',
      allow: 'Allow',
      noReminder: "Notifications are off, so you won't be reminded",
    },
    reminders: {
      dayBefore: 'Tomorrow: {{title}}',
      reserveDeadline: 'Reserve soon: {{title}}',
    },
  },
  ja: {
    channelName: 'リマインダーとお知らせ',
    inbox: 'お知らせ',
    inboxWithUnread: 'お知らせ（未読{{count}}件）',
    markAllRead: 'すべて既読',
    unread: '未読',
    empty: {
      title: 'お知らせはありません',
      message: 'キャンセル待ちの繰り上がりやイベントの変更を、ここでお知らせします。',
    },
    permission: {
      title: '通知がオフになっています',
      message: '前日のリマインダーを受け取るには、通知を許可してください。',
      openSettings: '設定を開く',
      allow: '許可する',
      noReminder: '通知がオフのため、リマインダーは届きません',
    },
    reminders: {
      dayBefore: '明日：{{title}}',
      reserveDeadline: '予約締切が近づいています：{{title}}',
    },
  },
});
