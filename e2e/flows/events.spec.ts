import { DEMO_EMAILS } from '../support/api';
import {
  expect,
  getButton,
  getVisibleText,
  readScheduledReminders,
  test,
} from '../support/fixtures';

test('acceptance 3: a star schedules the day-before reminder and a second tap removes it', async ({
  page,
  api,
  openApp,
}) => {
  const year = new Date().getFullYear() + 1;
  const event = await api.createEvent({
    reservable: false,
    startsAt: `${year}-01-13T12:20:00+09:00`,
    endsAt: `${year}-01-13T13:00:00+09:00`,
  });
  await openApp(await api.createStudent(), `/events/${event.id}`);

  await getButton(page, `Add ${event.title} to favourites`).click();
  await expect
    .poll(() => readScheduledReminders(page))
    .toMatchObject([{ fireAt: Date.parse(`${year}-01-12T18:00:00+09:00`) }]);

  await getButton(page, `Remove ${event.title} from favourites`).click();
  await expect.poll(() => readScheduledReminders(page)).toEqual([]);
});

test('acceptance 11: offline, cached events show with the banner and Reserve is disabled', async ({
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
  await expect(getButton(page, 'Co-op website')).toBeVisible();
  await page.getByText('Mock group discussion').click();
  await expect(getButton(page, 'Reserve')).toBeDisabled();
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
