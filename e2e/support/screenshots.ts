import { expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { resources } from '@/core/i18n/resources';

import { test as baseTest } from './fixtures';
import { listScreenFaults } from './screenAudit';

const ANIMATION_SETTLE_MS = 700;

interface ScreenshotFixtures {
  /** Translates into the language of the current project. */
  t: TFunction;
  /** Writes screenshots/<project>/<name>.png, and checks the screen's controls and text. */
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  t: async ({ locale }, provide) =>
    provide(
      await createInstance().init({
        lng: locale,
        resources: { en: { translation: resources.en }, ja: { translation: resources.ja } },
        interpolation: { escapeValue: false },
      }),
    ),

  captureScreen: ({ page }, provide, testInfo) =>
    provide(async (name) => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
      expect.soft(await listScreenFaults(page), name).toEqual([]);
    }),
});
