import { defineSection } from '../defineSection';

export const settings = defineSection({
  en: {
    needsConnection: 'Changes to your account need a connection.',
    sections: { notifications: 'Notifications', general: 'General', account: 'Account' },
    offerHolder: {
      action: 'I have a job offer',
      hint: 'Share how you got there',
      title: 'Congratulations on your offer!',
      message:
        'As an offer holder you can write a report for younger students, who never see your name. Your reservations and plans stay as they are, and you can switch back in your profile.',
      confirm: 'Switch to offer holder',
    },
    myReports: { title: 'My reports', hint: 'Write one, or follow its review' },
    reminderTime: { title: 'Reminder time', value: '{{time}} on the day before' },
    push: {
      title: 'Push notifications',
      enabled: 'Waitlist and event updates',
      disabled: 'Reminders and important e-mails still arrive',
    },
    language: {
      title: 'Language',
      options: { system: 'Same as the phone', ja: '日本語', en: 'English' },
      notSaved: "The language couldn't be saved for next time. Check your phone's storage.",
    },
    calendar: {
      title: 'Calendar subscription',
      hint: 'Google or Apple Calendar',
      active: 'Your private address is active',
      empty: {
        title: 'Your schedule, in your calendar',
        message:
          'Reservations, favourites and your own plans appear in Google or Apple Calendar and stay up to date. You get a private address that you can revoke at any time.',
      },
      create: 'Create my address',
      secret: {
        title: 'Keep this address to yourself',
        message: 'Anyone who has it can read your schedule.',
      },
      addToApple: 'Add to Apple Calendar',
      addToGoogle: 'Add to Google Calendar',
      copy: 'Copy the address',
      copyHint: 'Paste it under "From URL" in any calendar, also on a computer',
      copied: 'Address copied',
      copyFailed: "Couldn't copy the address.",
      delay: 'Calendar apps can take up to a day to show a change. Shirube always has the latest.',
      revoke: {
        action: 'Revoke the address',
        title: 'Revoke this address?',
        message:
          'Calendars that use it stop updating. Your schedule in Shirube stays, and you can create a new address.',
        confirm: 'Revoke',
      },
    },
    deletion: {
      action: 'Delete account',
      introduction: "The account of {{email}} is deleted at once. This can't be undone.",
      deleted: 'What is deleted',
      kept: 'What stays',
      effects: {
        personalData: {
          title: 'Your profile and data',
          message: 'Favourites, plans, your inbox, and drafts and other unpublished reports.',
        },
        upcomingReservations: {
          title: 'Upcoming reservations',
          message: 'You leave every waitlist, and each place you hold goes to the next in line.',
        },
        sessions: {
          title: 'Sign-ins and notifications',
          message: 'Every device is signed out. Pushes and your calendar subscription stop.',
        },
        pastReservations: {
          title: 'Past attendance',
          message: 'Hosts keep the count, without your name, student number, phone or note.',
        },
        publishedReports: {
          title: 'Published reports',
          message: 'They stay without an author. To remove one, withdraw it first.',
        },
        consoleContent: {
          title: 'Events and advisor messages',
          message: 'What you created in the console stays, without your name.',
        },
      },
      confirmation: {
        title: 'Delete your account?',
        message:
          "Your profile, favourites, plans, drafts and upcoming reservations are deleted, and your places go to the waitlist. Published reports stay without an author. This can't be undone.",
        confirm: 'Delete permanently',
      },
      done: 'Your account has been deleted',
    },
  },
  ja: {
    needsConnection: '設定の変更には通信が必要です。',
    sections: { notifications: '通知', general: '一般', account: 'アカウント' },
    offerHolder: {
      action: '内定をもらった',
      hint: '体験記を後輩に届ける',
      title: '内定おめでとうございます！',
      message:
        '内定者に切り替えると、後輩に向けて匿名で体験記を書けます。予約や予定はそのまま残り、プロフィールからいつでも就活生に戻せます。',
      confirm: '内定者に切り替える',
    },
    myReports: { title: '自分の体験記', hint: '作成と審査状況の確認' },
    reminderTime: { title: 'リマインダーの時刻', value: '前日の{{time}}' },
    push: {
      title: 'プッシュ通知',
      enabled: '予約やイベントの変更',
      disabled: 'リマインダーと大切なメールは届きます',
    },
    language: {
      title: '言語',
      options: { system: '端末の設定に合わせる', ja: '日本語', en: 'English' },
      notSaved: '言語の設定を保存できませんでした。端末の空き容量を確認してください。',
    },
    calendar: {
      title: 'カレンダー連携',
      hint: '予定をカレンダーに表示',
      active: '連携用URLを発行済み',
      empty: {
        title: 'マイ予定をカレンダーに',
        message:
          '予約、お気に入り、自分で登録した予定がGoogleやAppleのカレンダーに表示され、自動で更新されます。専用のURLは、いつでも無効にできます。',
      },
      create: '連携用URLを発行する',
      secret: {
        title: 'URLはほかの人に教えないでください',
        message: 'URLがあれば誰でも予定を見られます。',
      },
      addToApple: 'Appleカレンダーに追加',
      addToGoogle: 'Googleカレンダーに追加',
      copy: 'URLをコピー',
      copyHint: '「URLで追加」に貼り付けて使います',
      copied: 'URLをコピーしました',
      copyFailed: 'URLをコピーできませんでした。',
      delay:
        'カレンダーへの反映には1日ほどかかることがあります。最新の予定はShirubeで確認してください。',
      revoke: {
        action: 'URLを無効にする',
        title: 'このURLを無効にしますか？',
        message:
          '連携中のカレンダーは更新されなくなります。マイ予定はそのまま残り、URLは発行し直せます。',
        confirm: '無効にする',
      },
    },
    deletion: {
      action: 'アカウントを削除',
      introduction: '{{email}} のアカウントをすぐに削除します。元に戻すことはできません。',
      deleted: '削除されるもの',
      kept: '残るもの',
      effects: {
        personalData: {
          title: 'プロフィールとデータ',
          message: 'お気に入り、予定、お知らせ、未公開の体験記（下書きを含む）。',
        },
        upcomingReservations: {
          title: '今後の予約',
          message: 'キャンセル待ちも取り消され、空いた席には次の方が繰り上がります。',
        },
        sessions: {
          title: 'ログインと通知',
          message: 'すべての端末でログアウトし、プッシュ通知とカレンダー連携も止まります。',
        },
        pastReservations: {
          title: '過去の参加記録',
          message: '氏名、学籍番号、電話番号、メモを消し、人数の記録だけが残ります。',
        },
        publishedReports: {
          title: '公開済みの体験記',
          message: '投稿者の情報を消して残ります。残したくない場合は、先に取り下げてください。',
        },
        consoleContent: {
          title: 'イベントとアドバイス',
          message: 'スタッフ画面で作成した内容は、氏名を消して残ります。',
        },
      },
      confirmation: {
        title: 'アカウントを削除しますか？',
        message:
          'プロフィール、お気に入り、予定、下書き、今後の予約が削除され、空いた席にはキャンセル待ちの方が繰り上がります。公開済みの体験記は投稿者の情報を消して残ります。元に戻すことはできません。',
        confirm: '完全に削除する',
      },
      done: 'アカウントを削除しました',
    },
  },
});
