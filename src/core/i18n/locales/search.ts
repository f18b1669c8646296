import { defineSection } from '../defineSection';

export const search = defineSection({
  en: {
    start: {
      title: 'Search all of Shirube',
      message: "Find events, seniors' reports, advice and news.",
    },
    suggestions: {
      title: 'Try',
      interview: 'Interview',
      entrySheet: 'Entry sheet',
      aptitudeTest: 'SPI',
      internship: 'Internship',
    },
    recent: {
      title: 'Recent searches',
      clear: 'Clear history',
      cleared: 'Search history cleared',
    },
    groups: {
      events: 'Events',
      reports: 'Reports',
      advisorMessages: 'Advice',
      articles: 'Co-op news',
    },
    resultCount_one: '{{count}} result',
    resultCount_other: '{{count}} results',
    topCount: 'Top {{count}}',
    showMore: 'Show {{count}} more',
    cancelled: 'Cancelled',
    noMatch: {
      title: 'Nothing for “{{query}}”',
      message: 'Try fewer or shorter words.',
      action: 'Start over',
    },
    offline: {
      title: 'Search needs a connection',
      message: 'Events, reports and advice that have already loaded are still in their tabs.',
    },
  },
  ja: {
    start: {
      title: 'まとめて検索',
      message: 'イベント、先輩の体験記、アドバイス、生協ニュースから探せます。',
    },
    suggestions: {
      title: 'キーワードの例',
      interview: '面接',
      entrySheet: 'エントリーシート',
      aptitudeTest: 'SPI',
      internship: 'インターン',
    },
    recent: {
      title: '最近の検索',
      clear: '履歴を消去',
      cleared: '検索履歴を消去しました',
    },
    groups: {
      events: 'イベント',
      reports: '体験記',
      advisorMessages: 'アドバイス',
      articles: '生協ニュース',
    },
    resultCount_other: '{{count}}件',
    topCount: '上位{{count}}件',
    showMore: 'ほか{{count}}件を表示',
    cancelled: '中止',
    noMatch: {
      title: '「{{query}}」は見つかりませんでした',
      message: '別のキーワードでお試しください。',
      action: '検索し直す',
    },
    offline: {
      title: '検索には通信が必要です',
      message: '読み込み済みのイベント、体験記、アドバイスは、各タブから読めます。',
    },
  },
});
