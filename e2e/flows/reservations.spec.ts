import { expect, type Page } from '@playwright/test';

import { getFutureInstant } from '@testing/factories';

import { getButton, getVisibleText, test } from '../support/fixtures';

async function submitReservation(page: Page) {
  await getButton(page, 'Reserve').click();
  await getButton(page, 'Confirm').click();
}

test('acceptance 4: a reservation is confirmed and leaves 1 of 2 places', async ({
  page,
  api,
  openApp,
}) => {
  const event = await api.createEvent({ capacity: 2 });
  await openApp(await api.createStudent(), `/events/${event.id}`);

  await submitReservation(page);

  await expect(page.getByRole('heading', { name: 'Confirmed' })).toBeVisible();
  await getButton(page, 'Back to event').click();
  await expect(getVisibleText(page, '1 place left')).toBeVisible();
  await expect(getButton(page, 'Cancel reservation')).toBeVisible();
});

test('acceptance 5: a waitlisted student is promoted and receives a push', async ({
  page,
  api,
  apiServer,
  openApp,
}) => {
  const event = await api.createEvent({ capacity: 1 });
  const [holder, student] = [await api.createStudent(), await api.createStudent()];
  await holder.request('POST', `/events/${event.id}/reservation`);
  await openApp(student, `/events/${event.id}`);
  await submitReservation(page);
  await expect(getVisibleText(page, 'Position 1 on the waitlist')).toBeVisible();

  await holder.request('DELETE', `/events/${event.id}/reservation`);

  await expect(page.getByRole('heading', { name: 'Confirmed' })).toBeVisible();
  await expect
    .poll(apiServer.getLog)
    .toContain(`push to user_id=${student.session.user.id}: You have a place`);
});

test('acceptance 6: a faculty office event has no Reserve button', async ({
  page,
  api,
  openApp,
}) => {
  const event = await api.createEvent({ hostBody: 'faculty_office', reservable: false });
  await expect(api.createEvent({ hostBody: 'faculty_office', reservable: true })).rejects.toThrow(
    'host_not_reservable',
  );

  await openApp(await api.createStudent(), `/events/${event.id}`);

  await expect(page.getByText('Reservation is handled by the host.')).toBeVisible();
  await expect(getButton(page, 'Reserve')).toBeHidden();
});

test('acceptance 7: after the deadline the button is disabled and shows Closed', async ({
  page,
  api,
  openApp,
}) => {
  const event = await api.createEvent({ reserveDeadline: getFutureInstant(-1) });

  await openApp(await api.createStudent(), `/events/${event.id}`);

  await expect(getButton(page, 'Closed')).toBeDisabled();
});

test('a cancellation frees the place', async ({ page, api, openApp }) => {
  const [event, student] = [await api.createEvent({ capacity: 2 }), await api.createStudent()];
  await student.request('POST', `/events/${event.id}/reservation`);
  await openApp(student, `/events/${event.id}`);

  await getButton(page, 'Cancel reservation').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel reservation' }).click();

  await expect(getVisibleText(page, '2 places left')).toBeVisible();
});

test('a reservation whose response is lost still ends on Confirmed', async ({
  page,
  api,
  openApp,
}) => {
  const event = await api.createEvent();
  await page.routeWebSocket(/live$/, (socket) => socket.close());
  await page.route('**/reservation', async (route) => {
    await route.fetch();
    await route.abort('timedout');
  });
  await openApp(await api.createStudent(), `/events/${event.id}`);

  await submitReservation(page);

  await expect(page.getByRole('heading', { name: 'Confirmed' })).toBeVisible();
});

test('leaving the form with typed text asks first', async ({ page, api, openApp }) => {
  const event = await api.createEvent();
  await openApp(await api.createStudent(), `/events/${event.id}`);
  await getButton(page, 'Reserve').click();
  await page.getByLabel('Note to the host').fill('I use a wheelchair.');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Note to the host')).toHaveValue('I use a wheelchair.');
});
