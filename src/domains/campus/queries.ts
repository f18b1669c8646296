/** Settings of the deployment: its configuration and its feature flags. */
import { useQuery } from '@tanstack/react-query';

import { httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { useDependencies } from '@/core/dependencies';

export type Flags = Schemas['FlagsRead'];
type CampusConfig = Schemas['CampusConfig'];

export const FLAGS_QUERY_KEY = ['flags'];

const DEFAULT_FLAGS: Flags = {
  events: true,
  schedule: true,
  reports: true,
  advisorMessages: true,
  articles: true,
};

export function useFlags(): Flags {
  const { data } = useQuery({
    queryKey: FLAGS_QUERY_KEY,
    queryFn: async () => (await httpClient.get<Flags>('/flags')).data,
    meta: { persistence: 'essential' },
    // Many screens read the flags; a foreground, a reconnection or a live update refreshes them.
    staleTime: Infinity,
  });
  return data ?? DEFAULT_FLAGS;
}

export function useCampusConfig(): CampusConfig | undefined {
  return useQuery({
    queryKey: ['config'],
    queryFn: async () => (await httpClient.get<CampusConfig>('/config')).data,
    meta: { persistence: 'essential' },
    staleTime: Infinity,
  }).data;
}

export function useWebsiteUrl(): string {
  const { environment } = useDependencies();
  return useCampusConfig()?.websiteUrl ?? environment.websiteUrl;
}
