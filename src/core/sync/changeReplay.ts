import { useEffect } from 'react';

import { ApiError } from '@/core/api/errors';
import { httpClient } from '@/core/api/httpClient';
import { addRetryTask, useIsOffline } from '@/core/connectivity';

import { markChangeRefused, type QueuedChange, removeChange, useChangeQueue } from './changeQueue';
import { createSerializer } from './serialize';

export interface ChangeHandler {
  /** Updates the query cache; runs before the change leaves the queue. */
  onApplied(change: QueuedChange, responseBody: unknown): Promise<void>;
  /** Without this, a refused change stays in the queue with its `refusalCode`. */
  onRefused?(change: QueuedChange, error: ApiError): Promise<void>;
}

export type ChangeHandlers = Record<QueuedChange['collection'], ChangeHandler>;

const runExclusively = createSerializer();

function findNextChange(): QueuedChange | undefined {
  return useChangeQueue.getState().changes.find((change) => !change.refusalCode);
}

/** Resolves to false if the change could not be delivered and replay must pause. */
async function sendChange(change: QueuedChange, handler: ChangeHandler): Promise<boolean> {
  const url = `/${change.collection}/${change.resourceId}`;
  try {
    const response = await httpClient.request({ method: change.method, url, data: change.body });
    await handler.onApplied(change, response.data);
    await removeChange(change);
  } catch (error) {
    if (!(error instanceof ApiError) || error.isOutage || error.status === 401) return false;
    if (handler.onRefused) await handler.onRefused(change, error);
    else await markChangeRefused(change, error.fieldErrors[0]?.code ?? error.code);
  }
  return true;
}

/** Sends the queued changes in order until none is left or the server is unreachable. */
export function replayChanges(handlers: ChangeHandlers): Promise<void> {
  return runExclusively(async () => {
    for (let change = findNextChange(); change; change = findNextChange()) {
      if (!(await sendChange(change, handlers[change.collection]))) return;
    }
  });
}

export function useChangeReplay(handlers: ChangeHandlers): void {
  const changes = useChangeQueue((queue) => queue.changes);
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isOffline && changes.length > 0) void replayChanges(handlers);
  }, [changes, handlers, isOffline]);
  useEffect(() => addRetryTask(() => replayChanges(handlers)), [handlers]);
}
