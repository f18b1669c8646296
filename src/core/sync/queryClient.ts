import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { isOutage } from '@/core/api/errors';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Restored entries must stay available until a screen asks for them.
      gcTime: Infinity,
      // Offline, a request fails and the screen says so, instead of pausing on a skeleton.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function refetchFailedQueries(): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: (query) => isOutage(query.state.error) },
    { cancelRefetch: false },
  );
}

/** Applies a write that the server has accepted to the cached result of a query. */
export async function updateQueryData<Data>(
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<void> {
  // A response that is still in flight may predate the write.
  const wasFetching = queryClient.isFetching({ queryKey, exact: true }) > 0;
  await queryClient.cancelQueries({ queryKey, exact: true });
  const updatedData = queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  if (wasFetching || !updatedData) void queryClient.invalidateQueries({ queryKey, exact: true });
}
