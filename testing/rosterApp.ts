import type { CampusEvent } from '@/domains/events/types';
import type { RosterEntry } from '@/domains/roster/entries';

import { buildEvent } from './factories';
import { createTestApp } from './renderApp';
import { ROSTER_EVENT_ID } from './rosterFactories';

/** The app of a staff user, whose fake API serves and updates the mutable `entries`. */
export function createRosterApp(entries: RosterEntry[], eventOverrides: Partial<CampusEvent> = {}) {
  const app = createTestApp({ role: 'staff' });
  const event = buildEvent({ id: ROSTER_EVENT_ID, ...eventOverrides });
  const apiPath = `/events/${event.id}`;
  app.api.mock.onGet(`${apiPath}/reservations`).reply(() => [200, { event, items: entries }]);
  app.api.mock.onPatch(/^\/reservations\//).reply(({ url, data }) => {
    const index = entries.findIndex(({ id }) => url?.endsWith(id));
    const entry = entries[index];
    if (!entry) return [404, { code: 'reservation_not_found' }];
    entries[index] = { ...entry, status: JSON.parse(data).status };
    return [200, entries[index]];
  });
  return {
    ...app,
    event,
    apiPath,
    openScreen: (name: 'roster' | 'scan' | 'announce') => app.launch(`/console${apiPath}/${name}`),
  };
}
