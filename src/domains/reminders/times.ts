import moment, { type MomentInput } from 'moment';

const LAST_CALL_HOURS = 2;

/** `reminderTime` ("HH:mm") on the calendar day before `instant`, in the device's time zone. */
export function getDayBeforeTime(instant: MomentInput, reminderTime: string): number {
  const [hour, minute] = reminderTime.split(':').map(Number);
  // Noon exists on every day, whereas the time of `instant` may fall in a daylight-saving gap.
  const previousNoon = moment(instant).hour(12).subtract(1, 'day');
  return previousNoon.set({ hour, minute, second: 0, millisecond: 0 }).valueOf();
}

/** The day before `deadline`, or shortly before it once that time has passed. */
export function getDeadlineReminderTime(
  deadline: MomentInput,
  reminderTime: string,
  now: number,
): number {
  const dayBeforeTime = getDayBeforeTime(deadline, reminderTime);
  if (dayBeforeTime > now) return dayBeforeTime;
  return moment(deadline).subtract(LAST_CALL_HOURS, 'hours').valueOf();
}
