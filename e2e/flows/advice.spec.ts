import { expect } from '@playwright/test';

import { type Account, DEMO_EMAILS } from '../support/api';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { deleteMessages, runWithMessage } from '../support/messages';

async function listMessages(account: Account, page = 1): Promise<{ id: string; title: string }[]> {
  return (await account.request('GET', `/advisor-messages?page=${page}`)).items;
}

async function setStatus(advisor: Account, messages: { id: string }[], status: string) {
  for (const { id } of messages) {
    await advisor.request('PATCH', `/advisor-messages/${id}`, { status });
  }
}

test('acceptance 10: of 25 messages, 20 load first and 5 load on scrolling', async ({
  page,
  api,
  openApp,
}) => {
  const advisor = await api.signIn(DEMO_EMAILS.advisor);
  const firstPage = await listMessages(advisor);
  const secondPage = await listMessages(advisor, 2);
  const surplusMessages = secondPage.splice(5);
  const loadedCounts: number[] = [];
  page.on('response', async (response) => {
    const isListResponse = response.url().split('?')[0] === `${api.url}/advisor-messages`;
    if (isListResponse) loadedCounts.push((await response.json()).items.length);
  });

  try {
    await setStatus(advisor, surplusMessages, 'draft');
    await openApp(await api.createStudent(), '/advice');
    await getVisibleText(page, firstPage[1].title).hover();
    await expect.poll(() => loadedCounts).toEqual([20]);

    await expect(async () => {
      await page.mouse.wheel(0, 600);
      await expect(getVisibleText(page, secondPage[4].title)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [100] });

    expect(loadedCounts).toEqual([20, 5]);
  } finally {
    await setStatus(advisor, surplusMessages, 'published');
  }
});

test('the topic filter lists only that topic', async ({ page, api, openApp }) => {
  await openApp(await api.createStudent(), '/advice');

  await page.getByRole('radio', { name: 'Manners' }).click();

  await expect(getVisibleText(page, 'How to decline politely')).toBeVisible();
  await expect(getVisibleText(page, 'One episode is enough')).toBeHidden();
});

test('an opened message is recorded as read', async ({ page, api, openApp }) => {
  const student = await api.createStudent();
  await openApp(student, '/advice');

  await getVisibleText(page, 'NEW · Interview').click();

  await expect.poll(async () => (await listMessages(student))[0]).toMatchObject({ isRead: true });
});

test('an advisor writes, previews, saves and publishes a message', async ({
  page,
  api,
  openApp,
}) => {
  const advisor = await api.signIn(DEMO_EMAILS.advisor);
  await openApp(advisor, '/console/messages');
  await getButton(page, 'New message').click();
  await page.getByLabel('Title').fill('自己PRの書き出し');
  await page.getByRole('radio', { name: 'Entry sheet' }).click();
  await page.getByLabel('Message', { exact: true }).fill('まず**「結論」**を書きます。');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(getVisibleText(page, '「結論」')).toHaveCSS('font-weight', '700');
  await getButton(page, 'Save draft').click();
  await getVisibleText(page, 'Edit draft').waitFor();
  const messageId = page.url().split('/').at(-1) ?? '';

  try {
    await getButton(page, 'Publish').click();

    await expect(getVisibleText(page, '自己PRの書き出し')).toBeVisible();
    expect((await listMessages(await api.createStudent()))[0].id).toBe(messageId);
  } finally {
    await deleteMessages(advisor, [messageId]);
  }
});

test('an unpublished message moves to the drafts', async ({ page, api, openApp }) => {
  const advisor = await api.signIn(DEMO_EMAILS.advisor);
  await runWithMessage(advisor, { status: 'published' }, async ({ title }) => {
    await openApp(advisor, '/console/messages');
    await getVisibleText(page, title).click();

    await getButton(page, 'Unpublish').click();
    await getButton(page, 'Move to drafts').click();

    await page.getByRole('tab', { name: 'Drafts' }).waitFor();
    await expect(getVisibleText(page, title)).toBeHidden();
    await page.getByRole('tab', { name: 'Drafts' }).click();
    await expect(getVisibleText(page, title)).toBeVisible();
  });
});

test('deleting an edited draft returns to a list without it', async ({ page, api, openApp }) => {
  const advisor = await api.signIn(DEMO_EMAILS.advisor);
  await runWithMessage(advisor, {}, async ({ title }) => {
    await openApp(advisor, '/console/messages?group=drafts');
    await getVisibleText(page, title).click();
    await page.getByLabel('Title').fill('Changed');

    await getButton(page, 'Delete draft').click();
    await getButton(page, 'Delete').click();

    await page.getByRole('tab', { name: 'Drafts' }).waitFor();
    await expect(getVisibleText(page, title)).toBeHidden();
  });
});

test('the later of two edits gets a conflict and keeps its text', async ({
  page,
  api,
  openApp,
}) => {
  const advisor = await api.signIn(DEMO_EMAILS.advisor);
  await runWithMessage(advisor, {}, async ({ id }) => {
    await openApp(advisor, `/console/messages/${id}`);
    await page.getByLabel('Message', { exact: true }).fill('My text');
    await advisor.request('PATCH', `/advisor-messages/${id}`, { body: 'Their text' });

    await getButton(page, 'Save draft').click();
    await getButton(page, 'See theirs').click();

    await expect(getVisibleText(page, 'Their text')).toBeVisible();
    await expect(page.getByLabel('Message', { exact: true })).toHaveValue('My text');
  });
});

test('the news card leads to an article with the link to its original', async ({
  page,
  api,
  openApp,
}) => {
  await openApp(await api.createStudent());

  await getButton(page, /^Co-op news/).click();
  await getVisibleText(page, 'Six private booths for online interviews').click();

  await expect(getButton(page, 'Read on the website')).toBeVisible();
});

test('an unsaved message survives a restart', async ({ page, api, openApp }) => {
  await openApp(await api.signIn(DEMO_EMAILS.advisor), '/console/messages/new');
  const body = page.getByLabel('Message', { exact: true });
  await body.pressSequentially('Arrive early.');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Arrive early.');

  await page.reload();

  await expect(body).toHaveValue('Arrive early.');
});
