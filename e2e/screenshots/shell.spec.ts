import { DEMO_EMAILS } from '../support/api';
import { test } from '../support/screenshots';

test('unknown route', async ({ openApp, captureScreen }) => {
  await openApp(null, '/unknown');
  await captureScreen('not-found');
});

test('every feature disabled', async ({ page, api, openApp, captureScreen }) => {
  const json = {
    events: false,
    schedule: false,
    reports: false,
    advisorMessages: false,
    articles: false,
  };
  await page.route(`${api.url}/flags`, (route) => route.fulfill({ json }));
  await openApp(await api.signIn(DEMO_EMAILS.student));
  await captureScreen('paused');
});

test('render error', async ({ page, api, openApp, captureScreen, t }) => {
  const json = { items: [{ id: 'malformed', kind: 'announcement', title: {}, readAt: null }] };
  await page.route(`${api.url}/notifications`, (route) => route.fulfill({ json }));
  await openApp(await api.createStudent(), '/inbox');
  await page.getByText(t('common.crash.title')).waitFor();
  await captureScreen('render-error');
});

test('website', async ({ page, openApp, captureScreen }) => {
  const body = '<h1>Co-op career support</h1>';
  await page.route('https://career.example.ac.jp/', (route) =>
    route.fulfill({ body, contentType: 'text/html' }),
  );
  await openApp(null, '/website');
  await captureScreen('website');
});
