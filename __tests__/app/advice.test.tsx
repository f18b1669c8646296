import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildMessage } from '@testing/contentFactories';
import { pressButton } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';

const latestMessage = buildMessage({ title: 'The first 30 seconds', topic: 'interview' });
const backIssue = buildMessage({ publishedAt: '2026-12-18T12:00:00+09:00' });

async function launchAdviceTab(items = [latestMessage, backIssue]) {
  const app = createTestApp();
  app.api.mock.onGet('/advisor-messages').reply(200, { items, nextPage: null });
  app.api.mock.onGet(`/advisor-messages/${backIssue.id}`).reply(200, backIssue);
  app.api.mock.onPut(`/advisor-messages/${backIssue.id}/read`).reply(204);
  await app.launch('/advice');
  return app;
}

test('back issues are listed under their month', async () => {
  await launchAdviceTab();

  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('a single message shows no empty state below it', async () => {
  await launchAdviceTab([latestMessage]);

  expect(screen.getByText('NEW · Interview')).toBeOnTheScreen();
  expect(screen.queryByText('No messages yet')).toBeNull();
});

test('reading a message removes its unread mark from the list', async () => {
  await launchAdviceTab();
  expect(screen.getByLabelText('Unread')).toBeOnTheScreen();

  await pressButton(/^One episode/);
  act(() => router.back());
  await advanceTime();

  expect(screen.getByText(backIssue.title)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Unread')).toBeNull();
});

describe('a message that was read offline', () => {
  async function readMessageOffline() {
    const app = await launchAdviceTab();
    app.api.outage = 'network';
    await pressButton(/^One episode/);
    return app;
  }

  test('has no unread mark after a restart', async () => {
    const { restart } = await readMessageOffline();

    await restart('/advice');

    expect(screen.getByText(backIssue.title)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  test('is recorded on the server once', async () => {
    const { api, restart } = await readMessageOffline();
    api.outage = null;

    await restart('/advice');
    await restart('/advice');

    expect(api.mock.history.put.filter(({ url }) => url.endsWith('/read'))).toHaveLength(1);
  });
});

test('a listed message opens offline after a restart', async () => {
  const { api, restart } = await launchAdviceTab();
  api.outage = 'network';

  await restart(`/advice/${backIssue.id}`);

  expect(screen.getByText(backIssue.body)).toBeOnTheScreen();
});

test('offline, a topic that never loaded filters the cached messages', async () => {
  const { api } = await launchAdviceTab();
  api.outage = 'network';

  fireEvent.press(screen.getByRole('radio', { name: 'Entry sheet' }));
  await advanceTime();

  expect(screen.getByText(backIssue.title)).toBeOnTheScreen();
  expect(screen.queryByText(latestMessage.title)).toBeNull();
});

test('a cached message that has been unpublished is not shown', async () => {
  const { api } = await launchAdviceTab();
  api.mock
    .onGet(`/advisor-messages/${backIssue.id}`)
    .reply(404, { code: 'advisor_message_not_found' });

  await pressButton(/^One episode/);

  expect(screen.getByText('This message is no longer available.')).toBeOnTheScreen();
});
