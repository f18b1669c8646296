import { expect, getButton, getVisibleText, test } from '../support/fixtures';

test('a full-width query highlights its half-width match and opens the message', async ({
  page,
  api,
  openApp,
}) => {
  const title = 'SPI非言語は「割合」から始めよう';
  await openApp(await api.createStudent());
  await getButton(page, 'Search').click();

  await page.getByRole('searchbox').fill('ｓｐｉ　割合');

  const result = page.getByRole('button', { name: '非言語は' });
  await expect(result.getByText('SPI', { exact: true }).first()).toBeVisible();
  await result.click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('results are grouped by their kind', async ({ page, api, openApp }) => {
  await openApp(await api.createStudent(), '/search');

  await page.getByRole('searchbox').fill('interview');

  await expect(page.getByRole('heading')).toHaveText(['Events', 'Reports', 'Advice', 'Co-op news']);
});

test('offline, search says that it needs a connection', async ({
  page,
  api,
  openApp,
  setApiReachable,
}) => {
  await openApp(await api.createStudent(), '/search');
  await setApiReachable(false);

  await page.getByRole('searchbox').fill('interview');

  await expect(getVisibleText(page, 'Search needs a connection')).toBeVisible();
});
