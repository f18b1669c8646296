import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { DEMO_EMAILS } from '../support/api';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { createTicketHolder, scanTicket } from '../support/roster';

test('a scanned ticket shows as attended on the roster', async ({ page, api, openApp }) => {
  const event = await api.createEvent();
  const { ticketText } = await createTicketHolder(api, event.id, 'Yui Abe');
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}/roster`);
  await getButton(page, 'Scan tickets').click();

  await scanTicket(page, ticketText);

  await expect(getVisibleText(page, 'Checked in')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('checkbox', { name: 'Attended: Yui Abe' })).toBeChecked();
});

test('cancelling for a student promotes the waitlist', async ({ page, api, openApp }) => {
  const event = await api.createEvent({ capacity: 1 });
  await createTicketHolder(api, event.id, 'Yui Abe');
  await createTicketHolder(api, event.id, 'Ren Fujita');
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}/roster`);
  await getButton(page, /^Yui Abe/).click();
  await getButton(page, 'Cancel for this student').click();

  await getButton(page, 'Cancel reservation').click();

  await expect(page.getByRole('checkbox', { name: 'Attended: Ren Fujita' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Cancelled 1' })).toBeVisible();
});

test("an announcement reaches a student's inbox", async ({ page, api, openApp }) => {
  const event = await api.createEvent();
  const student = await createTicketHolder(api, event.id, 'Yui Abe');
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}/roster`);
  await getButton(page, 'Announcement').click();
  await page.getByLabel('Message', { exact: true }).fill('Bring a pen.');

  await getButton(page, 'Send').click();

  await expect(getVisibleText(page, 'Sent to 1 student')).toBeVisible();
  expect(JSON.stringify(await student.request('GET', '/notifications'))).toContain('Bring a pen.');
});

test('the export is a workbook named after the event', async ({ page, api, openApp }) => {
  const event = await api.createEvent({ title: 'Mock interview 2' });
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}/roster`);
  const downloadEvent = page.waitForEvent('download');

  await getButton(page, 'Export roster').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/ Mock interview 2\.xlsx$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('xl/workbook.xml');
});
