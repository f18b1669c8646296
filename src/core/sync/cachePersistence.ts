/**
 * Saves each query that has `meta.persistence` when it succeeds, and restores it at start.
 * A failed refetch writes nothing, so the last good result survives an outage.
 */
import type { QueryKey } from '@tanstack/react-query';

import { readChunkedItems, removeItemsByPrefix, writeChunkedItem } from './chunkedStorage';
import { queryClient } from './queryClient';
import { createSerializer } from './serialize';

/** When storage runs short, evictable queries are removed, least recently updated first. */
type Persistence = 'essential' | 'evictable';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persistence?: Persistence };
  }
}

interface CacheEntry {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  persistence: Persistence;
}

const CACHE_PREFIX = 'cache.v1.';
// Android allows 6 MB in all; the rest is left for queued changes and drafts.
const MAX_CACHE_BYTES = 4_500_000;

const storedEntries = new Map<string, Omit<CacheEntry, 'data'> & { byteCount: number }>();
const runExclusively = createSerializer();
let stopSaving: (() => void) | undefined;

function recordEntry(key: string, entry: CacheEntry, json: string): void {
  const { queryKey, updatedAt, persistence } = entry;
  const byteCount = new TextEncoder().encode(json).length;
  storedEntries.set(key, { queryKey, updatedAt, persistence, byteCount });
}

/** Evicts until the recorded entries fit; essential ones go last. */
async function evictOverflow(): Promise<void> {
  const isEssential = (persistence: Persistence) => Number(persistence === 'essential');
  const entriesByPriority = [...storedEntries].sort(
    ([, left], [, right]) =>
      isEssential(right.persistence) - isEssential(left.persistence) ||
      right.updatedAt - left.updatedAt,
  );
  let retainedBytes = 0;
  for (const [key, { byteCount }] of entriesByPriority) {
    if (retainedBytes + byteCount <= MAX_CACHE_BYTES) {
      retainedBytes += byteCount;
    } else {
      storedEntries.delete(key);
      await removeItemsByPrefix(`${key}#`);
    }
  }
}

async function saveEntry(key: string, entry: CacheEntry): Promise<void> {
  const json = JSON.stringify(entry);
  recordEntry(key, entry, json);
  await evictOverflow();
  if (storedEntries.has(key)) await writeChunkedItem(key, json);
}

function restoreEntry(key: string, json: string): void {
  try {
    const entry = JSON.parse(json) as CacheEntry;
    queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
    recordEntry(key, entry, json);
  } catch (error) {
    logStorageError(error);
  }
}

/** The cache is a copy of the server's data, so a storage fault must not stop the app. */
function logStorageError(error: unknown): void {
  console.warn('query cache storage failed:', error);
}

/** Restores the cache of `userId` and starts saving to it. */
export async function openCache(userId: string): Promise<void> {
  stopSaving?.();
  const keyPrefix = `${CACHE_PREFIX}${userId}.`;
  await runExclusively(async () => {
    storedEntries.clear();
    for (const [key, json] of await readChunkedItems(keyPrefix)) restoreEntry(key, json);
  }).catch(logStorageError);
  // However recent a restored result is, it is refetched on first use.
  await queryClient.invalidateQueries({ refetchType: 'none' });

  stopSaving = queryClient.getQueryCache().subscribe((event) => {
    const { queryKey, queryHash, state, meta } = event.query;
    if (event.type !== 'updated' || event.action.type !== 'success' || !meta?.persistence) return;
    const { persistence } = meta;
    const entry = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt, persistence };
    runExclusively(() => saveEntry(keyPrefix + queryHash, entry)).catch(logStorageError);
  });
}

export async function deleteCache(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await runExclusively(() => removeItemsByPrefix(CACHE_PREFIX)).catch(logStorageError);
}
