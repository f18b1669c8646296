import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { TAB_ROLE } from '@/components/ui/Touchable';
import { signOut } from '@/domains/session/lifecycle';
import { getFutureInstant } from '@testing/factories';
import {
  pressButton,
  pressControl,
  readStorageText,
  receiveChangeSignal,
  refetchQueries,
  typeText,
  waitForReconnection,
} from '@testing/interactions';
import { advanceTime } from '@testing/renderApp';
import { createRosterApp } from '@testing/rosterApp';
import { buildRosterEntry } from '@testing/rosterFactories';

const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

async function openRoster(...args: Parameters<typeof createRosterApp>) {
  const app = createRosterApp(...args);
  await app.openScreen('roster');
  return app;
}

function getToggle() {
  return screen.getByRole('checkbox', { name: 'Attended: Yui Abe' });
}

async function pressToggle() {
  fireEvent.press(getToggle());
  await advanceTime();
}

async function exportRoster() {
  const app = await openRoster([buildRosterEntry()]);
  const content = new ArrayBuffer(8);
  app.api.mock.onGet(`${app.apiPath}/reservations/export`).reply(() => [
    200,
    content,
    {
      'content-type': XLSX_MEDIA_TYPE,
      'content-disposition': `attachment; filename="roster.xlsx"; filename*=UTF-8''${encodeURIComponent('模擬 面接.xlsx')}`,
    },
  ]);
  await pressButton('Export roster');
  return { ...app, content };
}

test('one tap marks a student as attended', async () => {
  const entries = [buildRosterEntry()];
  await openRoster(entries);

  await pressToggle();

  expect(entries[0].status).toBe('attended');
  expect(screen.getByLabelText('Attended: 1')).toBeOnTheScreen();
});

test('one tap marks a student as a no-show once the event has started', async () => {
  const entries = [buildRosterEntry()];
  await openRoster(entries, { startsAt: getFutureInstant(-1) });

  await pressButton('Mark Yui Abe as a no-show');

  expect(entries[0].status).toBe('no_show');
});

test('Undo restores the previous status', async () => {
  const entries = [buildRosterEntry({ status: 'no_show' })];
  await openRoster(entries);
  await pressToggle();

  await pressButton('Undo');

  expect(entries[0].status).toBe('no_show');
});

test('a tap shows before the server answers', async () => {
  const { api } = await openRoster([buildRosterEntry()]);
  api.outage = 'noResponse';

  await pressToggle();

  expect(getToggle()).toBeChecked();
});

