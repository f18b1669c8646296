import moment from 'moment';

const API_FORMAT = 'HH:mm';
// No time zone changes its offset on this day, so every time of day exists.
const REFERENCE_DAY = '2001-01-10';

/** An instant whose time of day on the device is `reminderTime` ("HH:mm"). */
export function parseReminderTime(reminderTime: string): Date {
  return moment(`${REFERENCE_DAY}T${reminderTime}`).toDate();
}

export function serializeReminderTime(instant: Date): string {
  return moment(instant).format(API_FORMAT);
}
