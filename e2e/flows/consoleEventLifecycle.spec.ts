import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { DEMO_EMAILS } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';

const TITLE = 'Mock interview day';

const PRINT_ROWS_SCRIPT = `
import io, json, sys, openpyxl
sheet = openpyxl.load_workbook(io.BytesIO(sys.stdin.buffer.read())).active
print(json.dumps(list(sheet.values), default=str))
`;

function readWorkbookRows(path: string): unknown[][] {
  const input = readFileSync(path);
  const output = execFileSync('server/.venv/bin/python', ['-c', PRINT_ROWS_SCRIPT], { input });
  return JSON.parse(output.toString());
}

async function pickTime(page: Page, label: string, time: string) {
  await getButton(page, new RegExp(`^${label}: time`)).click();
  await page.getByRole('dialog').getByLabel(`${label}: time`).fill(time);
  await getButton(page, 'Done').click();
}

test('an event goes from draft through reservations and attendance to export', async ({
  page,
  api,
  openApp,
}) => {
  test.slow();
  const staff = await api.signIn(DEMO_EMAILS.staff);
  const holder = await api.createStudent({ displayName: '髙橋 陽菜' });
  const waitlisted = await api.createStudent({ displayName: 'Ren Fujita' });

  const eventId = await test.step('staff save a draft', async () => {
    await openApp(staff, '/console/events');
    await getButton(page, 'New event').click();
    await page.getByLabel('Title').fill(TITLE);
    await page.getByLabel('Venue').fill('Main Hall');
    await page.getByLabel('Capacity').fill('１');
    await getButton(page, 'Save draft').click();
    await expect(getButton(page, 'Publish')).toBeVisible();
    return new URL(page.url()).pathname.split('/').at(-1);
  });
  const studentPath = `/events/${eventId}`;
  const consolePath = `/console${studentPath}`;

  await test.step('students cannot open it until staff publish it', async () => {
    await expect(holder.request('GET', studentPath)).rejects.toThrow('404');
    await getButton(page, 'Publish').click();
    await getButton(page, 'Publish now').click();
    await expect(getVisibleText(page, 'Published')).toBeVisible();
  });

  await test.step('the first student is confirmed', async () => {
    await openApp(holder, studentPath);
    await getButton(page, 'Reserve').click();
    await getButton(page, 'Confirm').click();
    await expect(page.getByRole('heading', { name: 'Confirmed' })).toBeVisible();
  });

  await test.step('the second student is waitlisted', async () => {
    await openApp(waitlisted, studentPath);
    await getButton(page, 'Reserve').click();
    await getButton(page, 'Confirm').click();
    await expect(getVisibleText(page, 'Position 1 on the waitlist')).toBeVisible();
  });

  await test.step('staff change the time and add a place', async () => {
    await openApp(staff, consolePath);
    await getButton(page, 'Edit').click();
    await pickTime(page, 'Start', '15:30');
    await page.getByLabel('Capacity', { exact: true }).fill('2');
    await getButton(page, 'Save changes').click();
    await expect(getVisibleText(page, '2 students will be told')).toBeVisible();
    await expect(getVisibleText(page, '1 student on the waitlist gets a place')).toBeVisible();
    await getButton(page, 'Save and notify').click();
    await expect(getVisibleText(page, '15:30–16:30')).toBeVisible();
  });

  await test.step('the second student is told of both', async () => {
    await openApp(waitlisted, '/inbox');
    await expect(getVisibleText(page, 'Event updated')).toBeVisible();
    await expect(getVisibleText(page, 'You have a place')).toBeVisible();
  });

  await test.step('staff mark the first student as attended', async () => {
    await openApp(staff, consolePath);
    await getButton(page, 'Roster').click();
    const attendanceResponse = page.waitForResponse(
      (response) =>
        response.request().method() === 'PATCH' && response.url().includes('/reservations/'),
    );
    await page.getByRole('checkbox', { name: 'Attended: 髙橋 陽菜' }).click();
    expect((await attendanceResponse).ok()).toBe(true);
  });

  await test.step('the export lists both students with their status', async () => {
    const downloadEvent = page.waitForEvent('download');
    await getButton(page, 'Export roster').click();
    const rows = readWorkbookRows(await (await downloadEvent).path());
    expect(rows).toContainEqual(expect.arrayContaining(['髙橋 陽菜', 'Attended']));
    expect(rows).toContainEqual(expect.arrayContaining(['Ren Fujita', 'Confirmed']));
  });
});
