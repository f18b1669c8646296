import { expect } from '@playwright/test';

import { DEMO_EMAILS } from '../support/api';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { listScreenFaults } from '../support/screenAudit';

test('dragging a sheet down closes it', async ({ page, api, openApp }) => {
  await openApp(await api.createStudent());
  await getButton(page, 'Create').click();
  const title = page.getByRole('heading', { name: 'Create' });
  await title.hover();

  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});

test('a tap on the current tab returns its list to the top', async ({ page, api, openApp }) => {
  await openApp(await api.createStudent());
  await getVisibleText(page, 'Business manners basics').hover();
  await page.mouse.wheel(0, 1500);
  await expect(getButton(page, 'All hosts')).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Events' }).click();

  await expect(getButton(page, 'All hosts')).toBeInViewport();
});

test('a form scrolls to an invalid choice that is out of view', async ({ page, api, openApp }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp(await api.signIn(DEMO_EMAILS.advisor), '/console/messages/new');
  await page.getByLabel('Title').fill('First interviews');
  await page.getByLabel('Message', { exact: true }).fill('Arrive early.');
  await getVisibleText(page, /^To add images/).scrollIntoViewIfNeeded();

  await getButton(page, 'Publish').click();

  await expect(getVisibleText(page, 'Choose a topic.')).toBeInViewport();
});

test('the screen audit reports a small control and a raw key', async ({ page }) => {
  await page.setContent('<div role="button" style="height: 20px">events.badges.full</div>');

  expect(await listScreenFaults(page)).toEqual([
    expect.stringMatching(/^control=/),
    'text=events.badges.full',
  ]);
});
