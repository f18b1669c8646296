import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchData, httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { useIsOffline } from '@/core/connectivity';
import { useDevice } from '@/core/dependencies';
import type { DeviceAdapters } from '@/core/device/types';
import { useLanguage } from '@/core/i18n/language';
import { queryClient, updateQueryData } from '@/core/sync/queryClient';
import { storeUser } from '@/domains/session/lifecycle';
import { PROFILE_QUERY_KEY, type User, useSessionStore } from '@/domains/session/store';

/** Sends the fields that differ from the stored profile, if any. */
export async function updateProfile(
  device: DeviceAdapters,
  values: Schemas['UserUpdate'],
): Promise<void> {
  const user = useSessionStore.getState().session?.user;
  const changes = Object.entries(values).filter(
    ([field, value]) => value !== undefined && value !== user?.[field as keyof User],
  );
  if (changes.length === 0) return;
  const response = await httpClient.patch<User>('/me', Object.fromEntries(changes));
  await updateQueryData(PROFILE_QUERY_KEY, () => response.data);
  await storeUser(device, response.data);
}

/** Keeps the stored user current, and the server's language for mail and push equal to the app's. */
export function useProfileSync(): void {
  const device = useDevice();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const serverLocale = useSessionStore((state) => state.session?.user.locale);
  const { data: user } = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => fetchData<User>('/me'),
  });

  useEffect(() => {
    if (user) void storeUser(device, user);
  }, [device, user]);

  useEffect(() => {
    if (isOffline || !serverLocale || serverLocale === language) return;
    updateProfile(device, { locale: language }).then(
      () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
      // An outage toggles isOffline, which runs this effect again.
      () => undefined,
    );
  }, [device, isOffline, language, serverLocale]);
}
