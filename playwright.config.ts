import { defineConfig } from '@playwright/test';
import which from 'which';

const PHONE_HEIGHT_BY_WIDTH = { 390: 844, 320: 640 };

function findChromium(): string {
  const path = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  const executablePath = process.env.CHROMIUM_PATH ?? path;
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  ['en', 'ja'].flatMap((locale) =>
    Object.entries(PHONE_HEIGHT_BY_WIDTH).map(([width, height]) => ({
      name: `${colorScheme}-${locale}-${width}`,
      testDir: 'e2e/screenshots',
      use: {
        colorScheme,
        locale,
        viewport: { width: Number(width), height },
        deviceScaleFactor: 2,
      },
    })),
  ),
);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  use: {
    locale: 'en',
    timezoneId: 'Asia/Tokyo',
    viewport: { width: 390, height: PHONE_HEIGHT_BY_WIDTH[390] },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'flows', testDir: 'e2e/flows' }, ...screenshotProjects],
});
