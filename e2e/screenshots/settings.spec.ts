import { DEMO_EMAILS } from '../support/api';
import { getButton } from '../support/fixtures';
import { test } from '../support/screenshots';

test('settings', async ({ page, api, openApp, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.student), '/settings');
  const labelBySheet = {
    'offer-holder': t('settings.offerHolder.action'),
    'reminder-time': t('settings.reminderTime.title'),
    language: t('settings.language.title'),
    'sign-out': t('signIn.signOut.action'),
  };
  await page.getByText(t('settings.push.title')).waitFor();
  await captureScreen('settings');
  for (const [sheet, label] of Object.entries(labelBySheet)) {
    await page.getByRole('button', { name: label }).click();
    await captureScreen(`settings-${sheet}`);
    await page.keyboard.press('Escape');
  }
  await page.goto('/settings/profile');
  await captureScreen('settings-profile');
});

test('settings offline and without permission', async ({
  page,
  api,
  openApp,
  setApiReachable,
  captureScreen,
}) => {
  await openApp(await api.signIn(DEMO_EMAILS.offerHolder), '/settings');
  await page.evaluate(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await setApiReachable(false);
  await page.reload();
  await captureScreen('settings-offline');
  await page.goto('/settings/calendar');
  await captureScreen('settings-calendar-error');
});

test('calendar subscription', async ({ page, api, openApp, captureScreen, t }) => {
  await openApp(await api.createStudent(), '/settings/calendar');
  await getButton(page, t('settings.calendar.create')).waitFor();
  await captureScreen('settings-calendar-empty');
  await getButton(page, t('settings.calendar.create')).click();
  await captureScreen('settings-calendar');
  await getButton(page, t('settings.calendar.revoke.action')).click();
  await captureScreen('settings-calendar-revoke');
});

test('account deletion', async ({ page, api, openApp, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.student), '/settings/delete-account');
  await page.getByText(t('settings.deletion.deleted')).waitFor();
  await captureScreen('settings-deletion');
  await getButton(page, t('settings.deletion.action')).click();
  await captureScreen('settings-deletion-confirm');
});
