import { prependQuery } from '@/domains/search/recentQueries';

test('a query replaces an entry that differs only in width and case', () => {
  expect(prependQuery(['面接', 'spi'], 'ＳＰＩ')).toEqual(['ＳＰＩ', '面接']);
});

test('a ninth query removes the oldest', () => {
  const queries = ['8', '7', '6', '5', '4', '3', '2', '1'];

  expect(prependQuery(queries, '9')).toEqual(['9', '8', '7', '6', '5', '4', '3', '2']);
});