test('a tap that fails to save is reverted and reported by name', async () => {
  const { api } = await openRoster([buildRosterEntry()]);
  api.outage = 'network';

  await pressToggle();

  expect(getToggle()).not.toBeChecked();
  expect(screen.getByText(/^Yui Abe wasn't updated/)).toBeOnTheScreen();
});

describe('a tap that was lost in an outage', () => {
  async function loseTap() {
    const entries = [buildRosterEntry(), buildRosterEntry({ displayName: 'Ren Fujita' })];
    const { api } = await openRoster(entries);
    api.outage = 'network';
    await pressToggle();
    api.outage = null;
    return entries;
  }

  test('is still reported after a later tap has been saved', async () => {
    await loseTap();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Attended: Ren Fujita' }));
    await advanceTime();

    expect(screen.getByText("1 mark wasn't saved")).toBeOnTheScreen();
  });

  test('is saved by Try again', async () => {
    const entries = await loseTap();

    await pressButton('Try again');

    expect(entries[0].status).toBe('attended');
    expect(screen.queryByText("1 mark wasn't saved")).toBeNull();
  });

  test("is dropped for good once the student's status has changed otherwise", async () => {
    const entries = await loseTap();
    entries[0] = { ...entries[0], status: 'no_show' };
    await waitForReconnection();

    entries[0] = { ...entries[0], status: 'confirmed' };
    await refetchQueries();

    expect(screen.queryByText("1 mark wasn't saved")).toBeNull();
  });

  test('is still reported after leaving the roster and returning', async () => {
    const [{ eventId }] = await loseTap();
    await pressButton('Back');

    act(() => router.push(`/console/events/${eventId}/roster`));
    await advanceTime();

    expect(screen.getByText("1 mark wasn't saved")).toBeOnTheScreen();
  });

  test('is no longer reported if it did reach the server', async () => {
    const entries = await loseTap();
    entries[0] = { ...entries[0], status: 'attended' };

    await waitForReconnection();

    expect(screen.queryByText("1 mark wasn't saved")).toBeNull();
  });
});

test('a search finds a student in another group', async () => {
  await openRoster([buildRosterEntry({ status: 'waitlisted', position: 1 })]);

  typeText('Name or student number', 'ａｂｅ');

  expect(screen.getByText('Yui Abe')).toBeOnTheScreen();
});

test('a waitlisted student has no attendance control', async () => {
  await openRoster([buildRosterEntry({ status: 'waitlisted', position: 1 })]);

  await pressControl(TAB_ROLE, /^Waitlist\s1/);

  expect(screen.getByText('Yui Abe')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a change signal refreshes the roster', async () => {
  const entries = [buildRosterEntry()];
  await openRoster(entries);
  entries.push(buildRosterEntry({ displayName: 'Ren Fujita' }));

  await receiveChangeSignal('events');

  expect(screen.getByText('Ren Fujita')).toBeOnTheScreen();
});

test('a roster of 2,000 students mounts only the rows near the viewport', async () => {
  await openRoster(Array.from({ length: 2_000 }, () => buildRosterEntry()));

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
});

test('the roster is not written to storage', async () => {
  await openRoster([buildRosterEntry()]);

  expect(screen.getByText('Yui Abe')).toBeOnTheScreen();
  expect(await readStorageText()).not.toContain('Yui Abe');
});

test('the phone number opens the dialler', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openRoster([buildRosterEntry({ contactPhone: '+81 (90) 1234-5678' })]);
  await pressButton(/^Yui Abe/);

  await pressButton(/Tap to call/);

  expect(openUrl).toHaveBeenCalledWith('tel:+819012345678');
});

test('a cancellation for a student sends its reason', async () => {
  const { api } = await openRoster([buildRosterEntry()]);
  await pressButton(/^Yui Abe/);
  await pressButton('Cancel for this student');
  typeText('Reason', ' Asked by phone ');

  await pressButton('Cancel reservation');

  expect(JSON.parse(api.mock.history.patch[0].data)).toEqual({
    status: 'cancelled',
    reason: 'Asked by phone',
  });
});

test('a typed cancellation reason survives closing the sheet', async () => {
  await openRoster([buildRosterEntry()]);
  await pressButton(/^Yui Abe/);
  await pressButton('Cancel for this student');
  typeText('Reason', 'Asked by phone');

  await pressButton('Close');
  await pressButton(/^Yui Abe/);
  await pressButton('Cancel for this student');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Asked by phone');
});

test('the rest cannot be marked as no-show before the start', async () => {
  await openRoster([buildRosterEntry()]);

  expect(screen.queryByRole('button', { name: 'Mark the rest as no-show' })).toBeNull();
});

test('marking the rest as no-show updates the tiles', async () => {
  const entries = [buildRosterEntry()];
  const { api, apiPath, event } = await openRoster(entries, { startsAt: getFutureInstant(-1) });
  api.mock.onPost(`${apiPath}/no-shows`).reply(() => {
    entries[0] = { ...entries[0], status: 'no_show' };
    return [200, { event, items: entries }];
  });
  await pressButton('Mark the rest as no-show');

  await pressButton('Mark as no-show');

  expect(screen.getByLabelText('No-show: 1')).toBeOnTheScreen();
});

test('a failed announcement keeps its text', async () => {
  const { api, openScreen } = createRosterApp([buildRosterEntry()]);
  await openScreen('announce');
  typeText('Message', 'Room changed');
  api.outage = 503;

  await pressButton('Send');

  expect(screen.getByText(/^We can't reach Shirube/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Room changed');
});

test("an export is shared under the server's file name", async () => {
  const { device, content } = await exportRoster();

  expect(device.files.shareFile).toHaveBeenCalledWith({
    name: '模擬 面接.xlsx',
    mediaType: XLSX_MEDIA_TYPE,
    content,
  });
});

test('signing out deletes the exported file', async () => {
  const { device } = await exportRoster();

  await act(() => signOut(device));

  expect(device.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('a refused export shows its reason', async () => {
  const { api, apiPath } = await openRoster([buildRosterEntry()]);
  const body = new TextEncoder().encode('{"code":"forbidden"}').buffer;
  api.mock
    .onGet(`${apiPath}/reservations/export`)
    .reply(() => [403, body, { 'content-type': 'application/json' }]);

  await pressButton('Export roster');

  expect(screen.getByText("Your account isn't allowed to do this.")).toBeOnTheScreen();
});
