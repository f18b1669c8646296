import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildMessage } from '@testing/contentFactories';
import { advanceTime, createTestApp } from '@testing/renderApp';
import { buildReport } from '@testing/reportFactories';
import { buildItem } from '@testing/scheduleFactories';

async function openTab(path: '/' | '/schedule' | '/reports' | '/advice') {
  act(() => router.navigate(path));
  await advanceTime();
}

function publishContent(api: ReturnType<typeof createTestApp>['api']) {
  const item = buildItem({ title: 'New content' });
  api.scheduleItems.set(item.id, item);
  api.mock
    .onGet('/reports')
    .reply(200, { items: [buildReport({ companyCategory: 'New content' })] });
  api.mock
    .onGet('/advisor-messages')
    .reply(200, { items: [buildMessage({ title: 'New content' })] });
}

test.each(['/schedule', '/reports', '/advice'] as const)(
  'a later return to %s shows new content',
  async (path) => {
    const { api, launch } = createTestApp();
    await launch(path);
    await openTab('/');
    publishContent(api);
    await advanceTime(60_000);

    await openTab(path);

    expect(screen.getByText(/New content/)).toBeOnTheScreen();
  },
);

test.each(['/reports', '/advice'] as const)(
  '%s is readable offline before its first visit',
  async (path) => {
    const { api, launch, restart } = createTestApp();
    publishContent(api);
    await launch();
    await advanceTime();
    api.outage = 'network';

    await restart(path);

    expect(screen.getByText(/New content/)).toBeOnTheScreen();
  },
);
