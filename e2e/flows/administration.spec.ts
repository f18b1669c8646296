import { expect } from '@playwright/test';

import { getFutureInstant } from '@testing/factories';

import { DEMO_EMAILS } from '../support/api';
import { getButton, getVisibleText, test } from '../support/fixtures';

// The server allows 20 s for fetching a feed and 40 s for parsing it.
const IMPORT_TIMEOUT_MS = 60_000;

test('a student who is granted the advisor role gets the Staff tab', async ({
  page,
  api,
  openApp,
}) => {
  const student = await api.createStudent();
  const { email } = student.session.user;
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/staff');

  await getButton(page, /^Members/).click();
  await page.getByRole('searchbox').fill(email.toUpperCase());
  await getButton(page, new RegExp(email)).click();
  await page.getByRole('radio', { name: 'Advisor' }).click();
  await getButton(page, 'Save role').click();
  await page.getByText("Aoi Kimura's role is now Advisor").waitFor();
  await openApp(student);

  await expect(page.getByRole('tab', { name: 'Staff' })).toBeVisible();
});

test('an advisor who opens Members lands on the Staff tab', async ({ page, api, openApp }) => {
  await openApp(await api.signIn(DEMO_EMAILS.advisor), '/console/members');

  await expect(page.getByRole('heading', { name: 'Staff', exact: true })).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeHidden();
});

test('an event that is moved to today shows on the Staff tab without a refresh', async ({
  page,
  api,
  openApp,
}) => {
  const event = await api.createEvent();
  const staff = await api.signIn(DEMO_EMAILS.staff);
  await (await api.createStudent()).request('POST', `/events/${event.id}/reservation`);
  await openApp(staff, '/staff');
  await page.getByText('Reports waiting').waitFor();

  await staff.request('PATCH', `/events/${event.id}`, {
    version: event.version,
    startsAt: getFutureInstant(0),
  });

  await expect(getButton(page, new RegExp(event.title))).toContainText('0 of 1 checked in');
});

test.describe('features', () => {
  test.afterEach(async ({ api }) => {
    const staff = await api.signIn(DEMO_EMAILS.staff);
    await staff.request('PUT', '/flags/reports', { enabled: true });
  });

  test('switching Reports off hides its tab', async ({ page, api, openApp }) => {
    await openApp(await api.signIn(DEMO_EMAILS.staff), '/staff');

    await getButton(page, /^Features/).click();
    await page.getByRole('switch', { name: 'Reports' }).click();
    await getButton(page, 'Switch off').click();
    await getButton(page, 'Back').click();

    await expect(page.getByRole('tab', { name: 'Staff' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Reports' })).toBeHidden();
  });
});

test('Refresh now shows the result of the new import', async ({ page, api, openApp }) => {
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/feeds');

  await getButton(page, 'Refresh now').last().click();

  await expect(getVisibleText(page, '1 unchanged')).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
});

test('a kept event leaves the decisions and stays published', async ({ page, api, openApp }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  const [{ event }] = (await staff.request('GET', '/feeds/missing-events')).items;
  await openApp(staff, '/console/feeds');

  await getButton(page, 'Keep').click();
  await getButton(page, 'Keep it published').click();

  await expect(page.getByText('No longer on the website')).toBeHidden();
  expect(await staff.request('GET', `/events/${event.id}`)).toMatchObject({ status: 'published' });
});
