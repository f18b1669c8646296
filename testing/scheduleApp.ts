import type { ScheduleItem } from '@/domains/schedule/types';

import { pressButton, typeText } from './interactions';
import { createTestApp } from './renderApp';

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
