import type { Page } from '@playwright/test';

import { DEMO_EMAILS, MISSING_ID } from '../support/api';
import { getConsoleEventPath } from '../support/consoleEvents';
import { getButton } from '../support/fixtures';
import { test } from '../support/screenshots';

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).evaluate((node) => node.scrollIntoView());
}

test('console event lists', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/events');
  await getButton(page, /\d{2}:\d{2}/)
    .first()
    .waitFor();
  await captureScreen('console-events-upcoming');
  for (const group of ['drafts', 'past'] as const) {
    await page.getByRole('tab', { name: t(`staffEvents.list.groups.${group}`) }).click();
    await captureScreen(`console-events-${group}`);
  }
  await setApiReachable(false);
  await page.reload();
  await captureScreen('console-events-offline');
});

test('console event lists without data', async ({ page, api, openApp, captureScreen, t }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  const listUrl = `${api.url}/console/events?*`;
  await page.route(listUrl, () => undefined);
  await openApp(staff, '/console/events');
  await captureScreen('console-events-loading');
  await page.route(listUrl, (route) => route.abort());
  await openApp(staff, '/console/events');
  await captureScreen('console-events-error');
  await page.route(listUrl, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextPage: null } }),
  );
  await openApp(staff, '/console/events?group=drafts');
  await page.getByText(t('staffEvents.list.empty.drafts.title')).waitFor();
  await captureScreen('console-events-empty');
});

test('event management', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  await openApp(staff, await getConsoleEventPath(staff, 'Final interview'));
  await getButton(page, t('staffEvents.publish.action')).waitFor();
  await captureScreen('console-event-draft');
  await getButton(page, t('staffEvents.publish.action')).click();
  await captureScreen('console-event-publish');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('staffEvents.delete.action')).click();
  await captureScreen('console-event-delete');
  await page.goto(await getConsoleEventPath(staff, 'Civil service'));
  await captureScreen('console-event-cancelled');
  await getButton(page, t('staffEvents.reinstate.action')).click();
  await captureScreen('console-event-reinstate');
  await page.goto(await getConsoleEventPath(staff, 'Law faculty'));
  await getButton(page, t('staffEvents.cancel.action')).scrollIntoViewIfNeeded();
  await captureScreen('console-event-actions');
  await getButton(page, t('staffEvents.unpublish.action')).click();
  await captureScreen('console-event-unpublish');
  await page.goto(await getConsoleEventPath(staff, 'Industry research'));
  await captureScreen('console-event-ended');
  await page.goto(`/console/events/${MISSING_ID}`);
  await page.getByText(t('events.errors.event_not_found')).waitFor();
  await captureScreen('console-event-removed');
  await page.goto(await getConsoleEventPath(staff, 'One-to-one'));
  await captureScreen('console-event-published');
  await getButton(page, t('staffEvents.cancel.action')).click();
  await captureScreen('console-event-cancel');
  await setApiReachable(false);
  await page.reload();
  await captureScreen('console-event-offline');
});

test('new event form', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/events/new');
  await getButton(page, t('staffEvents.form.saveDraft')).waitFor();
  await captureScreen('event-form');
  await page.getByRole('switch', { name: t('staffEvents.form.customDeadline') }).click();
  await scrollToHeading(page, t('staffEvents.form.sections.reservations'));
  await captureScreen('event-form-deadline');
  await page.getByRole('radio', { name: t('events.hosts.faculty_office') }).click();
  await scrollToHeading(page, t('staffEvents.form.sections.reservations'));
  await captureScreen('event-form-host-rule');
  await page.getByRole('switch', { name: t('events.allDay') }).click();
  await getButton(page, t('staffEvents.form.saveDraft')).click();
  await captureScreen('event-form-errors');
  await setApiReachable(false);
  await page.goto('/console/events/new');
  await captureScreen('event-form-offline');
});

test('event edits', async ({ page, api, openApp, captureScreen, t }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  const path = await getConsoleEventPath(staff, 'One-to-one');
  const saveButton = getButton(page, t('staffEvents.form.saveChanges'));
  const capacityInput = page.getByLabel(t('staffEvents.fields.capacity'), { exact: true });
  await openApp(staff, `${path}/edit`);
  await capacityInput.fill('1');
  await saveButton.click();
  await scrollToHeading(page, t('staffEvents.form.sections.reservations'));
  await captureScreen('event-form-capacity-refused');
  await capacityInput.fill('100');
  await page.getByLabel(t('staffEvents.fields.venue'), { exact: true }).fill('Main Hall 201');
  await saveButton.click();
  await captureScreen('event-form-confirmation');
  await page.goto(path);
  await getButton(page, t('staffEvents.manage.duplicate')).click();
  await captureScreen('event-form-duplicate');
});

test('event edit conflict', async ({ page, api, openApp, captureScreen, t }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  const event = await api.createEvent({
    title: "Manufacturers' round table with graduates from automotive and electronics firms",
    status: 'draft',
  });
  await openApp(staff, `/console/events/${event.id}`);
  await captureScreen('console-event-long-title');
  await getButton(page, t('staffEvents.manage.edit')).click();
  await page.getByLabel(t('staffEvents.fields.venue'), { exact: true }).fill('Main Hall 201');
  await staff.request('PATCH', `/events/${event.id}`, { venue: 'Library 3F', capacity: 40 });
  await getButton(page, t('staffEvents.form.saveChanges')).click();
  await getButton(page, t('staffEvents.conflict.save')).waitFor();
  await captureScreen('event-form-conflict');
  await staff.request('DELETE', `/events/${event.id}`);
});
