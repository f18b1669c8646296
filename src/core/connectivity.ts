/**
 * The app is offline from a lost network or a failed request until the health check and a retry of
 * the failed work both succeed. Another request's success says nothing about the one that failed.
 */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const HEALTH_CHECK_INTERVAL_MS = 5_000;

type RetryTask = () => Promise<unknown>;

const retryTasks = new Set<RetryTask>();
let outageCount = 0;

export function reportOutage(): void {
  outageCount += 1;
  onlineManager.setOnline(false);
}

export function useIsOffline(): boolean {
  return !useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Runs `task` after each passed health check while offline. Returns the function that removes it. */
export function addRetryTask(task: RetryTask): () => void {
  retryTasks.add(task);
  return () => void retryTasks.delete(task);
}

/** Returns the function that stops watching. */
export function watchConnectivity(
  healthUrl: string,
  checkHealth: () => Promise<unknown>,
): () => void {
  // One probe at a time, or the timeout of an earlier one would undo a recovery.
  let isProbing = false;

  async function probeServer(): Promise<void> {
    if (isProbing || onlineManager.isOnline() || !focusManager.isFocused()) return;
    isProbing = true;
    try {
      await checkHealth();
      const previousOutageCount = outageCount;
      await Promise.all([...retryTasks].map((task) => task()));
      if (outageCount === previousOutageCount) onlineManager.setOnline(true);
    } catch {
      reportOutage();
    } finally {
      isProbing = false;
    }
  }

  // Without this, NetInfo polls a third-party address.
  NetInfo.configure({ reachabilityUrl: healthUrl, useNativeReachability: false });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) reportOutage();
    else void probeServer();
  });
  const stopWatchingFocus = focusManager.subscribe(probeServer);
  const timer = setInterval(probeServer, HEALTH_CHECK_INTERVAL_MS);
  return () => {
    stopWatchingNetwork();
    stopWatchingFocus();
    clearInterval(timer);
  };
}
