import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { setLanguagePreference } from '@/core/i18n/language';
import type { User } from '@/domains/session/store';
import { buildEvent } from '@testing/factories';
import { pressButton, pressControl, readStorageText, typeText } from '@testing/interactions';
import { createTestApp } from '@testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const CALENDAR_URL = 'https://shirube.test/calendar/secret.ics';

function createSettingsApp(user: Partial<User> = {}, calendarUrl: string | null = null) {
  const app = createTestApp(user);
  app.api.mock.onGet('/calendar-subscription').reply(200, { url: calendarUrl });
  app.api.mock.onPatch('/me').reply(({ data }) => {
    app.session.user = { ...app.session.user, ...JSON.parse(data) };
    return [200, app.session.user];
  });
  return app;
}

/** The fake picker is a view that holds the picker's props. */
function pickTime(value: Date) {
  fireEvent(screen.UNSAFE_getAllByProps({ mode: 'time' }).at(-1), 'change', value);
}

describe('notifications', () => {
  test('changing the reminder time moves a pending reminder', async () => {
    const { api, device, launch } = createSettingsApp();
    api.events = [buildEvent({ reservable: false, startsAt: '2099-01-13T12:20:00+09:00' })];
    api.favoriteIds.add(api.events[0].id);
    await launch('/settings');

    await pressButton(/^Reminder time/);
    pickTime(new Date('2030-05-01T07:30:00+09:00'));
    await pressButton('Done');

    expect(await device.notifications.listScheduled()).toMatchObject([
      { fireAt: Date.parse('2099-01-12T07:30:00+09:00') },
    ]);
  });

  test('switching push off saves it', async () => {
    const { session, launch } = createSettingsApp();
    await launch('/settings');

    await pressControl('switch', 'Push notifications');

    expect(session.user.pushEnabled).toBe(false);
  });

  test('a failed save puts the switch back and says why', async () => {
    const { api, launch } = createSettingsApp();
    await launch('/settings');
    api.outage = 'network';

    await pressControl('switch', 'Push notifications');

    expect(screen.getByRole('switch', { name: 'Push notifications' })).toBeChecked();
    expect(screen.getByText(/We can't reach Shirube/)).toBeOnTheScreen();
  });
});

describe('profile', () => {
  test('an edit sends only the changed field, normalized', async () => {
    const { api, launch } = createSettingsApp();
    await launch('/settings/profile');
    typeText('Student number', '２４ｌ００００１');

    await pressButton('Save');

    expect(api.mock.history.patch.map(({ data }) => JSON.parse(data))).toEqual([
      { studentNo: '24L00001' },
    ]);
  });

  test('switching to offer holder reveals My reports', async () => {
    await createSettingsApp().launch('/settings');

    await pressButton(/^I have a job offer/);
    await pressButton('Switch to offer holder');

    expect(screen.getByText('My reports')).toBeOnTheScreen();
  });

  test('My reports is hidden while reports are disabled', async () => {
    const { api, launch } = createSettingsApp({ role: 'offer_holder' });
    api.flags.reports = false;

    await launch('/settings');

    expect(screen.queryByText('My reports')).not.toBeOnTheScreen();
  });

  test('staff are not offered the offer holder role', async () => {
    await createSettingsApp({ role: 'staff' }).launch('/settings');

    expect(screen.queryByText('I have a job offer')).not.toBeOnTheScreen();
  });
});

describe('language', () => {
  afterEach(() => act(() => setLanguagePreference('system')));

  test('the chosen language becomes the language of mail and push', async () => {
    const { session, launch } = createSettingsApp();
    await launch('/settings');

    await pressButton(/^Language/);
    await pressControl('radio', '日本語');

    expect(session.user.locale).toBe('ja');
  });
});

describe('calendar subscription', () => {
  test('Copy puts the URL on the clipboard', async () => {
    await createSettingsApp({}, CALENDAR_URL).launch('/settings/calendar');

    await pressButton(/^Copy the address/);

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(CALENDAR_URL);
  });

  test('Google Calendar opens with the webcal URL', async () => {
    await createSettingsApp({}, CALENDAR_URL).launch('/settings/calendar');

    await pressButton('Add to Google Calendar');

    expect(new URL(jest.mocked(Linking.openURL).mock.lastCall[0]).searchParams.get('cid')).toBe(
      'webcal://shirube.test/calendar/secret.ics',
    );
  });

  test('the URL is never written to storage', async () => {
    await createSettingsApp({}, CALENDAR_URL).launch('/settings/calendar');

    expect(screen.getByText('Copy the address')).toBeOnTheScreen();
    expect(await readStorageText()).not.toContain('secret.ics');
  });

  test('an existing subscription stays reachable while the schedule is disabled', async () => {
    const { api, launch } = createSettingsApp({}, CALENDAR_URL);
    api.flags.schedule = false;

    await launch('/settings');

    expect(screen.getByText('Calendar subscription')).toBeOnTheScreen();
  });
});
