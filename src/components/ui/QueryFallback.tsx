import type { QueryState } from '@/core/sync/queryState';

import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonShape } from './Skeleton';

export interface QueryFallbackProps {
  query: QueryState<unknown>;
  shape: SkeletonShape;
}

/** What a screen shows while its query has no data: a skeleton, or the error. */
export function QueryFallback({ query, shape }: QueryFallbackProps) {
  if (!query.error) return <Skeleton shape={shape} />;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
}
