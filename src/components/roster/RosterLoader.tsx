import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { withoutRefusedData } from '@/core/sync/queryState';
import type { Roster } from '@/domains/roster/entries';
import { useRosterQuery } from '@/domains/roster/queries';

interface RosterLoaderProps {
  children(roster: Roster): ReactNode;
}

/** Loads the roster named by the route's `id`, showing the loading and error screens meanwhile. */
export function RosterLoader({ children }: RosterLoaderProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRosterQuery(id);
  const roster = withoutRefusedData(query).data;
  if (roster) return children(roster);
  return <FallbackScreen query={query} shape="counts" />;
}
