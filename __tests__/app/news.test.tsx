import { screen } from 'expo-router/testing-library';

import { buildArticle } from '@testing/contentFactories';
import { pressButton, receiveChangeSignal } from '@testing/interactions';
import { createTestApp } from '@testing/renderApp';

const article = buildArticle();

async function launchWithArticles(items = [article]) {
  const app = createTestApp();
  app.api.mock.onGet('/articles').reply(200, { items, nextPage: null });
  await app.launch();
  return app;
}

test('Events has no news card without an article', async () => {
  await launchWithArticles([]);

  expect(screen.queryByText(/Co-op news/)).toBeNull();
});

test('the news card disappears when its flag is switched off', async () => {
  const { api } = await launchWithArticles();
  expect(screen.getByText(article.title)).toBeOnTheScreen();
  api.flags = { ...api.flags, articles: false };

  await receiveChangeSignal('flags');

  expect(screen.queryByText(article.title)).toBeNull();
});

test('a listed article opens offline after a restart', async () => {
  const { api, restart } = await launchWithArticles();
  api.outage = 'network';
  await restart('/news');

  await pressButton(/Interview suits/);

  expect(screen.getByText(article.body)).toBeOnTheScreen();
});
