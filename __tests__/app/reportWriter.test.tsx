import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import type { OwnReport } from '@/domains/reports/types';
import { pressButton, receiveChangeSignal, refetchQueries, typeText } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';
import { buildOwnReport, buildStep } from '@testing/reportFactories';

const NEW_REPORT_PATH = '/my-reports/new';

async function openEditor(report?: OwnReport) {
  const app = createTestApp({ role: 'offer_holder' });
  app.api.mock.onGet('/me/reports').reply(200, { items: report ? [report] : [] });
  await app.launch(report ? `/my-reports/${report.id}/edit` : NEW_REPORT_PATH);
  await advanceTime();
  return app;
}

async function typeCompanyCategory(text: string) {
  typeText('Company type', text);
  await advanceTime();
}

function getCompanyCategory() {
  return screen.getByLabelText('Company type').props.value;
}

function buildReportWithSteps(...dates: string[]) {
  return buildOwnReport({ steps: dates.map((date) => buildStep({ date, action: `On ${date}` })) });
}

function listStepActions() {
  return screen.getAllByText(/^On \d/).map((text) => text.props.children);
}

test('a student is told that only offer holders write reports', async () => {
  await createTestApp().launch(NEW_REPORT_PATH);

  expect(screen.getByText('Reports are written by offer holders')).toBeOnTheScreen();
});

test('typing survives a restart', async () => {
  const { restart } = await openEditor();
  await typeCompanyCategory('Regional bank');

  await restart(NEW_REPORT_PATH);

  expect(getCompanyCategory()).toBe('Regional bank');
});

test('the removal of a step survives a restart', async () => {
  const report = buildReportWithSteps('2025-04-01', '2025-05-01', '2025-06-01');
  const { restart } = await openEditor(report);
  await pressButton(/On 2025-05-01/);
  await pressButton('Remove this step');

  await restart(`/my-reports/${report.id}/edit`);

  expect(listStepActions()).toEqual(['On 2025-04-01', 'On 2025-06-01']);
});

test('discarding restored typing returns to the saved report', async () => {
  const report = buildOwnReport();
  const { restart } = await openEditor(report);
  await typeCompanyCategory('Regional bank');
  await restart(`/my-reports/${report.id}/edit`);

  await pressButton('Discard changes');
  await pressButton('Discard');

  expect(getCompanyCategory()).toBe(report.companyCategory);
});

test('leaving asks first when the typing could not be stored', async () => {
  await openEditor();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await typeCompanyCategory('Regional bank');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a save retried after a restart repeats its clientId', async () => {
  const { api, restart } = await openEditor();
  api.mock.onPost('/reports').timeout();
  await typeCompanyCategory('Regional bank');
  await pressButton('Save draft');

  await restart(NEW_REPORT_PATH);
  await pressButton('Save draft');

  const clientIds = api.mock.history.post.map(({ data }) => JSON.parse(data).clientId);
  expect(clientIds).toEqual([expect.any(String), clientIds[0]]);
});

test('a report that was saved without a response is not also listed as unsaved', async () => {
  const { api, restart } = await openEditor();
  api.mock.onPost('/reports').timeout();
  await typeCompanyCategory('Regional bank ');
  await pressButton('Save draft');
  const savedReport = buildOwnReport(JSON.parse(api.mock.history.post[0].data));
  api.mock.onGet('/me/reports').reply(200, { items: [savedReport] });

  await restart('/my-reports');

  expect(screen.getAllByText('Regional bank', { exact: false })).toHaveLength(1);
});

test('after a save, the next new report starts empty', async () => {
  const { api, restart } = await openEditor();
  api.mock.onPost('/reports').reply(201, buildOwnReport());
  await typeCompanyCategory('Regional bank');
  await pressButton('Save draft');

  await restart(NEW_REPORT_PATH);

  expect(getCompanyCategory()).toBe('');
});

test('a collapsed step shows that its date is out of order', async () => {
  await openEditor(buildReportWithSteps('2025-05-01', '2025-04-01'));

  await pressButton('Preview');

  expect(screen.getByText("Date: This can't be before the previous step.")).toBeOnTheScreen();
});

test('sorting puts the steps in date order', async () => {
  await openEditor(buildReportWithSteps('2025-05-01', '2025-04-01'));

  await pressButton('Sort by date');

  expect(listStepActions()).toEqual(['On 2025-04-01', 'On 2025-05-01']);
});

test('sorting clears the errors about the order', async () => {
  await openEditor(buildReportWithSteps('2025-05-01', '2025-04-01'));
  await pressButton('Preview');

  await pressButton('Sort by date');

  expect(screen.queryByText(/before the previous step/)).toBeNull();
});

