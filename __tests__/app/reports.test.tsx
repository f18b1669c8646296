import { fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { pressButton } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';
import { buildReport, buildTimeline } from '@testing/reportFactories';

const itReport = buildReport();
const financeReport = buildReport({ industry: 'finance', companyCategory: 'Regional bank' });

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => setFontScale(1));

async function openReports(timeline = buildTimeline()) {
  const app = createTestApp();
  app.api.mock.onGet('/reports').reply(200, { items: [itReport, financeReport], nextCursor: null });
  app.api.mock.onGet('/reports/timeline').reply(200, timeline);
  await app.launch('/reports');
  await advanceTime();
  return app;
}

test('a listed report opens offline after a restart', async () => {
  const { api, restart } = await openReports();
  api.outage = 'network';

  await restart(`/reports/${financeReport.id}`);

  expect(screen.getByRole('heading', { name: 'Regional bank' })).toBeOnTheScreen();
});

test('a listed report that has been withdrawn is not shown', async () => {
  const { api } = await openReports();
  api.mock.onGet(`/reports/${itReport.id}`).reply(404, { code: 'report_not_found' });

  await pressButton(/Web start-up/);

  expect(screen.getByText('This report is no longer available.')).toBeOnTheScreen();
});

test('offline, a filter narrows the loaded reports', async () => {
  const { api } = await openReports();
  api.outage = 'network';

  await pressButton('All industries');
  fireEvent.press(screen.getByRole('radio', { name: 'Finance' }));
  await advanceTime();

  expect(screen.getByText('Finance · Regional bank')).toBeOnTheScreen();
  expect(screen.queryByText('IT · Web start-up')).toBeNull();
});

test('the chart has a text alternative', async () => {
  await openReports();

  await pressButton('Show as text');

  expect(screen.getByText('Aug, 19 months before graduation')).toBeOnTheScreen();
  expect(screen.getByText('Middle half: Jul to Sep')).toBeOnTheScreen();
  expect(screen.getByText('You today: Jan, 14 months before graduation')).toBeOnTheScreen();
});

test('with large text, the chart opens as text', async () => {
  setFontScale(2);

  await openReports();

  expect(screen.getByText('Middle half: Jul to Sep')).toBeOnTheScreen();
});

test('with too few writers, the chart says how many it needs', async () => {
  await openReports(buildTimeline({ reportCount: 2, items: [] }));

  expect(screen.getByText(/at least 5 seniors/)).toBeOnTheScreen();
});
