/** Lists of strings in the user's storage that screens can observe. */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { queryClient } from './queryClient';
import { readUserItem, writeUserItem } from './userStorage';

function getListQueryOptions(userId: string, name: string) {
  return queryOptions({
    queryKey: ['storedList', userId, name],
    queryFn: async () => z.array(z.string()).parse((await readUserItem(userId, name)) ?? []),
    // After the first read the cached list is the newer copy, so nothing may refetch it.
    staleTime: 'static',
  });
}

const EMPTY_LIST: string[] = [];

export function useStoredList(userId: string, name: string): string[] {
  return useQuery(getListQueryOptions(userId, name)).data ?? EMPTY_LIST;
}

/** An unreadable list counts as empty. */
export function readStoredList(userId: string, name: string): Promise<string[]> {
  return queryClient.ensureQueryData(getListQueryOptions(userId, name)).catch(() => EMPTY_LIST);
}

/** Never rejects: a list that cannot be written lasts until the app is closed. */
export async function updateStoredList(
  userId: string,
  name: string,
  update: (list: string[]) => string[],
): Promise<void> {
  await readStoredList(userId, name);
  const { queryKey } = getListQueryOptions(userId, name);
  const updatedList = queryClient.setQueryData(queryKey, (list = []) => update(list));
  await writeUserItem(userId, name, updatedList).catch((error: unknown) =>
    console.warn(`writing name=${name} failed:`, error),
  );
}
