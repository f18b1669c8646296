import { expect, type Page } from '@playwright/test';

import { getFutureInstant } from '@testing/factories';

import { DEMO_EMAILS } from '../support/api';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { createScheduleItem, listScheduleTitles } from '../support/schedule';

async function saveTitle(page: Page, title: string) {
  await page.getByLabel('Title', { exact: true }).fill(title);
  await getButton(page, 'Save').click();
}

test('acceptance 2: a new user sees No plans yet with a link to Events', async ({
  page,
  api,
  openApp,
}) => {
  await openApp(await api.createStudent());

  await page.getByRole('tab', { name: 'My schedule' }).click();

  await expect(page.getByText('No plans yet')).toBeVisible();
  await getButton(page, 'Browse events').click();
  await expect(page.getByRole('tab', { name: 'Events' })).toHaveAttribute('aria-selected', 'true');
});

test('acceptance 12: the agenda reflects a created, edited and deleted item', async ({
  page,
  api,
  openApp,
}) => {
  const student = await api.createStudent();
  await openApp(student, '/schedule');

  await getButton(page, 'Add').click();
  await saveTitle(page, 'First interview');
  await expect(getVisibleText(page, 'First interview')).toBeVisible();
  await expect.poll(() => listScheduleTitles(student)).toEqual(['First interview']);

  await getVisibleText(page, 'First interview').click();
  await saveTitle(page, 'Second interview');
  await expect(getVisibleText(page, 'Second interview')).toBeVisible();
  await expect.poll(() => listScheduleTitles(student)).toEqual(['Second interview']);

  await getVisibleText(page, 'Second interview').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No plans yet')).toBeVisible();
  await expect.poll(() => listScheduleTitles(student)).toEqual([]);
});

test('an item created offline survives a restart and reaches the server', async ({
  page,
  api,
  openApp,
  setApiReachable,
}) => {
  const student = await api.createStudent();
  await openApp(student, '/schedule');
  await page.getByText('No plans yet').waitFor();
  await setApiReachable(false);
  await getButton(page, 'Add').click();
  await saveTitle(page, 'First interview');
  await getVisibleText(page, 'First interview').waitFor();
  await page.reload();
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();

  await setApiReachable(true);

  await expect.poll(() => listScheduleTitles(student)).toEqual(['First interview']);
  await expect(getVisibleText(page, 'Waiting to sync')).toBeHidden();
});

test('an end before the start is reported under the field, and the title is kept', async ({
  page,
  api,
  openApp,
}) => {
  await openApp(await api.createStudent(), '/schedule-items/new');
  await getButton(page, /^End: date/).click();
  await page.getByLabel('End: date', { exact: true }).fill('2020-01-01');
  await getButton(page, 'Done').click();

  await saveTitle(page, 'First interview');

  await expect(page.getByText("The end can't be before the start.")).toBeVisible();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('First interview');
});

test('an event added to the schedule shows its later change and cancellation', async ({
  page,
  api,
  openApp,
}) => {
  const [event, staff] = [await api.createEvent(), await api.signIn(DEMO_EMAILS.staff)];
  await openApp(await api.createStudent(), `/events/${event.id}`);
  await getButton(page, 'Add to my schedule').click();
  await getButton(page, 'In my schedule').waitFor();
  await page.goto('/schedule');

  await staff.request('PATCH', `/events/${event.id}`, { venue: 'Library Annex' });
  await staff.request('PATCH', `/events/${event.id}`, { status: 'cancelled' });

  await expect(getVisibleText(page, /Library Annex$/)).toBeVisible();
  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
});

test('an agenda of 1,000 items scrolls to its end with a screenful of rows mounted', async ({
  page,
  api,
  openApp,
}) => {
  const student = await api.createStudent();
  for (let index = 1; index <= 1000; index += 1) {
    await createScheduleItem(student, {
      title: `Plan ${index}`,
      startsAt: getFutureInstant(index * 6),
      endsAt: getFutureInstant(index * 6 + 1),
    });
  }
  await openApp(student, '/schedule');
  await getVisibleText(page, 'Plan 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(getVisibleText(page, 'Plan 1000')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByText(/^Plan \d+$/).count()).toBeLessThan(100);
});

test('ticking a plan offline keeps a memo that another phone added', async ({
  page,
  api,
  openApp,
  setApiReachable,
}) => {
  const student = await api.createStudent();
  const item = await createScheduleItem(student, { title: 'First interview' });
  await openApp(student, '/schedule');
  const checkbox = page.getByRole('checkbox', { name: /^Done: First interview/ });
  await checkbox.waitFor();
  await setApiReachable(false);
  await student.request('PUT', `/schedule-items/${item.id}`, { ...item, memo: 'Bring a pen' });

  await checkbox.click();
  await setApiReachable(true);

  await expect
    .poll(async () => (await student.request('GET', '/schedule-items')).items)
    .toMatchObject([{ isDone: true, memo: 'Bring a pen' }]);
});
