/**
 * The app is offline from a lost network or a failed request until the health check succeeds.
 * Another request's success does not count, since it says nothing about the one that failed.
 */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const HEALTH_CHECK_INTERVAL_MS = 5_000;

export function reportOutage(): void {
  onlineManager.setOnline(false);
}

export function useIsOffline(): boolean {
  return !useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Returns the function that stops watching. */
export function watchConnectivity(
  healthUrl: string,
  checkHealth: () => Promise<unknown>,
): () => void {
  function probeServer(): void {
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    checkHealth().then(() => onlineManager.setOnline(true), reportOutage);
  }

  // Without this, NetInfo polls a third-party address.
  NetInfo.configure({ reachabilityUrl: healthUrl, useNativeReachability: false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) reportOutage();
    else probeServer();
  });
  const timer = setInterval(probeServer, HEALTH_CHECK_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
