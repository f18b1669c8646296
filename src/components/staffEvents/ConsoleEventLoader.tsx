import type { ReactNode } from 'react';

import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { QueryState } from '@/core/sync/queryState';
import type { CampusEvent } from '@/domains/events/types';

interface ConsoleEventLoaderProps {
  query: QueryState<CampusEvent>;
  children(event: CampusEvent): ReactNode;
}

/** Shows the loading and error screens until `query` has its event. */
export function ConsoleEventLoader({ query, children }: ConsoleEventLoaderProps) {
  if (query.data) return children(query.data);
  return (
    <DetailScreen>
      <QueryFallback query={query} shape="detail" />
    </DetailScreen>
  );
}
