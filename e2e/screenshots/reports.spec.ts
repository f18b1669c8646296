import { DEMO_EMAILS } from '../support/api';
import { getButton } from '../support/fixtures';
import { chooseOption, createOfferHolder, publishReport, submitReport } from '../support/reports';
import { test } from '../support/screenshots';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';
const LONG_CATEGORY =
  'Family-owned manufacturer of precision parts for medical devices and satellites';

test('report list', async ({ page, api, openApp, setApiReachable, capture, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.student), '/reports');
  await getButton(page, t('reports.chart.showText')).waitFor();
  await capture('reports');
  await getButton(page, t('reports.chart.showText')).click();
  await capture('reports-chart-text');
  await getButton(page, t('reports.filters.allIndustries')).click();
  await capture('reports-industry-sheet');
  await page.getByRole('radio', { name: t('reports.industries.food') }).click();
  await capture('reports-too-few');
  const year = new Date().getFullYear() + 5;
  await chooseOption(page, t('reports.filters.allYears'), t('profile.gradYearOption', { year }));
  await capture('reports-no-match');
  await setApiReachable(false);
  await page.reload();
  await capture('reports-offline');
});

test('report list without data', async ({ page, api, openApp, setApiReachable, capture }) => {
  const listUrl = `${api.url}/reports`;
  await page.route(listUrl, () => undefined);
  await openApp(await api.createStudent(), '/reports');
  await capture('reports-loading');
  await setApiReachable(false);
  await page.reload();
  await capture('reports-error');
  await setApiReachable(true);
  await page.route(listUrl, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.reload();
  await capture('reports-empty');
});

test('report detail', async ({ page, api, openApp, capture }) => {
  const student = await api.signIn(DEMO_EMAILS.student);
  const { items } = await student.request('GET', '/reports?industry=it');
  await openApp(student, `/reports/${items[0].id}`);
  await page.getByRole('list').waitFor();
  await capture('report');
  await page.getByText(items[0].message).scrollIntoViewIfNeeded();
  await capture('report-message');
  await page.goto(`/reports/${MISSING_ID}`);
  await capture('report-removed');
});

test('my reports', async ({ page, api, openApp, capture, t }) => {
  const writer = await api.signIn(DEMO_EMAILS.offerHolder);
  const { items } = await writer.request('GET', '/me/reports');
  const rejectedReport = items.find(({ status }: { status: string }) => status === 'rejected');
  await openApp(writer, '/reports');
  await getButton(page, t('reports.chart.showText')).waitFor();
  await capture('reports-offer-holder');
  await getButton(page, new RegExp(t('reports.own.title'))).click();
  await capture('my-reports');
  await page.getByText(rejectedReport.rejectReason).click();
  await capture('report-form-rejected');
  await getButton(page, t('reports.writer.addStep')).scrollIntoViewIfNeeded();
  await capture('report-form-steps');
  await getButton(page, t('reports.writer.preview')).click();
  await capture('report-preview');
});

test('own report', async ({ page, api, openApp, capture, t }) => {
  const writer = await createOfferHolder(api);
  const { id } = await publishReport(api, writer, { companyCategory: LONG_CATEGORY });
  await openApp(writer, `/my-reports/${id}`);
  await page.getByRole('list').waitFor();
  await capture('own-report-published');
  await getButton(page, t('reports.own.withdraw.label')).click();
  await capture('own-report-withdraw');
  await writer.request('DELETE', `/reports/${id}`);
});

test('report form', async ({ page, api, openApp, setApiReachable, capture, t }) => {
  await openApp(await createOfferHolder(api), '/my-reports');
  await page.getByText(t('reports.own.empty.title')).waitFor();
  await capture('my-reports-empty');
  await getButton(page, t('common.create.report')).click();
  await capture('report-form');
  await page.getByLabel(t('reports.writer.companyCategory')).fill(LONG_CATEGORY);
  await getButton(page, t('reports.writer.addStep')).click();
  await getButton(page, t('reports.writer.preview')).click();
  await capture('report-form-errors');
  await getButton(page, t('common.close')).click();
  await capture('my-reports-unsaved');
  await setApiReachable(false);
  await page.goto('/my-reports/new');
  await capture('report-form-offline');
  await setApiReachable(true);
  await openApp(await api.createStudent(), '/my-reports/new');
  await capture('report-form-student');
});

test('review queue', async ({ page, api, openApp, capture, t }) => {
  const writer = await createOfferHolder(api);
  const { id } = await submitReport(writer, { companyCategory: LONG_CATEGORY });
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/reviews');
  await page.getByText(LONG_CATEGORY).waitFor();
  await capture('review-queue');
  await page.getByText(LONG_CATEGORY).click();
  await capture('review');
  await getButton(page, t('reports.review.reject.label')).click();
  await capture('review-reject');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('reports.review.approve.label')).click();
  await capture('review-approve');
  await writer.request('DELETE', `/reports/${id}`);
  await getButton(page, t('reports.review.approve.confirm')).click();
  await capture('review-outdated');
  await page.route('**/reports/review-queue', (route) => route.fulfill({ json: { items: [] } }));
  await page.goto('/console/reviews');
  await capture('review-queue-empty');
});
