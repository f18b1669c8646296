import { DEMO_EMAILS } from '../support/api';
import { test } from '../support/screenshots';

test('unknown route', async ({ openApp, capture }) => {
  await openApp(null, '/unknown');
  await capture('not-found');
});

test('every feature disabled', async ({ page, api, openApp, capture }) => {
  const json = {
    events: false,
    schedule: false,
    reports: false,
    advisorMessages: false,
    articles: false,
  };
  await page.route(`${api.url}/flags`, (route) => route.fulfill({ json }));
  await openApp(await api.signIn(DEMO_EMAILS.student));
  await capture('paused');
});

test('render error', async ({ page, api, openApp, capture, t }) => {
  const json = { items: [{ id: 'malformed', kind: 'announcement', title: {}, readAt: null }] };
  await page.route(`${api.url}/notifications`, (route) => route.fulfill({ json }));
  await openApp(await api.createStudent(), '/inbox');
  await page.getByText(t('common.crash.title')).waitFor();
  await capture('render-error');
});

test('website', async ({ page, openApp, capture }) => {
  const body = '<h1>Co-op career support</h1>';
  await page.route('https://career.example.ac.jp/', (route) =>
    route.fulfill({ body, contentType: 'text/html' }),
  );
  await openApp(null, '/website');
  await capture('website');
});