test('Undo restores a removed step at its index', async () => {
  await openEditor(buildReportWithSteps('2025-04-01', '2025-05-01'));
  await pressButton(/On 2025-04-01/);
  await pressButton('Remove this step');

  await pressButton('Undo');
  await pressButton('Collapse this step');

  expect(listStepActions()).toEqual(['On 2025-04-01', 'On 2025-05-01']);
});

test('a report of 30 steps takes no more', async () => {
  await openEditor(buildReportWithSteps(...Array<string>(30).fill('2025-04-01')));

  expect(screen.getByRole('button', { name: 'Add a step' })).toBeDisabled();
});

test('going back from the preview returns to the form', async () => {
  await openEditor(buildOwnReport());
  await pressButton('Preview');

  await pressButton('Back');

  expect(getCompanyCategory()).toBe('Web start-up');
});

test('a double tap on Preview does not submit the report', async () => {
  const report = buildOwnReport();
  const { api } = await openEditor(report);
  await pressButton('Preview');

  fireEvent.press(screen.getByRole('button', { name: 'Submit for review' }));
  await advanceTime();

  expect(api.mock.history.put.map(({ url }) => url)).not.toContain(`/reports/${report.id}`);
});

test('a field that the server refuses is shown in the form', async () => {
  const report = buildOwnReport();
  const { api } = await openEditor(report);
  const fieldErrors = [{ field: 'message', code: 'forbidden_character' }];
  api.mock.onPut(`/reports/${report.id}`).reply(422, { code: 'invalid_fields', fieldErrors });
  await pressButton('Preview');

  await pressButton('Submit for review');

  expect(screen.getByText("This contains a character that can't be saved.")).toBeOnTheScreen();
});

test('offline, Submit is disabled under the banner', async () => {
  const report = buildOwnReport();
  const { api, restart } = await openEditor(report);
  api.outage = 'network';
  await restart(`/my-reports/${report.id}/edit`);

  await pressButton('Preview');

  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('My reports shows a rejection when its notification arrives', async () => {
  const { api, launch } = createTestApp({ role: 'offer_holder' });
  const report = buildOwnReport({ status: 'submitted' });
  api.mock.onGet('/me/reports').reply(() => [200, { items: [report] }]);
  await launch('/my-reports');

  Object.assign(report, { status: 'rejected', rejectReason: 'Please add detail.' });
  await receiveChangeSignal('notifications');

  expect(screen.getByText('Please add detail.')).toBeOnTheScreen();
});

test('the sign-out sheet warns about typing that only the phone holds', async () => {
  const { restart } = await openEditor();
  await typeCompanyCategory('Regional bank');
  await restart('/settings');

  await pressButton('Sign out');

  expect(screen.getByText(/^A report has unsaved text/)).toBeOnTheScreen();
});

describe('a draft that another device has changed', () => {
  async function editStaleDraft(listLatestReports: (report: OwnReport) => OwnReport[]) {
    const report = buildOwnReport();
    const { api } = await openEditor(report);
    api.mock.onPut(`/reports/${report.id}`).reply(200, report);
    api.mock.onPost('/reports').reply(201, buildOwnReport());
    await typeCompanyCategory('Regional bank');
    api.mock.onGet('/me/reports').reply(200, { items: listLatestReports(report) });
    return api;
  }

  test('follows the change in an untouched field', async () => {
    await editStaleDraft((report) => [{ ...report, message: 'Newer text' }]);

    await refetchQueries();

    expect(screen.getByLabelText('Message to younger students')).toHaveDisplayValue('Newer text');
    expect(getCompanyCategory()).toBe('Regional bank');
  });

  test('is saved with both changes', async () => {
    const api = await editStaleDraft((report) => [{ ...report, message: 'Newer text' }]);

    await pressButton('Save draft');

    expect(JSON.parse(api.mock.history.put.at(-1).data)).toMatchObject({
      companyCategory: 'Regional bank',
      message: 'Newer text',
    });
  });

  test('is saved as a new report after a deletion', async () => {
    const api = await editStaleDraft(() => []);
    await refetchQueries();

    await pressButton('Save draft');

    expect(JSON.parse(api.mock.history.post[0].data).companyCategory).toBe('Regional bank');
  });
});

test("restored typing keeps another device's change to another field", async () => {
  const report = buildOwnReport();
  const { api, restart } = await openEditor(report);
  await typeCompanyCategory('Regional bank');
  api.mock.onGet('/me/reports').reply(200, { items: [{ ...report, message: 'Newer text' }] });
  await restart('/my-reports');

  await restart(`/my-reports/${report.id}/edit`);

  expect(screen.getByLabelText('Message to younger students')).toHaveDisplayValue('Newer text');
  expect(getCompanyCategory()).toBe('Regional bank');
});
