import { defineSection } from '../defineSection';

export const articles = defineSection({
  en: {
    title: 'Co-op news',
    openOriginal: 'Read on the website',
    noBody: 'The full article is on the website.',
    empty: {
      title: 'No news yet',
      message: 'What the co-op posts on its career website will appear here.',
    },
    errors: { article_not_found: 'This article is no longer available.' },
  },
  ja: {
    title: '生協ニュース',
    openOriginal: '元の記事を読む',
    noBody: '本文はウェブサイトでご覧ください。',
    empty: {
      title: 'ニュースはまだありません',
      message: '生協キャリアサイトの新着記事がここに表示されます。',
    },
    errors: { article_not_found: 'この記事は見つかりません。' },
  },
});
