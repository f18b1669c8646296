import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { HorizontalScroller } from '@/components/ui/HorizontalScroller';
import { SelectChip } from '@/components/ui/SelectChip';
import type { EventFilter } from '@/domains/events/list';
import { HOST_BODIES } from '@/domains/events/types';

interface EventFiltersProps {
  filter: EventFilter;
  onChange(filter: EventFilter): void;
}

export function EventFilters({ filter, onChange }: EventFiltersProps) {
  const { t } = useTranslation();
  return (
    <HorizontalScroller>
      <SelectChip
        title={t('events.filters.host')}
        allLabel={t('events.filters.allHosts')}
        options={HOST_BODIES.map((value) => ({ value, label: t(`events.hosts.${value}`) }))}
        value={filter.hostBody}
        onChange={(hostBody) => onChange({ ...filter, hostBody })}
      />
      <Chip
        label={t('events.filters.reservable')}
        isSelected={filter.isReservableOnly}
        onPress={() => onChange({ ...filter, isReservableOnly: !filter.isReservableOnly })}
      />
      <Chip
        icon={Star}
        label={t('events.filters.favorites')}
        isSelected={filter.isFavoritesOnly}
        onPress={() => onChange({ ...filter, isFavoritesOnly: !filter.isFavoritesOnly })}
      />
    </HorizontalScroller>
  );
}
