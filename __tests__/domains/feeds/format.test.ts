import { formatImportResult } from '@/domains/feeds/format';
import { buildImportResult } from '@testing/feedFactories';

test('only the counts above zero are listed', () => {
  const result = buildImportResult({ createdCount: 2, unchangedCount: 1400 });

  expect(formatImportResult(result)).toBe('2 new · 1,400 unchanged');
});

test('an unmodified feed reports no change', () => {
  const result = buildImportResult({ outcome: 'not_modified' });

  expect(formatImportResult(result)).toBe('Nothing has changed.');
});

test('a failure gives the message of its error code', () => {
  const result = buildImportResult({ outcome: 'failed', errorCode: 'feed_timeout' });

  expect(formatImportResult(result)).toMatch(/^The website took too long/);
});

test('an unknown error code gives the general message', () => {
  const result = buildImportResult({ outcome: 'failed', errorCode: 'feed_future_code' });

  expect(formatImportResult(result)).toMatch(/^The feed couldn't be imported/);
});
