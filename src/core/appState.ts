import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports foreground changes to TanStack Query; returns the function that stops it. */
export function watchAppState(): () => void {
  const subscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status !== 'background'),
  );
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
