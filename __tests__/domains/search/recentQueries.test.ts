import { prependQuery } from '@/domains/search/recentQueries';

test('a query replaces an entry that differs only in width and case', () => {
  expect(prependQuery(['面接', 'spi'], 'ＳＰＩ')).toEqual(['ＳＰＩ', '面接']);
});

test('a ninth query removes the oldest', () => {
  expect(prependQuery([...'87654321'], '9')).toEqual([...'98765432']);
});
