import type { Page } from '@playwright/test';

import type { Api } from './api';

/** Reserves the event for a new student, and returns the student with the text of the ticket. */
export async function createTicketHolder(
  api: Api,
  eventId: string,
  displayName: string,
  details: object = {},
) {
  const student = await api.createStudent({ displayName });
  const reservation = await student.request('POST', `/events/${eventId}/reservation`, details);
  return { ...student, ticketText: `shirube:ticket:${reservation.id}` };
}

export async function scanTicket(page: Page, ticketText: string) {
  await page.getByLabel('Ticket text').fill(ticketText);
  await page.getByLabel('Ticket text').press('Enter');
}
