import type { Account } from './api';

/** Searches every list and page, because the time of day decides which one holds a demo event. */
export async function getConsoleEventPath(staff: Account, titlePrefix: string) {
  for (const group of ['upcoming', 'drafts', 'past']) {
    let pageQuery: string | null = '';
    while (pageQuery !== null) {
      const list = await staff.request('GET', `/console/events?group=${group}${pageQuery}`);
      const event = list.items.find(({ title }: { title: string }) =>
        title.startsWith(titlePrefix),
      );
      if (event) return `/console/events/${event.id}`;
      pageQuery = list.nextPage ? `&page=${list.nextPage}` : null;
    }
  }
  throw new Error(`no console event has titlePrefix=${titlePrefix}`);
}
