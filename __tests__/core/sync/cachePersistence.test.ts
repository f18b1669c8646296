import AsyncStorage from '@react-native-async-storage/async-storage';

import { openCache } from '@/core/sync/cachePersistence';
import { queryClient } from '@/core/sync/queryClient';

function cacheValue(name: string, value: string, persistence: 'essential' | 'evictable') {
  return queryClient.query({
    queryKey: [name],
    queryFn: () => value,
    meta: { persistence },
    staleTime: 0,
  });
}

async function reopenCache(userId = 'user') {
  queryClient.clear();
  await openCache(userId);
}

beforeEach(() => reopenCache());

test('a result larger than one storage entry is restored whole', async () => {
  const value = '𠮷a'.repeat(600_000);
  await cacheValue('events', value, 'essential');

  await reopenCache();

  // A failed toBe(value) would print megabytes of text.
  expect(queryClient.getQueryData(['events']) === value).toBe(true);
});

test('a shorter result replaces a longer one', async () => {
  await cacheValue('events', 'a'.repeat(1_200_000), 'essential');
  await cacheValue('events', 'short', 'essential');

  await reopenCache();

  expect(queryClient.getQueryData(['events'])).toBe('short');
});

test('over the size limit, evictable results are evicted before essential ones', async () => {
  await cacheValue('events', 'a'.repeat(3_000_000), 'essential');
  await cacheValue('reports', 'a'.repeat(2_000_000), 'evictable');

  await reopenCache();

  const restoredQueries = queryClient.getQueryCache().getAll();
  expect(restoredQueries.map(({ queryKey }) => queryKey)).toEqual([['events']]);
});

test('the cache of another user is not restored', async () => {
  await cacheValue('events', 'private', 'essential');

  await reopenCache('another-user');

  expect(queryClient.getQueryData(['events'])).toBeUndefined();
});

test('a corrupt entry is skipped and the others are restored', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await AsyncStorage.setItem('cache.v1.user.["corrupt"]#0', '{"queryKey":');
  await cacheValue('events', 'intact', 'essential');

  await reopenCache();

  expect(queryClient.getQueryData(['events'])).toBe('intact');
});
