import { countRecipients, searchEntries } from '@/domains/roster/entries';
import { buildRosterEntry } from '@testing/rosterFactories';

const ENTRIES = [
  buildRosterEntry({ displayName: 'Yui Abe', studentNo: '24L20117' }),
  buildRosterEntry({ displayName: '髙橋 さくら', studentNo: '24E10233' }),
  buildRosterEntry({ displayName: null, studentNo: null, isAccountDeleted: true }),
];

test.each([
  ['  YUI ', 'Yui Abe'],
  ['abe　yui', 'Yui Abe'],
  ['２４ｌ２０', 'Yui Abe'],
  ['0233', '髙橋 さくら'],
  ['高橋さくら', '髙橋 さくら'],
  ['ｻｸﾗ', '髙橋 さくら'],
])('the search text "%s" matches only %s', (searchText, expectedName) => {
  const matches = searchEntries(ENTRIES, searchText);

  expect(matches.map((entry) => entry.displayName)).toEqual([expectedName]);
});

test('matches are ordered confirmed, waitlisted, cancelled', () => {
  const statuses = ['cancelled', 'waitlisted', 'attended'] as const;

  const matches = searchEntries(
    statuses.map((status) => buildRosterEntry({ status })),
    'abe',
  );

  expect(matches.map((entry) => entry.status)).toEqual(['attended', 'waitlisted', 'cancelled']);
});

test.each([
  ['a cancelled reservation', { status: 'cancelled' }],
  ['a deleted account', { isAccountDeleted: true }],
] as const)('%s is not a recipient', (_description, overrides) => {
  const entries = [buildRosterEntry(), buildRosterEntry(), buildRosterEntry(overrides)];

  expect(countRecipients(entries)).toBe(2);
});
