import { getButton, getVisibleText } from '../support/fixtures';
import { test } from '../support/screenshots';

test('news', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  await openApp(await api.createStudent());
  const newsCard = page.getByRole('button', { name: t('articles.title') });
  await newsCard.waitFor();
  await captureScreen('news-card');
  await newsCard.click();
  await captureScreen('news');
  await getVisibleText(page, 'Six private booths for online interviews').click();
  await captureScreen('news-article');
  await setApiReachable(false);
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreen('news-article-offline');
});

test('news without data', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  await page.route(`${api.url}/articles*`, () => undefined);
  await openApp(await api.createStudent(), '/news');
  await page.getByRole('progressbar').waitFor();
  await captureScreen('news-loading');
  await setApiReachable(false);
  await page.reload();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('news-error');
  await setApiReachable(true);
  await page.route(`${api.url}/articles*`, (route) => route.fulfill({ json: { items: [] } }));
  await page.reload();
  await getVisibleText(page, t('articles.empty.title')).waitFor();
  await captureScreen('news-empty');
});
