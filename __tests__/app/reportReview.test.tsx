import { screen } from 'expo-router/testing-library';

import { pressButton, receiveChangeSignal, typeText } from '@testing/interactions';
import { createTestApp } from '@testing/renderApp';
import { buildQueuedReport } from '@testing/reportFactories';

const report = buildQueuedReport({ version: 2 });

async function openReview() {
  const { api, launch } = createTestApp({ role: 'staff' });
  const queue = { items: [report] };
  api.mock.onGet('/reports/review-queue').reply(() => [200, queue]);
  await launch(`/console/reviews/${report.id}`);
  return { api, queue, approvalRoute: api.mock.onPost(`/reports/${report.id}/approve`) };
}

async function approveReport() {
  await pressButton('Approve');
  await pressButton('Approve and publish');
}

test('a decision names the version on screen', async () => {
  const { api, approvalRoute } = await openReview();
  approvalRoute.reply(200);

  await approveReport();

  expect(JSON.parse(api.mock.history.post[0].data)).toEqual({ version: 2 });
});

test('leaving with a typed rejection reason asks first', async () => {
  await openReview();
  await pressButton('Reject');
  typeText('Reason', 'Please remove the company name.');
  await pressButton('Cancel');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a report that changed during its review', () => {
  async function approveChangedReport() {
    const { queue, approvalRoute } = await openReview();
    queue.items = [{ ...report, version: 3, companyCategory: 'Regional bank' }];
    approvalRoute.reply(409, { code: 'version_conflict' });
    await approveReport();
  }

  test('cannot be approved unread', async () => {
    await approveChangedReport();

    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test('opens in its new version on request', async () => {
    await approveChangedReport();

    await pressButton('Read the new version');

    expect(screen.getByRole('heading', { name: 'Regional bank' })).toBeOnTheScreen();
  });
});

test('the second reviewer is told that the report has been reviewed', async () => {
  const { queue, approvalRoute } = await openReview();
  queue.items = [];
  approvalRoute.reply(409, { code: 'report_not_submitted' });

  await approveReport();

  expect(screen.getByText('This report has already been reviewed or withdrawn.')).toBeOnTheScreen();
});

test('the rejection sheet closes once the report has left the queue', async () => {
  const { queue } = await openReview();
  await pressButton('Reject');

  queue.items = [];
  await receiveChangeSignal('reports');

  expect(screen.queryByText('Reject this report')).toBeNull();
});

test('a rejection needs a reason', async () => {
  await openReview();

  await pressButton('Reject');
  await pressButton('Return to writer');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});
