import { expect } from '@playwright/test';

import { getButton, getVisibleText, readScheduledReminders, test } from '../support/fixtures';

test('an edited name shows in Settings', async ({ page, api, openApp }) => {
  await openApp(await api.createStudent(), '/settings');

  await getButton(page, /Aoi Kimura/).click();
  await page.getByLabel('Name').fill('髙橋 葵');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /髙橋 葵/)).toBeVisible();
});

test('changing the reminder time moves a pending reminder', async ({ page, api, openApp }) => {
  const year = new Date().getFullYear() + 1;
  const event = await api.createEvent({
    startsAt: `${year}-01-13T12:20:00+09:00`,
    endsAt: `${year}-01-13T13:00:00+09:00`,
  });
  const student = await api.createStudent();
  await student.request('POST', `/events/${event.id}/reservation`);
  await openApp(student, '/settings');

  await getButton(page, /^Reminder time/).click();
  await page.getByLabel('Reminder time', { exact: true }).fill('07:30');
  await getButton(page, 'Done').click();

  await expect
    .poll(() => readScheduledReminders(page))
    .toMatchObject([{ fireAt: Date.parse(`${year}-01-12T07:30:00+09:00`) }]);
});

test('the chosen language survives a restart', async ({ page, api, openApp }) => {
  await openApp(await api.createStudent(), '/settings');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await page.getByRole('heading', { name: '設定' }).waitFor();

  await page.reload();

  await expect(getButton(page, 'アカウントを削除')).toBeVisible();
});

test('a created and copied address serves the calendar', async ({ page, api, openApp }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(await api.createStudent(), '/settings/calendar');

  await getButton(page, 'Create my address').click();
  await getButton(page, /^Copy the address/).click();
  await page.getByText('Address copied').waitFor();

  const { pathname } = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  expect(await (await fetch(api.url + pathname)).text()).toContain('BEGIN:VCALENDAR');
});

test('a revoked address no longer serves the calendar', async ({ page, api, openApp }) => {
  const student = await api.createStudent();
  const { url } = await student.request('PUT', '/calendar-subscription');
  await openApp(student, '/settings/calendar');

  await getButton(page, 'Revoke the address').click();
  await getButton(page, 'Revoke').click();

  await expect(getButton(page, 'Create my address')).toBeVisible();
  await expect(api.request('GET', new URL(url).pathname)).rejects.toThrow('404');
});

test('deleting an account gives its place to the waitlist', async ({ page, api, openApp }) => {
  const event = await api.createEvent({ capacity: 1 });
  const [holder, waitlistedStudent] = [await api.createStudent(), await api.createStudent()];
  await holder.request('POST', `/events/${event.id}/reservation`);
  await waitlistedStudent.request('POST', `/events/${event.id}/reservation`);
  await openApp(holder, '/settings');

  await getButton(page, 'Delete account').click();
  await page.getByText('What is deleted').waitFor();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(getVisibleText(page, 'Your account has been deleted')).toBeVisible();
  expect(await waitlistedStudent.request('GET', '/reservations')).toMatchObject({
    items: [{ status: 'confirmed' }],
  });
});
