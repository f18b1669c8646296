import { fireEvent, screen } from 'expo-router/testing-library';

import type { CampusEvent } from '@/domains/events/types';
import { buildEvent } from '@testing/factories';
import { pressButton, pressControl, receiveChangeSignal, typeText } from '@testing/interactions';
import { createTestApp } from '@testing/renderApp';

const SILENT_PREVIEW = { notifiedCount: 0, promotedCount: 0 };

function readBodies(requests: { data?: string }[]) {
  return requests.map(({ data }) => JSON.parse(data ?? ''));
}

async function openNewForm() {
  const { api, launch } = createTestApp({ role: 'staff' });
  await launch('/console/events/new');
  return api;
}

/** The fake server refuses a stale `version` and stores an accepted PATCH in `server.event`. */
async function openEditForm(overrides: Partial<CampusEvent> = {}, preview = SILENT_PREVIEW) {
  const { api, launch, restart } = createTestApp({ role: 'staff' });
  const server = { event: buildEvent({ startsAt: '2099-03-10T04:00:00Z', ...overrides }) };
  const path = `/events/${server.event.id}`;
  const conflict: [number, object] = [409, { code: 'version_conflict' }];
  const isStale = (body: string) => JSON.parse(body).version !== server.event.version;
  const saveChanges = (changes: Partial<CampusEvent>) => {
    server.event = { ...server.event, ...changes, version: server.event.version + 1 };
  };
  api.mock.onGet(path).reply(() => [200, server.event]);
  const previewRoute = api.mock.onPost(`${path}/change-preview`);
  previewRoute.reply(({ data }) => (isStale(data) ? conflict : [200, preview]));
  api.mock.onPatch(path).reply(({ data }) => {
    if (isStale(data)) return conflict;
    saveChanges(JSON.parse(data));
    return [200, server.event];
  });
  await launch(`/console${path}/edit`);
  return { api, server, previewRoute, saveChanges, restart };
}

async function pickDate(label: string, instant: string) {
  await pressButton(new RegExp(`^${label}: date`));
  const [picker] = screen.UNSAFE_getAllByProps({ mode: 'date' }).slice(-1);
  fireEvent(picker, 'change', new Date(instant));
  await pressButton('Done');
}

describe('a new event', () => {
  test('is not reservable once its host is a faculty office', async () => {
    const api = await openNewForm();
    typeText('Title', 'Law careers');

    await pressControl('radio', 'Faculty office');
    await pressButton('Save draft');

    expect(screen.getByRole('switch', { name: 'Reserve in the app' })).toBeDisabled();
    expect(readBodies(api.mock.history.post)).toMatchObject([{ reservable: false }]);
  });

  test('is retried with the same id', async () => {
    const api = await openNewForm();
    api.mock.onPost('/events').reply(409, { code: 'unknown' });
    typeText('Title', 'Law careers');

    await pressButton('Save draft');
    await pressButton('Save draft');

    const [first, second] = readBodies(api.mock.history.post);
    expect(second.id).toHaveLength(36);
    expect(second.id).toBe(first.id);
  });

  test('without a title is reported and not sent', async () => {
    const api = await openNewForm();

    await pressButton('Save draft');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(api.mock.history.post).toEqual([]);
  });
});

