import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/core/api/httpClient';
import type { CampusEvent } from '@/domains/events/types';
import type { Reservation } from '@/domains/reservations/rules';
import type { Session } from '@/domains/session/store';

function getLastSegment(url = '') {
  return url.slice(url.lastIndexOf('/') + 1);
}

/**
 * Answers the requests that every signed-in screen makes, from the mutable fields of the result.
 * A test adds routes through `mock`; any other request gets a 404.
 */
export function createFakeApi(session: Session) {
  const mock = new MockAdapter(httpClient);
  const api = {
    mock,
    events: [] as CampusEvent[],
    reservations: [] as Reservation[],
    favoriteIds: new Set<string>(),
    flags: { events: true, schedule: true, reports: true, advisorMessages: true, articles: true },
    /** Makes every request fail: with a status, with a network error, or by never answering. */
    outage: null as number | 'network' | 'timeout' | 'noResponse' | null,
  };

  mock.onHead('/health').reply(204);
  mock.onGet('/me').reply(() => [200, session.user]);
  mock.onGet('/flags').reply(() => [200, api.flags]);
  mock.onGet('/config').reply(200, {
    universityDomains: ['example.ac.jp'],
    websiteUrl: 'https://career.example.ac.jp/',
    timeZone: 'Asia/Tokyo',
    graduationMonth: 3,
  });
  mock
    .onGet('/events')
    .reply(() => [200, { items: api.events, removedIds: [], syncedAt: 'cursor' }]);
  mock.onGet('/reservations').reply(() => [200, { items: api.reservations }]);
  mock.onGet('/notifications').reply(200, { items: [] });
  mock
    .onGet('/favorites')
    .reply(() => [200, { items: [...api.favoriteIds].map((eventId) => ({ eventId })) }]);
  mock.onPut(/^\/favorites\//).reply(({ url }) => {
    api.favoriteIds.add(getLastSegment(url));
    return [204];
  });
  mock.onDelete(/^\/favorites\//).reply(({ url }) => {
    api.favoriteIds.delete(getLastSegment(url));
    return [204];
  });
  mock.onPut(/^\/device-tokens\//).reply(204);
  mock.onDelete('/auth/session').reply(204);

  const sendToMock = mock.adapter();
  httpClient.defaults.adapter = (config) => {
    if (api.outage === null) return sendToMock(config);
    if (api.outage === 'noResponse') return new Promise(() => {});
    const response = typeof api.outage === 'number' ? { status: api.outage, config } : undefined;
    return Promise.reject(Object.assign(new Error(`outage=${api.outage}`), { config, response }));
  };
  return api;
}
