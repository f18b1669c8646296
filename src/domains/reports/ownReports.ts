/** The signed-in user's reports, in every status. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/core/api/errors';
import { deleteIfExists, fetchItems, httpClient } from '@/core/api/httpClient';
import { updateQueryData } from '@/core/sync/queryClient';
import type { QueryState } from '@/core/sync/queryState';

import type { ReportBody } from './form';
import { deleteLocalEdit } from './localEdits';
import { invalidatePublishedReports } from './queries';
import type { OwnReport } from './types';

// A review notifies the writer, so the live topic "notifications" refreshes this query too.
const OWN_REPORTS_QUERY_KEY = ['notifications', 'ownReports'];

/** Most recently changed first. */
export function useOwnReports(): UseQueryResult<OwnReport[]> {
  return useQuery({
    queryKey: OWN_REPORTS_QUERY_KEY,
    queryFn: () => fetchItems<OwnReport>('/me/reports'),
    // A reviewer can change a status at any time.
    staleTime: 0,
    meta: { persistence: 'essential' },
  });
}

export function useOwnReport(reportId: string): QueryState<OwnReport> {
  const { data, error, isFetching, refetch } = useOwnReports();
  const report = data?.find(({ id }) => id === reportId);
  if (report || error || isFetching) return { data: report, error, refetch };
  return { data: undefined, error: new ApiError(404, { code: 'report_not_found' }), refetch };
}

function storeOwnReport(reportId: string, report: OwnReport | null): Promise<void> {
  return updateQueryData<OwnReport[]>(OWN_REPORTS_QUERY_KEY, (reports) => [
    ...(report ? [report] : []),
    ...reports.filter(({ id }) => id !== reportId),
  ]);
}

/** Resolves to null if the report has been deleted. */
export async function fetchOwnReport(reportId: string): Promise<OwnReport | null> {
  const reports = await fetchItems<OwnReport>('/me/reports');
  return reports.find(({ id }) => id === reportId) ?? null;
}

/** Repeating `clientId` saves the same report, so a retry after a lost response is safe. */
export async function createReport(clientId: string, body: ReportBody): Promise<void> {
  const { data } = await httpClient.post<OwnReport>('/reports', { ...body, clientId });
  await storeOwnReport(data.id, data);
}

export async function replaceReport(reportId: string, body: ReportBody): Promise<void> {
  const { data } = await httpClient.put<OwnReport>(`/reports/${reportId}`, body);
  await storeOwnReport(reportId, data);
}

export async function withdrawReport(reportId: string): Promise<void> {
  const { data } = await httpClient.post<OwnReport>(`/reports/${reportId}/withdraw`);
  await storeOwnReport(reportId, data);
  invalidatePublishedReports();
}

export async function deleteReport(userId: string, reportId: string): Promise<void> {
  await deleteIfExists(`/reports/${reportId}`, 'report_not_found');
  await deleteLocalEdit(userId, reportId);
  await storeOwnReport(reportId, null);
  invalidatePublishedReports();
}
