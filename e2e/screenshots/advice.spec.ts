import { DEMO_EMAILS } from '../support/api';
import { getButton, getVisibleText } from '../support/fixtures';
import { runWithMessage } from '../support/messages';
import { test } from '../support/screenshots';

const EMPTY_PAGE = { json: { items: [], nextPage: null } };
const LONG_MESSAGE = {
  status: 'published',
  title: 'Everything to check on the evening before your first interview, from route to shoes',
  body: [
    'これは**「自己PR」**の例です。*Emphasis*, ~~removed text~~ and `code`.',
    '1. Check the route\n   - Trains\n   - Buses\n2. Sleep',
    '| Test | Place | Minutes | Calculator | Fee |\n| --- | --- | ---: | --- | --- |\n| SPI | Test center | 65 | No | Free |',
    '---',
    '### A smaller heading',
    '```\nSubject: Interview on 13 January\n```',
  ].join('\n\n'),
};

test('advice list', async ({ page, api, openApp, setApiReachable, captureScreen }) => {
  await openApp(await api.signIn(DEMO_EMAILS.student), '/advice');
  await page.getByText('The first 30 seconds').waitFor();
  await captureScreen('advice');
  await setApiReachable(false);
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreen('advice-offline');
});

test('advice list without data', async ({
  page,
  api,
  openApp,
  setApiReachable,
  captureScreen,
  t,
}) => {
  await page.route(`${api.url}/advisor-messages*`, () => undefined);
  await openApp(await api.createStudent(), '/advice');
  await page.getByRole('progressbar').waitFor();
  await captureScreen('advice-loading');
  await setApiReachable(false);
  await page.reload();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('advice-error');
  await setApiReachable(true);
  await page.route(`${api.url}/advisor-messages*`, (route) => route.fulfill(EMPTY_PAGE));
  await page.reload();
  await getVisibleText(page, t('advice.empty.title')).waitFor();
  await captureScreen('advice-empty');
  await page.getByRole('radio', { name: t('advice.topics.interview') }).click();
  await captureScreen('advice-no-match');
});

test('message detail', async ({ page, api, openApp, captureScreen, t }) => {
  await openApp(await api.createStudent(), '/advice');
  await page.getByText('The first 30 seconds').click();
  await captureScreen('message');
  await page.getByRole('link').scrollIntoViewIfNeeded();
  await captureScreen('message-end');
  await runWithMessage(
    await api.signIn(DEMO_EMAILS.advisor),
    LONG_MESSAGE,
    async ({ id, title }) => {
      await page.goto(`/advice/${id}`);
      await page.getByRole('heading', { name: title }).waitFor();
      await captureScreen('message-long-title');
    },
  );
  await page.reload();
  await getVisibleText(page, t('advice.errors.advisor_message_not_found')).waitFor();
  await captureScreen('message-removed');
});

test('console messages', async ({ page, api, openApp, setApiReachable, captureScreen, t }) => {
  await openApp(await api.signIn(DEMO_EMAILS.advisor), '/console/messages');
  await page.getByText('The first 30 seconds').waitFor();
  await captureScreen('console-messages');
  await page.route(`${api.url}/advisor-messages/drafts*`, (route) => route.fulfill(EMPTY_PAGE));
  await page.getByRole('tab', { name: t('advice.console.drafts.label') }).click();
  await captureScreen('console-messages-empty');
  await getButton(page, t('common.create.message')).click();
  await captureScreen('message-editor-new');
  await getButton(page, t('advice.editor.publish')).click();
  await captureScreen('message-editor-invalid');
  await setApiReachable(false);
  await page.reload();
  await getVisibleText(page, t('advice.editor.needsConnection')).waitFor();
  await captureScreen('message-editor-offline');
});

test('message editor', async ({ page, api, openApp, captureScreen, t }) => {
  const advisor = await api.signIn(DEMO_EMAILS.advisor);
  await runWithMessage(advisor, LONG_MESSAGE, async ({ id }) => {
    await openApp(advisor, `/console/messages/${id}`);
    await page.getByRole('tab', { name: t('advice.editor.modes.preview') }).click();
    await captureScreen('message-editor-preview');
    await page.getByRole('tab', { name: t('advice.editor.modes.write') }).click();
    await getButton(page, t('advice.unpublish.action')).click();
    await captureScreen('message-editor-unpublish');
    await getButton(page, t('common.cancel')).click();
    await advisor.request('PATCH', `/advisor-messages/${id}`, { status: 'draft' });
    await getButton(page, t('common.save')).click();
    await getButton(page, t('advice.conflict.action')).waitFor();
    await captureScreen('message-editor-conflict');
    await getButton(page, t('advice.conflict.action')).click();
    await captureScreen('message-editor-saved-version');
    await getButton(page, t('common.discard.cancel')).click();
    await getButton(page, t('advice.delete.action')).click();
    await captureScreen('message-editor-delete');
  });
});
