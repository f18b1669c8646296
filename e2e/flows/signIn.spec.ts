import type { Page } from '@playwright/test';

import { type Api, createEmail } from '../support/api';
import {
  expect,
  getButton,
  getVisibleText,
  readScheduledReminders,
  test,
} from '../support/fixtures';

async function requestLink(page: Page, email: string) {
  await page.getByLabel('University e-mail').fill(email);
  await getButton(page, 'Send sign-in link').click();
}

async function receiveMail(page: Page, api: Api, email: string) {
  await requestLink(page, email);
  await page.getByText('Check your mail').waitFor();
  const { text } = await api.request('GET', `/dev/mail/${email}`);
  return { code: text.match(/^\d{8}$/m)[0], linkPath: text.match(/\/sign-in\/verify\S+/)[0] };
}

test('acceptance 1: an address outside the university is rejected and gets no link', async ({
  page,
  api,
  openApp,
}) => {
  await openApp(null);

  await requestLink(page, 'hana@example.com');

  await expect(
    page.getByText('Use your university address, ending in @example.ac.jp.'),
  ).toBeVisible();
  await expect(api.request('GET', '/dev/mail/hana@example.com')).rejects.toThrow('404');
});

test('a new student signs in by code, sets up a profile and reaches Events', async ({
  page,
  api,
  openApp,
}) => {
  await openApp(null);
  const { code } = await receiveMail(page, api, createEmail());

  await page.getByLabel('8-digit code').fill(code);
  await getButton(page, 'Sign in').click();
  await page.getByLabel('Name').fill('Aoi Kimura');
  await page.getByLabel('Student number').fill('２４ｅ１０５８２');
  await page.getByLabel('Faculty').fill('Law');
  await getButton(page, /^Graduation year/).click();
  await page.getByRole('radio', { name: `Class of ${new Date().getFullYear() + 1}` }).click();
  await getButton(page, 'Save and continue').click();

  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
});

test('a returning student opens the link and reaches Events', async ({ page, api, openApp }) => {
  const { session } = await api.createStudent();
  await openApp(null);
  const { linkPath } = await receiveMail(page, api, session.user.email);

  await page.goto(linkPath);

  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
});

test('an expired link returns to Sign-in with the reason', async ({ page, openApp }) => {
  await openApp(null, '/sign-in/verify?token=expired');

  await expect(getVisibleText(page, 'This link has expired')).toBeVisible();
  await expect(page.getByLabel('University e-mail')).toBeVisible();
});

test('the next user of the phone gets none of the previous user’s data', async ({
  page,
  api,
  openApp,
}) => {
  const [first, second] = [await api.createStudent(), await api.createStudent()];
  const event = await api.createEvent();
  await first.request('POST', `/events/${event.id}/reservation`);
  await openApp(first, '/settings');
  await expect.poll(() => readScheduledReminders(page)).toHaveLength(1);

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  const { code } = await receiveMail(page, api, second.session.user.email);
  await page.getByLabel('8-digit code').fill(code);
  await getButton(page, 'Sign in').click();
  await page.getByText('Mock group discussion').waitFor();

  await expect(page.getByText('Up next')).toBeHidden();
  expect(await readScheduledReminders(page)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    first.session.user.id,
  );
  await expect(first.request('GET', '/me')).rejects.toThrow('401');
});
