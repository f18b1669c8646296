import { DEMO_EMAILS } from '../support/api';
import { getButton } from '../support/fixtures';
import { test } from '../support/screenshots';

test('settings', async ({ page, api, openApp, capture, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.student), '/settings');
  const labelBySheet = {
    'offer-holder': t('settings.offerHolder.action'),
    'reminder-time': t('settings.reminderTime.title'),
    language: t('settings.language.title'),
    'sign-out': t('signIn.signOut.action'),
  };
  await page.getByText(t('settings.push.title')).waitFor();
  await capture('settings');
  for (const [sheet, label] of Object.entries(labelBySheet)) {
    await page.getByRole('button', { name: label }).click();
    await capture(`settings-${sheet}`);
    await page.keyboard.press('Escape');
  }
  await page.goto('/settings/profile');
  await capture('settings-profile');
});

test('settings offline and without permission', async ({
  page,
  api,
  openApp,
  setApiReachable,
  capture,
}) => {
  await openApp(await api.signIn(DEMO_EMAILS.offerHolder), '/settings');
  await page.evaluate(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await setApiReachable(false);
  await page.reload();
  await capture('settings-offline');
  await page.goto('/settings/calendar');
  await capture('settings-calendar-error');
});

test('calendar subscription', async ({ page, api, openApp, capture, t }) => {
  await openApp(await api.createStudent(), '/settings/calendar');
  await getButton(page, t('settings.calendar.create')).waitFor();
  await capture('settings-calendar-empty');
  await getButton(page, t('settings.calendar.create')).click();
  await capture('settings-calendar');
  await getButton(page, t('settings.calendar.revoke.action')).click();
  await capture('settings-calendar-revoke');
});

test('account deletion', async ({ page, api, openApp, capture, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.student), '/settings/delete-account');
  await page.getByText(t('settings.deletion.deleted')).waitFor();
  await capture('settings-deletion');
  await getButton(page, t('settings.deletion.action')).click();
  await capture('settings-deletion-confirm');
});
