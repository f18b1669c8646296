import type { CampusEvent } from '@/domains/events/types';

export function EventOverlapBanner(_props: { event: CampusEvent }) {
  return null;
}
