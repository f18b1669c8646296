import { t } from 'i18next';

import { findCodeMessage } from '@/core/api/errors';
import { joinDetails } from '@/core/text';

import type { ImportResult } from './queries';

const COUNT_FIELDS = [
  'createdCount',
  'updatedCount',
  'withdrawnCount',
  'skippedCount',
  'unchangedCount',
] as const;

/** "2 new · 1 updated · 14 unchanged", or the reason for a failure. */
export function formatImportResult(result: ImportResult): string {
  if (result.outcome === 'failed') {
    const message = result.errorCode && findCodeMessage(result.errorCode);
    return message || t('staff.errors.feed_import_failed');
  }
  const counts = COUNT_FIELDS.filter((field) => result[field] > 0).map((field) =>
    t(`staff.feeds.counts.${field}`, { count: result[field] }),
  );
  return joinDetails(...counts) || t('staff.feeds.noChanges');
}
