import { type ChangeHandlers, useChangeReplay } from '@/core/sync/changeReplay';
import { useCampusConfig } from '@/domains/campus/queries';
import { favoriteChangeHandler } from '@/domains/favorites/queries';
import { useLiveUpdates } from '@/domains/live/useLiveUpdates';
import { usePushRegistration } from '@/domains/notifications/push';
import { useNotificationTaps } from '@/domains/notifications/taps';
import { useProfileSync } from '@/domains/profile/queries';
import { useReminderSync } from '@/domains/reminders/useReminderSync';
import { scheduleItemChangeHandler, useScheduleChangeRetry } from '@/domains/schedule/queries';

const CHANGE_HANDLERS: ChangeHandlers = {
  favorites: favoriteChangeHandler,
  'schedule-items': scheduleItemChangeHandler,
};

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
  return null;
}
