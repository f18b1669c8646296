import { act, screen } from 'expo-router/testing-library';

import { queryClient } from '@/core/sync/queryClient';
import type { ScheduleItem } from '@/domains/schedule/types';

import { pressButton, typeText } from './interactions';
import { advanceTime, createTestApp } from './renderApp';

const HEALTH_CHECK_INTERVAL_MS = 5000;

export async function launchSchedule(items: ScheduleItem[] = [], initialUrl = '/schedule') {
  const app = createTestApp();
  for (const item of items) app.api.scheduleItems.set(item.id, item);
  await app.launch(initialUrl);
  return app;
}

export async function createItem(title: string) {
  await pressButton('Add');
  typeText('Title', title);
  await pressButton('Save');
}

export async function renameItem(title: string, newTitle: string) {
  await pressButton(new RegExp(title));
  typeText('Title', newTitle);
  await pressButton('Save');
}

export async function deleteItem(title: string) {
  await pressButton(new RegExp(title));
  await pressButton('Delete');
}

export async function refetchQueries() {
  act(() => void queryClient.refetchQueries({ type: 'active' }));
  await advanceTime();
}

export async function waitForReconnection() {
  await advanceTime(HEALTH_CHECK_INTERVAL_MS);
  await advanceTime();
}

export function countVisibleTexts(text: string | RegExp) {
  return screen.queryAllByText(text).length;
}
