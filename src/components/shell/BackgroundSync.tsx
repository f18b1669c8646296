import { useEffect } from 'react';

import { type ChangeHandlers, useChangeReplay } from '@/core/sync/changeReplay';
import { prefetchMessages } from '@/domains/advice/queries';
import { useCampusConfig, useFlagsQuery } from '@/domains/campus/queries';
import { favoriteChangeHandler } from '@/domains/favorites/queries';
import { useLiveUpdates } from '@/domains/live/useLiveUpdates';
import { usePushRegistration } from '@/domains/notifications/push';
import { useNotificationTaps } from '@/domains/notifications/taps';
import { useProfileSync } from '@/domains/profile/queries';
import { useReminderSync } from '@/domains/reminders/useReminderSync';
import { prefetchReports } from '@/domains/reports/queries';
import { scheduleItemChangeHandler, useScheduleChangeRetry } from '@/domains/schedule/queries';

const CHANGE_HANDLERS: ChangeHandlers = {
  favorites: favoriteChangeHandler,
  'schedule-items': scheduleItemChangeHandler,
};

/** Makes Reports and Advice readable offline before their tabs have been opened. */
function useContentPrefetch(): void {
  const flags = useFlagsQuery().data;

  useEffect(() => {
    if (flags?.reports) void prefetchReports();
    if (flags?.advisorMessages) void prefetchMessages();
  }, [flags]);
}

/** Runs the work of a signed-in app that belongs to no screen. */
export function BackgroundSync() {
  useCampusConfig();
  useProfileSync();
  useChangeReplay(CHANGE_HANDLERS);
  useScheduleChangeRetry();
  useReminderSync();
  usePushRegistration();
  useNotificationTaps();
  useLiveUpdates();
  useContentPrefetch();
  return null;
}
