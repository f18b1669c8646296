import { DEMO_EMAILS, MISSING_ID } from '../support/api';
import { getButton } from '../support/fixtures';
import { chooseOption } from '../support/interactions';
import { createOfferHolder, publishReport, submitReport } from '../support/reports';
import { test } from '../support/screenshots';

const LONG_CATEGORY =
  'Family-owned manufacturer of precision parts for medical devices and satellites';

test('report list', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.student), '/reports');
  await getButton(page, t('reports.chart.showText')).waitFor();
  await captureScreen('reports');
  await getButton(page, t('reports.chart.showText')).click();
  await captureScreen('reports-chart-text');
  await getButton(page, t('reports.filters.allIndustries')).click();
  await captureScreen('reports-industry-sheet');
  await page.getByRole('radio', { name: t('reports.industries.food') }).click();
  await captureScreen('reports-too-few');
  const year = new Date().getFullYear() + 5;
  await chooseOption(page, t('reports.filters.allYears'), t('profile.gradYearOption', { year }));
  await captureScreen('reports-no-match');
  await setApiReachable(false);
  await page.reload();
  await captureScreen('reports-offline');
});

test('report list without data', async ({ page, api, openApp, setApiReachable, captureScreen }) => {
  const listUrl = `${api.url}/reports`;
  await page.route(listUrl, () => undefined);
  await openApp(await api.createStudent(), '/reports');
  await captureScreen('reports-loading');
  await setApiReachable(false);
  await page.reload();
  await captureScreen('reports-error');
  await setApiReachable(true);
  await page.route(listUrl, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.reload();
  await captureScreen('reports-empty');
});

test('report detail', async ({ page, api, openApp, captureScreen }) => {
  const student = await api.signIn(DEMO_EMAILS.student);
  const { items } = await student.request('GET', '/reports?industry=it');
  await openApp(student, `/reports/${items[0].id}`);
  await page.getByRole('list').waitFor();
  await captureScreen('report');
  await page.getByText(items[0].message).scrollIntoViewIfNeeded();
  await captureScreen('report-message');
  await page.goto(`/reports/${MISSING_ID}`);
  await captureScreen('report-removed');
});

test('my reports', async ({ page, api, openApp, captureScreen, t }) => {
  const writer = await api.signIn(DEMO_EMAILS.offerHolder);
  const { items } = await writer.request('GET', '/me/reports');
  const rejectedReport = items.find(({ status }: { status: string }) => status === 'rejected');
  await openApp(writer, '/reports');
  await getButton(page, t('reports.chart.showText')).waitFor();
  await captureScreen('reports-offer-holder');
  await getButton(page, new RegExp(t('reports.own.title'))).click();
  await captureScreen('my-reports');
  await page.getByText(rejectedReport.rejectReason).click();
  await captureScreen('report-form-rejected');
  await getButton(page, t('reports.writer.addStep')).scrollIntoViewIfNeeded();
  await captureScreen('report-form-steps');
  await getButton(page, t('reports.writer.preview')).click();
  await captureScreen('report-preview');
});

test('own report', async ({ page, api, openApp, captureScreen, t }) => {
  const writer = await createOfferHolder(api);
  const { id } = await publishReport(api, writer, { companyCategory: LONG_CATEGORY });
  await openApp(writer, `/my-reports/${id}`);
  await page.getByRole('list').waitFor();
  await captureScreen('own-report-published');
  await getButton(page, t('reports.own.withdraw.label')).click();
  await captureScreen('own-report-withdraw');
  await writer.request('DELETE', `/reports/${id}`);
});

test('report form', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  await openApp(await createOfferHolder(api), '/my-reports');
  await page.getByText(t('reports.own.empty.title')).waitFor();
  await captureScreen('my-reports-empty');
  await getButton(page, t('common.create.report')).click();
  await captureScreen('report-form');
  await page.getByLabel(t('reports.writer.companyCategory')).fill(LONG_CATEGORY);
  await getButton(page, t('reports.writer.addStep')).click();
  await getButton(page, t('reports.writer.preview')).click();
  await captureScreen('report-form-errors');
  await getButton(page, t('common.close')).click();
  await captureScreen('my-reports-unsaved');
  await setApiReachable(false);
  await page.goto('/my-reports/new');
  await captureScreen('report-form-offline');
  await setApiReachable(true);
  await openApp(await api.createStudent(), '/my-reports/new');
  await captureScreen('report-form-student');
});

test('review queue', async ({ page, api, openApp, captureScreen, t }) => {
  const writer = await createOfferHolder(api);
  const { id } = await submitReport(writer, { companyCategory: LONG_CATEGORY });
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/reviews');
  await page.getByText(LONG_CATEGORY).waitFor();
  await captureScreen('review-queue');
  await page.getByText(LONG_CATEGORY).click();
  await captureScreen('review');
  await getButton(page, t('reports.review.reject.label')).click();
  await captureScreen('review-reject');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('reports.review.approve.label')).click();
  await captureScreen('review-approve');
  await writer.request('DELETE', `/reports/${id}`);
  await getButton(page, t('reports.review.approve.confirm')).click();
  await captureScreen('review-outdated');
  await page.route('**/reports/review-queue', (route) => route.fulfill({ json: { items: [] } }));
  await page.goto('/console/reviews');
  await captureScreen('review-queue-empty');
});
