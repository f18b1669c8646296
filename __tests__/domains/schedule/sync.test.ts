import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';

import { deleteCache, openCache } from '@/core/sync/cachePersistence';
import { closeChangeQueue, openChangeQueue, useChangeQueue } from '@/core/sync/changeQueue';
import { replayChanges } from '@/core/sync/changeReplay';
import { queryClient } from '@/core/sync/queryClient';
import { favoriteChangeHandler } from '@/domains/favorites/queries';
import { applyQueuedChanges } from '@/domains/schedule/items';
import {
  deleteScheduleItem,
  savedItemsQueryOptions,
  saveScheduleItem,
  scheduleItemChangeHandler,
} from '@/domains/schedule/queries';
import { buildSession } from '@testing/factories';
import { createFakeApi } from '@testing/fakeApi';
import { buildItem } from '@testing/scheduleFactories';

const SEED = 20270110;
const HANDLERS = { favorites: favoriteChangeHandler, 'schedule-items': scheduleItemChangeHandler };

const itemIdArbitrary = fc.constantFrom('a', 'b', 'c');
const operationArbitrary = fc.oneof(
  fc.record({ type: fc.constant('save'), id: itemIdArbitrary, title: fc.string({ minLength: 1 }) }),
  fc.record({ type: fc.constant('delete'), id: itemIdArbitrary }),
  fc.record({
    type: fc.constant('network'),
    state: fc.constantFrom('online', 'offline', 'droppingResponses'),
  }),
  fc.record({ type: fc.constantFrom('restart', 'refetch', 'flush') }),
);

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

function getTitleById(items) {
  return Object.fromEntries([...items].map(({ id, title }) => [id, title]));
}

/** The app's sync layer without its screens. Requests stay in flight across operations. */
function createSyncClient(userId: string) {
  let stopObserving: () => void;
  return {
    async start() {
      await Promise.all([openCache(userId), openChangeQueue(userId)]);
      stopObserving = new QueryObserver(queryClient, savedItemsQueryOptions).subscribe(() => {});
    },
    async terminate() {
      await flushPromises();
      stopObserving();
      queryClient.clear();
      closeChangeQueue();
    },
    listItems: () =>
      applyQueuedChanges(
        queryClient.getQueryData(savedItemsQueryOptions.queryKey),
        useChangeQueue.getState().changes,
      ),
  };
}

/** Checks the visible items after each operation, and the server's once the queue is replayed. */
async function assertItemsMatchEdits(operations) {
  await deleteCache();
  await AsyncStorage.clear();
  const session = buildSession();
  const api = createFakeApi(session);
  const client = createSyncClient(session.user.id);
  const expectedTitleById = {};
  await client.start();
  await flushPromises();

  for (const { type, id, title, state } of operations) {
    if (type === 'save') {
      expectedTitleById[id] = title;
      await saveScheduleItem(buildItem({ id, title }));
    } else if (type === 'delete') {
      delete expectedTitleById[id];
      await deleteScheduleItem(id);
    } else if (type === 'network') {
      api.outage = state === 'offline' ? 'network' : null;
      api.isDroppingResponses = state === 'droppingResponses';
    } else if (type === 'restart') {
      await client.terminate();
      await client.start();
    } else if (type === 'refetch') {
      void queryClient.refetchQueries();
    } else {
      await flushPromises();
    }
    void replayChanges(HANDLERS);
    expect(getTitleById(client.listItems())).toEqual(expectedTitleById);
  }

  Object.assign(api, { outage: null, isDroppingResponses: false });
  await replayChanges(HANDLERS);
  await flushPromises();
  expect(useChangeQueue.getState().changes).toEqual([]);
  expect(getTitleById(api.scheduleItems.values())).toEqual(expectedTitleById);
  expect(getTitleById(client.listItems())).toEqual(expectedTitleById);
  await client.terminate();
}

test('no sequence of edits, disconnections and restarts loses an edit', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 40, size: 'max' }),
      assertItemsMatchEdits,
    ),
    { seed: SEED, numRuns: 200 },
  ));
