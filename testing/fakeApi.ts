import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/core/api/httpClient';
import type { CampusEvent } from '@/domains/events/types';
import type { Reservation } from '@/domains/reservations/rules';
import { getItemFields } from '@/domains/schedule/items';
import type { ScheduleItem } from '@/domains/schedule/types';
import type { Session } from '@/domains/session/store';

function getLastPathSegment(url = '') {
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
    pastEvents: [] as CampusEvent[],
    scheduleItems: new Map<string, ScheduleItem>(),
    /** Makes writes to a schedule item, by its identifier, fail with a 409 and this code. */
    refusalCodes: new Map<string, string>(),
    /** Applies each write to a schedule item, and then drops its response. */
    isDroppingResponses: false,
    flags: { events: true, schedule: true, reports: true, advisorMessages: true, articles: true },
    /** Makes every request fail: with a status, a network error or a timeout, or by never answering. */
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
    api.favoriteIds.add(getLastPathSegment(url));
    return [204];
  });
  mock.onDelete(/^\/favorites\//).reply(({ url }) => {
    api.favoriteIds.delete(getLastPathSegment(url));
    return [204];
  });
  mock.onGet('/schedule/past-events').reply(() => [200, { items: api.pastEvents }]);
  mock.onGet('/schedule-items').reply(() => [200, { items: [...api.scheduleItems.values()] }]);
  mock.onAny(/^\/schedule-items\//).reply(({ method, url, data }) => {
    const id = getLastPathSegment(url);
    if (api.refusalCodes.has(id)) return [409, { code: api.refusalCodes.get(id) }];
    if (method === 'put') api.scheduleItems.set(id, { ...getItemFields(JSON.parse(data)), id });
    else api.scheduleItems.delete(id);
    if (api.isDroppingResponses) return Promise.reject(new Error('response dropped'));
    return method === 'put' ? [200, api.scheduleItems.get(id)] : [204];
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
