import { createEmail } from '../support/api';
import { getButton } from '../support/fixtures';
import { test } from '../support/screenshots';

test('sign-in', async ({ page, openApp, captureScreen, t }) => {
  await openApp(null);
  await captureScreen('sign-in');
  await page.getByLabel(t('signIn.email')).fill('hana@example.com');
  await getButton(page, t('signIn.sendLink')).click();
  await captureScreen('sign-in-wrong-domain');
  await page.getByLabel(t('signIn.email')).fill('aoi.kimura@example.ac.jp');
  await getButton(page, t('signIn.sendLink')).click();
  await page.getByLabel(t('signIn.code')).fill('12345678');
  await captureScreen('sign-in-code');
  await openApp(null, '/sign-in/verify?token=expired');
  await captureScreen('sign-in-link-expired');
});

test('profile setup', async ({ page, api, openApp, captureScreen, t }) => {
  await openApp(await api.signIn(createEmail()));
  await captureScreen('profile-setup');
  await getButton(page, t('profile.finishSetup')).click();
  await captureScreen('profile-setup-errors');
});

test('sign-in link in an outage', async ({ openApp, setApiReachable, captureScreen }) => {
  await setApiReachable(false);
  await openApp(null, '/sign-in/verify?token=unchecked');
  await captureScreen('sign-in-link-offline');
});

test('expired session', async ({ api, openApp, captureScreen }) => {
  const student = await api.createStudent();
  await student.request('DELETE', '/auth/session');
  await openApp(student);
  await captureScreen('sign-in-session-expired');
});
