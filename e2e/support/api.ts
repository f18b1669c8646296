import { randomInt, randomUUID } from 'node:crypto';

import moment from 'moment';

import { getFutureInstant } from '@testing/factories';

export const DEMO_EMAILS = {
  student: 'hana.sato@example.ac.jp',
  offerHolder: 'kenta.mori@example.ac.jp',
  staff: 'yuko.tanaka@example.ac.jp',
  advisor: 'mariko.ueda@example.ac.jp',
};

/** An identifier that names no record. */
export const MISSING_ID = '00000000-0000-4000-8000-000000000000';

export function createEmail() {
  return `student-${randomUUID()}@example.ac.jp`;
}

/** `time` ("HH:mm") on the campus, `dayCount` days from today. */
export function getCampusInstant(dayCount: number, time: string) {
  const date = moment().utcOffset('+09:00').add(dayCount, 'days').format('YYYY-MM-DD');
  return `${date}T${time}:00+09:00`;
}

/** Sets up and inspects server state over HTTP. */
export function createApi(url: string) {
  async function sendRequest(method: string, path: string, body?: object, sessionToken?: string) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  async function signIn(email: string) {
    const session = await sendRequest('POST', '/dev/sessions', { email });
    return {
      session,
      request: (method: string, path: string, body?: object) =>
        sendRequest(method, path, body, session.sessionToken),
    };
  }

  /** A new student with a complete profile and no data. */
  async function createStudent(profile: object = {}) {
    const email = createEmail();
    const account = await signIn(email);
    await account.request('PATCH', '/me', {
      displayName: 'Aoi Kimura',
      studentNo: `24E${randomInt(10_000, 100_000)}`,
      faculty: 'Economics',
      gradYear: new Date().getFullYear() + 1,
      ...profile,
    });
    return signIn(email);
  }

  /** A published, reservable co-op event three days ahead. */
  async function createEvent(overrides: object = {}) {
    const staff = await signIn(DEMO_EMAILS.staff);
    return staff.request('POST', '/events', {
      title: `Workshop ${randomInt(100_000, 1_000_000)}`,
      hostBody: 'coop',
      venue: 'Main Hall',
      startsAt: getFutureInstant(72),
      endsAt: getFutureInstant(73),
      reservable: true,
      capacity: 2,
      status: 'published',
      ...overrides,
    });
  }

  return { url, request: sendRequest, signIn, createStudent, createEvent };
}

export type Api = ReturnType<typeof createApi>;
export type Account = Awaited<ReturnType<Api['signIn']>>;
