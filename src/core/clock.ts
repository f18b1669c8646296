import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 30_000;

/** The current time in milliseconds, updated on an interval and on return to the foreground. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
