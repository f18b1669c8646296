import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { formatTimeRange } from '@/core/dates';
import { joinDetails } from '@/core/text';
import type { AgendaEntry } from '@/domains/schedule/agenda';

const MAX_LISTED_COUNT = 3;

export function OverlapBanner({ entries }: { entries: AgendaEntry[] }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  const lines = entries
    .slice(0, MAX_LISTED_COUNT)
    .map(({ startsAt, endsAt, title, item }) =>
      joinDetails(formatTimeRange(startsAt, endsAt), title, item?.company),
    );
  const unlistedCount = entries.length - lines.length;
  if (unlistedCount > 0) lines.push(t('schedule.overlap.more', { count: unlistedCount }));
  return (
    <Banner
      title={t('schedule.overlap.title', { count: entries.length })}
      message={lines.join('\n')}
    />
  );
}
