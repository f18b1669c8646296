import { getFutureInstant } from '@testing/factories';

import { type Account, DEMO_EMAILS, MISSING_ID } from '../support/api';
import { getButton } from '../support/fixtures';
import { test } from '../support/screenshots';

async function getEventPath(account: Account, titlePrefix: string) {
  const { items } = await account.request('GET', '/events');
  const event = items.find(({ title }: { title: string }) => title.startsWith(titlePrefix));
  return `/events/${event.id}`;
}

test('event list', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.student));
  await page.getByText('Mock group discussion').first().waitFor();
  await captureScreen('events');
  await getButton(page, t('common.create.title')).click();
  await captureScreen('create-sheet');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('events.filters.allHosts')).click();
  await captureScreen('events-host-sheet');
  await page.getByRole('radio', { name: t('events.hosts.other') }).click();
  await page.getByRole('checkbox', { name: t('events.filters.reservable') }).click();
  await captureScreen('events-no-match');
  await page.goto('/inbox');
  await captureScreen('inbox');
  await setApiReachable(false);
  await page.goto('/');
  await captureScreen('events-offline');
  await page.getByText('Business manners').first().click();
  await captureScreen('event-offline');
});

test('event list without data', async ({ page, api, openApp, setApiReachable, captureScreen }) => {
  const student = await api.createStudent();
  await openApp(student, '/inbox');
  await captureScreen('inbox-empty');
  await page.route(`${api.url}/events*`, () => undefined);
  await openApp(student);
  await captureScreen('events-loading');
  await setApiReachable(false);
  await page.reload();
  await captureScreen('events-error');
  await setApiReachable(true);
  const json = { items: [], removedIds: [], syncedAt: new Date().toISOString() };
  await page.route(`${api.url}/events*`, (route) => route.fulfill({ json }));
  await page.reload();
  await captureScreen('events-empty');
});

test('event detail', async ({ page, api, openApp, captureScreen }) => {
  const student = await api.signIn(DEMO_EMAILS.student);
  const titleByState = {
    open: 'Entry sheet clinic',
    reserved: 'Mock group discussion',
    waitlisted: 'One-to-one',

    cancelled: 'Civil service',
    online: 'Engineering alumni',
    'long-title': 'Manufacturers',
  };
  await openApp(student);
  for (const [state, title] of Object.entries(titleByState)) {
    await page.goto(await getEventPath(student, title));
    await captureScreen(`event-${state}`);
  }
  const closedEvent = await api.createEvent({
    title: 'Business manners',
    reserveDeadline: getFutureInstant(-1),
  });
  await page.goto(`/events/${closedEvent.id}`);
  await captureScreen('event-closed');
  await page.goto(`/events/${closedEvent.id}/ticket`);
  await captureScreen('ticket-missing');
  const endedEvent = await api.createEvent({
    title: 'Business manners',
    startsAt: getFutureInstant(-3),
    endsAt: getFutureInstant(-2),
  });
  await page.goto(`/events/${endedEvent.id}`);
  await captureScreen('event-ended');
  await page.goto(`/events/${MISSING_ID}`);
  await captureScreen('event-removed');
  await page.evaluate(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await page.goto(await getEventPath(student, titleByState.open));
  await captureScreen('event-permission-denied');
});

test('reservation', async ({ page, api, openApp, captureScreen, t }) => {
  const student = await api.createStudent();
  await openApp(student, await getEventPath(student, 'Finance industry'));
  await getButton(page, t('reservations.reserve')).click();
  await captureScreen('reservation-form');
  await page.getByLabel(t('reservations.note')).fill('I use a wheelchair.');
  await getButton(page, t('common.close')).click();
  await captureScreen('discard-sheet');
  await getButton(page, t('common.discard.cancel')).click();
  await getButton(page, t('reservations.confirm')).click();
  await captureScreen('reservation-confirmed');
  await getButton(page, t('reservations.backToEvent')).click();
  await getButton(page, t('reservations.cancel.action')).click();
  await captureScreen('reservation-cancel');
  await page.goto(`${await getEventPath(student, 'Interview suit')}/reserve`);
  await getButton(page, t('reservations.confirm')).click();
  await captureScreen('reservation-waitlisted');
});