describe('an edit', () => {
  test('that notifies nobody sends only the changed field, without a question', async () => {
    const { api } = await openEditForm();
    typeText('Title', 'Mock interviews');

    await pressButton('Save changes');

    expect(readBodies(api.mock.history.patch)).toEqual([{ title: 'Mock interviews', version: 1 }]);
  });

  test('of the start moves the default deadline', async () => {
    await openEditForm();

    await pickDate('Start', '2099-03-20T04:00:00Z');

    expect(screen.getByText(/^Default: \w+ 19 Mar, 13:00/)).toBeOnTheScreen();
  });

  test('of the start sends only the moved start and end', async () => {
    const { api } = await openEditForm({ hasCustomDeadline: true });

    await pickDate('Start', '2099-03-20T04:00:00Z');
    await pressButton('Save changes');

    expect(readBodies(api.mock.history.patch)).toEqual([
      { startsAt: '2099-03-20T04:00:00.000Z', endsAt: '2099-03-20T05:00:00.000Z', version: 1 },
    ]);
  });

  test('that turns the custom deadline off restores the default', async () => {
    const { api } = await openEditForm({ hasCustomDeadline: true });

    await pressControl('switch', 'Custom deadline');
    await pressButton('Save changes');

    expect(readBodies(api.mock.history.patch)).toEqual([{ reserveDeadline: null, version: 1 }]);
  });

  test('that notifies students states their number before it is sent', async () => {
    const { api } = await openEditForm({}, { notifiedCount: 12, promotedCount: 0 });
    typeText('Venue', 'Room 301');

    await pressButton('Save changes');

    expect(screen.getByText('12 students will be told')).toBeOnTheScreen();
    expect(api.mock.history.patch).toEqual([]);
  });

  test('that promotes students is saved on confirmation', async () => {
    const { server } = await openEditForm({}, { notifiedCount: 0, promotedCount: 3 });
    typeText('Capacity', '２３');
    await pressButton('Save changes');

    await pressButton('Save and notify');

    expect(server.event.capacity).toBe(23);
  });

  test('whose confirmation was declined is still guarded against leaving', async () => {
    await openEditForm({}, { notifiedCount: 12, promotedCount: 0 });
    typeText('Venue', 'Room 301');
    await pressButton('Save changes');
    await pressButton('Keep editing');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('below the places taken is refused with their number', async () => {
    const { previewRoute } = await openEditForm();
    previewRoute.reply(409, { code: 'capacity_below_occupied', params: { occupiedCount: 9 } });
    typeText('Capacity', '5');

    await pressButton('Save changes');

    expect(screen.getByText(/places already taken: 9\.$/)).toBeOnTheScreen();
  });

  test('keeps its text when the event is deleted meanwhile', async () => {
    const { api, server } = await openEditForm({ status: 'draft' });
    typeText('Title', 'Typed title');

    api.mock.onGet(`/events/${server.event.id}`).reply(404, { code: 'event_not_found' });
    await receiveChangeSignal('events');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed title');
  });
});

describe('an edit conflict', () => {
  async function causeConflict(remoteChanges: Partial<CampusEvent>) {
    const context = await openEditForm();
    typeText('Title', 'Local title');
    context.saveChanges(remoteChanges);
    await receiveChangeSignal('events');
    await pressButton('Save changes');
    return context;
  }

  test('shows both versions of a field that both edits changed', async () => {
    await causeConflict({ title: 'Remote title' });

    expect(screen.getByText('Remote title')).toBeOnTheScreen();
    expect(screen.getByText('Local title')).toBeOnTheScreen();
  });

  test('shows a cancellation', async () => {
    await causeConflict({ status: 'cancelled' });

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('saves the local edit on top of the remote one', async () => {
    const { api } = await causeConflict({ venue: 'Remote venue' });

    await pressButton('Save my edits on top');

    expect(readBodies(api.mock.history.patch)).toEqual([{ title: 'Local title', version: 2 }]);
  });

  test('combines both edits in the form', async () => {
    await causeConflict({ venue: 'Remote venue' });

    await pressButton('Combine and keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Local title');
    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Remote venue');
  });

  test('leaves the combined form guarded against leaving', async () => {
    await causeConflict({ venue: 'Remote venue' });
    await pressButton('Combine and keep editing');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('with the same edit, whose response was lost, counts as saved', async () => {
    await causeConflict({ title: 'Local title' });

    expect(screen.getByText('Changes saved')).toBeOnTheScreen();
  });
});

test("a restored edit does not silently replace a colleague's later save", async () => {
  const { server, saveChanges, restart } = await openEditForm();
  typeText('Venue', 'My room');
  saveChanges({ venue: 'Their room' });
  await receiveChangeSignal('events');
  await restart(`/console/events/${server.event.id}/edit`);

  await pressButton('Save changes');

  expect(screen.getByText('Someone else changed this event')).toBeOnTheScreen();
  expect(server.event.venue).toBe('Their room');
});
