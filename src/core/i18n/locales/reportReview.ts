import { defineSection } from '../defineSection';

/** Nested in the `reports` section as `review`. */
export const reportReview = defineSection({
  en: {
    queue: 'Review queue',
    title: 'Review report',
    oldestFirst: 'Oldest first',
    submittedToday: 'Submitted today',
    waitingDays_one: 'Waiting {{count}} day',
    waitingDays_other: 'Waiting {{count}} days',
    resubmitted: 'Resubmitted',
    empty: {
      title: 'No reports are waiting',
      message: 'Reports appear here when offer holders submit them.',
    },
    leftQueue: 'This report has already been reviewed or withdrawn.',
    changed: 'The writer has changed this report.',
    showLatest: 'Read the new version',
    needsConnection: 'Approving and rejecting need a connection.',
    approve: {
      label: 'Approve',
      title: 'Publish this report?',
      message:
        'Every student will be able to read it. Check that it identifies no person or company.',
      confirm: 'Approve and publish',
      done: 'Report published',
    },
    reject: {
      label: 'Reject',
      title: 'Reject this report',
      reason: 'Reason',
      placeholder: "e.g. Please remove the interviewer's name from step 3.",
      hint: 'The writer sees this, and can edit and resubmit.',
      confirm: 'Return to writer',
      done: 'Report returned to the writer',
    },
  },
  ja: {
    queue: '審査待ちの体験記',
    title: '体験記の審査',
    oldestFirst: '提出が古い順',
    submittedToday: '今日提出',
    waitingDays_other: '提出から{{count}}日',
    resubmitted: '再提出',
    empty: {
      title: '審査待ちの体験記はありません',
      message: '内定者が体験記を提出すると、ここに表示されます。',
    },
    leftQueue: 'すでに審査済みか、取り下げ済みです。',
    changed: '投稿者が内容を変更しました。',
    showLatest: '最新の内容を読む',
    needsConnection: '承認と差し戻しには通信が必要です。',
    approve: {
      label: '承認する',
      title: 'この体験記を公開しますか？',
      message:
        'すべての学生が読めるようになります。個人や企業を特定できる内容がないか確認してください。',
      confirm: '承認して公開する',
      done: '体験記を公開しました',
    },
    reject: {
      label: '差し戻す',
      title: 'この体験記を差し戻す',
      reason: '理由',
      placeholder: '例：ステップ3の面接官の名前を削除してください。',
      hint: '投稿者に表示されます。投稿者は修正して再提出できます。',
      confirm: '投稿者に差し戻す',
      done: '投稿者に差し戻しました',
    },
  },
});
