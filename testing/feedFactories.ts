import type { ImportResult } from '@/domains/feeds/queries';

import { getFutureInstant } from './factories';

export function buildImportResult(overrides: Partial<ImportResult> = {}): ImportResult {
  return {
    outcome: 'imported',
    checkedAt: getFutureInstant(0),
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    withdrawnCount: 0,
    awaitingDecisionCount: 0,
    skippedCount: 0,
    skippedItems: [],
    errorCode: null,
    errorDetail: null,
    ...overrides,
  };
}
