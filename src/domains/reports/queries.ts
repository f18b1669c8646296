/** Published reports, as every reader sees them. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchData } from '@/core/api/httpClient';
import { queryClient } from '@/core/sync/queryClient';
import { type ItemDetail, useItemDetail } from '@/core/sync/useItemDetail';
import {
  type PagedList,
  type PagedListOptions,
  prefetchPagedList,
  usePagedList,
} from '@/core/sync/usePagedList';
import { useRefetchOnScreenFocus } from '@/core/sync/useRefetchOnScreenFocus';
import { useUser } from '@/domains/session/store';

import { EMPTY_FILTER, matchesFilter, type ReportFilter } from './filter';
import type { Report, ReportTimeline } from './types';

const PUBLISHED_QUERY_KEY = ['reports', 'published'];
const LISTS_QUERY_KEY = [...PUBLISHED_QUERY_KEY, 'list'];

function getDetailQueryKey(reportId: string): string[] {
  return [...PUBLISHED_QUERY_KEY, 'detail', reportId];
}

export function invalidatePublishedReports(): void {
  void queryClient.invalidateQueries({ queryKey: PUBLISHED_QUERY_KEY });
}

function getListOptions(filter: ReportFilter): PagedListOptions {
  return { queryKey: [...LISTS_QUERY_KEY, filter], path: '/reports', params: filter };
}

export function prefetchReports(): Promise<void> {
  return prefetchPagedList(getListOptions(EMPTY_FILTER));
}

/** Until the list for `filter` has loaded, the matches in the unfiltered list are its first rows. */
export function useReports(filter: ReportFilter): PagedList<Report> {
  useRefetchOnScreenFocus(LISTS_QUERY_KEY);
  const unfilteredList = usePagedList<Report>(getListOptions(EMPTY_FILTER));
  const list = usePagedList<Report>(getListOptions(filter));
  if (list.data) return list;
  const matches = unfilteredList.data?.filter((report) => matchesFilter(report, filter));
  if (!matches?.length) return list;
  return { ...list, data: matches, dataUpdatedAt: unfilteredList.dataUpdatedAt };
}

/** Shows the copy in any loaded list at once, and asks the server whether it is still published. */
export function useReport(reportId: string): ItemDetail<Report> {
  return useItemDetail({
    id: reportId,
    queryKey: getDetailQueryKey(reportId),
    path: `/reports/${reportId}`,
    listsQueryKey: LISTS_QUERY_KEY,
  });
}

export function cacheReport(report: Report): void {
  queryClient.setQueryData(getDetailQueryKey(report.id), report);
}

export function useReportTimeline(filter: ReportFilter): UseQueryResult<ReportTimeline> {
  // The response's readerDayOffset depends on the reader's graduation year.
  const readerGradYear = useUser().gradYear;
  return useQuery({
    queryKey: [...PUBLISHED_QUERY_KEY, 'timeline', filter, readerGradYear],
    queryFn: () => fetchData<ReportTimeline>('/reports/timeline', { params: filter }),
    meta: { persistence: 'evictable' },
  });
}
