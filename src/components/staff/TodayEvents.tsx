import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ConsoleEvent } from '@/domains/staffEvents/queries';

import { TodayEventRow } from './TodayEventRow';

export function TodayEvents({ events }: { events: ConsoleEvent[] }) {
  const { t } = useTranslation();
  const count = events.length;
  return (
    <>
      <SectionLabel
        title={t('staff.home.today')}
        detail={count > 0 ? t('staff.home.eventCount', { count }) : undefined}
      />
      <RowGroup>
        {count === 0 && (
          <ListRow
            title={t('staff.home.noEvents.title')}
            subtitle={t('staff.home.noEvents.message')}
            leading={<IconTile icon={Coffee} />}
          />
        )}
        {events.map((event) => (
          <TodayEventRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </>
  );
}
