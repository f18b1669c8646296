import { readFile } from 'node:fs/promises';

import { getFutureInstant } from '@testing/factories';

import { DEMO_EMAILS } from '../support/api';
import { getConsoleEventPath } from '../support/consoleEvents';
import { getButton } from '../support/fixtures';
import { uploadFile } from '../support/interactions';
import { createTicketHolder, scanTicket } from '../support/roster';
import { test } from '../support/screenshots';

const LONG_TITLE = 'Manufacturers and trading companies: a joint briefing for third-year students';

test('roster', async ({ page, api, openApp, setApiReachable, captureScreen }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  await openApp(staff, `${await getConsoleEventPath(staff, 'Walk-in')}/roster`);
  const search = page.getByRole('searchbox');
  await search.waitFor();
  await captureScreen('roster');
  await page.getByRole('tab').filter({ visible: true }).nth(1).click();
  await captureScreen('roster-waitlist');
  await search.fill('ａｂｅ');
  await captureScreen('roster-search');
  await search.fill('zz');
  await captureScreen('roster-no-match');
  await search.clear();
  await page.getByRole('tab').filter({ visible: true }).first().click();
  await setApiReachable(false);
  await page.getByRole('checkbox').first().click();
  await page.mouse.wheel(0, -1_000);
  await captureScreen('roster-offline');
  await page.reload();
  await captureScreen('roster-error');
});

test('roster of a new event', async ({ page, api, openApp, captureScreen, t }) => {
  const event = await api.createEvent({ title: LONG_TITLE });
  const staff = await api.signIn(DEMO_EMAILS.staff);
  await openApp(staff, `/console/events/${event.id}/roster`);
  await page.getByText(t('roster.empty.confirmed.title')).waitFor();
  await captureScreen('roster-empty');
  await createTicketHolder(api, event.id, 'Alexandria Montgomery-Takahashi de la Fuente', {
    contactPhone: '090-0000-1234',
    note: 'I use a wheelchair, and may be five minutes late after my class in Building 7.',
  });
  await page.getByRole('checkbox').click();
  await captureScreen('roster-undo');
  await getButton(page, /^Alexandria/).click();
  await captureScreen('roster-entry');
  await getButton(page, t('roster.cancel.action')).click();
  await captureScreen('roster-cancel');
  await createTicketHolder(api, event.id, 'Mei Kato');
  await staff.request('PATCH', `/events/${event.id}`, {
    startsAt: getFutureInstant(-1),
    endsAt: getFutureInstant(1),
  });
  await page.reload();
  await captureScreen('roster-started');
  await getButton(page, t('roster.remaining.action')).click();
  await captureScreen('roster-remaining');
  await page.goto(`/console/events/${event.id}/announce`);
  await captureScreen('roster-announcement');
  await page.route(`${api.url}/events/*/reservations`, () => undefined);
  await page.goto(`/console/events/${event.id}/roster`);
  await captureScreen('roster-loading');
  await staff.request('PATCH', `/events/${event.id}`, {
    status: 'cancelled',
    cancelReason: 'Snow',
  });
  await page.unrouteAll();
  await page.reload();
  await captureScreen('roster-event-cancelled');
});

test('check-in', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  const event = await api.createEvent({ title: 'Mock interview day' });
  const otherEvent = await api.createEvent({ title: 'Suit fitting' });
  const cancelled = await createTicketHolder(api, event.id, 'Sora Mori');
  await cancelled.request('DELETE', `/events/${event.id}/reservation`);
  const attendee = await createTicketHolder(api, event.id, 'Yui Abe');
  await createTicketHolder(api, event.id, 'Mei Kato');
  const ticketTextByState = {
    'checked-in': attendee.ticketText,
    // The same ticket, in text that the scanner does not take for a repeated sighting.
    'already-in': attendee.ticketText.toUpperCase(),
    waitlisted: (await createTicketHolder(api, event.id, '髙橋 陽菜')).ticketText,
    cancelled: cancelled.ticketText,
    'other-event': (await createTicketHolder(api, otherEvent.id, 'Ren Fujita')).ticketText,
    'not-a-ticket': 'https://example.com/',
  };
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}/scan`);
  await page.getByText(t('roster.scan.ready')).waitFor();
  await captureScreen('scan');
  for (const [state, ticketText] of Object.entries(ticketTextByState)) {
    await scanTicket(page, ticketText);
    await captureScreen(`scan-${state}`);
  }
  await setApiReachable(false);
  await scanTicket(page, attendee.ticketText);
  await captureScreen('scan-offline');
  await setApiReachable(true);
  for (const permission of ['undetermined', 'denied']) {
    await page.evaluate((value) => localStorage.setItem('dev.cameraPermission', value), permission);
    await page.reload();
    await captureScreen(`scan-permission-${permission}`);
  }
});

test('flyers', async ({ page, api, openApp, captureScreen, t }) => {
  const event = await api.createEvent({ title: 'Entry sheet workshop' });
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}`);
  const contentByName = {
    'Flyer.png': await readFile('server/dev/demo/flyer.png'),
    '会場案内図と当日のタイムテーブル（キャリアセンター）.pdf': Buffer.from('%PDF-1.7\n%%EOF\n'),
  };
  for (const [name, content] of Object.entries(contentByName)) {
    await uploadFile(page, t('attachments.add'), name, content);
    await getButton(page, t('attachments.delete.action', { name })).waitFor();
  }
  await uploadFile(page, t('attachments.add'), 'notes.pdf', Buffer.from('plain text'));
  await page
    .getByText(t('attachments.errors.attachment_type_unsupported'))
    .scrollIntoViewIfNeeded();
  await captureScreen('flyers-editor');
  await getButton(page, t('attachments.delete.action', { name: 'Flyer.png' })).click();
  await captureScreen('flyers-delete');
  await page.goto(`/events/${event.id}`);
  await getButton(page, /\.pdf/).scrollIntoViewIfNeeded();
  await captureScreen('flyers');
});
