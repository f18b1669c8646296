/** The console's queue of submitted reports, and the decisions on them. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/core/api/errors';
import { fetchItems, httpClient } from '@/core/api/httpClient';
import { queryClient, updateQueryData } from '@/core/sync/queryClient';

import { invalidatePublishedReports } from './queries';
import type { QueuedReport } from './types';

const REVIEW_QUEUE_QUERY_KEY = ['reports', 'reviewQueue'];
const OUTDATED_ERROR_CODES = ['version_conflict', 'report_not_submitted', 'report_not_found'];

export type Decision = { type: 'approve' } | { type: 'reject'; reason: string };

/** Oldest first. */
export function useReviewQueue(): UseQueryResult<QueuedReport[]> {
  return useQuery({
    queryKey: REVIEW_QUEUE_QUERY_KEY,
    queryFn: () => fetchItems<QueuedReport>('/reports/review-queue'),
    // Other reviewers work on the same queue.
    staleTime: 0,
    meta: { persistence: 'evictable' },
  });
}

/**
 * Decides on the `version` that the reviewer read. Resolves to "outdated", with the queue
 * refreshed, if the report has since been changed, withdrawn or decided.
 */
export async function sendDecision(
  { id, version }: QueuedReport,
  { type, ...fields }: Decision,
): Promise<'accepted' | 'outdated'> {
  try {
    await httpClient.post(`/reports/${id}/${type}`, { ...fields, version });
  } catch (error) {
    if (!(error instanceof ApiError && OUTDATED_ERROR_CODES.includes(error.code))) throw error;
    await queryClient.invalidateQueries({ queryKey: REVIEW_QUEUE_QUERY_KEY });
    return 'outdated';
  }
  await updateQueryData<QueuedReport[]>(REVIEW_QUEUE_QUERY_KEY, (queue) =>
    queue.filter((report) => report.id !== id),
  );
  invalidatePublishedReports();
  return 'accepted';
}
