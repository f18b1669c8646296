import { DEMO_EMAILS } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';

test('a draft whose response is lost is created once', async ({ page, api, openApp }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  await openApp(staff, '/console/events/new');
  await page.getByLabel('Title').fill('Retried draft');
  await page.route(`${api.url}/events`, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort('timedout');
  });

  await getButton(page, 'Save draft').click();
  await expect(page.getByText("We can't reach Shirube right now.")).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Save draft').click();

  await expect(page.getByRole('heading', { name: 'Retried draft' })).toBeVisible();
  const { items } = await staff.request('GET', '/console/events?group=drafts');
  expect(items.filter(({ title }: { title: string }) => title === 'Retried draft')).toHaveLength(1);
});

test('an all-day event runs between campus midnights', async ({ page, api, openApp }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  const event = await api.createEvent({
    startsAt: '2090-03-01T13:00:00+09:00',
    endsAt: '2090-03-01T14:00:00+09:00',
    status: 'draft',
  });
  await openApp(staff, `/console/events/${event.id}/edit`);

  await page.getByRole('switch', { name: 'All day' }).click();
  await getButton(page, 'Save changes').click();

  await expect(getVisibleText(page, 'Changes saved')).toBeVisible();
  expect(await staff.request('GET', `/events/${event.id}`)).toMatchObject({
    allDay: true,
    startsAt: '2090-02-28T15:00:00Z',
    endsAt: '2090-03-01T15:00:00Z',
  });
});

test('the later of two edits is saved on top of the earlier', async ({ page, api, openApp }) => {
  const staff = await api.signIn(DEMO_EMAILS.staff);
  const advisor = await api.signIn(DEMO_EMAILS.advisor);
  const event = await api.createEvent();
  await openApp(staff, `/console/events/${event.id}/edit`);
  await page.getByLabel('Description').fill('Bring your entry sheet.');
  await advisor.request('PATCH', `/events/${event.id}`, { venue: 'Room 301' });

  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('dialog').getByText('Room 301')).toBeVisible();
  await getButton(page, 'Save my edits on top').click();

  await expect(getVisibleText(page, 'Changes saved')).toBeVisible();
  expect(await staff.request('GET', `/events/${event.id}`)).toMatchObject({
    description: 'Bring your entry sheet.',
    venue: 'Room 301',
  });
});

test('a capacity below the places taken is refused with their number', async ({
  page,
  api,
  openApp,
}) => {
  const event = await api.createEvent({ capacity: 3 });
  for (const student of [await api.createStudent(), await api.createStudent()]) {
    await student.request('POST', `/events/${event.id}/reservation`);
  }
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}/edit`);

  await page.getByLabel('Capacity').fill('1');
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('places already taken: 2.')).toBeVisible();
});

test('a cancellation tells its audience the reason', async ({ page, api, openApp }) => {
  const [event, student] = [await api.createEvent(), await api.createStudent()];
  await student.request('PUT', `/favorites/${event.id}`);
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}`);

  await getButton(page, 'Cancel event').click();
  await expect(getVisibleText(page, '1 student will be told')).toBeVisible();
  await page.getByLabel('Reason, shown to students').fill('Typhoon warning');
  await getButton(page, 'Confirm cancellation').click();

  await expect(getVisibleText(page, 'This event is cancelled')).toBeVisible();
  await openApp(student, '/inbox');
  await expect(page.getByText('Typhoon warning')).toBeVisible();
});

test('a reinstated event keeps its reservations', async ({ page, api, openApp }) => {
  const [event, student] = [await api.createEvent(), await api.createStudent()];
  const staff = await api.signIn(DEMO_EMAILS.staff);
  await student.request('POST', `/events/${event.id}/reservation`);
  await staff.request('PATCH', `/events/${event.id}`, { status: 'cancelled' });
  await openApp(staff, `/console/events/${event.id}`);

  await getButton(page, 'Reinstate event').click();
  await getButton(page, 'Publish again').click();

  await expect(getVisibleText(page, 'Published')).toBeVisible();
  await openApp(student, `/events/${event.id}`);
  await expect(getVisibleText(page, 'Your place is reserved.')).toBeVisible();
});

test('an unpublished event is hidden from students', async ({ page, api, openApp }) => {
  const [event, student] = [await api.createEvent(), await api.createStudent()];
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}`);

  await getButton(page, 'Unpublish').click();
  await getButton(page, 'Move to drafts').click();

  await expect(getButton(page, 'Publish')).toBeVisible();
  await expect(student.request('GET', `/events/${event.id}`)).rejects.toThrow('404');
});

test('a duplicate becomes a draft beside its original', async ({ page, api, openApp }) => {
  const event = await api.createEvent();
  await openApp(await api.signIn(DEMO_EMAILS.staff), `/console/events/${event.id}`);

  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Save draft').click();

  await expect(getButton(page, 'Publish')).toBeVisible();
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
  expect(page.url()).not.toContain(event.id);
});

test('a deleted draft leaves the list', async ({ page, api, openApp }) => {
  const event = await api.createEvent({ status: 'draft' });
  await openApp(await api.signIn(DEMO_EMAILS.staff), '/console/events?group=drafts');
  await getVisibleText(page, event.title).click();

  await getButton(page, 'Delete draft').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete draft' }).click();

  await expect(page.getByRole('tab', { name: 'Drafts', selected: true })).toBeVisible();
  await expect(getVisibleText(page, event.title)).toBeHidden();
});
