import { getFutureInstant } from '@testing/factories';

import { DEMO_EMAILS, MISSING_ID } from '../support/api';
import { getButton } from '../support/fixtures';
import { createScheduleItem } from '../support/schedule';
import { test } from '../support/screenshots';

const LONG_TITLE =
  'Final interview with the executive board and a group exercise on regional logistics';

test('agenda', async ({ page, api, openApp, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.student), '/schedule');
  await page.getByText('Send transcript').waitFor();
  await captureScreen('schedule');
  await page.getByRole('radio').nth(3).click();
  await captureScreen('schedule-overlap');
  await getButton(page, t('schedule.week.previous')).click();
  await page.getByRole('radio').nth(1).click();
  await captureScreen('schedule-past');
  await page.getByRole('tab', { name: t('schedule.views.companies') }).click();
  await captureScreen('schedule-companies');
});

test('agenda without data', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  const student = await api.createStudent();
  await openApp(student, '/schedule');
  await page.getByText(t('schedule.empty.title')).waitFor();
  await captureScreen('schedule-empty');
  await page.goto(`/schedule-items/${MISSING_ID}`);
  await captureScreen('schedule-item-deleted');
  await page.route(`${api.url}/schedule-items`, () => undefined);
  await openApp(student, '/schedule');
  await captureScreen('schedule-loading');
  await setApiReachable(false);
  await page.reload();
  await captureScreen('schedule-error');
});

test('long content and sync states', async ({
  page,
  api,
  openApp,
  setApiReachable,
  captureScreen,
  t,
}) => {
  const student = await api.createStudent();
  const company = 'Tsubame International Logistics and Warehousing Holdings';
  await createScheduleItem(student, { title: LONG_TITLE, company, endsAt: getFutureInstant(120) });
  await createScheduleItem(student, {
    title: LONG_TITLE,
    company,
    isDeadline: true,
    startsAt: getFutureInstant(23.5),
  });
  await openApp(student, '/schedule');
  await page.getByText(LONG_TITLE).first().waitFor();
  await captureScreen('schedule-long');

  await page.route(`${api.url}/schedule-items/*`, (route) =>
    route.fulfill({ status: 409, json: { code: 'schedule_item_limit_reached' } }),
  );
  await page.getByRole('checkbox').first().click();
  await captureScreen('schedule-refused');

  await setApiReachable(false);
  await page.getByRole('checkbox').first().click();
  await page.getByText(t('common.waitingToSync'), { exact: true }).waitFor();
  await captureScreen('schedule-offline');
});

test('editor', async ({ page, api, openApp, captureScreen, t }) => {
  const student = await api.signIn(DEMO_EMAILS.student);
  const { items } = await student.request('GET', '/schedule-items');
  const plan = items.find((item) => item.company === 'Aoba Bank' && !item.isDone);
  const linkedItem = items.find((item) => item.eventId);

  await openApp(student, `/schedule-items/${plan.id}`);
  await getButton(page, t('common.save')).waitFor();
  await captureScreen('schedule-item');
  await page.getByRole('switch').first().scrollIntoViewIfNeeded();
  await captureScreen('schedule-item-end');
  await page.goto('/schedule-items/new?isDeadline=true');
  await getButton(page, t('common.save')).click();
  await captureScreen('schedule-item-invalid');
  await page.goto(`/schedule-items/${linkedItem.id}`);
  await page.getByText(t('schedule.editor.followsEvent')).waitFor();
  await captureScreen('schedule-item-linked');
});

test('overlap on event detail', async ({ page, api, openApp, captureScreen, t }) => {
  const student = await api.createStudent();
  const { items } = await student.request('GET', '/events');
  const { id, startsAt, endsAt } = items.find(({ title }) =>
    title.startsWith('Entry sheet clinic'),
  );
  await createScheduleItem(student, { startsAt, endsAt, company: 'Aoba Bank' });
  await openApp(student, `/events/${id}`);
  await page.getByText(t('schedule.overlap.title', { count: 1 })).waitFor();
  await captureScreen('schedule-event-overlap');
});
