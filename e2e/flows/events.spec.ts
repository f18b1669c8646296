import { expect } from '@playwright/test';

import { colorSchemes } from '@/tokens';

import { DEMO_EMAILS, getCampusInstant } from '../support/api';
import { getButton, getVisibleText, readScheduledReminders, test } from '../support/fixtures';

test('acceptance 3: a star schedules the day-before reminder and a second tap removes it', async ({
  page,
  api,
  openApp,
}) => {
  const event = await api.createEvent({
    startsAt: getCampusInstant(3, '12:20'),
    endsAt: getCampusInstant(3, '13:00'),
  });
  await openApp(await api.createStudent(), `/events/${event.id}`);
  const filledStar = getButton(page, `Remove ${event.title} from favourites`);

  await getButton(page, `Add ${event.title} to favourites`).click();
  await expect(filledStar.locator('svg')).toHaveAttribute('fill', colorSchemes.light.favorite);
  await expect
    .poll(() => readScheduledReminders(page))
    .toContainEqual(
      expect.objectContaining({
        title: `Tomorrow: ${event.title}`,
        fireAt: Date.parse(getCampusInstant(2, '18:00')),
      }),
    );

  await filledStar.click();
  await expect.poll(() => readScheduledReminders(page)).toEqual([]);
});

test('acceptance 11: offline, cached events show with the banner and Reserve is disabled', async ({
  page,
  context,
  api,
  openApp,
}) => {
  await openApp(await api.createStudent());
  await page.getByText('Mock group discussion').click();
  await expect(getButton(page, 'Reserve')).toBeEnabled();
  await getButton(page, 'Back').click();

  await context.setOffline(true);

  await expect(getVisibleText(page, /^Last updated/)).toBeVisible();
  await expect(getButton(page, 'Co-op website')).toBeVisible();
  await getVisibleText(page, 'Mock group discussion').click();
  await expect(getButton(page, 'Reserve')).toBeDisabled();
});

test('cached events show after a restart without the server', async ({
  page,
  api,
  openApp,
  setApiReachable,
}) => {
  await openApp(await api.createStudent());
  await page.getByText('Mock group discussion').waitFor();

  await setApiReachable(false);
  await page.reload();

  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(page.getByText('Mock group discussion')).toBeVisible();
});

test('the ticket opens offline after a restart', async ({
  page,
  api,
  openApp,
  setApiReachable,
}) => {
  await openApp(await api.signIn(DEMO_EMAILS.student));
  await getButton(page, 'Show ticket').waitFor();
  await setApiReachable(false);
  await page.reload();

  await getButton(page, 'Show ticket').click();

  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
});

test('a changed venue arrives in the inbox, and its entry opens the event', async ({
  page,
  api,
  openApp,
}) => {
  const [event, student] = [await api.createEvent(), await api.createStudent()];
  const staff = await api.signIn(DEMO_EMAILS.staff);
  await student.request('PUT', `/favorites/${event.id}`);
  await openApp(student);

  await staff.request('PATCH', `/events/${event.id}`, { venue: 'Library Annex' });
  await getButton(page, 'Inbox, 1 unread').click();
  await page.getByText('Event updated').click();

  await expect(getVisibleText(page, 'Library Annex')).toBeVisible();
});

test('a feature flag hides the open tab without a restart', async ({ page, api, openApp }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  await openApp(await api.createStudent());
  await page.getByRole('tab', { name: 'Events' }).waitFor();

  try {
    await staff.request('PUT', '/flags/events', { enabled: false });

    await expect(page.getByRole('tab', { name: 'Events' })).toBeHidden();
    await expect(page.getByRole('tab', { name: 'My schedule' })).toHaveAttribute(
      'aria-selected',
      'true',
    );
  } finally {
    await staff.request('PUT', '/flags/events', { enabled: true });
  }
});
