/** Settings of the deployment: its configuration and its feature flags. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchData, httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { useDependencies } from '@/core/dependencies';
import { updateQueryData } from '@/core/sync/queryClient';

export type Flags = Schemas['FlagsRead'];
export type Feature = Schemas['Feature'];
type CampusConfig = Schemas['CampusConfig'];

const FLAGS_QUERY_KEY = ['flags'];

const DEFAULT_FLAGS: Flags = {
  events: true,
  schedule: true,
  reports: true,
  advisorMessages: true,
  articles: true,
};

export const FEATURES = Object.keys(DEFAULT_FLAGS) as Feature[];

export function useFlagsQuery(): UseQueryResult<Flags> {
  return useQuery({
    queryKey: FLAGS_QUERY_KEY,
    queryFn: () => fetchData<Flags>('/flags'),
    meta: { persistence: 'essential' },
    // Many screens read the flags; a foreground, a reconnection or a live update refreshes them.
    staleTime: Infinity,
  });
}

export function useFlags(): Flags {
  return useFlagsQuery().data ?? DEFAULT_FLAGS;
}

export async function setFlag(feature: Feature, enabled: boolean): Promise<void> {
  const response = await httpClient.put<Flags>(`/flags/${feature}`, { enabled });
  await updateQueryData(FLAGS_QUERY_KEY, () => response.data);
}

export function useCampusConfig(): CampusConfig | undefined {
  return useQuery({
    queryKey: ['config'],
    queryFn: () => fetchData<CampusConfig>('/config'),
    meta: { persistence: 'essential' },
    staleTime: Infinity,
  }).data;
}

export function useWebsiteUrl(): string {
  const { environment } = useDependencies();
  return useCampusConfig()?.websiteUrl ?? environment.websiteUrl;
}
