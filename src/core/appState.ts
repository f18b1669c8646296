import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function reportAppState(status: AppStateStatus): void {
  focusManager.setFocused(status !== 'background');
}

/** Reports foreground changes to TanStack Query; returns the function that stops it. */
export function watchAppState(): () => void {
  // Android can mount the root again in a running process, after a change that nothing observed.
  reportAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', reportAppState);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
