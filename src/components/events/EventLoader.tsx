import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useEvent } from '@/domains/events/queries';
import type { CampusEvent } from '@/domains/events/types';

/** Loads the event named by the route's `id`, showing the loading and error screens meanwhile. */
export function EventLoader({ children }: { children(event: CampusEvent): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  if (query.data) return children(query.data);
  return (
    <DetailScreen>
      <QueryFallback query={query} shape="detail" />
    </DetailScreen>
  );
}
