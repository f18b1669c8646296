import { fireEvent, screen } from 'expo-router/testing-library';

import { buildMessage } from '@testing/contentFactories';
import { pressButton } from '@testing/interactions';
import { advanceTime, createTestApp } from '@testing/renderApp';
import { buildReport } from '@testing/reportFactories';

const message = buildMessage();
const report = buildReport();

async function launchSearch() {
  const app = createTestApp();
  app.api.mock
    .onGet('/search')
    .reply(200, { events: [], reports: [report], advisorMessages: [message], articles: [] });
  await app.launch('/search');
  const listSentQueries = () =>
    app.api.mock.history.get
      .filter(({ url }) => url === '/search')
      .map(({ params }) => params.query);
  return { ...app, listSentQueries };
}

async function typeQuery(...inputs: string[]) {
  for (const input of inputs) {
    fireEvent.changeText(screen.getByPlaceholderText('Search'), input);
    await advanceTime(10);
  }
  await advanceTime(1000);
  await advanceTime();
}

test('continuous typing sends one request, with normalized spaces', async () => {
  const { listSentQueries } = await launchSearch();

  await typeQuery('o', 'one', ' one　 episode ');

  expect(listSentQueries()).toEqual(['one episode']);
});

test('a query over the limit is reported and not sent', async () => {
  const { listSentQueries } = await launchSearch();

  await typeQuery('面'.repeat(101));

  expect(screen.getByText('Use 100 characters or fewer.')).toBeOnTheScreen();
  expect(listSentQueries()).toEqual([]);
});

test('offline, the results of an earlier query give way to the connection message', async () => {
  const { api } = await launchSearch();
  await typeQuery('episode');
  api.outage = 'network';

  await typeQuery('interview');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText(message.title)).toBeNull();
});

test.each([
  ['message', message.title],
  ['report', report.companyCategory],
])('a %s opens without waiting for the server', async (_kind, title) => {
  const { api } = await launchSearch();
  await typeQuery('episode');
  api.outage = 'noResponse';

  await pressButton(new RegExp(title));

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('the query of an opened result is offered again after a restart', async () => {
  const { restart } = await launchSearch();
  await typeQuery('episode');
  await pressButton(/^One episode/);

  await restart('/search');

  expect(screen.getByRole('button', { name: 'episode' })).toBeOnTheScreen();
});
