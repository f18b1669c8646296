import { expect, type Page } from '@playwright/test';

import { DEMO_EMAILS } from '../support/api';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { chooseOption } from '../support/interactions';
import {
  createCompanyCategory,
  createOfferHolder,
  publishReport,
  REPORT_MESSAGE,
  submitReport,
} from '../support/reports';

function getReportRow(page: Page, companyCategory: string) {
  return getButton(page, new RegExp(companyCategory));
}

async function fillStep(page: Page, kind: string, date: string, action: string) {
  await chooseOption(page, /^Type of step/, kind);
  await getButton(page, /^Date:/).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await getButton(page, 'Done').click();
  await page.getByLabel('Place').fill('Online');
  await page.getByLabel('What you did').fill(action);
}

async function submitForm(page: Page) {
  await getButton(page, 'Preview').click();
  await getButton(page, 'Submit for review').click();
  await expect(page.getByRole('heading', { name: 'In review' })).toBeVisible();
}

async function approveReport(page: Page, companyCategory: string) {
  await getReportRow(page, companyCategory).click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve and publish').click();
  await expect(getVisibleText(page, 'Report published')).toBeVisible();
}

test('acceptance 8: filtering by IT and 2025 lists only IT 2025 reports', async ({
  page,
  api,
  openApp,
}) => {
  const writer = await createOfferHolder(api);
  const excludedReports = [
    await publishReport(api, writer, { industry: 'finance', gradYear: 2024 }),
    await publishReport(api, writer, { industry: 'finance', gradYear: 2025 }),
    await publishReport(api, writer, { industry: 'it', gradYear: 2024 }),
  ];
  const itReport = await publishReport(api, writer, { industry: 'it', gradYear: 2025 });
  const excludedRows = excludedReports.map((report) => getReportRow(page, report.companyCategory));
  await openApp(await api.createStudent(), '/reports');
  for (const row of excludedRows) await expect(row).toBeVisible();

  await chooseOption(page, 'All industries', 'IT');
  await chooseOption(page, 'All years', 'Class of 2025');

  await expect(getReportRow(page, itReport.companyCategory)).toBeVisible();
  for (const row of excludedRows) await expect(row).toBeHidden();
});

test('acceptance 9: a submitted report is hidden from readers until staff approve it', async ({
  page,
  api,
  openApp,
}) => {
  const companyCategory = createCompanyCategory();
  const reader = await api.createStudent();
  await openApp(await createOfferHolder(api), '/my-reports');
  await getButton(page, 'Write report').click();
  await chooseOption(page, /^Industry/, 'Finance');
  await page.getByLabel('Company type').fill(companyCategory);
  await fillStep(page, 'Interview', '2025-04-09', 'First interview');
  await getButton(page, 'Add a step').click();
  await fillStep(page, 'Offer', '2025-05-02', 'Received the offer');
  await page.getByLabel('Message to younger students').fill(REPORT_MESSAGE);
  await submitForm(page);

  await openApp(reader, '/reports');
  await expect(getButton(page, /Class of/).first()).toBeVisible();
  await expect(getReportRow(page, companyCategory)).toBeHidden();

  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/reviews');
  await approveReport(page, companyCategory);

  await openApp(reader, '/reports');
  await getReportRow(page, companyCategory).click();
  await expect(page.getByRole('listitem')).toHaveText([
    /9 Apr 2025.*Interview.*First interview.*Online/,
    /2 May 2025.*Offer.*Received the offer.*Online/,
  ]);
});

test('a report goes through rejection, resubmission and approval', async ({
  page,
  api,
  openApp,
}) => {
  const [writer, staff] = [await createOfferHolder(api), await api.signIn(DEMO_EMAILS.staff)];
  const { id, companyCategory } = await submitReport(writer);
  const reason = 'Please say how you prepared.';
  const revisedMessage = `${REPORT_MESSAGE} I practised with a friend.`;

  await openApp(staff, '/console/reviews');
  await getReportRow(page, companyCategory).click();
  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill(reason);
  await getButton(page, 'Return to writer').click();
  await expect(page.getByRole('heading', { name: 'Review queue' })).toBeVisible();
  await expect(getReportRow(page, companyCategory)).toBeHidden();

  await openApp(writer, '/my-reports');
  await expect(getVisibleText(page, reason)).toBeVisible();
  await getReportRow(page, companyCategory).click();
  await page.getByLabel('Message to younger students').fill(revisedMessage);
  await submitForm(page);

  await openApp(staff, '/console/reviews');
  await approveReport(page, companyCategory);

  await openApp(await api.createStudent(), `/reports/${id}`);
  await expect(getVisibleText(page, revisedMessage)).toBeVisible();
});

test('a withdrawn report leaves the list and becomes a draft', async ({ page, api, openApp }) => {
  const writer = await createOfferHolder(api);
  const { companyCategory } = await publishReport(api, writer);
  await openApp(writer, '/reports');
  await getButton(page, /^My reports/).click();
  await getButton(page, new RegExp(`${companyCategory}.*Published`)).click();

  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Withdraw report').click();

  await expect(getButton(page, 'Edit report')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'All industries')).toBeVisible();
  await expect(getReportRow(page, companyCategory)).toBeHidden();
});

test('an incomplete draft is saved and then deleted', async ({ page, api, openApp }) => {
  await openApp(await createOfferHolder(api), '/my-reports/new');
  await page.getByLabel('Company type').fill('Regional bank');
  await getButton(page, 'Save draft').click();
  await getReportRow(page, 'Regional bank').click();

  await getButton(page, 'Delete report').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'Write your first report')).toBeVisible();
});

test('scrolling loads the next page of reports', async ({ page, api, openApp }) => {
  const reader = await api.createStudent();
  const { nextCursor } = await reader.request('GET', '/reports');
  const { items } = await reader.request(
    'GET',
    `/reports?cursor=${encodeURIComponent(nextCursor)}`,
  );
  await openApp(reader, '/reports');
  await getButton(page, /Class of/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await page.getByText(items[0].companyCategory).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
});
