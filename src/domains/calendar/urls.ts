/** The webcal scheme makes a calendar app subscribe, whereas https imports the entries once. */
export function getWebcalUrl(subscriptionUrl: string): string {
  return `webcal://${subscriptionUrl.replace(/^https?:\/\//, '')}`;
}

export function getGoogleCalendarUrl(subscriptionUrl: string): string {
  const calendarId = encodeURIComponent(getWebcalUrl(subscriptionUrl));
  return `https://calendar.google.com/calendar/r?cid=${calendarId}`;
}
