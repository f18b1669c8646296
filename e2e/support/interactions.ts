import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

export async function chooseOption(page: Page, buttonName: string | RegExp, optionName: string) {
  await getButton(page, buttonName).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

export async function uploadFile(page: Page, buttonName: string, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
