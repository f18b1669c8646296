import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { DEMO_EMAILS } from '../support/api';
import { getButton, test } from '../support/fixtures';
import { uploadFile } from '../support/interactions';
import { runWithMessage } from '../support/messages';

const FLYER_NAME = 'チラシ.png';
const FLYER_WIDTH = 960;

async function uploadFlyer(page: Page) {
  await uploadFile(page, 'Add a flyer', FLYER_NAME, await readFile('server/dev/demo/flyer.png'));
  await getButton(page, `Delete ${FLYER_NAME}`).waitFor();
}

async function expectLoadedFlyer(page: Page) {
  const image = getButton(page, `Open ${FLYER_NAME}`).locator('img');
  await image.scrollIntoViewIfNeeded();
  await expect(image).toHaveJSProperty('naturalWidth', FLYER_WIDTH);
}

test("an event's flyer shows to a student", async ({ page, api, openApp }) => {
  const event = await api.createEvent();
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}`);
  await uploadFlyer(page);

  await openApp(await api.createStudent(), `/events/${event.id}`);

  await expectLoadedFlyer(page);
});

test("an advisor message's flyer shows to a student", async ({ page, api, openApp }) => {
  const advisor = await api.signIn(DEMO_EMAILS.advisor);
  await runWithMessage(advisor, { status: 'published' }, async (message) => {
    await openApp(advisor, `/console/messages/${message.id}`);
    await uploadFlyer(page);

    await openApp(await api.createStudent(), `/advice/${message.id}`);

    await expectLoadedFlyer(page);
  });
});
