import { useEffect } from 'react';

import { useDevice } from './dependencies';

/** Has a screen reader speak `message` when it appears. On a phone, `role="alert"` does not. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useDevice();
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
