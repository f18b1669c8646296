import moment, { type MomentInput } from 'moment';

const FALLBACK_LEAD_TIME_HOURS = 2;

/** `reminderTime` ("HH:mm") on the calendar day before `instant`, in the device's time zone. */
export function getDayBeforeTime(instant: MomentInput, reminderTime: string): number {
  const [hour = 0, minute = 0] = reminderTime.split(':').map(Number);
  // Runs for every reminder, and Date is much cheaper than moment's setters.
  const date = moment(instant).toDate();
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() - 1, hour, minute).getTime();
}

/** The day before `deadline`, or shortly before it once that time has passed. */
export function getDeadlineReminderTime(
  deadline: MomentInput,
  reminderTime: string,
  now: number,
): number {
  const dayBeforeTime = getDayBeforeTime(deadline, reminderTime);
  if (dayBeforeTime > now) return dayBeforeTime;
  return moment(deadline).subtract(FALLBACK_LEAD_TIME_HOURS, 'hours').valueOf();
}
