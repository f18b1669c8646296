import { defineSection } from '../defineSection';

/** Nested in the `reports` section as `own`. */
export const ownReports = defineSection({
  en: {
    title: 'My reports',
    invitation: 'Share how you got your offer',
    rejectedCount_one: '{{count}} report needs changes',
    rejectedCount_other: '{{count}} reports need changes',
    unsaved: 'Not saved yet',
    onlyOnPhone: 'Only on this phone',
    unsavedChanges: 'Unsaved changes',
    continueWriting: 'Continue writing',
    needsConnection: 'Withdrawing and deleting need a connection.',
    empty: {
      title: 'Write your first report',
      message: 'Tell younger students what you did and when. Your name is never shown.',
    },
    statuses: {
      draft: { label: 'Draft', date: 'Saved {{date}}', description: 'Only you can see this.' },
      submitted: {
        label: 'In review',
        date: 'Submitted {{date}}',
        description: "We'll notify you when staff have read it. To change it, withdraw it first.",
      },
      published: {
        label: 'Published',
        date: 'Published {{date}}',
        description: 'Students can read this. Your name is not shown.',
      },
      rejected: {
        label: 'Needs changes',
        date: 'Returned {{date}}',
        description: 'Edit the report and submit it again.',
      },
    },
    withdraw: {
      label: 'Withdraw',
      title: 'Withdraw this report?',
      message: 'It becomes a draft that only you can see. Publishing it takes a new review.',
      confirm: 'Withdraw report',
    },
    delete: {
      label: 'Delete report',
      title: 'Delete this report?',
      message: "It is removed for you and for every reader. This can't be undone.",
      confirm: 'Delete',
      done: 'Report deleted',
    },
  },
  ja: {
    title: '自分の体験記',
    invitation: '内定までの経験を後輩に伝えましょう',
    rejectedCount_other: '修正が必要な体験記が{{count}}件',
    unsaved: '未保存',
    onlyOnPhone: 'この端末にのみ残っています',
    unsavedChanges: '未保存の変更あり',
    continueWriting: '続きを書く',
    needsConnection: '取り下げと削除には通信が必要です。',
    empty: {
      title: 'まだ体験記を書いていません',
      message: 'いつ何をしたかを後輩に伝えましょう。氏名は公開されません。',
    },
    statuses: {
      draft: { label: '下書き', date: '{{date}}に保存', description: 'あなただけが見られます。' },
      submitted: {
        label: '審査待ち',
        date: '{{date}}に提出',
        description: 'スタッフの審査が終わるとお知らせします。変更するには取り下げてください。',
      },
      published: {
        label: '公開中',
        date: '{{date}}に公開',
        description: '学生に公開されています。氏名は表示されません。',
      },
      rejected: {
        label: '要修正',
        date: '{{date}}に差し戻し',
        description: '修正して、もう一度提出してください。',
      },
    },
    withdraw: {
      label: '取り下げる',
      title: 'この体験記を取り下げますか？',
      message: '下書きに戻り、あなただけが見られる状態になります。公開には再審査が必要です。',
      confirm: '取り下げて下書きに戻す',
    },
    delete: {
      label: '体験記を削除',
      title: 'この体験記を削除しますか？',
      message: '削除すると誰も読めなくなり、元に戻せません。',
      confirm: '削除する',
      done: '体験記を削除しました',
    },
  },
});
