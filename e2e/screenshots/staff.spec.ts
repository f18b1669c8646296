import { buildImportResult } from '@testing/feedFactories';

import { DEMO_EMAILS } from '../support/api';
import { getButton } from '../support/fixtures';
import { test } from '../support/screenshots';

test('staff home', async ({ page, api, openApp, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/staff');
  await page.getByText(t('staff.home.tiles.draftEventCount')).waitFor();
  await captureScreen('staff-home');
  await page.getByText(t('staff.feeds.hint')).scrollIntoViewIfNeeded();
  await captureScreen('staff-home-end');
});

test('staff home without data', async ({ page, api, openApp, setApiReachable, captureScreen }) => {
  const summaryUrl = `${api.url}/console/summary`;
  const json = {
    todayEvents: [],
    submittedReportCount: 0,
    draftEventCount: 0,
    draftMessageCount: 0,
  };
  await page.route(summaryUrl, (route) => route.fulfill({ json }));
  await openApp(await api.signIn(DEMO_EMAILS.advisor), '/staff');
  await captureScreen('staff-home-empty');
  await page.route(summaryUrl, () => undefined);
  await page.reload();
  await captureScreen('staff-home-loading');
  await setApiReachable(false);
  await page.reload();
  await captureScreen('staff-home-error');
});

test('members', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/members');
  await page.getByText(DEMO_EMAILS.staff).waitFor();
  await captureScreen('staff-members');
  await page.getByText(DEMO_EMAILS.staff).click();
  await page.getByRole('radio', { name: t('profile.roles.advisor') }).click();
  await captureScreen('staff-members-role');
  await getButton(page, t('common.cancel')).click();
  await page.getByRole('searchbox').fill('a');
  await captureScreen('staff-members-search');
  await page.getByRole('searchbox').fill('nobody');
  await captureScreen('staff-members-no-match');
  await setApiReachable(false);
  await page.reload();
  await captureScreen('staff-members-error');
});

test('features', async ({ page, api, openApp, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/features');
  const reportsSwitch = page.getByRole('switch', { name: t('staff.features.items.reports.title') });
  await reportsSwitch.waitFor();
  await captureScreen('staff-features');
  await reportsSwitch.click();
  await captureScreen('staff-features-disable');
});

test('feeds', async ({ page, api, openApp, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/feeds');
  await getButton(page, t('staff.feeds.keep.action')).waitFor();
  await captureScreen('staff-feeds');
  await getButton(page, t('staff.feeds.keep.action')).click();
  await captureScreen('staff-feeds-keep');
  await getButton(page, t('staff.feeds.decideLater')).click();
  await getButton(page, t('staff.feeds.cancel')).click();
  await captureScreen('staff-feeds-cancel');
});

test('feeds that are missing or failing', async ({ page, api, openApp, captureScreen, t }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  const [calendarFeed, newsFeed] = (await staff.request('GET', '/feeds')).items;
  await page.route(`${api.url}/feeds{,/*}`, (route) => route.fulfill({ json: { items: [] } }));
  await openApp(staff, '/console/feeds');
  await captureScreen('staff-feeds-empty');

  calendarFeed.lastResult = buildImportResult({
    createdCount: 3,
    unchangedCount: 24,
    skippedCount: 1,
    skippedItems: [{ title: 'Spring job fair', code: 'invalid', detail: 'DTSTART is missing' }],
  });
  newsFeed.isRefreshing = true;
  newsFeed.lastResult = buildImportResult({
    outcome: 'failed',
    errorCode: 'feed_unreachable',
    errorDetail: 'response has status=503',
  });
  const json = { items: [calendarFeed, newsFeed] };
  await page.route(`${api.url}/feeds`, (route) => route.fulfill({ json }));
  await page.reload();
  await captureScreen('staff-feeds-failed');
  await getButton(page, t('staff.feeds.skipped.show')).click();
  await captureScreen('staff-feeds-skipped');
});
