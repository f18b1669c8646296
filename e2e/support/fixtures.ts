import { test as baseTest, expect, type Page } from '@playwright/test';

import { type Account, type Api, createApi } from './api';
import { startApiServer, startPreviewServer } from './servers';

interface WorkerFixtures {
  apiServer: Awaited<ReturnType<typeof startApiServer>>;
  previewUrl: string;
  api: Api;
}

interface TestFixtures {
  /** Opens `path`, signed in as `account` or signed out. */
  openApp(account: Account | null, path?: string): Promise<void>;
  /** Makes the API unreachable or reachable again; the preview itself still loads. */
  setApiReachable(isReachable: boolean): Promise<void>;
}

/** Each worker has a server and a database of its own. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  apiServer: [
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],
  api: [({ apiServer }, provide) => provide(createApi(apiServer.url)), { scope: 'worker' }],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  openApp: async ({ page, api }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(async (account, path = '/') => {
      await page.goto('/metadata.json');
      await page.evaluate(
        ([apiUrl, session]) => {
          localStorage.clear();
          localStorage.setItem('dev.apiUrl', apiUrl);
          if (session) localStorage.setItem('secure.session.v1', JSON.stringify(session));
        },
        [api.url, account?.session],
      );
      await page.goto(path);
    });
    expect(pageErrors).toEqual([]);
  },

  setApiReachable: ({ page, api }, provide) =>
    provide(async (isReachable) => {
      if (isReachable) await page.unroute(`${api.url}/**`);
      else await page.route(`${api.url}/**`, (route) => route.abort('internetdisconnected'));
    }),
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens beneath the current one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function readScheduledReminders(page: Page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('dev.scheduledNotifications') ?? '[]'),
  );
}

export { expect };
