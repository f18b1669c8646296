import { isOutage } from '@/core/api/errors';

/** The part of a query result that a screen needs to choose its loading, error or content state. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** Cached data outlives an outage, but not a refusal such as the 404 of a removed item. */
export function withoutRefusedData<Data>(query: QueryState<Data>): QueryState<Data> {
  const { data, error, refetch } = query;
  return { data: error && !isOutage(error) ? undefined : data, error, refetch };
}
